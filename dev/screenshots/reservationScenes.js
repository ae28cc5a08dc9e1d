// Reservations beyond the ordinary evening. Those that change anything have a restaurant to themselves.
import { DAY, HOUR, toIso } from "@passbell/domain/time.js";
import { listTables, reserveElsewhere } from "../testing/reservations.js";

/** `arrange` gets a restaurant with three tables, and `later(milliseconds)` for its bookings' times. */
async function openArranged({ demo, signIn, openTabs }, arrange) {
	const restaurant = await demo.server.addRestaurant();
	const now = await demo.server.clock.now();
	await listTables(restaurant, "T1", "T2", "T3");
	await arrange(restaurant, (milliseconds) => toIso(now - (now % HOUR) + milliseconds));
	await signIn(restaurant.logins.staff);
	await openTabs("Reservations");
}

async function withOnlineNews(restaurant, later) {
	const { id } = await restaurant.placeBooking({ name: "Moreau", time: later(HOUR) });
	await restaurant.storefront.post(`/storefront/bookings/${id}/cancel`);
	await restaurant.placeBooking({ name: "Haddad", partySize: 4, time: later(2 * HOUR) });
	await restaurant.placeBooking({ name: "Lindqvist", note: "Birthday", time: later(19 * DAY) });
}

async function withOneBooking(restaurant, later) {
	await reserveElsewhere(restaurant, { name: "Okafor", time: later(HOUR), tableLabel: "T2" });
}

async function search({ tap, fill, page }, text) {
	await tap("Search reservations");
	await fill("Name, table or phone", text);
	await page().getByLabel("Reservations found").waitFor();
}

export const RESERVATION_SCENES = {
	async "reservations-found"(stage) {
		await stage.open("Reservations");
		await search(stage, "t5");
	},

	async "reservations-found-offline"(stage) {
		await stage.open("Reservations");
		await stage.see("Walk-ins");
		await stage.goOffline();
		await search(stage, "t8");
	},

	"reservations-unseen": (stage) => openArranged(stage, withOnlineNews),

	async "reservations-unseen-list"(stage) {
		await openArranged(stage, withOnlineNews);
		await stage.tap("Show what is new online");
	},

	async "reservations-undo"(stage) {
		await openArranged(stage, async (restaurant, later) => {
			await withOneBooking(restaurant, later);
			await reserveElsewhere(restaurant, { kind: "walkin", name: null, tableLabel: "T2" });
		});
		await stage.tap("Seat Okafor");
		await stage.see("Okafor · Seated");
	},

	async "reservations-warnings"(stage) {
		await openArranged(stage, withOneBooking);
		await stage.tap("Add booking");
		await stage.fill("Time", "20:30");
		await stage.fill("Party size", "12");
		await stage.tap("T2", "radio");
	},

	async "reservations-discard"({ open, tap, fill }) {
		await open("Reservations");
		await tap("Add booking");
		await fill("Name", "Cleo Marsh");
		await tap("Close");
	},

	async "reservations-cancel"(stage) {
		await openArranged(stage, withOneBooking);
		await stage.tap("More for Okafor");
		await stage.tap("Cancel");
	},

	async "reservations-unlisted-table"(stage) {
		await openArranged(stage, async (restaurant, later) => {
			await withOneBooking(restaurant, later);
			await listTables(restaurant, "T1", "T3");
		});
		await stage.tap("More for Okafor");
		await stage.tap("Edit");
	},
};

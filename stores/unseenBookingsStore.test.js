import { MINUTE } from "@passbell/domain/time.js";
import { londonTime } from "../dev/testing/reservations.js";
import { aVenue, settle, signedInTablet } from "../dev/testing/testTablet.js";

const NEXT_WEEK = { name: "Cleo", partySize: 4, time: londonTime("19:30", "2026-06-12") };

async function aTabletWithNewBooking({ isInBackground } = {}) {
	const venue = await aVenue();
	const rig = await signedInTablet(venue);
	if (isInBackground) await rig.leaveApp();
	const booking = await rig.restaurant.placeBooking(NEXT_WEEK);
	await settle();
	return { rig, venue, booking };
}

const unseenOn = ({ workspace }) => workspace.unseenBookings.list.read();

test("an online booking for any day chimes once", async () => {
	const { rig } = await aTabletWithNewBooking();

	await rig.pass(2 * MINUTE);

	expect(rig.device.speaker.played).toEqual(["chime"]);
});

test("its cancellation chimes again", async () => {
	const { rig, booking } = await aTabletWithNewBooking();

	await rig.restaurant.storefront.post(`/storefront/bookings/${booking.id}/cancel`);
	await settle();

	expect(rig.device.speaker.played).toEqual(["chime", "chime"]);
});

test("after a restart it is still unseen, and doesn't chime again", async () => {
	const { rig } = await aTabletWithNewBooking();
	await rig.pass(MINUTE);

	const restarted = await rig.restart();

	expect(unseenOn(restarted)).toMatchObject([{ name: "Cleo" }]);
	expect(restarted.device.speaker.played).toEqual(["chime"]);
});

test("seen on one tablet, it clears on another", async () => {
	const { rig, venue } = await aTabletWithNewBooking();
	const other = await signedInTablet(venue);

	await other.workspace.unseenBookings.markSeen(unseenOn(rig));
	await settle();

	expect(unseenOn(rig)).toEqual([]);
});

describe("in the background", () => {
	test("its notification gives the party and the time, and no name", async () => {
		const { rig } = await aTabletWithNewBooking({ isInBackground: true });

		expect(rig.device.notifications.tray.getState().shown).toMatchObject([
			{ title: "New online booking", body: "4 guests · Fri 12 Jun, 19:30" },
		]);
	});

	test("a tap on that notification opens the list", async () => {
		const { rig } = await aTabletWithNewBooking({ isInBackground: true });

		rig.device.notifications.tap("New online booking");

		expect(rig.workspace.unseenBookings.getState().isListOpen).toBe(true);
	});
});

import { screen, within } from "@testing-library/react-native";
import {
	listTables,
	londonTime,
	reserveElsewhere,
	SATURDAY,
} from "../../dev/testing/reservations.js";
import { fill, lane, openApp, openTab, pick, tap } from "../../dev/testing/testApp.jsx";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, signedInTablet, until } from "../../dev/testing/testTablet.js";

const server = setUpTestServer();

async function aFridayEvening() {
	await server.clock.set(londonTime("18:00"));
	return aVenue({ server });
}

async function openDraftToPayByCash(venue) {
	const rig = await openApp({ venue, role: "staff" });
	const draft = await rig.restaurant.placeDraft({ label: "T4" });
	await openTab("Awaiting Payment");
	await tap(/T4/);
	await pick("Payment method", "Cash");
	return { ...rig, draft };
}

/** The API lists only the drafts that still await payment. */
async function storedDraft({ id }) {
	const [row] = await server.ask("query", "SELECT document FROM drafts WHERE id = $1", [id]);
	return row.document;
}

async function ordersOnServer({ webAdmin }) {
	return (await webAdmin.get("/orders")).data.orders;
}

test("a draft that is marked paid leaves the list with paidAt set, and becomes an accepted order", async () => {
	const { draft } = await openDraftToPayByCash(await aFridayEvening());

	await tap("Mark paid");

	expect(await screen.findByText("Nothing is awaiting payment")).toBeVisible();
	expect(await storedDraft(draft)).toMatchObject({
		paidMethod: "cash",
		paidAt: expect.any(String),
	});
	await openTab("Orders");
	await screen.findByText("#1");
	expect(lane("Accepted").getByText("#1")).toBeVisible();
});

test("four taps seat a walk-in party of 4 at T2, under walk-ins", async () => {
	const { restaurant } = await openApp({ venue: await aFridayEvening(), role: "staff" });
	await listTables(restaurant, "T1", "T2");
	await openTab("Reservations");
	await screen.findByText("No reservations for this day");

	await tap("Add walk-in");
	await tap("4", "radio");
	await tap(/^T2/, "radio");
	await tap("Seat party");

	const walkIns = within(await screen.findByLabelText("Walk-ins list"));
	expect(walkIns.getByText("4 · T2")).toBeVisible();
	expect(walkIns.getByText("Seated")).toBeVisible();
});

test("a pause counts down in the banner and the storefront refuses orders, until Resume", async () => {
	const { restaurant } = await openApp({ venue: await aFridayEvening(), role: "staff" });

	await tap("Pause");
	await pick("Pause for", "15 min");
	await tap("Pause ordering");

	expect(await screen.findByText(/^Ordering paused · resumes in 1[45]:\d\d$/)).toBeVisible();
	await expect(restaurant.placeOrder()).rejects.toHaveProperty(
		"response.data.error.code",
		"paused",
	);

	await tap("Resume");
	await screen.findByRole("button", { name: "Pause" });

	expect(screen.queryByText(/Ordering paused/)).toBeNull();
	expect(await restaurant.placeOrder()).toMatchObject({ status: "new" });
});

test("Mark paid whose reply is lost is confirmed, and makes one order", async () => {
	const { draft, network, restaurant } = await openDraftToPayByCash(await aFridayEvening());
	network.loseNextWriteReply();

	await tap("Mark paid");
	await screen.findByText(/T4 is paid/);

	expect(await ordersOnServer(restaurant)).toHaveLength(1);
	expect(await storedDraft(draft)).toMatchObject({ state: "paid", paidMethod: "cash" });
});

test("when one tablet marks a draft paid while another voids it, exactly one wins", async () => {
	const venue = await aFridayEvening();
	const draft = await venue.restaurant.placeDraft();
	const tablets = await Promise.all([signedInTablet(venue), signedInTablet(venue)]);
	const [till, backRoom] = tablets.map(({ workspace }) => workspace.drafts);

	const outcomes = await Promise.allSettled([till.markPaid(draft, "cash"), backRoom.void(draft)]);

	const [wasPaid, wasVoided] = outcomes.map(({ status }) => status === "fulfilled");
	expect(wasPaid).toBe(!wasVoided);
	expect(await ordersOnServer(venue.restaurant)).toHaveLength(wasPaid ? 1 : 0);
});

test.each([
	["booked", "Cleo · Booked · Today 19:30 · t2 is also held for Ben at 19:00"],
	["cancelled", "Cleo · Booked · Today 19:30"],
])("with T2 %s at 19:00, saving t2 at 19:30 reports %j", async (state, report) => {
	const { restaurant } = await openApp({ venue: await aFridayEvening() });
	const ben = await reserveElsewhere(restaurant, { time: londonTime("19:00"), tableLabel: "T2" });
	await restaurant.webAdmin.post(`/reservations/${ben.id}`, { state });
	await openTab("Reservations");

	await tap("Add booking");
	await fill("Name", "Cleo");
	await fill("Time", "19:30");
	await fill("Table (optional)", "t2");
	await tap("Save booking");

	expect(await screen.findByText(report)).toBeOnTheScreen();
});

test("a booking for Saturday 00:30 is on Saturday's view only", async () => {
	const venue = await aFridayEvening();
	await venue.restaurant.placeBooking({ name: "Cleo", time: londonTime("00:30", SATURDAY) });
	await openApp({ venue });

	await openTab("Reservations");
	expect(await screen.findByText("No reservations for this day")).toBeVisible();

	await tap("Next day");
	expect(await screen.findByText("Cleo")).toBeVisible();
});

test("busy mode reaches the storefront and another tablet", async () => {
	const venue = await aFridayEvening();
	const other = await signedInTablet(venue);
	await openApp({ venue, role: "staff" });

	await tap("Busy");
	await tap("+30 min", "radio");
	await tap("Start busy mode");

	await until(other.workspace.tenant, ({ tenant }) => tenant.busyExtraMinutes === 30);
	const { data } = await venue.restaurant.storefront.get("/storefront/status");
	expect(data.prepMinutes).toBe(50);
});

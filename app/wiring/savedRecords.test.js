// These records are written out as version 1.0.0 saves them. Tablets hold them, so when a test
// here fails, add a migration and leave the records as they are.
import { ticketsOn } from "../../dev/printer/paper.js";
import { anAcceptedOrder, aPrintingVenue } from "../../dev/testing/testPrinting.js";
import { tokenFor } from "../../dev/testing/testRestaurant.js";
import { installTablet, settle } from "../../dev/testing/testTablet.js";

const recordsOf = (apiUrl, order) => ({
	connection: {
		apiUrl,
		userId: "user-1",
		email: "sam@example.test",
		role: "admin",
		tenantId: order.tenantId,
		tenants: [
			{
				id: order.tenantId,
				name: "The Copper Pot",
				timezone: "Europe/London",
				currency: "GBP",
				locale: "en-GB",
				paused: false,
				pausedUntil: null,
				busyExtraMinutes: 0,
				busyUntil: null,
				workflow: {
					autoAccept: false,
					defaultPrepMinutes: 20,
					usePreparing: true,
					pauseWhenUnwatched: false,
				},
			},
		],
		canSwitchTenant: false,
		biometricEnabled: false,
	},
	preferences: { mode: "light", textSize: "large", isSoundOn: true },
	deviceId: "tablet-1",
	printers: [
		{
			id: "printer-1",
			name: "Kitchen",
			connection: "tcp",
			host: "kitchen",
			port: 9100,
			btAddress: null,
			widthMm: 80,
			characterSet: "windows1252",
			backupId: null,
			answersStatus: true,
			confirmsTickets: true,
		},
	],
	[`tenant/${order.tenantId}/printerMappings`]: [
		{ remotePrinterId: "kitchen", printerIds: ["printer-1"], since: 0 },
	],
	[`tenant/${order.tenantId}/printJobs`]: {
		jobs: [
			{
				id: "job-1",
				orderId: order.id,
				orderNumber: "1",
				ticketId: order.tickets[0].id,
				station: "kitchen",
				copies: 1,
				printerId: "printer-1",
				createdAt: Date.parse(order.createdAt),
				isForOpenOrder: true,
				state: "queued",
				attempts: 1,
				lastError: "outOfPaper",
				isOnBackup: false,
				isReprint: false,
				mayHavePrinted: true,
				claimedUntil: 0,
				isReported: false,
			},
		],
		sent: [],
		stationsElsewhere: [],
		dismissedIds: [],
	},
});

async function anUpdatedTablet() {
	const venue = await aPrintingVenue();
	const { server, restaurant } = venue;
	const { tablet, device } = installTablet(venue, venue.fakes);
	const records = recordsOf(server.apiUrl, await anAcceptedOrder(restaurant));
	for (const [key, value] of Object.entries(records)) {
		await device.storage.setItem(key, JSON.stringify(value));
	}
	await device.secrets.setItem("token", await tokenFor(server, restaurant.logins.admin));
	await tablet.start();
	await settle();
	return { ...venue, tablet };
}

test("a tablet from 1.0.0 is still signed in", async () => {
	const { tablet } = await anUpdatedTablet();

	expect(tablet.session.getState().email).toBe("sam@example.test");
});

test("a tablet from 1.0.0 keeps its look", async () => {
	const { tablet } = await anUpdatedTablet();

	expect(tablet.preferences.getState()).toMatchObject({ mode: "light", textSize: "large" });
});

test("a tablet from 1.0.0 finishes the job that was waiting, with its mark", async () => {
	const { kitchen } = await anUpdatedTablet();

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["POSSIBLE DUPLICATE"] }]);
});

test("a tablet from 1.0.0 prints the next order on its mapped printer", async () => {
	const { restaurant, kitchen } = await anUpdatedTablet();

	await anAcceptedOrder(restaurant);

	expect(ticketsOn(kitchen).at(-1).number).toBe("2");
});

import { once } from "node:events";
import { connect } from "node:net";
import { SECOND } from "@passbell/domain/time.js";
import { drawText } from "../../dev/printer/drawText.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { BLUETOOTH_PRINTER } from "../../dev/printer/pretendBluetooth.js";
import {
	addPrinter,
	anAcceptedOrder,
	aPrintingVenue,
	aVirtualPrinter,
	REAL_TCP,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle, signedInTablet, until } from "../../dev/testing/testTablet.js";

const untilPrinted = ({ workspace }) =>
	until(workspace.orders, ({ open }) =>
		open.at(-1)?.tickets.some(({ state }) => state === "printed"),
	);
const untilAttemptFails = ({ workspace }) =>
	until(workspace.printing.jobs, ({ jobs }) => jobs[0]?.lastError);

describe("over a real TCP socket", () => {
	async function aTabletWithPrinter(conditions, rules) {
		const rig = await signedInTablet(await aPrintingVenue(rules), {
			parts: { ...REAL_TCP, drawText },
		});
		return { ...rig, ...(await connectPrinter(rig, "kitchen", conditions)) };
	}

	async function connectPrinter(rig, station, conditions) {
		const printer = await aVirtualPrinter(conditions);
		const { host, port } = printer;
		return { printer, saved: await addPrinter(rig, { name: station, station, host, port }) };
	}

	test.each([
		[{}, "ready"],
		[{ isPaperLow: true }, "paperLow"],
		[{ isOutOfPaper: true }, "outOfPaper"],
		[{ isCoverOpen: true }, "coverOpen"],
		[{ isUnplugged: true }, "unreachable"],
	])("a printer that is %j has the status %s", async (conditions, status) => {
		const { workspace, saved } = await aTabletWithPrinter(conditions);

		expect(await workspace.printing.driver.check(saved)).toBe(status);
	});

	test("a ticket with raw ESC and GS bytes in its note arrives whole", async () => {
		const rig = await aTabletWithPrinter();
		const { restaurant, printer } = rig;

		await anAcceptedOrder(restaurant, { note: "no \x1dV1 nuts \x1b@ ←important" });
		await untilPrinted(rig);

		expect(ticketsOn(printer)).toMatchObject([
			{ isCut: true, text: expect.stringContaining("no V1 nuts @ <-important") },
		]);
	});

	test("an allergy in Japanese arrives as a picture, with no screen up", async () => {
		const rig = await aTabletWithPrinter();
		const { restaurant, printer } = rig;

		await anAcceptedOrder(restaurant, { allergyNote: "卵アレルギー" });
		await untilPrinted(rig);

		const [{ lines }] = printer.getState().papers;
		expect(lines[lines.findIndex(({ text }) => text === "ALLERGY") + 1]).toHaveProperty("picture");
	});

	test("a stalled printer does not hold up another", async () => {
		const rules = [{}, { remotePrinterId: "bar" }];
		const rig = await aTabletWithPrinter({ isStalled: true }, rules);
		const { restaurant } = rig;
		const bar = await connectPrinter(rig, "bar");

		await anAcceptedOrder(restaurant);
		await untilPrinted(rig);

		expect(ticketsOn(bar.printer)).toHaveLength(1);
	});

	test("a printer that takes the bytes and then reports no paper has not printed", async () => {
		const rig = await aTabletWithPrinter({ isAboutToRunOut: true });
		const { restaurant } = rig;

		const order = await anAcceptedOrder(restaurant);
		await untilAttemptFails(rig);

		expect(troublesOn(rig)).toMatchObject([{ job: { lastError: "outOfPaper" } }]);
		expect(await ticketStatesOf(restaurant, order)).toEqual(["claimed"]);
	});

	test("a test print finds no answer while another client holds the printer", async () => {
		const { workspace, clock, printer, saved } = await aTabletWithPrinter();
		const otherClient = connect(printer.port, printer.host);
		await once(otherClient, "connect");

		const result = workspace.printing.driver.testPrint({ ...saved, answersStatus: true });
		await until(printer, ({ connectionsTaken }) => connectionsTaken === 2);
		await settle();
		await clock.advance(3 * SECOND);
		otherClient.destroy();

		expect(await result).toEqual({ status: "noAnswer", abilities: {} });
	});

	test("a printer that never answers status requests still prints", async () => {
		const { restaurant, clock, printer } = await aTabletWithPrinter({ isMute: true });
		await anAcceptedOrder(restaurant);
		await until(printer, ({ questionsAsked }) => questionsAsked > 0);

		await clock.advance(SECOND);
		await until(printer, ({ papers }) => papers.length > 0);

		expect(ticketsOn(printer)).toMatchObject([{ number: "1", isCut: true }]);
	});
});

describe("over Bluetooth", () => {
	const NAMES = Array.from({ length: 40 }, (_, index) => `Dish ${index + 1}`);
	const FORTY_ITEMS = NAMES.map((name) => ({ name, qty: 1, unitPrice: 100 }));

	async function aBluetoothKitchen(radioState = {}) {
		const venue = await aPrintingVenue();
		const rig = await signedInTablet(venue, { parts: venue.fakes });
		const address = { connection: "bluetooth", btAddress: BLUETOOTH_PRINTER.id };
		await addPrinter(rig, { name: "Counter", station: "kitchen", ...address });
		venue.fakes.bluetoothRadio.setState(radioState);
		return { ...rig, printer: venue.printerAt("bluetooth") };
	}

	test.each([
		["acknowledged", true],
		["unacknowledged", false],
	])(
		"40 items in %s packets of 20 bytes make one whole ticket",
		async (_kind, acknowledgesWrites) => {
			const { restaurant, clock, printer } = await aBluetoothKitchen({ acknowledgesWrites });

			await anAcceptedOrder(restaurant, { items: FORTY_ITEMS });
			await clock.advance(5 * SECOND);

			expect(ticketsOn(printer)).toMatchObject([{ isCut: true }]);
			expect(ticketsOn(printer)[0].text.match(/Dish \d+/g)).toEqual(NAMES);
		},
	);

	test("the printer's status comes back", async () => {
		const rig = await aBluetoothKitchen();
		const { restaurant, printer } = rig;
		printer.setState({ isOutOfPaper: true });

		await anAcceptedOrder(restaurant);

		expect(troublesOn(rig)).toMatchObject([{ job: { lastError: "outOfPaper" } }]);
	});

	test("a job says so when Bluetooth is off", async () => {
		const rig = await aBluetoothKitchen({ state: "PoweredOff" });
		const { restaurant } = rig;

		await anAcceptedOrder(restaurant);

		expect(troublesOn(rig)).toMatchObject([{ job: { lastError: "bluetoothOff" } }]);
	});
});

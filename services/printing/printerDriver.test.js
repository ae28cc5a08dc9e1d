import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { BLUETOOTH_PRINTER } from "../../dev/printer/pretendBluetooth.js";
import { addPrinter, aPrintingVenue } from "../../dev/testing/testPrinting.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";

const TICKET = { papers: [[{ text: "Soup" }, { text: "Bread" }]] };
const ANSWERING = { answersStatus: true, confirmsTickets: true };
const SILENT = { answersStatus: false, confirmsTickets: false };
const ON_BLUETOOTH = { connection: "bluetooth", btAddress: BLUETOOTH_PRINTER.id };

/** A virtual printer in some `conditions`, which the tablet knows as `saved`. */
async function aPrinter(conditions, saved) {
	const venue = await aPrintingVenue();
	const rig = await signedInTablet(venue, { parts: venue.fakes });
	const printer = await addPrinter(rig, { host: "kitchen", ...saved });
	const hardware = venue.printerAt(printer.btAddress ? "bluetooth" : "kitchen");
	hardware.setState(conditions);

	/** "printed", a fault, or "waiting" if it has not ended after that time. */
	async function print({ document = TICKET, after = 0 } = {}) {
		const outcome = rig.workspace.printing.driver
			.print(printer, () => document)
			.then(
				() => "printed",
				(fault) => fault.status,
			);
		await rig.pass(after);
		return Promise.race([outcome, "waiting"]);
	}

	const known = () => rig.workspace.printing.setup.findPrinter(printer.id);
	return { hardware, print, known, radio: venue.fakes.bluetoothRadio };
}

describe("silence", () => {
	test("a printer that was mute at its test print is not waited for again", async () => {
		const { print } = await aPrinter({ isMute: true }, { language: "escpos", ...SILENT });

		expect(await print()).toBe("printed");
	});

	test("silence from a printer that has answered before is a fault", async () => {
		const { print } = await aPrinter({ isStalled: true }, ANSWERING);

		expect(await print({ after: 3 * SECOND })).toBe("noAnswer");
	});

	test("a printer that was taken for mute without anyone seeing its paper is asked again", async () => {
		const { print } = await aPrinter({ isOutOfPaper: true }, SILENT);

		expect(await print()).toBe("outOfPaper");
	});

	test("once such a printer has answered, it is asked to confirm its tickets too", async () => {
		const { print, known } = await aPrinter({}, { ...SILENT, answersStatus: true });

		await print();

		expect(known()).toMatchObject(ANSWERING);
	});
});

test("a paper-end frame in mid-ticket is not taken for the confirmation", async () => {
	const { print } = await aPrinter({ isAboutToRunOut: true, sendsFrames: true }, ANSWERING);

	expect(await print()).toBe("outOfPaper");
});

test("a ticket comes out whole after one that broke off in a picture", async () => {
	const { hardware, print } = await aPrinter({}, { language: "escpos", ...SILENT });
	const startOfFullBand = [0x1d, 0x76, 0x30, 0, 72, 0, 24, 0];
	hardware.connect(() => {}).receive(startOfFullBand);

	await print();

	expect(ticketsOn(hardware)).toMatchObject([{ isCut: true, text: "Soup\nBread" }]);
});

test.each([
	["new", {}],
	["known as mute", SILENT],
	["on Bluetooth, where it sends no greeting", ON_BLUETOOTH],
	["in the place of a printer that was tested as mute", { language: "escpos", ...SILENT }],
])("a Star that is %s, and not set up as a Star, has not printed", async (_how, saved) => {
	const { print } = await aPrinter({ model: "Star TSP100" }, saved);

	expect(await print({ after: 10 * SECOND })).toBe("wrongLanguage");
});

describe.each([
	["Star mC-Print3", "star-prnt"],
	["Star TSP100", "star-graphics"],
	["Epson TM-U220", "escpos-impact"],
])("the %s", (model, language) => {
	test.each([
		[{}, "printed"],
		[{ isPaperLow: true }, "printed"],
		[{ isOutOfPaper: true }, "outOfPaper"],
		[{ isAboutToRunOut: true }, "outOfPaper"],
		[{ isCoverOpen: true }, "coverOpen"],
		[{ isStalled: true }, "noAnswer"],
	])("when %j, ends as %s", async (conditions, outcome) => {
		const { print } = await aPrinter({ model, ...conditions }, { language, ...ANSWERING });

		expect(await print({ after: 3 * SECOND })).toBe(outcome);
	});
});

test.each([
	["Epson TM-T20", "escpos", "none", 0],
	["Epson TM-T20", "escpos", "built_in", 1],
	["Epson TM-U220", "escpos-impact", "drawer_socket", 1],
	["Star mC-Print3", "star-prnt", "drawer_socket", 1],
	["Star TSP100", "star-graphics", "drawer_socket", 1],
])(
	"two copies on the %s (%s) with buzzer %s buzz %i times",
	async (model, language, buzzer, times) => {
		const { hardware, print } = await aPrinter({ model }, { language, buzzer });

		await print({ document: { papers: [...TICKET.papers, ...TICKET.papers] } });

		expect(hardware.getState().buzzes).toBe(times);
	},
);

test("a Star that takes a ticket and never counts it as finished has not printed", async () => {
	const saved = { language: "star-prnt", ...ANSWERING };
	const { hardware, print } = await aPrinter({ model: "Star mC-Print3" }, saved);
	hardware.subscribe(({ papers, isStalled }) => {
		if (papers.length > 0 && !isStalled) hardware.setState({ isStalled: true });
	});

	expect(await print({ after: 15 * SECOND })).toBe("noAnswer");
});

test("pictures that take over half a minute to send over Bluetooth are given the time", async () => {
	const { hardware, print, radio } = await aPrinter({}, ON_BLUETOOTH);
	const dishes = Array.from({ length: 60 }, () => ({ text: "餃子", amount: "￥480" }));
	radio.setState({ acknowledgesWrites: false });

	const outcome = await print({ document: { papers: [dishes] }, after: 180 * SECOND });

	const secondsSending = hardware.connections[0].writes.length * 0.02;
	expect([outcome, secondsSending > 30]).toEqual(["printed", true]);
});

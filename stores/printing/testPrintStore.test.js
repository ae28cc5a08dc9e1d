import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { BLUETOOTH_PRINTER } from "../../dev/printer/pretendBluetooth.js";
import { aKitchen, anAcceptedOrder, ticketStatesOf } from "../../dev/testing/testPrinting.js";
import { createTestPrintStore } from "./testPrintStore.js";

const WIDE = { columns: 48, widthMm: 80 };

/** An owner at the kitchen's printer. `act` runs one of the test print's actions to its end. */
async function atPrinter(conditions = {}) {
	const rig = await aKitchen();
	const { setup, driver } = rig.workspace.printing;
	const testPrint = createTestPrintStore({ printerId: rig.kitchenId, setup, driver });
	const saved = () => setup.findPrinter(rig.kitchenId);
	rig.kitchen.setState(conditions);

	async function act(action, answer) {
		await Promise.all([testPrint[action](answer), rig.pass(20 * SECOND)]);
		return testPrint.getState();
	}

	return Object.assign(rig, { act, saved, testPrint, check: () => driver.check(saved()) });
}

async function atRuler(conditions) {
	const rig = await atPrinter(conditions);
	await rig.act("start");
	await rig.act("answerPaper", true);
	return rig;
}

async function atLetters() {
	const rig = await atRuler();
	await rig.act("answerRuler", WIDE);
	return rig;
}

describe("finding the kind of printer", () => {
	test("a networked Star is recognised by its greeting", async () => {
		const { saved, kitchen } = await atRuler({ model: "Star mC-Print3" });

		expect(saved().language).toBe("star-prnt");
		expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["TEST PRINT"] }]);
	});

	test("a TSP100 prints tickets after one No", async () => {
		const { act, kitchen, restaurant } = await atPrinter({ model: "Star TSP100" });
		await act("start");
		await act("answerPaper", false);
		await act("answerPaper", true);

		const order = await anAcceptedOrder(restaurant);

		expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
		expect(ticketsOn(kitchen)).toMatchObject([{ isCut: true }, { isCut: true }]);
	});

	test("No leads an Epson to the impact page, and sends it nothing meant for a Star", async () => {
		const { act, kitchen } = await atPrinter({ model: "Epson TM-U220" });
		await act("start");

		await act("answerPaper", false);

		expect(ticketsOn(kitchen)).toMatchObject([
			{ marks: [] },
			{ marks: expect.arrayContaining(["TEST PRINT"]) },
		]);
	});

	test("an Epson on Bluetooth is sent nothing meant for a Star either", async () => {
		const { act, workspace, kitchenId } = await atPrinter();
		const address = { connection: "bluetooth", btAddress: BLUETOOTH_PRINTER.id };
		await workspace.printing.setup.amendPrinter(kitchenId, address);
		await act("start");

		expect(await act("answerPaper", false)).toMatchObject({ language: "escpos-impact" });
	});

	test("an Epson that replaces a Star can be set up afresh", async () => {
		const { act, kitchen, check } = await atRuler({ model: "Star mC-Print3" });
		kitchen.setState({ model: "Epson TM-T20" });

		await act("startAfresh");
		await act("answerPaper", true);

		expect(await check()).toBe("ready");
	});

	test("No to every page leaves the printer as it was", async () => {
		const { act, saved } = await atPrinter();
		const before = saved();
		await act("start");
		await act("answerPaper", false);

		expect(await act("answerPaper", false)).toMatchObject({ step: "nothingWorked" });
		expect(saved()).toEqual(before);
	});

	test("no further page is printed once the test is closed", async () => {
		const { act, testPrint, kitchen } = await atPrinter({ isMute: true });
		await act("start");

		await Promise.all([act("answerPaper", false), testPrint.stop()]);

		expect(ticketsOn(kitchen)).toHaveLength(1);
	});
});

describe("the ruler", () => {
	test("on a TM-T88 its last unbroken row is 42", async () => {
		const { kitchen } = await atRuler({ model: "Epson TM-T88" });

		expect(
			ticketsOn(kitchen)[0]
				.text.match(/(?<=^-{20,} )\d+$/gm)
				.at(-1),
		).toBe("42");
	});

	test("its answer sets the width of later tickets", async () => {
		const { act, kitchen, restaurant } = await atRuler({ model: "Epson TM-T88" });
		await act("answerRuler", { columns: 42, widthMm: 80 });

		await anAcceptedOrder(restaurant, { note: "Please make sure there are no peanuts" });

		expect(ticketsOn(kitchen)[1].text).toMatch(/are no\n +peanuts/);
	});
});

describe("letters and signs", () => {
	test("wrong letters bring a new page in the set that every make has", async () => {
		const { act, kitchen } = await atLetters();

		expect(await act("answerLetters", false)).toMatchObject({ step: "letters" });
		expect(ticketsOn(kitchen)[1].text).toContain("Letters: é ñ ü £ ¥");
	});

	test("wrong letters twice leave everything but ASCII to be drawn", async () => {
		const { act, saved } = await atLetters();
		await act("answerLetters", false);

		await act("answerLetters", false);

		expect(saved().characterSet).toBe("ascii");
	});

	test("after wrong signs, other scripts are spelt", async () => {
		const { act, kitchen, restaurant } = await atLetters();
		await act("answerLetters", true);
		await act("answerSigns", false);

		await anAcceptedOrder(restaurant, { note: "Борщ" });

		expect(ticketsOn(kitchen)[1].text).toContain("Borshch");
	});
});

describe("a printer that hangs", () => {
	async function afterHangingTest() {
		const rig = await atPrinter();
		await rig.check();
		rig.kitchen.setState({ isStalled: true });
		await rig.act("start");
		return rig;
	}

	test("it is reported as not answering", async () => {
		const { testPrint } = await afterHangingTest();

		expect(testPrint.getState()).toMatchObject({ step: "fault", status: "noAnswer" });
	});

	test("its status checks stay on", async () => {
		const { kitchen, check } = await afterHangingTest();

		kitchen.setState({ isStalled: false, isOutOfPaper: true });

		expect(await check()).toBe("outOfPaper");
	});

	test("a new one whose page comes out late is not taken for mute", async () => {
		const { act, saved, kitchen } = await atPrinter({ isStalled: true });
		await act("start");
		kitchen.setState({ isStalled: false });

		await act("answerPaper", true);

		expect(saved().answersStatus).toBe(true);
	});

	test("a new one whose page comes out late is still asked to confirm its tickets", async () => {
		const { act, saved, kitchen, restaurant } = await atPrinter({ isStalled: true });
		await act("start");
		kitchen.setState({ isStalled: false });
		await act("answerPaper", true);

		await anAcceptedOrder(restaurant);

		expect(saved().confirmsTickets).toBe(true);
	});

	test("silence is put down to the model only once its page has been seen", async () => {
		const { act, saved } = await atPrinter({ isMute: true });

		await act("start");
		expect(saved().answersStatus).toBeNull();

		await act("answerPaper", true);
		expect(saved().answersStatus).toBe(false);
	});
});

import { plainerSet } from "@passbell/domain/printing/characterSets.js";
import { languageOf, languagesToTry } from "@passbell/domain/printing/languages/index.js";
import { isAskedAlike, onTrial, UNKNOWN_ABILITIES } from "@passbell/domain/printing/printers.js";
import { canPrintWith } from "@passbell/domain/printing/status.js";
import { createStore } from "zustand/vanilla";

/**
 * Sets one printer up from what its owner sees on test pages. Each answer is saved at once.
 *
 * `step` is "printing", then a question ("paper", "ruler", "letters", "signs"), and at last "done",
 * "nothingWorked", or "fault". `status` and `language` are those of the latest try.
 */
export function createTestPrintStore({ printerId, setup, driver }) {
	const store = createStore(() => ({
		step: "printing",
		status: null,
		language: null,
		pagesSent: 0,
	}));
	const printer = () => setup.findPrinter(printerId);
	const save = (changes) => setup.amendPrinter(printerId, changes);
	const goTo = (step) => store.setState({ step });
	let assumed, untriedLanguages, printed;
	let isStopped = false;

	async function printPage(tried) {
		goTo("printing");
		const { status, abilities } = await driver.testPrint(tried);
		printed = { ...tried, ...abilities };
		const pagesSent = store.getState().pagesSent + (canPrintWith(status) ? 1 : 0);
		store.setState({ status, language: tried.language, pagesSent });
		return status;
	}

	const printInNextLanguage = () => printPage(onTrial(assumed, untriedLanguages.shift()));

	function askUnlessFaulty(question, status) {
		if (canPrintWith(status)) return goTo(question);
		setup.noteStatus(printerId, status);
		goTo("fault");
	}

	async function startWith(settings) {
		assumed = settings;
		store.setState({ pagesSent: 0 });
		untriedLanguages = languagesToTry(assumed);
		const status = await printInNextLanguage();
		if (status === "wrongLanguage") await tryNextLanguage();
		else askUnlessFaulty("paper", status);
	}

	async function tryNextLanguage() {
		while (untriedLanguages.length > 0 && !isStopped) {
			const status = await printInNextLanguage();
			const isRuledOut = status === "wrongLanguage" || status === "noAnswer";
			if (!isRuledOut) return askUnlessFaulty("paper", status);
		}
		goTo("nothingWorked");
	}

	/** A printer that has answered has shown its make, and would print another's page as gibberish. */
	function ruleOutLanguage() {
		const isLikely = (language) => !printed.answersStatus || isAskedAlike(printed, language);
		untriedLanguages = untriedLanguages.filter(isLikely);
		return tryNextLanguage();
	}

	async function keepLanguage() {
		const { language, answersStatus, confirmsTickets } = printed;
		await save({ language, answersStatus, confirmsTickets });
		const status = await driver.check(printer());
		// Now that it has printed, silence is its way. Not so if it was only busy, and answers now.
		if (canPrintWith(status) && printer().answersStatus === answersStatus) {
			await save({
				answersStatus: answersStatus ?? false,
				confirmsTickets: confirmsTickets ?? false,
			});
		}
		goTo("ruler");
	}

	async function answerRuler({ columns, widthMm }) {
		await save({ columns, widthMm });
		if (!languageOf(printer()).text) return goTo("done");
		goTo(printer().characterSet === "ascii" ? "signs" : "letters");
	}

	async function answerLetters(areRight) {
		if (areRight) return goTo("signs");
		const characterSet = plainerSet(printer().characterSet);
		await save({ characterSet });
		if (characterSet === "ascii") return goTo("signs");
		askUnlessFaulty("letters", await printPage(onTrial(printer(), printer().language)));
	}

	async function answerSigns(areRight) {
		await save({ printsPictures: areRight });
		goTo("done");
	}

	return {
		...store,
		answerPaper: (cameOut) => (cameOut ? keepLanguage() : ruleOutLanguage()),
		answerRuler,
		answerLetters,
		answerSigns,
		start: () => startWith(printer()),

		/** For another printer in the old one's place, which need not answer as that one did. */
		startAfresh: () => startWith({ ...printer(), language: null, ...UNKNOWN_ABILITIES }),

		stop() {
			isStopped = true;
		},
	};
}

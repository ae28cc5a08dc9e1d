import { plainerSet } from "@passbell/domain/printing/characterSets.js";
import { languageOf, languagesToTry } from "@passbell/domain/printing/languages/index.js";
import { onTrial } from "@passbell/domain/printing/printers.js";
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
	let untriedLanguages, printed;
	let isStopped = false;

	async function printIn(language) {
		goTo("printing");
		const tried = onTrial(printer(), language);
		const { status, abilities } = await driver.testPrint(tried);
		printed = { ...tried, ...abilities };
		const pagesSent = store.getState().pagesSent + (canPrintWith(status) ? 1 : 0);
		store.setState({ status, language, pagesSent });
		return status;
	}

	function askUnlessFaulty(question, status) {
		if (canPrintWith(status)) return goTo(question);
		setup.noteStatus(printerId, status);
		goTo("fault");
	}

	async function start() {
		store.setState({ pagesSent: 0 });
		untriedLanguages = languagesToTry(printer());
		const status = await printIn(untriedLanguages.shift());
		if (status === "wrongLanguage") await tryNextLanguage();
		else askUnlessFaulty("paper", status);
	}

	async function tryNextLanguage() {
		while (untriedLanguages.length > 0 && !isStopped) {
			const status = await printIn(untriedLanguages.shift());
			const isRuledOut = status === "wrongLanguage" || status === "noAnswer";
			if (!isRuledOut) return askUnlessFaulty("paper", status);
		}
		goTo("nothingWorked");
	}

	async function answerPaper(cameOut) {
		if (!cameOut) return tryNextLanguage();
		// It has been seen to print, so it didn't hang: what it left unanswered, it can't answer.
		await save({
			language: printed.language,
			answersStatus: printed.answersStatus ?? false,
			confirmsTickets: printed.confirmsTickets ?? false,
		});
		setup.noteStatus(printerId, store.getState().status);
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
		askUnlessFaulty("letters", await printIn(printer().language));
	}

	async function answerSigns(areRight) {
		await save({ printsPictures: areRight });
		goTo("done");
	}

	function stop() {
		isStopped = true;
	}

	return { ...store, start, stop, answerPaper, answerRuler, answerLetters, answerSigns };
}

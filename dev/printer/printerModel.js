// An ESC/POS printer without its cable. It shares no code with the app's encoder, and runs
// anywhere: behind a TCP port, behind pretend Bluetooth, or in a test's memory.
import CodepageEncoder from "@point-of-sale/codepage-encoder";
import { createStore } from "zustand/vanilla";

const CODE_PAGES = {
	0: "cp437",
	13: "cp857",
	14: "cp737",
	16: "windows1252",
	17: "cp866",
	18: "cp852",
	19: "cp858",
};
const PLAIN = { width: 1, height: 1, bold: false, centred: false, inverted: false };
const STATUS_BITS = 0x12;

/** The conditions that can be switched on and off with `setState`. */
export const CONDITIONS = {
	isUnplugged: false,
	isOutOfPaper: false,
	isPaperLow: false,
	isCoverOpen: false,
	/** Prints, but answers no questions, as cheap printers do. */
	isMute: false,
	/** Takes connections and bytes, and does nothing with them. */
	isStalled: false,
	/** The roll ends after the first line of the next ticket. */
	isAboutToRunOut: false,
};

/** A store of the conditions and of `papers`, each `{lines, isCut}`. */
export function createPrinterModel() {
	const store = createStore(() => ({ ...CONDITIONS, papers: [], questionsAsked: 0 }));
	return { ...store, connect: (reply) => startSession(store, reply) };
}

/** One connection: `receive(bytes)` any number of times, then `end()`. */
function startSession(store, reply) {
	let style = PLAIN;
	let codepoints = [];
	let command = [];
	let text = "";
	let lines = [];

	const restyle = (change) => (style = { ...style, ...change });

	/** By their first bytes, in hex. Each takes as many further bytes as it has parameters. */
	const commands = {
		a: endLine,
		"1b 40": () => restyle(PLAIN),
		"1c 2e": () => {},
		"1b 52": (_country) => {},
		"1b 64": (_lineCount) => {},
		"1b 74": (page) => (codepoints = CodepageEncoder.getEncoding(CODE_PAGES[page]).codepoints),
		"1b 61": (alignment) => restyle({ centred: alignment === 1 }),
		"1b 45": (isOn) => restyle({ bold: isOn === 1 }),
		"1d 42": (isOn) => restyle({ inverted: isOn === 1 }),
		"1d 21": (size) => restyle({ width: (size >> 4) + 1, height: (size & 0x0f) + 1 }),
		"1d 56": (_mode, _feed) => endPaper({ isCut: !hasStopped(store.getState()) }),
		"1d 72": (_sensor) => confirm(store.getState()),
		"10 4": (question) => answer(statusByte(question, store.getState())),
	};

	function answer(byte) {
		store.setState(({ questionsAsked }) => ({ questionsAsked: questionsAsked + 1 }));
		if (!store.getState().isMute) reply(Uint8Array.of(byte));
	}

	function confirm({ isCoverOpen, isOutOfPaper }) {
		if (!isCoverOpen) answer(isOutOfPaper ? 0x0c : 0);
	}

	function endLine() {
		const state = store.getState();
		if (!hasStopped(state)) lines.push({ text, ...style });
		if (state.isAboutToRunOut) store.setState({ isAboutToRunOut: false, isOutOfPaper: true });
		text = "";
	}

	function endPaper({ isCut }) {
		const paper = { lines, isCut };
		lines = [];
		if (paper.lines.length > 0) store.setState(({ papers }) => ({ papers: [...papers, paper] }));
	}

	function takeCommandByte(byte) {
		command.push(byte);
		const name = command
			.slice(0, 2)
			.map((part) => part.toString(16))
			.join(" ");
		const parameters = command.slice(2);
		const run = commands[name];
		if (run ? parameters.length < run.length : command.length < 2) return;
		command = [];
		if (run) run(...parameters);
		else text += `<unknown command ${name}>`;
	}

	return {
		receive(bytes) {
			if (store.getState().isStalled) return;
			for (const byte of bytes) {
				if (command.length > 0 || byte < 0x20) takeCommandByte(byte);
				else text += String.fromCodePoint(codepoints[byte] ?? byte);
			}
		},
		end: () => endPaper({ isCut: false }),
	};
}

function hasStopped({ isOutOfPaper, isCoverOpen }) {
	return isOutOfPaper || isCoverOpen;
}

function statusByte(question, { isCoverOpen, isOutOfPaper, isPaperLow }) {
	if (question === 2) return STATUS_BITS | (isCoverOpen ? 0x04 : 0) | (isOutOfPaper ? 0x20 : 0);
	return STATUS_BITS | (isPaperLow ? 0x0c : 0) | (isOutOfPaper ? 0x60 : 0);
}

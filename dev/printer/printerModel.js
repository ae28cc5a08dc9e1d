// A printer without its cable. It shares no code with the app's renderers, and runs anywhere:
// behind a TCP port, behind pretend Bluetooth, or in a test's memory.
import { createStore } from "zustand/vanilla";
import { impactCommands, thermalCommands } from "./escposCommands.js";
import { createMechanism } from "./mechanism.js";
import { starGraphicsCommands, starPrntCommands } from "./starCommands.js";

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
	/** Tells of the roll's end with a status frame that nobody asked for, and then says no more. */
	sendsFrames: false,
};

/** What `model` can be set to. */
export const MODELS = {
	"Epson TM-T20": { columns: 48, commands: thermalCommands },
	"Epson TM-T88": { columns: 42, commands: thermalCommands },
	"Epson TM-U220": { columns: 40, commands: impactCommands, columnWidth: 5 },
	"Star mC-Print3": { columns: 48, commands: starPrntCommands },
	"Star TSP100": { columns: 48, commands: starGraphicsCommands },
	"PT-210": { columns: 32, commands: thermalCommands },
};

/** The first bytes of a command that has a longer name. */
const PREFIXES = ["10", "1b", "1c", "1d", "1b 1d", "1b 1e", "1b 2a", "1b 2a 72"];

/**
 * A store of the conditions, the `model`, a count of `buzzes`, and `papers`. A paper is
 * `{lines, isCut}`, and a line is `{text, ...style}`. A drawn one has a `picture`: rows of "#" and " ".
 */
export function createPrinterModel(model = "Epson TM-T20") {
	const store = createStore(() => ({
		...CONDITIONS,
		model,
		papers: [],
		questionsAsked: 0,
		buzzes: 0,
	}));
	// Like a real printer, it still waits for the rest of a picture when the next connection comes.
	const awaited = { length: 0 };
	const connect = (reply, { isOnNetwork = true } = {}) =>
		startSession({ store, awaited, reply, isOnNetwork });
	return { ...store, connect };
}

/**
 * One connection: `receive(bytes)` any number of times, then `end()`.
 *
 * Commands are listed by their first bytes, in hex. Each takes as many further bytes as it has
 * parameters, and may return `{length, take(data)}` to be given that many more.
 */
function startSession({ store, awaited, reply, isOnNetwork }) {
	const model = MODELS[store.getState().model];
	const mechanism = createMechanism(store, model, reply);
	const { letter = mechanism.addLetter, ...commands } = model.commands(mechanism);
	let name = "";
	let parameters = [];

	function takeData(byte) {
		awaited.data.push(byte);
		awaited.length -= 1;
		if (awaited.length === 0) awaited.take(awaited.data);
	}

	function takeByte(byte) {
		if (commands[name]) parameters.push(byte);
		else name = `${name} ${byte.toString(16)}`.trim();
		const run = commands[name];
		if (run ? parameters.length < run.length : PREFIXES.includes(name)) return;

		if (run) Object.assign(awaited, { data: [] }, run(...parameters));
		else if (byte >= 0x20 && !name.includes(" ")) letter(byte);
		else if (name !== "0") [...`<unknown command ${name}>`].forEach((c) => letter(c.charCodeAt(0)));
		name = "";
		parameters = [];
	}

	// A Star's network card sends its status unasked.
	if (isOnNetwork) mechanism.greet?.();
	return {
		receive(bytes) {
			if (store.getState().isStalled) return;
			for (const byte of bytes) {
				if (awaited.length > 0) takeData(byte);
				else takeByte(byte);
			}
		},
		end: mechanism.tearOff,
	};
}

import { PLAIN } from "./mechanism.js";

const CODE_PAGES = {
	1: "cp437",
	4: "cp858",
	5: "cp852",
	10: "cp866",
	12: "cp857",
	15: "cp737",
	32: "windows1252",
};

export function starPrntCommands(mechanism) {
	const { restyle } = mechanism;
	return {
		...statusCommands(mechanism),
		a: mechanism.endLine,
		7: mechanism.buzz,
		"1a": () => {},
		"1b 40": () => restyle(PLAIN),
		"1b 1e 46": (_font) => {},
		"1b 52": (_country) => {},
		"1b 30": () => {},
		"1b 7a": (_spacing) => {},
		"1b 1d 74": (page) => mechanism.selectCodePage(CODE_PAGES[page]),
		"1b 1d 61": (alignment) => restyle({ centred: alignment === 1 }),
		"1b 45": () => restyle({ bold: true }),
		"1b 46": () => restyle({ bold: false }),
		"1b 34": () => restyle({ inverted: true }),
		"1b 35": () => restyle({ inverted: false }),
		"1b 69": (higher, wider) => restyle({ width: wider + 1, height: higher + 1 }),
		"1b 58": (low, high) => mechanism.awaitColumns(low + 256 * high, 24),
		"1b 64": (_mode) => mechanism.cut(),
	};
}

/** It drops text, and whatever else it doesn't know, without an error. */
export function starGraphicsCommands(mechanism) {
	let isInRasterMode = false;

	return {
		...statusCommands(mechanism),
		letter: () => {},
		62: (low, high) => (isInRasterMode ? mechanism.awaitRows(low + 256 * high, 1) : undefined),
		"1b 2a 72 50": (_pageLength, _end) => {},
		"1b 2a 72 44": (_pins, _end) => mechanism.buzz(),
		"1b 2a 72 41"() {
			isInRasterMode = true;
		},
		"1b 2a 72 42"() {
			isInRasterMode = false;
			mechanism.cut();
		},
	};
}

function statusCommands(mechanism) {
	const { getState, say, answer } = mechanism;
	let jobCount = 0;

	function frame() {
		const { isCoverOpen, isOutOfPaper, isPaperLow } = getState();
		const paper = (isOutOfPaper ? 0x08 : 0) | (isPaperLow ? 0x04 : 0);
		return [0x23, 0x86, isCoverOpen ? 0x28 : 0, 0, 0, paper, 0, (jobCount % 8) * 2, 0, 0, 0];
	}

	mechanism.greet = () => say(frame());
	return {
		"1b 6": (_one) => answer(frame()),
		"1b 1e 61": (_whenToReport) => {},
		17() {
			jobCount += 1;
			answer(frame());
		},
	};
}

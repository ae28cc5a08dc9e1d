import { PLAIN } from "./mechanism.js";

const CODE_PAGES = {
	0: "cp437",
	13: "cp857",
	14: "cp737",
	16: "windows1252",
	17: "cp866",
	18: "cp852",
	19: "cp858",
};
const STATUS_BITS = 0x12;
const PAPER_END_FRAME = [0x1c, 0x00, 0x0c, 0x00];

export function thermalCommands(mechanism) {
	const { restyle, awaitRows } = mechanism;
	return {
		...commonCommands(mechanism),
		"1b 45": (isOn) => restyle({ bold: isOn === 1 }),
		"1d 42": (isOn) => restyle({ inverted: isOn === 1 }),
		"1d 21": (size) => restyle({ width: (size >> 4) + 1, height: (size & 0x0f) + 1 }),
		"1d 76": (_zero, _mode, xL, xH, yL, yH) => awaitRows(xL + 256 * xH, yL + 256 * yH),
	};
}

/** Red stands for a mark here, so it is recorded as `inverted`. */
export function impactCommands(mechanism) {
	const { restyle, awaitColumns } = mechanism;
	return {
		...commonCommands(mechanism),
		"1b 21": (mode) =>
			restyle({ bold: (mode & 0x08) > 0, height: mode & 0x10 ? 2 : 1, width: mode & 0x20 ? 2 : 1 }),
		"1b 72": (colour) => restyle({ inverted: colour === 1, red: colour === 1 }),
		"1b 55": (_isOneWay) => {},
		"1b 4a": (_feed) => {},
		"1b 2a": (_density, low, high) => awaitColumns(low + 256 * high, 8),
	};
}

function commonCommands(mechanism) {
	const { getState, restyle, answer } = mechanism;

	mechanism.onRunOut = () => getState().sendsFrames && mechanism.say(PAPER_END_FRAME);

	function confirm({ isCoverOpen, isOutOfPaper, sendsFrames }) {
		if (!isCoverOpen && !(isOutOfPaper && sendsFrames)) answer([isOutOfPaper ? 0x0c : 0]);
	}

	return {
		a: mechanism.endLine,
		"1b 40": () => restyle(PLAIN),
		// Star's status question, which an Epson skips.
		"1b 6": (_one) => {},
		"1c 2e": () => {},
		"1b 52": (_country) => {},
		"1b 64": (_lineCount) => {},
		"1b 74": (page) => mechanism.selectCodePage(CODE_PAGES[page]),
		"1b 61": (alignment) => restyle({ centred: alignment === 1 }),
		"1b 42": (_times, _length) => mechanism.buzz(),
		"1b 70": (pin, _on, _off) => (pin === 0 ? mechanism.buzz() : undefined),
		"1d 56": (_mode, _feed) => mechanism.cut(),
		"1d 72": (_sensor) => confirm(getState()),
		"10 4": (question) => answer([statusByte(question, getState())]),
	};
}

function statusByte(question, { isCoverOpen, isOutOfPaper, isPaperLow }) {
	if (question === 2) return STATUS_BITS | (isCoverOpen ? 0x04 : 0) | (isOutOfPaper ? 0x20 : 0);
	return STATUS_BITS | (isPaperLow ? 0x0c : 0) | (isOutOfPaper ? 0x60 : 0);
}

// The few ESC/POS commands that a ticket needs. Text reaches the printer only through `byteTable`.
import { byteTable, CHARACTER_SETS } from "./characterSets.js";
import { printable, wrap } from "./text.js";

const COLUMNS = { 58: 32, 80: 48 };

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const RESET = [ESC, 0x40];
const LEAVE_CHINESE_MODE = [FS, 0x2e];
const USE_US_SYMBOLS = [ESC, 0x52, 0];
const FEED_PAST_BLADE = [ESC, 0x64, 4];
const CUT = [GS, 0x56, 0x42, 0];
const selectCodePage = (page) => [ESC, 0x74, page];
const setCentred = (isOn) => [ESC, 0x61, isOn ? 1 : 0];
const setBold = (isOn) => [ESC, 0x45, isOn ? 1 : 0];
const setInverted = (isOn) => [GS, 0x42, isOn ? 1 : 0];
const setSize = (width, height) => [GS, 0x21, (width - 1) * 16 + (height - 1)];

export function documentBytes({ papers }, printer) {
	return joinBytes(papers.map((blocks) => paperBytes(blocks.filter(Boolean), printer)));
}

function paperBytes(blocks, { widthMm, characterSet }) {
	const columns = COLUMNS[widthMm];
	const rule = { text: "-".repeat(columns) };
	return joinBytes([
		RESET,
		LEAVE_CHINESE_MODE,
		USE_US_SYMBOLS,
		selectCodePage(CHARACTER_SETS[characterSet].page),
		...blocks.flatMap((block) => blockParts(block.isRule ? rule : block, columns, characterSet)),
		FEED_PAST_BLADE,
		CUT,
	]);
}

export function joinBytes(parts) {
	const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
	let offset = 0;
	for (const part of parts) {
		joined.set(part, offset);
		offset += part.length;
	}
	return joined;
}

function blockParts(
	{ text, lead = "", amount = "", width = 1, height = 1, ...style },
	columns,
	characterSet,
) {
	const table = byteTable(characterSet);
	const tail = amount && ` ${printable(amount, characterSet)}`;
	const room = Math.floor(columns / width) - lead.length - tail.length;
	const wrapped = text.split("\n").flatMap((part) => wrap(printable(part, characterSet), room));
	// An item must keep its line even if nothing in its name can be printed.
	const [first = "?", ...others] = wrapped;
	const lines = [
		lead + (tail ? first.padEnd(room) + tail : first),
		...others.map((line) => " ".repeat(lead.length) + line),
	];

	return [
		setCentred(style.centred),
		setBold(style.bold),
		setInverted(style.inverted),
		setSize(width, height),
		...lines.map((line) => [...line].map((character) => table.get(character)).concat(LF)),
	];
}

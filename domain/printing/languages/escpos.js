// ESC/POS: Epson's language, which most other makes speak too.
import { ESC, FS, GS, LF, lowAndHigh } from "../bytes.js";
import { bandsOf, CELL, packColumns, packRows } from "../pictures.js";
import { ESCPOS_QUESTIONS } from "../replies.js";
import { IMPACT_HEAD, THERMAL_HEAD } from "./heads.js";

const RESET = [ESC, 0x40];
const LEAVE_CHINESE_MODE = [FS, 0x2e];
const USE_US_SYMBOLS = [ESC, 0x52, 0];
const FEED_PAST_BLADE = [ESC, 0x64, 4];
const CUT = [GS, 0x56, 0x42, 0];
const BEEP_THREE_TIMES = [ESC, 0x42, 3, 2];
const pulseSocket = (pin) => [ESC, 0x70, pin, 100, 100];
const selectCodePage = (page) => [ESC, 0x74, page];
const setCentred = (isOn) => [ESC, 0x61, isOn ? 1 : 0];

const common = {
	questions: ESCPOS_QUESTIONS,
	start: ({ epsonPage }) => [RESET, LEAVE_CHINESE_MODE, USE_US_SYMBOLS, selectCodePage(epsonPage)],
	end: [FEED_PAST_BLADE, CUT],
	buzzers: { built_in: [BEEP_THREE_TIMES], drawer_socket: [pulseSocket(0), pulseSocket(1)] },
};

const setBold = (isOn) => [ESC, 0x45, isOn ? 1 : 0];
const setInverted = (isOn) => [GS, 0x42, isOn ? 1 : 0];
const setSize = (width, height) => [GS, 0x21, (width - 1) * 16 + (height - 1)];
const printRows = (width, height) => [GS, 0x76, 0x30, 0, ...[width, height].flatMap(lowAndHigh)];

export const ESCPOS_THERMAL = {
	...common,
	head: THERMAL_HEAD,

	text: (lines, { centred, bold, inverted, width, height }) => [
		setCentred(centred),
		setBold(bold),
		setInverted(inverted),
		setSize(width, height),
		...lines.map((line) => [...line, LF]),
	],

	picture: (picture) => [
		setCentred(false),
		...bandsOf(picture, CELL.height).flatMap((band) => {
			const { width, bytes } = packRows(band);
			return [printRows(width, band.length), bytes];
		}),
	],
};

const PINS = 8;
const NARROW_FONT = 0x01;
const PRINT_ONE_WAY = [ESC, 0x55, 1];
const PRINT_BOTH_WAYS = [ESC, 0x55, 0];
const FEED_ONE_BAND = [ESC, 0x4a, 2 * PINS];
const setRed = (isOn) => [ESC, 0x72, isOn ? 1 : 0];
const printColumns = (width) => [ESC, 0x2a, 0, ...lowAndHigh(width)];
const setLetters = ({ bold, width, height }) => [
	ESC,
	0x21,
	NARROW_FONT | (bold ? 0x08 : 0) | (height > 1 ? 0x10 : 0) | (width > 1 ? 0x20 : 0),
];

/** The TM-U220 and its kind, which strike a ribbon and can't print white on black. */
export const ESCPOS_IMPACT = {
	...common,
	head: IMPACT_HEAD,

	text: (lines, style) => [
		setCentred(style.centred),
		setRed(style.inverted),
		setLetters(style),
		...lines.map((line) => [...line, LF]),
	],

	picture: (picture, { inverted }) => [
		setCentred(false),
		setRed(inverted),
		// Bands that are printed in opposite directions don't line up.
		PRINT_ONE_WAY,
		...bandsOf(picture, PINS).flatMap((band) => {
			const { width, bytes } = packColumns(band, PINS);
			return [printColumns(width), bytes, FEED_ONE_BAND];
		}),
		PRINT_BOTH_WAYS,
	],
};

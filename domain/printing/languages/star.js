// Star Micronics' two languages.
import { ESC, GS, LF, lowAndHigh, RS } from "../bytes.js";
import { bandsOf, CELL, packColumns, packRows } from "../pictures.js";
import { STAR_QUESTIONS } from "../replies.js";
import { THERMAL_HEAD } from "./heads.js";

const RESET = [ESC, 0x40];
const USE_NORMAL_FONT = [ESC, RS, 0x46, 0];
const USE_US_SYMBOLS = [ESC, 0x52, 0];
const CLOSE_UP_LINES = [ESC, 0x30];
const SPACE_OUT_LINES = [ESC, 0x7a, 1];
const FEED_AND_CUT = [ESC, 0x64, 3];
const PULSE_BOTH_PINS = [0x07, 0x1a];
const selectCodePage = (page) => [ESC, GS, 0x74, page];
const setCentred = (isOn) => [ESC, GS, 0x61, isOn ? 1 : 0];
const setBold = (isOn) => [ESC, isOn ? 0x45 : 0x46];
const setInverted = (isOn) => [ESC, isOn ? 0x34 : 0x35];
const setSize = (width, height) => [ESC, 0x69, height - 1, width - 1];
const printColumns = (width) => [ESC, 0x58, ...lowAndHigh(width)];

/** Only commands that the older Star Line Mode of the TSP650 has too. */
export const STAR_PRNT = {
	head: THERMAL_HEAD,
	questions: STAR_QUESTIONS,
	start: ({ starPage }) => [RESET, USE_NORMAL_FONT, USE_US_SYMBOLS, selectCodePage(starPage)],
	end: [FEED_AND_CUT],
	buzzers: { drawer_socket: [PULSE_BOTH_PINS] },

	text: (lines, { centred, bold, inverted, width, height }) => [
		setCentred(centred),
		setBold(bold),
		setInverted(inverted),
		setSize(width, height),
		...lines.map((line) => [...line, LF]),
	],

	picture: (picture) => [
		setCentred(false),
		setInverted(false),
		setSize(1, 1),
		CLOSE_UP_LINES,
		...bandsOf(picture, CELL.height).flatMap((band) => {
			const { width, bytes } = packColumns(band, CELL.height);
			return [printColumns(width), bytes, [LF]];
		}),
		SPACE_OUT_LINES,
	],
};

const raster = (letters) => [ESC, ...Array.from(`*r${letters}`, (letter) => letter.charCodeAt(0))];
const ENTER_RASTER_MODE = raster("A");
const USE_ENDLESS_PAGE = raster("P0\0");
const CUT_AND_LEAVE_RASTER_MODE = raster("B");
const PULSE_BOTH_PINS_IN_RASTER_MODE = raster("D3\0");
const printRow = (width) => [0x62, ...lowAndHigh(width)];

/** The TSP100 to TSP100III have no letters of their own, so every line is drawn. */
export const STAR_GRAPHICS = {
	head: THERMAL_HEAD,
	questions: STAR_QUESTIONS,
	start: () => [ENTER_RASTER_MODE, USE_ENDLESS_PAGE],
	end: [CUT_AND_LEAVE_RASTER_MODE],
	buzzers: { drawer_socket: [PULSE_BOTH_PINS_IN_RASTER_MODE] },

	picture: (picture) =>
		picture.flatMap((row) => {
			const { width, bytes } = packRows([row]);
			return [printRow(width), bytes];
		}),
};

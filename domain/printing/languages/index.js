import { ESCPOS_IMPACT, ESCPOS_THERMAL } from "./escpos.js";
import { STAR_GRAPHICS, STAR_PRNT } from "./star.js";

/**
 * @typedef {ArrayLike<number>[]} Commands
 *
 * @typedef {object} Language
 * @property {import("./heads.js").Head} head
 * @property {object} questions how to ask for its status, from replies.js
 * @property {(characterSet: object) => Commands} start
 * @property {(lines: number[][], block: object) => Commands} [text] missing if it has no letters
 * @property {(picture: Uint8Array[], block: object) => Commands} picture
 * @property {Commands} end
 * @property {Record<string, Commands>} buzzers
 */

/** In the order in which a test print tries them. */
export const LANGUAGES = {
	escpos: ESCPOS_THERMAL,
	"star-prnt": STAR_PRNT,
	"star-graphics": STAR_GRAPHICS,
	"escpos-impact": ESCPOS_IMPACT,
};

export const DEFAULT_LANGUAGE = "escpos";

/** @returns {Language} */
export function languageOf(printer) {
	return LANGUAGES[printer.language ?? DEFAULT_LANGUAGE];
}

/** The name of every language, starting from the printer's own. */
export function languagesToTry(printer) {
	const names = Object.keys(LANGUAGES);
	const own = names.indexOf(printer.language ?? DEFAULT_LANGUAGE);
	return [...names.slice(own), ...names.slice(0, own)];
}

export function columnsOf(printer) {
	return printer.columns ?? languageOf(printer).head.usualColumns[printer.widthMm];
}

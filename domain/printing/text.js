import anyAscii from "any-ascii";
import { byteTable } from "./characterSets.js";

const GAPS = /[\p{Cc}\s\u200B\u2064]+/gu;
const UNSEEN = /[\p{Cf}\p{Variation_Selector}]/gu;
// Persian and Indian scripts are spelt with the joiners. The isolates keep a price in one piece.
const JOINER_OR_ISOLATE = /\u200C|\u200D|\u2068|\u2069/;
const WRITING = /[\p{L}\p{Mn}\p{Mc}\p{Nd}\p{Nl}\p{Sc}]/u;
const LATIN_1_OR_PUNCTUATION = /[ -\u00FF\p{P}]/u;
const FRACTION_OR_SUPERSCRIPT = /\p{No}/u;
const LETTER_OR_ACCENT = /[\p{L}\p{M}]/u;
const STRIKE_THROUGH = "\u0338";

/** Signs whose usual transliteration would read as something else, or as nothing. */
const SPELLINGS = {
	"←": "<-",
	"→": "->",
	"×": "x",
	"\u20E0": " (no) ",
	[STRIKE_THROUGH]: " (not) ",
};

/** The text's lines, without the blank ones. There is always at least one. */
export function paragraphsOf(text) {
	const paragraphs = text.split("\n").filter((paragraph) => tidy(paragraph));
	return paragraphs.length > 0 ? paragraphs : [""];
}

/** Whether the set lacks part of a word or a price. A missing sign or emoji is spelt instead. */
export function needsDrawing(text, characterSet) {
	const table = byteTable(characterSet);
	return [...tidy(text)].some(
		(character) => !table.has(character) && !SPELLINGS[character] && WRITING.test(character),
	);
}

/** One line of any text, as characters that the set can print, each one column wide. */
export function printable(text, characterSet) {
	const table = byteTable(characterSet);
	return spelt(tidy(text), (character) => table.has(character));
}

/**
 * One line of any text, with its signs and emoji spelt out. Drawn, an emoji would be a blot, and
 * boxed letters such as 🅰 could pass for a mark.
 */
export function drawable(text) {
	const kept = [WRITING, LATIN_1_OR_PUNCTUATION, JOINER_OR_ISOLATE];
	return spelt(
		tidy(text, (unseen) => (JOINER_OR_ISOLATE.test(unseen) ? unseen : "")),
		(character) => !SPELLINGS[character] && kept.some((kind) => kind.test(character)),
	);
}

function tidy(text, inPlaceOfUnseen = "") {
	return text.normalize("NFC").replace(GAPS, " ").replace(UNSEEN, inPlaceOfUnseen).trim();
}

function spelt(text, isKept) {
	const characters = Array.from(text, (character) =>
		isKept(character) ? character : transliterate(character),
	);
	return characters.join("").replace(GAPS, " ").trim();
}

function transliterate(character) {
	if (SPELLINGS[character]) return SPELLINGS[character];
	const plain = anyAscii(character);
	// Left as they come, "1½" would print as "11/2" and "≠" as "=".
	if (FRACTION_OR_SUPERSCRIPT.test(character)) return ` ${plain} `;
	if (character.normalize("NFD").endsWith(STRIKE_THROUGH)) return ` not ${plain} `;
	return plain || LETTER_OR_ACCENT.test(character) ? plain : "?";
}

import anyAscii from "any-ascii";
import { byteTable } from "./characterSets.js";

const GAPS = /[\p{Cc}\s\u200B\u2064]+/gu;
const UNSEEN = /\p{Cf}/gu;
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

/** One line of any text, as characters that the set can print, each one column wide. */
export function printable(text, characterSet) {
	const table = byteTable(characterSet);
	const characters = [...text.normalize("NFC").replace(GAPS, " ").replace(UNSEEN, "")];
	const spelt = characters.map((character) =>
		table.has(character) ? character : transliterate(character),
	);
	return spelt.join("").replace(GAPS, " ").trim();
}

function transliterate(character) {
	if (SPELLINGS[character]) return SPELLINGS[character];
	const plain = anyAscii(character);
	// Left as they come, "1½" would print as "11/2" and "≠" as "=".
	if (FRACTION_OR_SUPERSCRIPT.test(character)) return ` ${plain} `;
	if (character.normalize("NFD").endsWith(STRIKE_THROUGH)) return ` not ${plain} `;
	return plain || LETTER_OR_ACCENT.test(character) ? plain : "?";
}

/** Breaks text at its spaces, and inside a word only if that is longer than a whole line. */
export function wrap(text, columns) {
	const lines = [];
	let start = 0;
	while (text.length - start > columns) {
		const space = text.slice(start, start + columns + 1).lastIndexOf(" ");
		const length = space === -1 ? columns : space;
		lines.push(text.slice(start, start + length));
		start += space === -1 ? length : length + 1;
	}
	return start < text.length ? [...lines, text.slice(start)] : lines;
}

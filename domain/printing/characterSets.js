import CodepageEncoder from "@point-of-sale/codepage-encoder";

const aSet = (label, epsonPage, starPage, sample) => ({ label, epsonPage, starPage, sample });

/** The pages are the numbers under which Epson, and most makes after it, and Star keep each set. */
export const CHARACTER_SETS = {
	windows1252: aSet("Western (Windows-1252)", 16, 32, "é ñ ü ß ø £ €"),
	cp858: aSet("Western (PC858)", 19, 4, "é ñ ü ß ø £ €"),
	cp437: aSet("US (PC437)", 0, 1, "é ñ ü £ ¥"),
	cp852: aSet("Central European (PC852)", 18, 5, "č ł ő ř ş ż"),
	cp866: aSet("Cyrillic (PC866)", 17, 10, "б ж ф щ я"),
	cp737: aSet("Greek (PC737)", 14, 15, "α β γ δ ω"),
	cp857: aSet("Turkish (PC857)", 13, 12, "ç ğ ı ö ş ü"),
	ascii: aSet("Plain ASCII", 0, 1, "a b c $ #"),
};

export const DEFAULT_CHARACTER_SET = "windows1252";

/**
 * What to try when a printer lacks a set, or keeps it under another number. Every make agrees on
 * PC437's, and letters outside the set are drawn, so a plainer one loses nothing.
 */
export function plainerSet(characterSet) {
	return characterSet === "cp437" ? "ascii" : "cp437";
}

const UNASSIGNED_OR_UNSEEN = /[\uFFFD\p{C}]/u;
const tables = new Map();

/**
 * A map from each character that the set can print to its byte. It has no byte that is a command:
 * some code pages keep arrows there, and "←" would reach the printer as ESC.
 */
export function byteTable(characterSet) {
	if (!tables.has(characterSet)) tables.set(characterSet, buildTable(characterSet));
	return tables.get(characterSet);
}

function buildTable(characterSet) {
	const { codepoints } = CodepageEncoder.getEncoding(characterSet);
	const table = new Map();
	for (let byte = 0x20; byte <= 0xff; byte += 1) {
		const character = String.fromCodePoint(byte < 0x80 ? byte : codepoints[byte]);
		if (!UNASSIGNED_OR_UNSEEN.test(character)) table.set(character, byte);
	}
	return table;
}

import CodepageEncoder from "@point-of-sale/codepage-encoder";

/** `page` is the number under which Epson, and most makes after it, keep each set. */
export const CHARACTER_SETS = {
	windows1252: { page: 16, label: "Western (Windows-1252)", sample: "é ñ ü ß ø £ €" },
	cp858: { page: 19, label: "Western (PC858)", sample: "é ñ ü ß ø £ €" },
	cp437: { page: 0, label: "US (PC437)", sample: "é ñ ü £" },
	cp852: { page: 18, label: "Central European (PC852)", sample: "č ł ő ř ş ż" },
	cp866: { page: 17, label: "Cyrillic (PC866)", sample: "б ж ф щ я" },
	cp737: { page: 14, label: "Greek (PC737)", sample: "α β γ δ ω" },
	cp857: { page: 13, label: "Turkish (PC857)", sample: "ç ğ ı ö ş ü" },
	ascii: { page: 0, label: "Plain ASCII", sample: "a b c $ #" },
};

export const DEFAULT_CHARACTER_SET = "windows1252";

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

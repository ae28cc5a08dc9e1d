// The few words of a customer's name and address that staff need at a glance.
import { nameKey } from "../names.js";

const wordSet = (words) => new Set(words.trim().split(/\s+/).map(nameKey));

// Titles that are also common first names, such as Don and Dona, are left out.
const TITLES = wordSet(`
	mr mrs ms miss mx mister master madam sir dame lord lady dr doctor prof professor
	rev revd reverend fr father rabbi imam capt captain sgt
	m mme mlle monsieur madame mademoiselle docteur pr
	herr frau hr frl doktor dipl ing mag dhr mevr mw meneer mevrouw drs ir fru frk frøken
	sr sra srta señor señora señorita senor senora senorita senhor senhora dra
	sig sigra signor signore signora signorina dott dottssa profssa avv
	pan pani mgr κ κος κα κύριος κυρία г-н г-жа пан пані sn sayın shri smt
	the familie famille familia famiglia
	السيد السيدة الدكتور د מר גב גברת
`);

// These join two titles, or begin a surname.
const JOINERS = wordSet("and & et und en og och y e");
const PARTICLES = wordSet("van von de der den del della di da dos du la le el al ten ter bin st");

const UNIT_WORDS =
	/\b(flat|app?t|app?arte?ment|unit|suite|floor|room|block|building|piso|wohnung)\b/gi;
// Fewer letters, as in "Bât. 3" or "2/1", name no place.
const MIN_PLACE_LETTERS = 4;
// A longer number after the first line is more likely a postcode.
const HOUSE_NUMBER = /\b\d{1,3}[a-z]?\b/i;
const HOUSE_NUMBER_ALONE = /^\d{1,4}[a-z]?$/i;

/**
 * The first name. Someone who gave none, such as "Mrs Patel" or "J. Smith", is called by what they
 * did give.
 */
export function nameToCall({ customerName }) {
	const words = wordsOf(customerName);
	const name = words.filter((word) => !isTitleOrInitial(word));
	const isSurnameFirst = name.length > 1 && name[0].endsWith(",");
	if (isSurnameFirst) return withoutComma(name[1]);
	if (name[0] === words[0]) return withoutComma(name[0]);
	const isSurnameOnly = name.length < 2 || PARTICLES.has(keyOf(name[0]));
	return isSurnameOnly ? words.join(" ") : name[0];
}

/** The line of an address that names the street: not a flat or a building before it, nor the town. */
export function streetOf({ address }) {
	const lines = address
		.split(/[,\n،、]/)
		.map((line) => line.trim())
		.filter((line) => namesPlace(line) || HOUSE_NUMBER_ALONE.test(line));
	if (lines.length === 0) return address;
	const numbered = /\d/.test(lines[0]) ? 0 : lines.findIndex((line) => HOUSE_NUMBER.test(line));
	if (numbered === -1) return lines[0];
	if (!HOUSE_NUMBER_ALONE.test(lines[numbered])) return lines[numbered];
	// "12, rue Oberkampf" and "Calle Mayor, 12".
	const start = Math.max(0, numbered - 1);
	return lines.slice(start, start + 2).join(" ");
}

/** Where the food goes: a table, a street or a person. */
export function destinationOf(order) {
	if (order.type === "delivery" && order.address) return streetOf(order);
	return order.tableLabel ?? nameToCall(order);
}

/** "Dr.Blom" and "Patel,Priya" are two words each, but "Sig.ra" and "Dott.ssa" are one. */
function wordsOf(name) {
	return name
		.replace(/\.(?!ra\b|ssa\b)(?=[\p{Lu}\p{Ll}])|,/giu, "$& ")
		.trim()
		.split(/\s+/);
}

function isTitleOrInitial(word) {
	const isTitle = (part) => TITLES.has(keyOf(part));
	// The full stop also marks the titles that no list could hold, such as "med." or "Fam.".
	const isCutShort = /^[\p{Lu}\p{Ll}]$|\.$/u.test(word);
	return isCutShort || JOINERS.has(keyOf(word)) || isTitle(word) || word.split("-").every(isTitle);
}

function namesPlace(line) {
	return line.replace(UNIT_WORDS, "").replace(/\P{L}/gu, "").length >= MIN_PLACE_LETTERS;
}

function keyOf(word) {
	return nameKey(word.replace(/[.,]/g, ""));
}

function withoutComma(word) {
	return word.replace(/,$/, "");
}

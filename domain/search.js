// A search holds the terms of what staff typed against each order's or reservation's keys. The keys
// are one line of text and the terms are plain regular expressions, so PostgreSQL and a tablet that
// is offline apply the same rule.
import anyAscii from "any-ascii";
import { phoneSpellings } from "./phones.js";

// A key is one of these capitals, then lower-case letters or digits, then a space.
const NUMBER = "N";
const NAME = "W";
const PHONE = "P";
const CODE = "C";
const PLACE = "S";

// Anything shorter would be found inside too many phone numbers and references.
const MIN_FRAGMENT_LENGTH = 4;
// "Alésia" must find the rue d'Alésia, but "Anna" not every delivery in Savannah.
const MIN_PLACE_FRAGMENT_LENGTH = 5;
// These last digits are the same after any country's prefix, such as Russia's 8 or Hungary's 06.
const PHONE_ENDING_LENGTH = 8;
// Transliteration can make text many times longer, and an index entry has a size limit.
const MAX_KEYS_LENGTH = 2000;

/**
 * @typedef {object} Terms
 * @property {string[]} patterns all of which the keys must match
 * @property {string} clue text that matching keys hold, which is far quicker to look for
 */
const EVERYTHING = { clue: "", patterns: [] };
const NOTHING = { clue: "?", patterns: [] };

/** Text as a search compares it: lower-case ASCII words, with no accents or apostrophes. */
export function searchWords(text) {
	return (
		anyAscii(text ?? "")
			.toLowerCase()
			.replace(/['`]/g, "")
			.match(/[a-z0-9]+/g) ?? []
	);
}

/** Stored orders keep theirs, so a change here needs a migration that works them out again. */
export function orderKeys({ number, customerName, customerPhone, reference, address }) {
	return keysOf({ number, name: customerName, phone: customerPhone, code: reference, address });
}

export function reservationKeys({ name, phone, tableLabel }) {
	return keysOf({ name, phone, code: tableLabel });
}

function keysOf({ number, name, phone, code, address }) {
	const marked = (mark, words) => words.filter(Boolean).map((word) => `${mark}${word} `);
	const keys = [
		...marked(NUMBER, [number]),
		...marked(NAME, searchWords(name)),
		...marked(PHONE, phoneSpellings(phone ?? "")),
		...marked(CODE, [searchWords(code).join("")]),
		...marked(PLACE, [code, address].flatMap(searchWords)),
	];
	return keys.join("").slice(0, MAX_KEYS_LENGTH);
}

/** @returns {Terms} all that staff may mean by what they typed */
export function searchTerms(typed) {
	if (!typed) return EVERYTHING;
	const words = searchWords(typed);
	if (words.length === 0) return NOTHING;
	return /^\d+$/.test(words.join("")) ? digitTerms(words.join(""), typed) : wordTerms(words);
}

/** Returns a function that says whether keys match the terms. */
export function matcherFor({ clue, patterns }) {
	const expressions = patterns.map((pattern) => new RegExp(pattern));
	return (keys) => keys.includes(clue) && expressions.every((expression) => expression.test(keys));
}

function digitTerms(digits, typed) {
	const number = digits.replace(/^0+(?=\d)/, "");
	const whole = [`${NUMBER}${number} `, `${CODE}[a-z]*0*${number} `];
	if (digits.length < MIN_FRAGMENT_LENGTH || typed.trim().startsWith("#")) {
		return { clue: `${number} `, patterns: [whole.join("|")] };
	}
	const phones = fragments(PHONE, [number.slice(-PHONE_ENDING_LENGTH), ...phoneSpellings(typed)]);
	const ways = [...whole, anywhereIn(CODE, digits), ...phones];
	// However a phone number is spelt, it ends in the same way.
	return { clue: number.slice(-MIN_FRAGMENT_LENGTH), patterns: [ways.join("|")] };
}

function wordTerms(words) {
	const code = words.join("");
	const asCode = [`${CODE}${code} `, ...fragments(CODE, [code])];
	const waysFor = (word) => [
		anywhereIn(NAME, word),
		word.length < MIN_PLACE_FRAGMENT_LENGTH ? `${PLACE}${word}` : anywhereIn(PLACE, word),
		...fragments(PHONE, [word]),
		...asCode,
	];
	const byLength = [...new Set(words)].sort((a, b) => a.length - b.length);
	return { clue: byLength.at(-1), patterns: byLength.map((word) => waysFor(word).join("|")) };
}

function fragments(mark, texts) {
	return texts
		.filter((text) => text.length >= MIN_FRAGMENT_LENGTH)
		.map((text) => anywhereIn(mark, text));
}

function anywhereIn(mark, text) {
	return `${mark}[a-z0-9]*${text}`;
}

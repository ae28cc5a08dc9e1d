import { searchWords } from "../search.js";
import { MAX_NAME_LENGTH } from "../validation.js";

export const HISTORY_PAGE_SIZE = 50;

const MIN_PHONE_DIGITS = 4;
// The end of a phone number is the same with and without its country code.
const PHONE_TAIL_DIGITS = 9;
// Transliteration can make a name many times longer, and an index entry has a size limit.
const MAX_NAME_KEY_LENGTH = 4 * MAX_NAME_LENGTH;

/**
 * What staff may mean by a search. An order matches on any one of the three; null matches nothing.
 * @returns {{ number: string | null, phone: string | null, words: string[] | null }}
 */
export function searchTerms(query) {
	const words = searchWords(query);
	const digits = words.join("");
	if (!/^\d+$/.test(digits)) {
		return { number: null, phone: null, words: words.length > 0 ? words : null };
	}
	const number = digits.replace(/^0+(?=\d)/, "");
	if (query.trim().startsWith("#")) return { number, phone: null, words: null };
	return { number, phone: phoneTerm(digits), words: null };
}

/** An order's name and phone in the form that search terms are compared with. */
export function searchKeys(order) {
	return {
		name: searchWords(order.customerName).join(" ").slice(0, MAX_NAME_KEY_LENGTH),
		phone: searchWords(order.customerPhone ?? "").join(""),
	};
}

function phoneTerm(digits) {
	if (digits.length < MIN_PHONE_DIGITS) return null;
	// The 0 that starts a national number is missing from its international form.
	const significant = digits.length > MIN_PHONE_DIGITS ? digits.replace(/^0/, "") : digits;
	return significant.slice(-PHONE_TAIL_DIGITS);
}

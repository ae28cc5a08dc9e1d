// The one rule for comparing phone numbers. The restaurant's country plays no part: a number that
// names its own country is compared in that country's national form too.
import { parseDigits, parsePhoneNumberFromString } from "libphonenumber-js/min";

const EXIT_CODE = /^(00|011)/;
// With fewer, a Danish 49 12 34 56 would pass for a short German number.
const MIN_DIGITS_WITHOUT_PLUS = 10;

/** The digits of a number, or of a part of one, in each of the ways that it can be written. */
export function phoneSpellings(text) {
	const number = asInternational(text);
	const others = number ? [number.number, number.formatNational(), number.nationalNumber] : [];
	return [...new Set([text, ...others].map(parseDigits))].filter((digits) => digits !== "");
}

/** Whether two whole numbers are the same. Either may be null. */
export function isSamePhone(first, second) {
	if (!first || !second) return false;
	return isSpellingOf(first, second) || isSpellingOf(second, first);
}

function isSpellingOf(text, other) {
	const spellings = phoneSpellings(other).map(significantDigits);
	const forms = [text, asInternational(text)?.number ?? text];
	return forms.map(significantDigits).some((digits) => digits && spellings.includes(digits));
}

/** Many people leave out the 0 that their number starts with. */
function significantDigits(text) {
	return parseDigits(text).replace(/^0+/, "");
}

function asInternational(text) {
	if (text.includes("+")) return parsePhoneNumberFromString(text);
	const digits = parseDigits(text);
	if (digits.length < MIN_DIGITS_WITHOUT_PLUS) return undefined;
	const number = parsePhoneNumberFromString(`+${digits.replace(EXIT_CODE, "")}`);
	return number?.isPossible() ? number : undefined;
}

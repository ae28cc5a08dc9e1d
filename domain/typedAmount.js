import anyAscii from "any-ascii";
import { currencyDecimals } from "./money.js";

// No letters, as the "p" of "50p" changes its meaning.
const CURRENCY_SIGN = /[$£¥฿円元\u20A0-\u20CF]/g;

/** Reads "4.50", "4,5", "£1,200" or "٤٫٥" as minor units. Null if it can't be sure. */
export function readTypedAmount(typed, { currency, locale }) {
	const decimals = currencyDecimals(currency);
	const figure = anyAscii(typed.replace(CURRENCY_SIGN, "").replace("٫", ".")).trim();
	const [, whole, fraction = ""] =
		withoutGroups(figure, locale).match(/^(\d*)(?:[.,](\d+))?$/) ?? [];
	if (!(whole || fraction) || fraction.length > decimals) return null;
	return Number(whole + fraction.padEnd(decimals, "0"));
}

/** The text that a field starts with. */
export function amountAsTyped(minorUnits, { currency, locale }) {
	const decimals = currencyDecimals(currency);
	const options = { minimumFractionDigits: decimals, useGrouping: false };
	return (minorUnits / 10 ** decimals).toLocaleString(locale, options);
}

/** Only the locale's own mark parts thousands, so that "4.500" is never a slip for 4.50. */
function withoutGroups(figure, locale) {
	const [mark = " "] = (1e6).toLocaleString(locale).match(/[.,]/) ?? [];
	return figure.replace(new RegExp(`[${mark}' ](?=\\d{3}(\\D|$))`, "g"), "");
}

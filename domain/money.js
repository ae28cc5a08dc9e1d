import currencies from "currency-codes";

/** How staff can take money. A storefront's own payments have the method `ONLINE`. */
export const PAYMENT_METHODS = ["cash", "card_terminal", "other"];
export const ONLINE = "online";
export const REFUND_METHODS = [...PAYMENT_METHODS, ONLINE];

// The scripts from Hebrew to Arabic, and the right-to-left mark.
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\u200F]/;

// Their minor unit is out of daily use. Intl knows that on Android, but not on an iPad.
const WRITTEN_WHOLE = "AFN ALL COP HUF IDR IQD IRR KPW LAK LBP MGA MMK PKR SOS SYP YER".split(" ");

/** ISO 4217's count of decimals, or undefined for an unknown currency. */
export function currencyDecimals(currency) {
	return currencies.code(currency)?.digits;
}

/**
 * Returns a function that shows minor units in the tenant's currency and locale, with decimals
 * where the locale uses them or the amount needs them. Building one is slow, so keep it.
 */
export function moneyFormatter({ currency, locale }, { wholeUnits = false } = {}) {
	const decimals = currencyDecimals(currency);
	const formatWith = (digits) =>
		new Intl.NumberFormat(locale, {
			style: "currency",
			currency,
			minimumFractionDigits: digits,
			maximumFractionDigits: digits,
		});
	const exact = formatWith(wholeUnits ? 0 : decimals);
	const usual = WRITTEN_WHOLE.includes(currency) ? formatWith(0) : exact;

	return (minorUnits) => {
		const amount = minorUnits / 10 ** decimals;
		return isolated((Number.isInteger(amount) ? usual : exact).format(amount));
	};
}

/** Left loose, a right-to-left amount would reorder the words and figures beside it. */
function isolated(text) {
	return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

export function lineTotal(item) {
	return item.qty * item.unitPrice;
}

export function subtotalOf(items) {
	return items.reduce((sum, item) => sum + lineTotal(item), 0);
}

/** Of payments, adjustments or any other rows. */
export function sumOf(entries, field = "amount") {
	return entries.reduce((sum, entry) => sum + entry[field], 0);
}

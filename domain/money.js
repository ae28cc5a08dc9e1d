import currencies from "currency-codes";

/**
 * ISO 4217's count of decimals, or undefined for an unknown currency. Intl's own count is a
 * display habit: it gives 0 for forints and rupiahs, whose minor unit is a hundredth.
 */
export function currencyDecimals(currency) {
	return currencies.code(currency)?.digits;
}

/**
 * Returns a function that shows minor units in the tenant's currency and locale.
 * Building one is slow and calling it is fast, so keep it.
 */
export function moneyFormatter({ currency, locale }, { wholeUnits = false } = {}) {
	const decimals = currencyDecimals(currency);
	const shownDecimals = wholeUnits ? 0 : decimals;
	const format = new Intl.NumberFormat(locale, {
		style: "currency",
		currency,
		minimumFractionDigits: shownDecimals,
		maximumFractionDigits: shownDecimals,
	});
	return (minorUnits) => format.format(minorUnits / 10 ** decimals);
}

export function lineTotal(item) {
	return item.qty * item.unitPrice;
}

export function subtotalOf(items) {
	return items.reduce((sum, item) => sum + lineTotal(item), 0);
}

export const PAYMENT_METHODS = ["cash", "card_terminal", "other"];

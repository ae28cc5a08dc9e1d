import { moneyFormatter } from "./money.js";

const shown = (minorUnits, tenant) => moneyFormatter(tenant)(minorUnits).replace(/\s/g, " ");

test.each([
	["JPY", "¥1,250"],
	["EUR", "€12.50"],
	["KWD", "KWD 1.250"],
	["HUF", "HUF 12.50"],
])("1250 minor units of %s show as %s", (currency, expected) => {
	expect(shown(1250, { currency, locale: "en-US" })).toBe(expected);
});

test("amounts are written the way the tenant's locale writes them", () => {
	expect(shown(123456, { currency: "EUR", locale: "de-DE" })).toBe("1.234,56 €");
});

test.each([
	[349000, "HUF", "hu-HU", "3490 Ft"],
	[349050, "HUF", "hu-HU", "3490,50 Ft"],
	[3900, "GBP", "en-GB", "£39.00"],
])("%d %s in %s has decimals only by habit or need: %s", (amount, currency, locale, expected) => {
	expect(shown(amount, { currency, locale })).toBe(expected);
});

test("forints have no decimals on an iPad either, whose Intl gives them two", () => {
	const { NumberFormat } = Intl;
	const iPad = jest
		.spyOn(Intl, "NumberFormat")
		.mockImplementation(
			(locale, options) => new NumberFormat(locale, { minimumFractionDigits: 2, ...options }),
		);

	const text = shown(349000, { currency: "HUF", locale: "hu-HU" });
	iPad.mockRestore();

	expect(text).toBe("3490 Ft");
});

test.each([
	["KWD", "ar-KW"],
	["ILS", "he-IL"],
])("an amount of %s in %s is isolated from the direction of its line", (currency, locale) => {
	expect(shown(1250, { currency, locale })).toMatch(/^\u2068.+\u2069$/);
});

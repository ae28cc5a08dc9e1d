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

import { amountAsTyped, readTypedAmount } from "./typedAmount.js";

const TENANTS = {
	London: { currency: "GBP", locale: "en-GB" },
	Berlin: { currency: "EUR", locale: "de-DE" },
	Paris: { currency: "EUR", locale: "fr-FR" },
	Tokyo: { currency: "JPY", locale: "ja-JP" },
	Kuwait: { currency: "KWD", locale: "ar-KW" },
};

test.each([
	["London", "4.50", 450],
	["London", " £4,5 ", 450],
	["London", ".5", 50],
	["London", "0", 0],
	["London", "1,200.50", 120_050],
	["Berlin", "1.200", 120_000],
	["Berlin", "4.50", 450],
	["Paris", "1 200,50 €", 120_050],
	["Tokyo", "１，２００円", 1200],
	["Kuwait", "١٫٢٥٠", 1250],
])("in %s, %j is %i", (place, typed, amount) => {
	expect(readTypedAmount(typed, TENANTS[place])).toBe(amount);
});

test.each(["", "free", "-4", "4.500", "4.5.0", "4 50", "50p"])("%j is no amount", (typed) => {
	expect(readTypedAmount(typed, TENANTS.London)).toBeNull();
});

test.each(Object.entries(TENANTS))("in %s, a field's first text reads back", (_place, tenant) => {
	expect(readTypedAmount(amountAsTyped(123_450, tenant), tenant)).toBe(123_450);
});

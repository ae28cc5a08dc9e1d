import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import examples from "libphonenumber-js/mobile/examples";
import { isSamePhone, phoneSpellings } from "./phones.js";

test.each([
	["+45 20 12 34 56", "20 12 34 56"],
	["0045 20123456", "20-12-34-56"],
	["4520123456", "20 12 34 56"],
	["+44 (0)7700 900123", "07700 900123"],
	["+44 (0)7700 900123", "0044 7700 900123"],
	["098765 43210", "98765 43210"],
	["tel: +44 7700 900123", "447700900123"],
	["011 44 7700 900123", "+447700900123"],
	["1 (212) 555-0100", "212.555.0100"],
	["+1 212 555 0100 ext. 4", "212 555 0100"],
	["+39 06 698 12345", "06 69812345"],
	["+7 912 345 67 89", "8 (912) 345-67-89"],
	["+54 9 11 2345 6789", "011 15-2345-6789"],
	["٠١٠٠١٢٣٤٥٦٧", "+20 100 123 4567"],
	["０９０－１２３４－５６７８", "＋８１ ９０ １２３４ ５６７８"],
])("%s and %s are the same phone", (first, second) => {
	expect([isSamePhone(first, second), isSamePhone(second, first)]).toEqual([true, true]);
});

test.each([
	["+45 20 12 34 56", "+47 20 12 34 56"],
	["49 12 34 56", "12 34 56"],
	["07700 900123", "900123"],
	["07700 900123", "07700 900124"],
	["(352) 555-0100", "(501) 555-0100"],
	["none", "n/a"],
	["none", "000"],
	[null, null],
])("%s and %s are not", (first, second) => {
	expect([isSamePhone(first, second), isSamePhone(second, first)]).toEqual([false, false]);
});

test("every country's mobile number is the same in its national and international forms", () => {
	const numbers = getCountries().map((country) => getExampleNumber(country, examples));

	const missed = numbers.filter(
		(number) => !isSamePhone(number.formatNational(), number.formatInternational()),
	);

	expect(missed).toEqual([]);
});

test("a part of a number is spelt as it was typed", () => {
	expect(phoneSpellings("01 23")).toEqual(["0123"]);
});

import { matcherFor, orderKeys, reservationKeys, searchTerms } from "./search.js";

const ZOE = {
	number: "41",
	reference: "WEB-8F3A92",
	customerName: "Zoë O’Brien-Søndergaard",
	customerPhone: "+44 7700 900123",
	address: "12 Mühlenstraße, 2200 London",
};

const finds = (typed, keys) => matcherFor(searchTerms(typed))(keys);
const findsOrder = (typed, changes) => finds(typed, orderKeys({ ...ZOE, ...changes }));

describe("an order", () => {
	test.each([
		["number", ["41", "#41", " # 041 "]],
		["reference", ["WEB-8F3A92", "web8f3a92", "#web 8f", "3a92"]],
		["name", ["zoe", "ZOË", "o'brien", "obrien zoe", "gaard"]],
		["phone", ["0123", "07700", "07700 900123", "(07700) 900-123", "0044 7700 900123"]],
		["street", ["mühlen", "12 Muhlenstrasse"]],
		["name with another fact", ["zoe mühlen", "zoe 0123"]],
	])("is found by its %s", (_fact, searches) => {
		expect(searches.filter((typed) => !findsOrder(typed))).toEqual([]);
	});

	test.each([
		["a part of its number", "4"],
		["a part of its phone after #", "#7700"],
		["fewer than four digits of its phone", "123"],
		["another phone", "900124"],
		["its postcode alone, which reads as an order number", "2200"],
		["the middle of a word in its address", "don"],
		["one right word and one wrong", "zoe smith"],
		["punctuation", ".*"],
	])("is not found by %s", (_fact, typed) => {
		expect(findsOrder(typed)).toBe(false);
	});

	test.each([
		["+45 20 12 34 56", "20 12 34 56"],
		["20123456", "+45 20 12 34 56"],
		["+44 7700 900123", "07700 900123"],
		["447700900123", "07700 900123"],
		["07700 900123", "7700900123"],
		["1 212 555 0100", "(212) 555-0100"],
		["8 912 345 67 89", "912 345-67-89"],
		["06 20 123 4567", "20 123 4567"],
		["+52 1 55 1234 5678", "55 1234 5678"],
		["11 2345-6789", "011 15-2345-6789"],
	])("is found by %s when its phone was given as %s", (typed, customerPhone) => {
		expect(findsOrder(typed, { customerPhone })).toBe(true);
	});

	test.each([
		["#1042", "1042"],
		["77", "A-077"],
		["a7", "A-7"],
	])("is found by %s when its reference is %s", (typed, reference) => {
		expect(findsOrder(typed, { reference })).toBe(true);
	});

	test.each([
		["Alesia", "12 rue d’Alésia"],
		["神南", "東京都渋谷区神南1-2-3"],
	])("is found by %s, which starts no word of %s", (typed, address) => {
		expect(findsOrder(typed, { address })).toBe(true);
	});

	test("is found by a name in another alphabet, whatever its case", () => {
		expect(findsOrder("ольга", { customerName: "Ольга" })).toBe(true);
	});
});

describe("a reservation", () => {
	const keys = reservationKeys({ name: "Zoë Hart", phone: "20 12 34 56", tableLabel: "T 12" });

	test.each(["hart zoe", "t12", "12", "3456", "+45 20 12 34 56"])("is found by %j", (typed) => {
		expect(finds(typed, keys)).toBe(true);
	});

	test("with no name, phone or table has no keys", () => {
		expect(reservationKeys({ name: null, phone: null, tableLabel: null })).toBe("");
	});
});

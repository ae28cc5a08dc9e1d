import { directoryOf, matchesFor } from "./tenantSearch.js";

const NAMES = ["Zia’s Kitchen", "Crêperie Hélène", "fig & Ember", "Épicerie Straße"];

const directoryWith = (names) =>
	directoryOf(names.map((name, place) => ({ name, id: `${place}f2a9c1e-77b0` })));
const namesFor = (query, names = NAMES) =>
	matchesFor(query, directoryWith(names)).map(({ tenant }) => tenant.name);

test.each([
	["CREPERIE", "Crêperie Hélène"],
	["he\u0301le\u0300ne", "Crêperie Hélène"],
	["  ember   fig ", "fig & Ember"],
	["mber", "fig & Ember"],
	["zia's", "Zia’s Kitchen"],
	["strasse", "Épicerie Straße"],
	["2F2A", "fig & Ember"],
	[" 2f2a9c1e-77b0 ", "fig & Ember"],
])("%j finds %s", (query, name) => {
	expect(namesFor(query)).toEqual([name]);
});

test("every word must be in the name", () => {
	expect(namesFor("fig kitchen")).toEqual([]);
});

test("no query lists all from A to Z, whatever their case or accents", () => {
	expect(namesFor("")).toEqual([
		"Crêperie Hélène",
		"Épicerie Straße",
		"fig & Ember",
		"Zia’s Kitchen",
	]);
});

test("numbered branches are listed by their numbers", () => {
	expect(namesFor("branch", ["Branch 10", "Branch 2"])).toEqual(["Branch 2", "Branch 10"]);
});

test("a branch's number is not taken for the start of an id", () => {
	expect(namesFor("1", ["Branch 1", "Branch 2"])).toEqual(["Branch 1"]);
});

test("names that differ only in case, accents or spacing are namesakes", () => {
	const directory = directoryWith(["Café Roma", "Pasta Bar", "cafe  roma"]);

	expect(directory.map(({ hasNamesake }) => hasNamesake)).toEqual([true, true, false]);
});

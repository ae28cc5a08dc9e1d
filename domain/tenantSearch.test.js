import { tenantSearch } from "./tenantSearch.js";

const NAMES = ["Zia’s Kitchen", "Crêperie Hélène", "fig & Ember", "Épicerie Straße"];

const search = tenantSearch(NAMES.map((name) => ({ name })));
const namesFor = (query) => search(query).map(({ name }) => name);

test.each([
	["CREPERIE", "Crêperie Hélène"],
	["he\u0301le\u0300ne", "Crêperie Hélène"],
	["  ember   fig ", "fig & Ember"],
	["mber", "fig & Ember"],
	["zia's", "Zia’s Kitchen"],
	["strasse", "Épicerie Straße"],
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
	const [second, tenth] = [{ name: "Branch 2" }, { name: "Branch 10" }];

	expect(tenantSearch([tenth, second])("branch")).toEqual([second, tenth]);
});

import { matchesSearch, searchTerms } from "./history.js";

const ORDER = {
	number: "41",
	customerName: "Zoë O’Brien-Søndergaard",
	customerPhone: "+44 7700 900123",
};

const finds = (query, overrides) => matchesSearch({ ...ORDER, ...overrides }, searchTerms(query));

test.each([
	"41",
	"#41",
	" # 041 ",
	"zoe",
	"ZOË",
	"o'brien",
	"obrien zoe",
	"sonder",
	"0123",
	"07700 900123",
	"(07700) 900-123",
	"0044 7700 900123",
])("%j finds the order", (query) => {
	expect(finds(query)).toBe(true);
});

test.each(["4", "#7700", "zoe smith", "%", "_", "900124"])("%j doesn't find it", (query) => {
	expect(finds(query)).toBe(false);
});

test("an international number finds a phone that was given in national form", () => {
	expect(finds("+44 7700 900123", { customerPhone: "07700 900123" })).toBe(true);
});

test("a name in another alphabet is found whatever its case", () => {
	expect(finds("ольга", { customerName: "Ольга" })).toBe(true);
});

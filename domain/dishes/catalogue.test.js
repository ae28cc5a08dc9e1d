import { searchAmong } from "./catalogue.js";

const NAMES = ["Bánh dứa", "Bánh dừa", "Cherry cola", "Cola", "汤", "糖"];
const search = searchAmong(NAMES.map((name) => ({ name })));

test.each([
	["an exact match comes first", "COLA", ["Cola", "Cherry cola"]],
	["words may come in any order", "col cher", ["Cherry cola"]],
	["plain letters find any accent", "dua", ["Bánh dứa", "Bánh dừa"]],
	["an accent finds only itself", "dừa", ["Bánh dừa"]],
	["a character doesn't find another of the same sound", "汤", ["汤"]],
	["nothing finds everything", "", NAMES],
])("%s", (_title, typed, found) => {
	expect(search(typed).map(({ name }) => name)).toEqual(found);
});

import { fittedInRow } from "./chipRow.js";

const ALLERGY = { label: "Allergy", icon: "warning", loud: true };
const COLLECT = { label: "Collect £39.50", shortLabel: "Collect" };
const NOTE = { label: "Note", icon: "chatbubble" };
const SMALL_CARD = 161;
const LARGE_CARD = 217;

const wordsOf = (chips) => chips.filter((chip) => !chip.iconOnly).map((chip) => chip.label);

test("chips that fit keep their words and icons", () => {
	expect(fittedInRow([ALLERGY, NOTE], SMALL_CARD)).toEqual([ALLERGY, NOTE]);
});

test("a chip gives up its icon before another gives up its words", () => {
	const fitted = fittedInRow([COLLECT, NOTE], SMALL_CARD);

	expect(fitted).toEqual([COLLECT, { label: "Note" }]);
});

test("the least pressing chip is the first to shrink to its icon", () => {
	const fitted = fittedInRow([ALLERGY, COLLECT, NOTE], LARGE_CARD);

	expect(wordsOf(fitted)).toEqual(["Allergy", "Collect £39.50"]);
});

test("a chip that has a short label shrinks to that", () => {
	expect(wordsOf(fittedInRow([ALLERGY, COLLECT], SMALL_CARD))).toEqual(["Allergy", "Collect"]);
});

test("chips that no row can hold all keep their words", () => {
	const fitted = fittedInRow([ALLERGY, { label: "Was Completed" }, NOTE], SMALL_CARD);

	expect(wordsOf(fitted)).toEqual(["Allergy", "Was Completed", "Note"]);
});

import { MINUTE, toIso } from "@passbell/domain/time.js";
import { checkAnswers } from "./answers.js";

const waiting = { id: "a", number: "1", status: "new", answerBy: toIso(MINUTE), acceptedAt: null };
const missedAt = (instant) => ({
	...waiting,
	status: "rejected",
	missed: true,
	timeline: [{ what: "rejected", when: toIso(instant) }],
});

function problemsWith(order, missedIds = ["a"]) {
	const tablets = [{ name: "tablet 1", missedIds }];
	return checkAnswers({ orders: [order], tablets, endedAt: 2 * MINUTE }).problems;
}

test("an order that is missed at its limit passes", () => {
	expect(problemsWith(missedAt(MINUTE))).toEqual([]);
});

test.each([
	["is still new, past its limit", waiting],
	["was missed before any limit", missedAt(MINUTE - 1)],
	["was both accepted and missed", { ...missedAt(MINUTE), acceptedAt: toIso(0) }],
])("it finds an order that %s", (problem, order) => {
	expect(problemsWith(order)).toEqual([`#1 ${problem}`]);
});

test("a tablet that keeps quiet about one fails", () => {
	expect(problemsWith(missedAt(MINUTE), [])).toEqual(["#1 was missed, and tablet 1 never said so"]);
});

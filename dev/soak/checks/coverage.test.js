import { FULL_RUN, withCoverageChecked } from "./coverage.js";

function problemsAfter(orderCount) {
	const result = { problems: [], met: { payments: 3, refunds: 0 } };
	return withCoverageChecked(result, { receipts: Array(orderCount) }).problems;
}

test("a full run fails a check that had nothing to check", () => {
	expect(problemsAfter(FULL_RUN)).toEqual(['The run met no "refunds"']);
});

test("a short run does not", () => {
	expect(problemsAfter(150)).toEqual([]);
});

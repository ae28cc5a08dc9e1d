import { FULL_LENGTH, ROUND } from "../faults.js";
import { withCoverageChecked } from "./coverage.js";

function problemsAfter(runLength) {
	const result = { problems: [], met: { payments: 3, refunds: 0 } };
	return withCoverageChecked(result, { runLength }).problems;
}

test("a full run fails a check that had nothing to check", () => {
	expect(problemsAfter(FULL_LENGTH)).toEqual(['The run met no "refunds"']);
});

test("a short run does not", () => {
	expect(problemsAfter(ROUND)).toEqual([]);
});

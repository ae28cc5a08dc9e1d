import groupBy from "lodash/groupBy.js";

const WARNINGS = ["POSSIBLE DUPLICATE", "REPRINT"];

export function checkCopies({ papers }) {
	// The roll always ends after a ticket's first line, and nobody can cook from that.
	const wholePapers = papers.filter((paper) => paper.isCut);
	const repeats = Object.values(groupBy(wholePapers, titleOf)).flatMap((same) => same.slice(1));
	const countMarked = (mark) => wholePapers.filter(({ marks }) => marks.includes(mark)).length;

	return {
		promise: "No second copy is unmarked",
		problems: repeats
			.filter(({ marks }) => !marks.some((mark) => WARNINGS.includes(mark)))
			.map((paper) => `${titleOf(paper)} came out again with no mark`),
		counts: {
			papers: wholePapers.length,
			"second copies": repeats.length,
			"marked POSSIBLE DUPLICATE": countMarked("POSSIBLE DUPLICATE"),
			"marked REPRINT": countMarked("REPRINT"),
		},
	};
}

/** Tells apart the copies that a rule asks for. */
export function copyLabelOf({ marks }) {
	return marks.find((mark) => mark.startsWith("COPY ")) ?? "only copy";
}

function titleOf(paper) {
	return `#${paper.number} (${paper.kind}, ${paper.station}, ${copyLabelOf(paper)})`;
}

import { stationOf } from "@passbell/domain/printing/stations.js";
import groupBy from "lodash/groupBy.js";
import keyBy from "lodash/keyBy.js";
import sortBy from "lodash/sortBy.js";
import { ticketsTakenUnawares, undoneBy } from "./rewinds.js";

const WARNINGS = ["POSSIBLE DUPLICATE", "REPRINT"];

export function checkCopies({ orders, papers, tablets, rewinds }) {
	// The roll always ends after a ticket's first line, and nobody can cook from that.
	const wholePapers = papers.filter((paper) => paper.isCut);
	const byNumber = keyBy([...undoneBy(rewinds), ...orders], "number");
	// changes.js looks at CHANGED slips, of which a station may get several.
	const tickets = wholePapers.filter(({ kind }) => kind !== "change");
	const repeats = Object.values(groupBy(tickets, titleOf)).flatMap((same) =>
		repeatsAmong(same, byNumber[same[0].number]),
	);
	const countMarked = (mark) => wholePapers.filter(({ marks }) => marks.includes(mark)).length;
	const takenUnawares = ticketsTakenUnawares({ orders, tablets, rewinds });
	const isExcused = ({ number, kind, station }) =>
		takenUnawares.some(
			({ order, ticket }) =>
				order.number === number && ticket.kind === kind && stationOf(ticket) === station,
		);

	return {
		promise: "No second copy is unmarked",
		problems: repeats
			.filter((paper) => !isMarked(paper) && !isExcused(paper))
			.map((paper) => `${titleOf(paper)} came out again with no mark`),
		counts: {
			papers: wholePapers.length,
			"second copies": repeats.length,
			"marked POSSIBLE DUPLICATE": countMarked("POSSIBLE DUPLICATE"),
			"marked REPRINT": countMarked("REPRINT"),
			"rewound, on a tablet that could not know": takenUnawares.length,
		},
	};
}

/** Tells apart the copies that a rule asks for. */
export function copyLabelOf({ marks }) {
	return marks.find((mark) => mark.startsWith("COPY ")) ?? "only copy";
}

/** A station whose paper is on two printers is owed two slips, which may come out in any order. */
function repeatsAmong(same, { tickets }) {
	const [{ kind, station }] = same;
	const owed = tickets.filter((ticket) => ticket.kind === kind && stationOf(ticket) === station);
	return owed.length > 1 ? sortBy(same, isMarked).slice(owed.length) : same.slice(1);
}

export function isMarked({ marks }) {
	return marks.some((mark) => WARNINGS.includes(mark));
}

function titleOf(paper) {
	return `#${paper.number} (${paper.kind}, ${paper.station}, ${copyLabelOf(paper)})`;
}

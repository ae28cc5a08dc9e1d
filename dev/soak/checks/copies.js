import { wasClaimedElsewhere } from "@passbell/domain/orders/tickets.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import groupBy from "lodash/groupBy.js";
import keyBy from "lodash/keyBy.js";
import partition from "lodash/partition.js";
import sortBy from "lodash/sortBy.js";
import { forgottenClaims, knewOf, lostIn, setbacksOf } from "./rewinds.js";

const WARNINGS = ["POSSIBLE DUPLICATE", "REPRINT"];

export function checkCopies({ orders, papers, tablets, rewinds = [] }) {
	// The roll always ends after a ticket's first line, and nobody can cook from that.
	const wholePapers = papers.filter((paper) => paper.isCut);
	const byNumber = keyBy([...rewinds.flatMap(lostIn), ...orders], "number");
	// changes.js looks at CHANGED slips, of which a station may get several.
	const tickets = wholePapers.filter(({ kind }) => kind !== "change");
	const repeats = Object.values(groupBy(tickets, titleOf)).flatMap((same) =>
		repeatsAmong(same, byNumber[same[0].number]),
	);
	const countMarked = (mark) => wholePapers.filter(({ marks }) => marks.includes(mark)).length;
	const [excused, unmarked] = partition(
		repeats.filter((paper) => !isMarked(paper)),
		(paper) => wasTakenUnawares(paper, byNumber[paper.number], { tablets, rewinds }),
	);

	return {
		promise: "No second copy is unmarked",
		problems: unmarked.map((paper) => `${titleOf(paper)} came out again with no mark`),
		met: {
			papers: wholePapers.length,
			"second copies": repeats.length,
			"marked POSSIBLE DUPLICATE": countMarked("POSSIBLE DUPLICATE"),
			"marked REPRINT": countMarked("REPRINT"),
		},
		counts: { "excused: rewound, on a tablet that could not know": excused.length },
	};
}

/** Whether a rewind gave this paper's ticket to a second tablet, which had never seen it claimed. */
export function wasTakenUnawares(paper, order, { tablets, rewinds }) {
	const isItsTicket = (ticket) => ticket.kind === paper.kind && stationOf(ticket) === paper.station;
	const holderIds = order.tickets.filter(isItsTicket).flatMap(({ claimedBy }) => claimedBy);
	const wasUnaware = (tablet, claim, at) =>
		holderIds.includes(tablet.deviceId) &&
		wasClaimedElsewhere(claim, tablet.deviceId) &&
		!knewOf(tablet, claim.id, at);

	return setbacksOf(order, rewinds).some(
		(setback) =>
			setback.at <= paper.at &&
			forgottenClaims(setback)
				.filter(isItsTicket)
				.some((claim) => tablets.some((tablet) => wasUnaware(tablet, claim, setback.at))),
	);
}

/** Tells apart the copies that a rule asks for. */
export function copyLabelOf({ marks }) {
	return marks.find((mark) => mark.startsWith("COPY ")) ?? "only copy";
}

/** A station whose paper is on two printers is owed two slips, which may come out in any order. */
function repeatsAmong(same, { tickets }) {
	const [{ kind, station }] = same;
	const owed = tickets.filter((ticket) => ticket.kind === kind && stationOf(ticket) === station);
	const areSeveralOwed = kind === "cancellation" && owed.length > 1;
	return areSeveralOwed ? sortBy(same, isMarked).slice(owed.length) : same.slice(1);
}

export function isMarked({ marks }) {
	return marks.some((mark) => WARNINGS.includes(mark));
}

function titleOf(paper) {
	return `#${paper.number} (${paper.kind}, ${paper.station}, ${copyLabelOf(paper)})`;
}

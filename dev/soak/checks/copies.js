import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import groupBy from "lodash/groupBy.js";
import keyBy from "lodash/keyBy.js";
import partition from "lodash/partition.js";
import sortBy from "lodash/sortBy.js";
import { forgottenClaims, lostIn, setbacksOf } from "./rewinds.js";

const WARNINGS = ["POSSIBLE DUPLICATE", "REPRINT"];
export const ONLY_COPY = "only copy";

export function checkCopies({ orders, papers, rewinds = [] }) {
	// The roll always ends after a ticket's first line, and nobody can cook from that.
	const wholePapers = papers.filter((paper) => paper.isCut);
	const byNumber = keyBy([...rewinds.flatMap(lostIn), ...orders], "number");
	// changes.js looks at CHANGED slips, of which a station may get several.
	const tickets = wholePapers.filter(({ kind }) => kind !== "change");
	const copiesByTitle = groupBy(tickets, titleOf);
	const repeats = Object.values(copiesByTitle).flatMap((same) =>
		repeatsAmong(same, byNumber[same[0].number]),
	);
	const countMarked = (mark) => wholePapers.filter(({ marks }) => marks.includes(mark)).length;
	const [excused, unmarked] = partition(
		repeats.filter((paper) => !isMarked(paper)),
		(paper) =>
			wasOvertaken(
				paper,
				copiesByTitle[titleOf(paper)],
				setbacksOf(byNumber[paper.number], rewinds),
			),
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
		counts: { "excused: after a rewind, the marked copy came first": excused.length },
	};
}

/** A tablet that is cut off still trusts a claim that a rewind has since given to another. */
function wasOvertaken(paper, copies, setbacks) {
	const isItsTicket = (ticket) => ticket.kind === paper.kind && stationOf(ticket) === paper.station;
	const others = copies.filter((copy) => copy !== paper);
	return setbacks.some(
		(setback) =>
			forgottenClaims(setback).some(isItsTicket) &&
			paper.at < setback.at + CLAIM_LENGTH &&
			others.every((copy) => isMarked(copy) && copy.at >= setback.at),
	);
}

/** Tells apart the copies that a rule asks for. */
export function copyLabelOf({ marks }) {
	return marks.find((mark) => mark.startsWith("COPY ")) ?? ONLY_COPY;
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

// A slip is a ticket that corrects paper which a kitchen may be cooking from.
import { NO_STATION, stationOf } from "../printing/stations.js";
import { DAY } from "../time.js";
import { isSamePrinter, printerOf } from "./papers.js";
import { isCalledOff } from "./status.js";

/** The slips that an order needs, and doesn't have yet, to take back these of its papers. */
export function cancellationSlipsFor(papers, order) {
	if (!isCalledOff(order)) return [];
	const slips = order.tickets.filter(({ kind }) => kind === "cancellation");
	const standing = papers.filter(
		(paper) => !slips.some((slip) => reaches(slip, placeOf(paper, order)) && follows(slip, paper)),
	);
	const toSlip = (place) => ({ kind: "cancellation", ...place, itemIndexes: null, copies: 1 });
	return placesCookingFrom(standing, order).map(toSlip);
}

/** When the latest of the order's unprinted slips fell due, or null if it has none. */
export function slipDueAt({ tickets }) {
	const waiting = tickets.filter(
		({ kind, state }) => kind === "cancellation" && state !== "printed",
	);
	return waiting.at(-1)?.dueAt ?? null;
}

/** Nobody is still cooking from paper that was taken back before yesterday. */
export function slipsWantedSince(todayStart) {
	return todayStart - DAY;
}

export function awaitsSlip(order, todayStart) {
	const dueAt = slipDueAt(order);
	return dueAt !== null && Date.parse(dueAt) >= slipsWantedSince(todayStart);
}

/** `{ruleId, remotePrinterId, printer}`, once for each place that has one of these to cook from. */
function placesCookingFrom(papers, order) {
	const all = papers
		.filter(({ kind }) => kind === "order" || kind === "change")
		.map((paper) => placeOf(paper, order));
	const hasStation = (place) => stationOf(place) !== NO_STATION;
	const places = [];
	for (const place of [...all.filter(hasStation), ...all.filter((other) => !hasStation(other))]) {
		if (!places.some((earlier) => reaches(earlier, place))) places.push(place);
	}
	return places;
}

export function placeOf(paper, { tickets }) {
	const ticket = tickets.find(({ id }) => id === paper.ticketId);
	return {
		ruleId: ticket?.ruleId ?? null,
		remotePrinterId: ticket ? stationOf(ticket) : NO_STATION,
		printer: printerOf(paper),
	};
}

/** Stations that share a printer get a slip each. Any slip there does for a copy with no station. */
export function reaches(slip, place) {
	const station = stationOf(place);
	if (!isSamePrinter(slip.printer, place.printer)) return false;
	return station === NO_STATION || station === stationOf(slip);
}

/** A tablet that is offline can reprint an order after its slip has come out. */
export function follows(slip, paper) {
	return slip.state !== "printed" || Date.parse(slip.dueAt) >= Date.parse(paper.when);
}

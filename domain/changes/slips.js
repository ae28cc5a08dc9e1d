// Which CHANGED slips, and which new receipts, an order's papers call for.
import { isWaitingForItsTime } from "../orders/later.js";
import { papersOf } from "../orders/papers.js";
import { follows, placeOf, reaches } from "../orders/slips.js";
import { isOpen } from "../orders/status.js";
import { NO_STATION, stationOf } from "../printing/stations.js";
import { changesOf, changesSince, DETAILS, showsDifference } from "./record.js";

/** The tickets that an order needs, and doesn't have yet, to put these of its papers right. */
export function correctionsFor(papers, order) {
	if (!isOpen(order) || changesOf(order).length === 0) return [];
	// A copy of the whole order needs only what the stations' slips on its printer leave out.
	const inTurn = [...papers].sort((a, b) => Number(!a.ticketId) - Number(!b.ticketId));
	const added = [];
	for (const paper of inTurn) {
		const soFar = { ...order, tickets: [...order.tickets, ...added] };
		if (paper.kind === "order") added.push(...changeSlipsFor(paper, soFar));
		if (paper.kind === "receipt") added.push(...newReceiptsFor(paper, soFar));
	}
	return added;
}

/** The details that a change altered, of those that a kitchen ticket shows. */
export function detailsOnSlip({ after }, { type }) {
	return DETAILS.filter(
		(field) => field in after && (field !== "customerPhone" || type === "delivery"),
	);
}

/** The CHANGED slips that must come out before this ticket may. */
export function slipsAhead(ticket, { tickets }) {
	if (ticket?.kind !== "change") return [];
	const position = tickets.findIndex(({ id }) => id === ticket.id);
	return tickets
		.filter(({ kind, state }, at) => at < position && kind === "change" && state !== "printed")
		.filter((slip) => reaches(slip, ticket) || reaches(ticket, slip));
}

/** Whether this paper is a CHANGED slip whose printer has its news by another way too. */
export function isSaidTwice({ ticketId, printer }, order) {
	const slip = ticketOf({ ticketId }, order);
	if (slip?.kind !== "change") return false;
	const isHere = (other) => other.printer?.address === printer.address;
	const papersHere = papersOf(order).filter(isHere);

	const twins = order.tickets.filter((other) => other !== slip && saysTheSame(other, slip));
	if (twins.some(isHere) || papersHere.some((paper) => twins.includes(ticketOf(paper, order))))
		return true;
	// A slip that has been diverted may meet a later copy of its ticket.
	const isDiverted = slip.printer !== null && !isHere(slip);
	return (
		isDiverted &&
		papersHere.some(
			(paper) => paper.kind === "order" && isForOneStation(placeOf(paper, order), slip),
		)
	);
}

function changeSlipsFor(paper, order) {
	const place = placeOf(paper, order);
	const following = order.tickets.filter(
		(slip) => slip.kind === "change" && reaches(slip, place) && follows(slip, paper),
	);
	const wanted = changesSince(oldestVersionOn(paper, order), order).flatMap((change) =>
		slipContent(change, paper, order),
	);
	const first = wanted.findIndex((content) => leftUnsaid(content, following));
	if (first === -1) return [];
	// Those after it are printed again if need be, so that the last slip is always the latest word.
	return [leftUnsaid(wanted[first], following), ...wanted.slice(first + 1)].map((change) => ({
		kind: "change",
		...place,
		itemIndexes: null,
		copies: 1,
		change,
	}));
}

/** A slip's `change` in a list, which is empty if the change leaves this paper as it is. */
function slipContent(change, paper, order) {
	const share = paper.ticketId
		? change.shares.find(({ ticketId }) => ticketId === paper.ticketId)
		: { lineIndexes: [...change.lines.keys()], isEmptied: false };
	if (!share) return [];
	const { lineIndexes, isEmptied } = share;
	const hasNews = lineIndexes.length > 0 || detailsOnSlip(change, order).length > 0;
	return hasNews ? [{ version: change.version, lineIndexes, isEmptied }] : [];
}

/** That content less what these slips say, or null if they say it all. */
function leftUnsaid(content, slips) {
	const said = slips
		.map((slip) => slip.change)
		.filter(({ version }) => version === content.version);
	const saidIndexes = new Set(said.flatMap((change) => change.lineIndexes));
	const lineIndexes = content.lineIndexes.filter((index) => !saidIndexes.has(index));
	return said.length > 0 && lineIndexes.length === 0 ? null : { ...content, lineIndexes };
}

/** A receipt is replaced whole, as the driver goes by its address and its total. */
function newReceiptsFor(paper, order) {
	const place = placeOf(paper, order);
	const isReceiptHere = ({ kind }, at) => kind === "receipt" && reaches(at, place);
	const isUpToDate = (copy) =>
		!changesSince(copy.version ?? oldestVersionOn(copy, order), order).some(showsDifference);
	const isReplaced =
		papersOf(order).some((copy) => isReceiptHere(copy, placeOf(copy, order)) && isUpToDate(copy)) ||
		order.tickets.some((ticket) => isReceiptHere(ticket, ticket) && isToCome(ticket));
	if (isReplaced || isWaitingForItsTime(order)) return [];
	const copies = ticketOf(paper, order)?.copies ?? 1;
	return [{ kind: "receipt", ...place, itemIndexes: null, copies }];
}

/** Another tablet that held the claim may have printed the ticket before it, and told nobody. */
export function oldestVersionOn(paper, order) {
	const { claimedBy = [], firstClaimedVersion = 0 } = ticketOf(paper, order) ?? {};
	const isKnown = paper.version !== null && claimedBy.every((holder) => holder === paper.deviceId);
	return isKnown ? paper.version : firstClaimedVersion;
}

function saysTheSame(other, slip) {
	return (
		other.change?.version === slip.change.version &&
		String(other.change.lineIndexes) === String(slip.change.lineIndexes) &&
		isForOneStation(other, slip)
	);
}

function isForOneStation(...places) {
	return new Set(places.map(stationOf).filter((station) => station !== NO_STATION)).size <= 1;
}

function isToCome({ state }) {
	return !["printed", "failed", "withdrawn"].includes(state);
}

function ticketOf({ ticketId }, { tickets }) {
	return tickets.find(({ id }) => id === ticketId);
}

import { isOpen } from "@passbell/domain/orders/status.js";
import { SECOND } from "@passbell/domain/time.js";
import differenceBy from "lodash/differenceBy.js";

const SAVED_WITHIN = 2 * SECOND;

export function checkRewinds({ tablets, rewinds }) {
	function problemsWith(rewind) {
		return tablets.flatMap((tablet) =>
			lostIn(rewind)
				.filter(isOpen)
				.filter(({ id }) => knewOf(tablet, id, rewind.at) && !tablet.lostIds.includes(id))
				.map(({ number }) => `${tablet.name} let #${number} vanish in silence`),
		);
	}

	return {
		promise: "An open order that the database lost stays on the tablets that had it",
		problems: rewinds.flatMap(problemsWith),
		met: {
			"orders lost": rewinds.flatMap(lostIn).length,
			"orders set back": rewinds.flatMap(({ restored }) => restored).length,
			"notices of lost orders": tablets.flatMap((tablet) => tablet.lostIds).length,
		},
	};
}

export function lostIn({ undone, restored }) {
	return differenceBy(undone, restored, "id");
}

/** `{at, before, after}` for each rewind that took this order back to an earlier copy. */
export function setbacksOf({ id }, rewinds = []) {
	const copyIn = (orders) => orders.find((order) => order.id === id);
	return rewinds
		.map(({ at, undone, restored }) => ({ at, before: copyIn(undone), after: copyIn(restored) }))
		.filter(({ after }) => after);
}

/** Whether a tablet had seen an order, and lived long enough to save that. */
function knewOf({ firstShownAt, killedAt }, id, instant) {
	const shownAt = firstShownAt.get(id);
	return shownAt <= instant && !killedAt.some((at) => shownAt <= at && at < shownAt + SAVED_WITHIN);
}

/** The tickets that had been claimed, and whose outcome the server no longer knows, as they were. */
export function forgottenClaims({ before, after }) {
	const isStillPrinted = ({ id }) =>
		after.tickets.some((kept) => kept.id === id && kept.state === "printed");
	return before.tickets.filter((ticket) => ticket.claimedBy.length > 0 && !isStillPrinted(ticket));
}

/** Whether a paper had been reported, and a rewind then took away the server's record of it. */
export function wasForgotten(paper, order, rewinds) {
	const isItsRecord = ({ kind, printer }) => kind === paper.kind && printer?.name === paper.printer;
	return setbacksOf(order, rewinds).some(
		({ at, before, after }) =>
			paper.at <= at && differenceBy(before.papers, after.papers, "id").some(isItsRecord),
	);
}

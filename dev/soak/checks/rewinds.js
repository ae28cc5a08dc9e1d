import { isOpen } from "@passbell/domain/orders/status.js";
import { SECOND } from "@passbell/domain/time.js";
import differenceBy from "lodash/differenceBy.js";

const SAVED_WITHIN = 2 * SECOND;

export function checkRewinds({ orders, tablets, rewinds }) {
	function problemsWith({ at, undone }) {
		const lostOpen = differenceBy(undone, orders, "id").filter(isOpen);
		return tablets.flatMap((tablet) =>
			lostOpen
				.filter(({ id }) => knewOf(tablet, id, at) && !tablet.lostIds.includes(id))
				.map(({ number }) => `${tablet.name} let #${number} vanish in silence`),
		);
	}

	const undone = undoneBy(rewinds);
	const lostCount = differenceBy(undone, orders, "id").length;
	return {
		promise: "An open order that the database lost stays on the tablets that had it",
		problems: rewinds.flatMap(problemsWith),
		counts: {
			"orders lost": lostCount,
			"orders set back": undone.length - lostCount,
			"notices of lost orders": tablets.flatMap((tablet) => tablet.lostIds).length,
		},
	};
}

/** The orders that were lost or set back, each as it was before. */
export function undoneBy(rewinds = []) {
	return rewinds.flatMap((rewind) => rewind.undone);
}

/** Whether a tablet had seen an order, or a ticket's claim, and lived long enough to save that. */
export function knewOf({ firstShownAt, killedAt }, id, instant) {
	const shownAt = firstShownAt.get(id);
	return shownAt <= instant && !killedAt.some((at) => shownAt <= at && at < shownAt + SAVED_WITHIN);
}

/** `{order, ticket}` for each ticket that a rewind gave to a tablet which had never seen it claimed. */
export function ticketsTakenUnawares({ orders, tablets, rewinds = [] }) {
	function holdersOf(order, ticket) {
		const { tickets = [] } = orders.find(({ id }) => id === order.id) ?? {};
		const claimedBy = tickets.find(({ id }) => id === ticket.id)?.claimedBy ?? [];
		return tablets.filter(({ deviceId }) => claimedBy.includes(deviceId));
	}

	return rewinds.flatMap(({ at, undone }) =>
		undone
			.flatMap((order) => order.tickets.map((ticket) => ({ order, ticket })))
			.filter(({ order, ticket }) =>
				holdersOf(order, ticket).some((tablet) => !knewOf(tablet, ticket.id, at)),
			),
	);
}

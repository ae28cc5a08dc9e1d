import { missedOrdersShape } from "@passbell/domain/api/shapes.js";
import { oldestFirst } from "@passbell/domain/orders/board.js";
import { createStore } from "zustand/vanilla";
import { createSavedIds } from "../../services/storage/savedIds.js";

/**
 * One notice for the missed orders that nobody has acknowledged on this tablet. They come from a
 * list of their own, since the board leaves out those of earlier days.
 */
export function createMissedOrdersStore({ request, lists, orders, storage, log, tenantId }) {
	const store = createStore(() => ({ missed: [], seenIds: [] }));
	const savedSeenIds = createSavedIds({ storage, log, tenantId }, "seenMissedOrders");
	const restored = savedSeenIds.load().then((seenIds = []) => store.setState({ seenIds }));
	const list = lists.keep({
		key: ["missedOrders"],
		fetch: () => request("listMissedOrders"),
		shape: missedOrdersShape,
	});

	list.subscribe(() => store.setState({ missed: list.read().orders }));
	orders.onReceived((received) => {
		if (received.some((order) => order.missed)) lists.refresh(list.query);
	});

	return {
		...store,
		restored,

		getNotices() {
			const { missed, seenIds } = store.getState();
			const unseen = missed.filter(({ id }) => !seenIds.includes(id));
			return unseen.length > 0 ? [toNotice(unseen)] : [];
		},

		acknowledge() {
			const seenIds = store.getState().missed.map(({ id }) => id);
			store.setState({ seenIds });
			return savedSeenIds.save(seenIds);
		},
	};
}

/** It takes the latest order's id, so that each further one sounds and guards the button. */
function toNotice(missed) {
	const [latest] = missed;
	const isOne = missed.length === 1;
	const named = ({ number, refundDue }) => `#${number}${refundDue ? " (to refund)" : ""}`;
	const names = [...missed].sort(oldestFirst).map(named).join(", ");

	return {
		kind: "missed",
		id: latest.id,
		title: isOne ? `Order #${latest.number} was missed` : `${missed.length} orders were missed`,
		detail: `Rejected because nobody answered in time${isOne ? "" : `: ${names}`}`,
		chip: missed.some(({ refundDue }) => refundDue) ? "Refund due" : null,
		sound: "warning",
	};
}

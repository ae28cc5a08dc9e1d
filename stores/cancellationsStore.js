import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { textOrNull } from "../services/api/shapes.js";

export const CANCELLATIONS_CACHE = {
	shape: v.object({
		seenIds: v.nullable(v.array(v.string())),
		notices: v.array(
			v.object({
				orderId: v.string(),
				number: v.string(),
				reason: textOrNull,
				refundDue: v.boolean(),
			}),
		),
	}),
	toSaved: (state) => state,
};

/** `notices` holds each order cancelled away from this tablet, until staff acknowledge it. */
export function createCancellationsStore(orders) {
	// Null until the first list after signing in, whose cancellations are old news.
	const store = createStore(() => ({ seenIds: null, notices: [] }));

	orders.onReceived((received) => {
		const { seenIds, notices } = store.getState();
		const { byId, pending } = orders.getState();
		const unseen = received.filter(
			(order) => order.status === "cancelled" && !seenIds?.includes(order.id),
		);
		if (seenIds && unseen.length === 0) return;

		const isNews = (order) => seenIds !== null && pending.get(order.id)?.what !== "cancelled";
		store.setState({
			seenIds: [...(seenIds ?? []).filter((id) => byId.has(id)), ...unseen.map(({ id }) => id)],
			notices: [...notices, ...unseen.filter(isNews).map(toNotice)],
		});
	});

	return {
		...store,

		getNotices: () =>
			store.getState().notices.map(({ orderId, number, reason, refundDue }) => ({
				kind: "cancelled",
				id: orderId,
				title: `Order #${number} was cancelled`,
				detail: reason,
				chip: refundDue ? "Refund due" : null,
				sound: "cancelled",
			})),

		acknowledge(orderId) {
			const notices = store.getState().notices.filter((notice) => notice.orderId !== orderId);
			store.setState({ notices });
		},
	};
}

function toNotice({ id, number, cancelReason, refundDue }) {
	return { orderId: id, number, reason: cancelReason, refundDue };
}

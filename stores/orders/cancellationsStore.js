import { textOrNull } from "@passbell/domain/api/shapes.js";
import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedIds } from "../../services/storage/savedIds.js";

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
export function createCancellationsStore({ orders, todayStart, storage, log, tenantId }) {
	// `seenIds` is null until the first list after signing in.
	const store = createStore(() => ({ seenIds: null, notices: [] }));
	// The open orders and those with a notice. Only these ids outlast a sign-out.
	const saved = createSavedIds({ storage, log, tenantId }, "followedOrders");
	let followedIds = [];

	function follow(ids) {
		followedIds = ids;
		saved.save(ids).catch((error) => log.warn("Followed orders not saved", error));
	}

	function noteCancellations(received) {
		const { seenIds, notices } = store.getState();
		const { byId, pending } = orders.getState();
		const unseen = received.filter(
			(order) => order.status === "cancelled" && !seenIds?.includes(order.id),
		);
		if (seenIds && unseen.length === 0) return;

		// The first list's other cancellations are old news, and later ones may be this tablet's own.
		const isNews = (order) =>
			seenIds === null
				? followedIds.includes(order.id)
				: pending.get(order.id)?.call !== "cancelOrder" && !isFromEarlierDay(order);
		store.setState({
			seenIds: [...(seenIds ?? []).filter((id) => byId.has(id)), ...unseen.map(({ id }) => id)],
			notices: [...notices, ...unseen.filter(isNews).map(toNotice)],
		});
	}

	/** A refund or an erased customer brings such an order back into the feed. */
	function isFromEarlierDay({ id, cancelledAt }) {
		return !followedIds.includes(id) && Date.parse(cancelledAt) < todayStart();
	}

	/** A notice must not ask for a refund that has been made, nor keep a reason that was erased. */
	function updateNotices(received) {
		const { notices } = store.getState();
		const current = notices.map((notice) => {
			const order = received.find(({ id }) => id === notice.orderId);
			return order ? toNotice(order) : notice;
		});
		if (!isEqual(current, notices)) store.setState({ notices: current });
	}

	orders.onReceived((received) => {
		noteCancellations(received);
		updateNotices(received);
		const openIds = orders.getState().open.map(({ id }) => id);
		follow([...openIds, ...store.getState().notices.map(({ orderId }) => orderId)]);
	});

	return {
		...store,

		async restore() {
			followedIds = (await saved.load()) ?? [];
		},

		/** The orders that the first list must account for, however old they are. */
		idsFromLastLogin: () => (store.getState().seenIds === null ? followedIds : []),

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
			follow(followedIds.filter((id) => id !== orderId));
		},
	};
}

function toNotice({ id, number, cancelReason, refundDue }) {
	return { orderId: id, number, reason: cancelReason, refundDue };
}

import { timeToCook } from "@passbell/domain/orders/promise.js";
import { Refusal } from "@passbell/domain/refusal.js";
import { PAYMENT_METHOD_LABELS, paymentName, statusLabel } from "../../constants/orderLabels.js";
import { counted } from "../../constants/wording.js";
import { subscribeToAll } from "../../services/subscribeToAll.js";
import { reviewOrderWrite } from "./orderReviews.js";

/** The subject of the write that finishes an earlier day's orders. */
export const LEFT_OVER = "leftOver";

/** What staff can do to an order. Each action rejects with a message to show when it is not done. */
export function createOrderActions({
	api,
	write,
	dismissWrite,
	orders,
	tenant,
	serverClock,
	onMove,
}) {
	const latest = (id) => orders.getState().byId.get(id);

	function willHold({ requestedFor }, { status, prepMinutes }) {
		const now = serverClock.now();
		const start = timeToCook({ requestedFor, prepMinutes }, tenant.getState().tenant, now);
		return status === "accepted" && start > now;
	}

	/** Sends the version of the copy that staff saw, and resolves to the order as it then is. */
	async function send(order, { name, call, body = {} }) {
		const { id, number, version, status } = order;
		if (orders.getState().pending.has(id)) {
			throw new Refusal("not_allowed", `The last change to #${number} is still being saved`);
		}
		// The card changes lane at once, and comes back if the move is not done.
		const shownStatus = body.status && body.status !== "rejected" ? body.status : status;
		orders.beginWrite(id, { call, shownStatus, version, willHold: willHold(order, body) });
		try {
			orders.merge([await write({ name, call, subjectId: id, body: { ...body, version } })]);
			return latest(id);
		} catch (error) {
			if (error.code !== "stale_version") throw error;
			orders.merge([await api.fetchOrder(id)]);
			// Two people often make the same move at once, and that leaves nothing to put right.
			if (body.status && body.status === latest(id)?.status) dismissWrite(error.write.id);
			throw Object.assign(error, { message: `Updated elsewhere: #${number}` });
		} finally {
			orders.endWrite(id);
		}
	}

	/** @param {{status: string, prepMinutes?: number}} body */
	function move(order, body) {
		onMove(order.id, body.status);
		return send(order, { name: moveName(order, body.status), call: "moveOrder", body });
	}

	function markPaid(order, method) {
		const name = paymentName(`#${order.number}`, method);
		return send(order, { name, call: "markOrderPaid", body: { method } });
	}

	return {
		move,
		markPaid,

		async moveThrough(order, statuses) {
			let moved = order;
			for (const status of statuses) moved = await move(moved, { status });
		},

		async payAndMove(order, method, status) {
			await markPaid(order, method);
			await move(latest(order.id), { status });
		},

		markRefunded(order, method) {
			const name = `Mark #${order.number} refunded (${PAYMENT_METHOD_LABELS[method]})`;
			return send(order, { name, call: "markOrderRefunded", body: { method } });
		},

		async finishTogether(leftOver) {
			const reply = await write({
				name: `Finish ${counted(leftOver.length, "order")} from an earlier day`,
				call: "finishOrders",
				subjectId: LEFT_OVER,
				body: { orders: leftOver.map(({ id, version }) => ({ id, version })) },
			});
			orders.merge(reply.orders);
		},

		reject: (order, rejectReason) =>
			send(order, {
				name: `Reject #${order.number}`,
				call: "moveOrder",
				body: { status: "rejected", rejectReason },
			}),
		start: (order) => send(order, { name: `Start #${order.number} now`, call: "startOrder" }),
		change: (order, body) =>
			send(order, { name: `Change #${order.number}`, call: "changeOrder", body }),
		cancel: (order, reason) =>
			send(order, { name: `Cancel #${order.number}`, call: "cancelOrder", body: { reason } }),
		delay: (order, minutes) =>
			send(order, {
				name: `Delay #${order.number} by ${minutes} min`,
				call: "delayOrder",
				body: { minutes },
			}),
		undo: (order) =>
			send(order, { name: `Undo the last move of #${order.number}`, call: "undoMove" }),

		reviewer: {
			review: (notDone) =>
				reviewOrderWrite(notDone, latest(notDone.subjectId), tenant.getState().tenant),
			isLookingInto: ({ subjectId, body, refusal }) =>
				refusal?.code === "stale_version" &&
				orders.getState().pending.get(subjectId)?.version === body.version,
			async retry(notDone) {
				const { subjectId: id, body } = notDone;
				// An order that is too old to be held has had no review, so it must be as staff saw it.
				const order = latest(id) ?? { ...(await api.fetchOrder(id)), version: body.version };
				await send(order, notDone);
			},
			subscribe: (listener) => subscribeToAll([orders, tenant], listener),
		},
	};
}

function moveName({ number, type }, status) {
	if (status === "accepted") return `Accept #${number}`;
	return `Mark #${number} ${statusLabel(type, status).toLowerCase()}`;
}

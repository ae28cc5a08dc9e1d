import { Refusal } from "@passbell/domain/refusal.js";
import { NoReply } from "../services/api/client.js";

/** What staff can do to an order. Each action rejects with a message to show when it fails. */
export function createOrderActions({ api, orders, watch }) {
	/** @param what the timeline entry that this write makes */
	async function write(order, { what, shownStatus = order.status }, send) {
		if (orders.getState().pending.has(order.id)) return;
		orders.beginWrite(order.id, { what, shownStatus, version: order.version });
		try {
			orders.merge([await send()]);
		} catch (error) {
			if (error instanceof NoReply) return await confirmByPolling(order, what);
			if (error.code !== "stale_version") throw error;
			orders.merge([await api.fetchOrder(order.id)]);
			throw updatedElsewhere();
		} finally {
			orders.endWrite(order.id);
		}
	}

	async function confirmByPolling(before, what) {
		await watch.catchUp();
		const after = orders.getState().byId.get(before.id) ?? before;
		const newEntries = after.timeline.slice(before.timeline.length);
		if (newEntries.some((entry) => entry.what === what)) return;
		if (newEntries.length > 0) throw updatedElsewhere();
		throw new NoReply(`Order #${before.number} was not updated. Try again.`);
	}

	/** The card changes lane at once, and comes back if the server refuses. */
	function move(order, change) {
		const expected = { what: change.status, shownStatus: change.status };
		return write(order, expected, () => api.move(order, change));
	}

	function markPaid(order, method) {
		return write(order, { what: "paid" }, () => api.markPaid(order, method));
	}

	async function payAndComplete(order, method) {
		await markPaid(order, method);
		await move(orders.getState().byId.get(order.id), { status: "completed" });
	}

	return {
		move,
		markPaid,
		payAndComplete,
		reject: (order, rejectReason) =>
			write(order, { what: "rejected" }, () =>
				api.move(order, { status: "rejected", rejectReason }),
			),
		cancel: (order, reason) => write(order, { what: "cancelled" }, () => api.cancel(order, reason)),
		delay: (order, minutes) => write(order, { what: "delayed" }, () => api.delay(order, minutes)),
		undo: (order) => write(order, { what: "undone" }, () => api.undo(order)),
	};
}

function updatedElsewhere() {
	return new Refusal("stale_version", "Updated elsewhere");
}

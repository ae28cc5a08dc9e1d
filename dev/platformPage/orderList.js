import { openChangeForm } from "./changeForm.js";
import { orderRow } from "./display.js";
import { button, byId, element, showOutcome } from "./dom.js";
import { createOrderFeed } from "./orderFeed.js";

const NOT_HANDED_OVER = ["new", "accepted", "preparing", "ready"];

/** Today's orders and all open ones, newest first. This page rings for none, so it isn't watching. */
export function createOrderList({ restaurant, storefront, webAdmin }) {
	const feed = createOrderFeed(webAdmin, "/orders", { watching: false });

	async function move({ id, number, version }, change) {
		await webAdmin.patch(`/orders/${id}`, { ...change, version });
		return `Order #${number} is ${change.status}`;
	}

	async function start({ id, number, version }) {
		await webAdmin.post(`/orders/${id}/start`, { version });
		return `Order #${number} has gone to the kitchen`;
	}

	async function cancel({ id, number }) {
		await storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Ordered by mistake" });
		return `The customer cancelled order #${number}`;
	}

	/** @param {"paid" | "refunded"} what */
	async function report({ id, number, version }, what) {
		await storefront.post(`/storefront/orders/${id}/mark-${what}`, { version });
		return `Order #${number} was ${what} online`;
	}

	function rowFor(order) {
		const offer = (label, action) =>
			button(label, () => showOutcome(byId("orders-outcome"), action));
		const isNew = order.status === "new";
		const canChange = NOT_HANDED_OVER.includes(order.status);
		return orderRow(
			order,
			restaurant,
			isNew && offer("Accept", () => move(order, { status: "accepted" })),
			isNew && offer("Reject", () => move(order, { status: "rejected", rejectReason: "Too busy" })),
			order.heldUntil && offer("Start now", () => start(order)),
			canChange &&
				button("Change as customer", () => openChangeForm({ restaurant, storefront }, order)),
			canChange && offer("Cancel as customer", () => cancel(order)),
			order.amountDue > 0 && offer("Pay online", () => report(order, "paid")),
			order.refundDue && offer("Refund online", () => report(order, "refunded")),
		);
	}

	function draw() {
		const rows = [...feed.orders.values()]
			.sort((first, second) => second.number - first.number)
			.map(rowFor);
		const empty = element("li", { className: "muted" }, "No orders yet today.");
		byId("orders").replaceChildren(...(rows.length > 0 ? rows : [empty]));
	}

	return {
		async refresh() {
			if (await feed.catchUp()) draw();
		},
	};
}

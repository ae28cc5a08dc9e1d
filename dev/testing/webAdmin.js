// What someone does in the web admin while a tablet watches.
import { withDays } from "@passbell/domain/settings/hours.js";

/** Moves an order through each status in turn, and returns it. */
export async function moveElsewhere({ webAdmin }, { id }, ...statuses) {
	let { data: order } = await webAdmin.get(`/orders/${id}`);
	for (const status of statuses) {
		order = (await webAdmin.patch(`/orders/${id}`, { status, version: order.version })).data;
	}
	return order;
}

export async function cancelElsewhere({ webAdmin }, { id }, reason = "Customer asked to cancel") {
	const { data: order } = await webAdmin.get(`/orders/${id}`);
	await webAdmin.post(`/orders/${id}/cancel`, { reason, version: order.version });
}

export async function changeWorkflow({ webAdmin }, change) {
	const { data: workflow } = await webAdmin.get("/workflow");
	await webAdmin.put("/workflow", { ...workflow, ...change });
}

export const TO_READY = ["accepted", "preparing", "ready"];
export const TO_COMPLETED = [...TO_READY, "collected", "completed"];

/** An accepted order of this total. */
export async function sell(restaurant, total, overrides) {
	const items = [{ name: "Set menu", qty: 1, unitPrice: total }];
	const order = await restaurant.placeOrder({ items, ...overrides });
	return moveElsewhere(restaurant, order, "accepted");
}

export async function savedWorkflow({ webAdmin }) {
	return (await webAdmin.get("/workflow")).data;
}

export async function savedWeek({ webAdmin }) {
	return (await webAdmin.get("/opening-hours")).data.days;
}

export async function changeHours(restaurant, ...days) {
	const week = withDays(await savedWeek(restaurant), days);
	await restaurant.webAdmin.put("/opening-hours", { days: week });
}

export async function savedSpecialDays({ webAdmin }) {
	return (await webAdmin.get("/special-days")).data.days;
}

export function setSpecialDays({ webAdmin }, ...days) {
	return webAdmin.put("/special-days", { days });
}

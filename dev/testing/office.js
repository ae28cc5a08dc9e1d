// The owner's side of a restaurant, as the web admin reads and changes it.
import { withDays } from "@passbell/domain/settings/hoursEditing.js";
import { moveElsewhere } from "./webAdmin.js";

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

import { moveElsewhere, TO_READY } from "./webAdmin.js";

const ORDERS = [
	{
		type: "delivery",
		address: "Flat 2, 112 Cheshire Street, London",
		allergyNote: "Peanuts",
		note: "Ring twice",
	},
	{ type: "pickup", customerName: "Mrs Patel", allergyNote: "Sesame", paymentStatus: "unpaid" },
	{ type: "dinein", tableLabel: "Terrace 12", note: "All together, please" },
];

/** Puts three orders in each of the five lanes, every one with a row of chips. */
export async function fillEveryLane(restaurant) {
	for (const steps of [4, 3, 2, 1, 0]) {
		for (const details of ORDERS) {
			const path = [...TO_READY, details.type === "delivery" ? "out_for_delivery" : "collected"];
			const order = await restaurant.placeOrder(details);
			await moveElsewhere(restaurant, order, ...path.slice(0, steps));
		}
	}
}

import { subtotalOf } from "../money.js";

/** What the customer asked for, with its totals: the part that a draft hands on to its order. */
export function pricedBasket(request) {
	const subtotal = subtotalOf(request.items);
	const deliveryFee = request.deliveryFee ?? 0;
	return {
		type: request.type,
		customerName: request.customerName,
		customerPhone: request.customerPhone,
		address: request.address,
		tableLabel: request.tableLabel,
		note: request.note,
		allergyNote: request.allergyNote,
		items: request.items,
		subtotal,
		deliveryFee,
		total: subtotal + deliveryFee,
	};
}

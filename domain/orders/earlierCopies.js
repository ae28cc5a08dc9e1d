// A tablet's offline copies from 1.0.0 lack what the server's migration has since given them.
import { ONLINE } from "../money.js";
import { settled, withBalance } from "./balance.js";

const PLAIN_BASKET = { reference: null, adjustments: [] };

export function upgradedDraft(draft) {
	return { ...PLAIN_BASKET, ...draft };
}

/** Takes any object, as a copy is checked against its shape only after this. */
export function upgradedOrder(order) {
	if (order.payments) return order;
	const unpaid = withBalance({ ...PLAIN_BASKET, ...order, payments: [] });
	if (order.paymentStatus !== "paid") return unpaid;
	const markedPaid = order.timeline?.find(({ what }) => what === "paid");
	return settled(unpaid, order.paidMethod ?? ONLINE, markedPaid?.when ?? order.createdAt);
}

// Passbell knows no tax rates. It keeps the platform's last figures as the order's `quote`, and
// works from those at every change, so that rounding can't add up.
import { subtotalOf } from "../money.js";
import { withBalance } from "../orders/balance.js";
import { isTax, pricedBasket } from "../orders/basket.js";

/** @param [basket.adjustments] the platform's own for these items; without them, they are estimated */
export function repriced(order, { items = order.items, adjustments }) {
	const subtotal = subtotalOf(items);
	const quote = adjustments ? { subtotal, adjustments } : quoteOf(order);
	const isAsQuoted = subtotal === quote.subtotal;
	const basket = pricedBasket({
		...order,
		items,
		adjustments: isAsQuoted ? quote.adjustments : estimatedFor(subtotal, quote),
	});
	return withBalance({ ...order, ...basket, quote: isAsQuoted ? null : quote });
}

function quoteOf({ quote, subtotal, adjustments }) {
	return quote ?? { subtotal, adjustments };
}

function estimatedFor(subtotal, quote) {
	let undiscounted = subtotal;
	return quote.adjustments.map((adjustment) => {
		if (isTax(adjustment) && quote.subtotal > 0) {
			return { ...adjustment, amount: Math.round((adjustment.amount * subtotal) / quote.subtotal) };
		}
		if (adjustment.kind !== "discount") return adjustment;
		const amount = Math.min(adjustment.amount, undiscounted);
		undiscounted -= amount;
		return { ...adjustment, amount };
	});
}

/**
 * What a till or the storefront hands over or back for the copy of an order that it sees.
 * `position` is the place that this must take among the order's payments.
 */
export function paymentFor({ id, payments, amountDue }, method) {
	return { orderId: id, position: payments.length, amount: amountDue, method };
}

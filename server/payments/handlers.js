import { OUTSTANDING_PAGE_SIZE } from "@passbell/domain/orders/balance.js";
import { markOrderPaid, markOrderRefunded } from "@passbell/domain/orders/lifecycle.js";
import { changingOrder, pageOf } from "../orders/handlers.js";

export const paymentHandlers = {
	markOrderPaid: changingOrder(markOrderPaid),
	markOrderRefunded: changingOrder(markOrderRefunded),

	async listOutstanding({ query }, { stored }) {
		const before = Number(query.before ?? Number.MAX_SAFE_INTEGER);
		const { orders, toCollect, toRefund } = await stored.payments.outstanding(before);
		return { ...pageOf(orders, OUTSTANDING_PAGE_SIZE), toCollect, toRefund };
	},
};

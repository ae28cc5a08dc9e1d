import { missedAt } from "@passbell/domain/orders/answering.js";
import { SHOW_WITHIN } from "./arrivals.js";

export function checkAnswers({ orders, tablets, endedAt }) {
	function faultsOf(order) {
		const { id, status, missed, answerBy, acceptedAt } = order;
		const isOverdue = answerBy !== null && endedAt - Date.parse(answerBy) > SHOW_WITHIN;
		if (!missed) return status === "new" && isOverdue ? ["is still new, past its limit"] : [];
		const silent = tablets.filter(({ missedIds }) => !missedIds.includes(id));
		return [
			(answerBy === null || missedAt(order) < answerBy) && "was missed before any limit",
			acceptedAt !== null && "was both accepted and missed",
			...silent.map(({ name }) => `was missed, and ${name} never said so`),
		].filter(Boolean);
	}

	const beatTheTimer = ({ answerBy, acceptedAt }) => answerBy && acceptedAt >= answerBy;
	return {
		promise: "An order that nobody answers is rejected, and every tablet says so",
		problems: orders.flatMap((order) =>
			faultsOf(order).map((fault) => `#${order.number} ${fault}`),
		),
		met: { "missed orders": orders.filter(({ missed }) => missed).length },
		counts: { "accepted just ahead of the timer": orders.filter(beatTheTimer).length },
	};
}

import { isDeepStrictEqual } from "node:util";
import { isWantedSince } from "@passbell/domain/orders/board.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import countBy from "lodash/countBy.js";
import differenceBy from "lodash/differenceBy.js";
import keyBy from "lodash/keyBy.js";

export function checkBoards({ orders, tablets, todayStart }) {
	const storedById = keyBy(orders, "id");
	// In a run that passes midnight, a tablet may let go of yesterday's finished orders.
	const board = orders.filter((order) => isOpen(order) || isWantedSince(order, todayStart));

	function problemsWith({ name, orders: shown }) {
		const missing = differenceBy(board, shown, "id");
		const wrong = shown.filter((order) => !isDeepStrictEqual(order, storedById[order.id]));
		return [
			...missing.map(({ number }) => `${name} lacks #${number}`),
			...wrong.map(({ number }) => `${name} differs from the server on #${number}`),
		];
	}

	return {
		promise: "Every tablet ends with the server's board",
		problems: tablets.flatMap(problemsWith),
		counts: countBy(board, (order) => (isOpen(order) ? "still open" : order.status)),
	};
}

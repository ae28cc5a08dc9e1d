import { isDeepStrictEqual } from "node:util";
import { isWantedSince } from "@passbell/domain/orders/board.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import countBy from "lodash/countBy.js";
import differenceBy from "lodash/differenceBy.js";
import keyBy from "lodash/keyBy.js";
import partition from "lodash/partition.js";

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

	const [open, finished] = partition(board, isOpen);
	return {
		promise: "Every tablet ends with the server's board",
		problems: tablets.flatMap(problemsWith),
		met: { "still open": open.length },
		counts: countBy(finished, "status"),
	};
}

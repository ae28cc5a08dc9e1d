import { createOrdersStore } from "../../stores/ordersStore.js";
import { createPrintableOrders } from "./printableOrders.js";

const anOrder = (id, state, changeNumber = 1) => ({
	id,
	status: "accepted",
	changeNumber,
	tickets: [{ state }],
});

function aBoardOf(received, jobs = []) {
	const board = createOrdersStore();
	const orders = createPrintableOrders({ board, jobs: { all: () => jobs } });
	board.merge(received);
	return { board, awaitedIds: () => orders.awaitingPaper().map(({ id }) => id) };
}

test("of a day's orders, only those with an unsettled ticket or a job are looked at again", () => {
	const day = [anOrder("a", "printed"), anOrder("b", "claimed"), anOrder("c", "printed")];

	expect(aBoardOf(day, [{ orderId: "c" }]).awaitedIds()).toEqual(["b", "c"]);
});

test("an order is let go once its ticket has printed", () => {
	const { board, awaitedIds } = aBoardOf([anOrder("a", "due")]);

	board.merge([anOrder("a", "printed", 2)]);

	expect(awaitedIds()).toEqual([]);
});

test("an order is let go once it has left the board", () => {
	const { board, awaitedIds } = aBoardOf([anOrder("a", "due")]);

	board.beginLoad();
	board.takeUpdate({ orders: [], isWholeList: true });

	expect(awaitedIds()).toEqual([]);
});

import { createOrdersStore } from "../../stores/orders/ordersStore.js";
import { createPrintableOrders } from "./printableOrders.js";

const anOrder = (id, state, changeNumber = 1) => ({
	id,
	status: "accepted",
	changeNumber,
	tickets: [{ state }],
});

function aBoardOf(received, jobs = []) {
	const heldOrders = createOrdersStore();
	const orders = createPrintableOrders({ heldOrders, jobs: { all: () => jobs } });
	heldOrders.merge(received);
	return { heldOrders, awaitedIds: () => orders.awaitingPaper().map(({ id }) => id) };
}

test("of a day's orders, only those with an unsettled ticket or a job are looked at again", () => {
	const day = [anOrder("a", "printed"), anOrder("b", "claimed"), anOrder("c", "printed")];

	expect(aBoardOf(day, [{ orderId: "c" }]).awaitedIds()).toEqual(["b", "c"]);
});

test("an order is let go once its ticket has printed", () => {
	const { heldOrders, awaitedIds } = aBoardOf([anOrder("a", "due")]);

	heldOrders.merge([anOrder("a", "printed", 2)]);

	expect(awaitedIds()).toEqual([]);
});

test("an order is let go once it has left the board", () => {
	const { heldOrders, awaitedIds } = aBoardOf([anOrder("a", "due")]);

	heldOrders.beginLoad();
	heldOrders.takeUpdate({ orders: [], isWholeList: true });

	expect(awaitedIds()).toEqual([]);
});

import { aPlacedOrder } from "../../dev/testing/ruleFixtures.js";
import { ORDERS_CACHE } from "./ordersCache.js";
import { createOrdersStore } from "./ordersStore.js";

const aCopy = (changeNumber, status) => ({ ...aPlacedOrder(), changeNumber, status });
const statusesIn = (orders) => [...orders.getState().byId.values()].map((order) => order.status);

function aStoreHolding(order) {
	const orders = createOrdersStore();
	orders.merge([order]);
	return orders;
}

test("an older copy never replaces a newer one", () => {
	const orders = aStoreHolding(aCopy(2, "accepted"));

	orders.merge([aCopy(1, "new")]);

	expect(statusesIn(orders)).toEqual(["accepted"]);
});

test("a reply that came in during a load outranks the list's older copy", () => {
	const orders = aStoreHolding(aCopy(1, "new"));

	orders.beginLoad();
	orders.merge([aCopy(2, "accepted")]);
	orders.takeUpdate({ orders: [aCopy(1, "new")], isWholeList: true });

	expect(statusesIn(orders)).toEqual(["accepted"]);
});

test("after a restored backup, the list replaces a copy with a higher change number", () => {
	const orders = aStoreHolding(aCopy(90, "ready"));

	orders.beginLoad();
	orders.takeUpdate({ orders: [aCopy(1, "new")], isWholeList: true });

	expect(statusesIn(orders)).toEqual(["new"]);
});

test("an order that a whole list lacks is dropped", () => {
	const orders = aStoreHolding(aCopy(1, "new"));

	orders.beginLoad();
	orders.takeUpdate({ orders: [], isWholeList: true });

	expect(statusesIn(orders)).toEqual([]);
});

test("the cached board fits in one Android storage row, however many orders are open", () => {
	const order = aPlacedOrder({ note: "辛".repeat(1000) });
	const open = Array.from({ length: 2000 }, (_, index) => ({ ...order, number: `${index + 1}` }));

	const saved = ORDERS_CACHE.toSaved({ open, unreadable: [] });

	expect(saved[0].number).toBe("2000");
	expect(Buffer.byteLength(JSON.stringify(saved))).toBeLessThan(2_000_000);
});

test("a full cache keeps an older order that is on the board ahead of those in Later", () => {
	const order = aPlacedOrder({ note: "辛".repeat(1000) });
	const held = { ...order, status: "accepted", heldUntil: "2026-06-06T18:00:00.000Z" };
	const inLater = Array.from({ length: 2000 }, (_, index) => ({
		...held,
		number: `${index + 100}`,
	}));

	expect(ORDERS_CACHE.toSaved({ open: [order, ...inLater], unreadable: [] })).toContain(order);
});

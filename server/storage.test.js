import { randomUUID } from "node:crypto";
import { salesDays } from "@passbell/domain/sales.js";
import { searchTerms } from "@passbell/domain/search.js";
import { aPlacedOrder, aTenant, NOW } from "../dev/testing/ruleFixtures.js";
import { setUpStorages } from "../dev/testing/storages.js";

const { inPostgres, inMemory } = setUpStorages();

const addOrder = (orders, fields) =>
	orders.save({ ...aPlacedOrder(), id: randomUUID(), number: orders.nextNumber(), ...fields });

test("storage in memory has every query of a tenant that PostgreSQL has", async () => {
	const queriesOf = ({ storage, tenant }) =>
		Object.entries(storage.ofTenant(tenant.id))
			.flatMap(([subject, queries]) => Object.keys(queries).map((name) => `${subject}.${name}`))
			.sort();

	expect(queriesOf(await inMemory())).toEqual(queriesOf(await inPostgres()));
});

describe.each([
	["in PostgreSQL", inPostgres],
	["in memory", inMemory],
])("%s", (_place, open) => {
	let changeOrders;
	let stored;

	beforeEach(async () => {
		const { storage, tenant } = await open();
		changeOrders = (work) =>
			storage.withTenantLocked({ tenantId: tenant.id, now: NOW }, (locked) =>
				work(locked.stored.orders),
			);
		stored = storage.ofTenant(tenant.id);
	});

	test("each order saved in one transaction gets the next numbers", async () => {
		await changeOrders(async (orders) => {
			const first = await addOrder(orders);
			await addOrder(orders);
			await orders.save(first);
		});
		await changeOrders(addOrder);

		expect(await stored.orders.changedAfter({ number: 0 })).toMatchObject([
			{ order: { number: "2", changeNumber: 2 } },
			{ order: { number: "1", changeNumber: 3 } },
			{ order: { number: "3", changeNumber: 4 } },
		]);
	});

	test("a transaction that fails keeps nothing", async () => {
		const failing = changeOrders(async (orders) => {
			await addOrder(orders);
			throw new Error("Refused");
		});

		await expect(failing).rejects.toThrow("Refused");
		expect(await stored.orders.changedAfter({ number: 0 })).toEqual([]);
	});

	test("sales follow an order's changed total", async () => {
		const order = await changeOrders((orders) => addOrder(orders, { status: "accepted" }));

		await changeOrders((orders) => orders.save({ ...order, total: 500 }));

		expect(await stored.sales.inSpans(salesDays("today", NOW, aTenant()))).toMatchObject([
			{ gross: 500 },
		]);
	});

	test("a search follows an order's changed name", async () => {
		const order = await changeOrders((orders) => addOrder(orders, { status: "completed" }));

		await changeOrders((orders) => orders.save({ ...order, customerName: "Zoë Laurent" }));

		const search = { terms: searchTerms("zoe"), openBelow: 0, finishedBelow: 2 };
		expect(await stored.search.orders(search)).toHaveLength(1);
	});
});

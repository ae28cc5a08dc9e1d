import { dataOf } from "../../dev/testing/apiChecks.js";
import { BURGER, changeElsewhere, COLA, SALAD } from "../../dev/testing/changes.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;

beforeEach(async () => {
	await server.clock.set("2026-06-05T19:00Z");
	restaurant = await server.addRestaurant();
});

const catalogue = () => dataOf(restaurant.webAdmin.get("/dishes"));

async function orderOn(date, ...items) {
	await server.clock.set(`${date}T19:00Z`);
	return restaurant.placeOrder({ items });
}

test("each dish and modifier is listed once, as it was last ordered", async () => {
	await orderOn("2026-06-03", { ...COLA, modifiers: ["no ice"] }, BURGER, BURGER);
	await orderOn("2026-06-04", { ...COLA, name: "COLA", unitPrice: 475 });
	await orderOn("2026-06-05", { ...COLA, unitPrice: 500, category: "Soft", modifiers: ["No ice"] });

	expect(await catalogue()).toEqual({
		dishes: [
			{ name: "Burger", unitPrice: 900, category: "Grill" },
			{ name: "Cola", unitPrice: 500, category: "Soft" },
		],
		modifiers: [{ name: "No ice" }],
	});
});

test("a dish leaves it after 30 days", async () => {
	await orderOn("2026-05-05", BURGER);
	await orderOn("2026-05-07", SALAD);
	await orderOn("2026-06-05", COLA);

	expect((await catalogue()).dishes).toMatchObject([{ name: "Cola" }, { name: "Salad" }]);
});

test("a change adds its new dish, and brings back no old price", async () => {
	const order = await orderOn("2026-06-04", BURGER);
	await orderOn("2026-06-05", { ...BURGER, unitPrice: 950 });

	await changeElsewhere(restaurant, order, { items: [BURGER, COLA] });

	expect((await catalogue()).dishes).toMatchObject([{ unitPrice: 950 }, { name: "Cola" }]);
});

test("it has nothing of another restaurant's", async () => {
	await (await server.addRestaurant()).placeOrder();

	expect(await catalogue()).toEqual({ dishes: [], modifiers: [] });
});

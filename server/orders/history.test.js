import { setUpTestServer } from "../../dev/testing/testServer.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();
const ZOE = { customerName: "Zoë O’Brien-Søndergaard", customerPhone: "+44 7700 900123" };

/** A function that says whether a search finds this customer's order, which is number 1. */
async function aHistoryOf(customer) {
	const restaurant = await server.addRestaurant();
	await moveElsewhere(restaurant, await restaurant.placeOrder(customer), ...TO_COMPLETED);
	return async (q) => {
		const { data } = await restaurant.webAdmin.get("/order-history", { params: { q } });
		return data.orders.length === 1;
	};
}

let findsZoe;

beforeAll(async () => {
	findsZoe = await aHistoryOf(ZOE);
});

test.each([
	"1",
	"#1",
	" # 01 ",
	"zoe",
	"ZOË",
	"o'brien",
	"obrien zoe",
	"sonder",
	"0123",
	"07700 900123",
	"(07700) 900-123",
	"0044 7700 900123",
])("%j finds the order", async (query) => {
	expect(await findsZoe(query)).toBe(true);
});

test.each(["11", "#7700", "zoe smith", "%", "_", "900124"])("%j doesn't find it", async (query) => {
	expect(await findsZoe(query)).toBe(false);
});

test("an international number finds a phone that was given in national form", async () => {
	const finds = await aHistoryOf({ customerPhone: "07700 900123" });

	expect(await finds("+44 7700 900123")).toBe(true);
});

test("a name in another alphabet is found whatever its case", async () => {
	const finds = await aHistoryOf({ customerName: "Ольга" });

	expect(await finds("ольга")).toBe(true);
});

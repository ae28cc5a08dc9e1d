import { dataOf, outcomeOf, times, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();
const ZOE = {
	type: "delivery",
	reference: "WEB-8F3A92",
	customerName: "Zoë O’Brien-Søndergaard",
	customerPhone: "20 12 34 56",
	address: "Nørrebrogade 12, København",
};

const search = ({ webAdmin }, body) => dataOf(webAdmin.post("/order-search", body));
const numbersIn = ({ orders }) => orders.map(({ number }) => Number(number));

async function placeFinished(restaurant, details) {
	return walk(restaurant.webAdmin, await restaurant.placeOrder(details), "rejected");
}

describe("with Zoë's open order 1, her finished order 2, and someone else's", () => {
	let restaurant;

	beforeAll(async () => {
		restaurant = await server.addRestaurant();
		await restaurant.placeOrder(ZOE);
		await placeFinished(restaurant, ZOE);
		await restaurant.placeOrder({ customerName: "Marek" });
	});

	test.each(["ZOË", "obrien zoe", "web-8f3a92", "3456", "+45 20 12 34 56", "nørrebro"])(
		"%j finds both of hers, the open one first",
		async (q) => {
			expect(numbersIn(await search(restaurant, { q }))).toEqual([1, 2]);
		},
	);

	test("a number finds that order", async () => {
		expect(numbersIn(await search(restaurant, { q: "#2" }))).toEqual([2]);
	});

	test.each(["11", "#3456", "zoe smith", "ben", "%", "_", "(", "\\"])(
		"%j finds none",
		async (q) => {
			expect(await search(restaurant, { q })).toEqual({ orders: [], next: null });
		},
	);

	test("no text lists every order", async () => {
		expect(numbersIn(await search(restaurant, { q: "" }))).toEqual([3, 1, 2]);
	});

	test("finishedOnly leaves out the open one", async () => {
		expect(numbersIn(await search(restaurant, { q: "zoe", finishedOnly: true }))).toEqual([2]);
	});

	test("GET /order-history finds the finished one by the same rule", async () => {
		const params = { q: "+45 20 12 34 56" };

		const page = await dataOf(restaurant.webAdmin.get("/order-history", { params }));

		expect(numbersIn(page)).toEqual([2]);
	});
});

test("pages run through the open orders and then the finished ones, giving each once", async () => {
	const restaurant = await server.addRestaurant();
	for (let pair = 0; pair < 55; pair++) {
		await restaurant.placeOrder();
		await placeFinished(restaurant);
	}

	const pages = [await search(restaurant, {})];
	while (pages.at(-1).next) pages.push(await search(restaurant, { before: pages.at(-1).next }));

	const everyOtherFrom = (highest) => times(55, (index) => highest - 2 * index);
	expect(pages.map(({ orders }) => orders.length)).toEqual([50, 50, 10]);
	expect(pages.flatMap(numbersIn)).toEqual([...everyOtherFrom(109), ...everyOtherFrom(110)]);
});

test("an order whose text is too long for the index can still be finished and found", async () => {
	const restaurant = await server.addRestaurant();
	const hanzi = (length) => String.fromCodePoint(...times(length, (index) => 0x4e00 + 37 * index));

	await placeFinished(restaurant, { ...ZOE, customerName: hanzi(200), address: hanzi(500) });

	expect(numbersIn(await search(restaurant, { q: "20123456" }))).toEqual([1]);
});

test("a made-up cursor is refused", async () => {
	const { webAdmin } = await server.addRestaurant();

	expect(await outcomeOf(webAdmin.post("/order-search", { before: "never" }))).toBe("400 invalid");
});

import { DAY, MINUTE } from "@passbell/domain/time.js";
import { dataOf } from "../testing/apiChecks.js";
import { withPlatformClients } from "../testing/testRestaurant.js";
import { setUpTestServer } from "../testing/testServer.js";
import { DEMO_LOGINS } from "./restaurants.js";
import { seedDemo } from "./seed.js";

const FIRST_START = Date.parse("2026-06-05T18:00:00.000Z");
const SECOND_START = FIRST_START + 3 * DAY;

const server = setUpTestServer();

describe("a second start, days after the first", () => {
	let restaurant;
	let ownOrder;

	const get = (url) => dataOf(restaurant.webAdmin.get(url));

	beforeAll(async () => {
		await server.clock.set(FIRST_START);
		const [first] = await seedDemo(server.databaseUrl, FIRST_START);
		restaurant = await withPlatformClients(server, { ...first, logins: DEMO_LOGINS });
		ownOrder = await restaurant.placeOrder();
		await restaurant.webAdmin.put("/tables", { tables: [{ label: "Terrace", seats: 4 }] });
		await seedDemo(server.databaseUrl, SECOND_START);
	}, 2 * MINUTE);

	beforeEach(() => server.clock.set(SECOND_START));

	test("has sales on each of the last 30 days", async () => {
		const { daily } = await get("/sales?range=30d");

		expect(daily.filter(({ count }) => count > 0)).toHaveLength(30);
	});

	test("has new orders that wait for as long as it takes", async () => {
		const sql =
			"SELECT document FROM orders WHERE status = 'new' AND document ->> 'answerBy' IS NOT NULL LIMIT 1";

		expect(await server.ask("query", sql)).toEqual([]);
	});

	test("has missed orders, but none that a tablet would sound for", async () => {
		const sql = "SELECT id FROM orders WHERE missed_at IS NOT NULL LIMIT 1";

		expect(await server.ask("query", sql)).toHaveLength(1);
		expect((await get("/missed-orders")).orders).toEqual([]);
	});

	test("takes orders with no tablet on", async () => {
		expect((await get("/workflow")).pauseWhenUnwatched).toBe(false);
	});

	test("has reservations for the new day", async () => {
		expect((await get("/reservations")).reservations).not.toEqual([]);
	});

	test("keeps the developer's order as it was left", async () => {
		expect(await get(`/orders/${ownOrder.id}`)).toMatchObject(ownOrder);
	});

	test("keeps the developer's settings", async () => {
		expect((await get("/tables")).tables).toMatchObject([{ label: "Terrace" }]);
	});
});

import { DAY } from "@passbell/domain/time.js";
import pg from "pg";
import { createThrowAwayDatabase } from "../dev/database.js";
import { dataOf, eventually, outcomeOf, times } from "../dev/testing/apiChecks.js";
import { openDatabaseLink } from "../dev/testing/faultyLink.js";
import { anOrderRequest, withKey } from "../dev/testing/requests.js";
import { apiClient } from "../dev/testing/serverNetwork.js";
import { startServerProcess } from "../dev/testing/serverProcess.js";
import { tokenFor } from "../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../dev/testing/testServer.js";
import { nextEvent, setUpSockets } from "../dev/testing/testSockets.js";
import { connectionTo } from "./database/connection.js";

const server = setUpTestServer();
const connectSocket = setUpSockets();

const placeOrder = ({ storefront }) =>
	storefront.post("/storefront/orders", anOrderRequest(), withKey());
const health = (target) => outcomeOf(apiClient(target).get("/health"));

test("health names the service", async () => {
	expect(await dataOf(apiClient(server).get("/health"))).toEqual({
		service: "passbell",
		status: "ok",
	});
});

test("replies may be neither cached nor read by another site's page", async () => {
	const { headers } = await apiClient(server).get("/health", {
		headers: { Origin: "https://other.test" },
	});

	expect(headers["cache-control"]).toBe("no-store");
	expect(headers["access-control-allow-origin"]).toBeUndefined();
});

test("replies carry the usual security headers", async () => {
	const { headers } = await apiClient(server).get("/health");

	expect(headers["strict-transport-security"]).toContain("max-age=");
	expect(headers["x-content-type-options"]).toBe("nosniff");
});

test("a long reply is sent with gzip", async () => {
	const restaurant = await server.addRestaurant();
	await Promise.all(times(20, () => restaurant.placeOrder()));

	const { headers } = await restaurant.webAdmin.get("/orders", { decompress: false });

	expect(headers["content-encoding"]).toBe("gzip");
});

test("two processes can start together on an empty database", async () => {
	const database = await createThrowAwayDatabase();
	const starts = await Promise.allSettled(
		times(2, () => startServerProcess({ databaseUrl: database.url })),
	);
	await Promise.all(starts.map(({ value }) => value?.kill()));
	await database.drop();

	expect(starts.map(({ reason }) => reason)).toEqual([undefined, undefined]);
});

test("a starting process prunes only the logins and idempotency keys that have expired", async () => {
	const leftOf = ({ id }) =>
		server.ask(
			"query",
			`SELECT 'login' AS what FROM logins JOIN memberships USING (user_id) WHERE tenant_id = $1
			UNION ALL SELECT 'key' FROM idempotency_keys WHERE tenant_id = $1`,
			[id],
		);
	const recent = await server.addRestaurant();
	await recent.placeOrder();
	await server.clock.advance(-31 * DAY);
	const old = await server.addRestaurant();
	await old.placeOrder();
	await server.clock.reset();

	const next = await server.startTwin();

	await eventually(async () => expect(await leftOf(old)).toEqual([])).finally(next.kill);
	expect(await leftOf(recent)).toEqual([{ what: "login" }, { what: "key" }]);
});

describe("when PostgreSQL fails in the middle of a write", () => {
	const CUSTOMER = { customerName: "Zelda", customerPhone: "07700900123", note: "Gate code" };
	let restaurant;
	let outcome;

	beforeAll(async () => {
		await server.ask("query", "ALTER TABLE orders ADD CHECK (search_keys !~ 'zelda')");
		restaurant = await server.addRestaurant();
		const order = anOrderRequest({ ...CUSTOMER, draftId: (await restaurant.placeDraft()).id });
		outcome = await outcomeOf(restaurant.storefront.post("/storefront/orders", order, withKey()));
	});

	test("the part already written is taken back", async () => {
		expect(outcome).toBe("500 internal");
		expect((await dataOf(restaurant.webAdmin.get("/drafts"))).drafts).toHaveLength(1);
	});

	test("the log has the failure without the row that PostgreSQL quotes", async () => {
		const log = await server.ask("log");

		expect(log).toContain("violates check constraint");
		expect(log).not.toMatch(/zelda|07700900123|Gate code/i);
	});
});

test("the log names routes, and holds no secret, email or search", async () => {
	const { logins, storefrontKey, id, placeOrder } = await server.addRestaurant();
	const token = await tokenFor(server, logins.staff);
	const tablet = apiClient(server, { token, tenantId: id });
	await placeOrder({ customerName: "Xanthe" });
	await outcomeOf(tablet.get("/no-such-route/Xanthe?q=Xanthe"));
	await outcomeOf(tablet.get("/orders/Xanthe%E0%A4%A"));
	await outcomeOf(tablet.get("/order-history?q=Xanthe&before=never"));

	await eventually(async () => expect(await server.ask("log")).toContain("/order-history"));

	const log = await server.ask("log");
	const secrets = [token, storefrontKey, logins.staff.email, logins.staff.password, "Xanthe"];
	expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test("writes that wait for their tenant's lock leave connections for polls", async () => {
	const restaurant = await server.addRestaurant();
	const holder = new pg.Client(connectionTo(server.databaseUrl));
	await holder.connect();
	await holder.query("BEGIN");
	await holder.query("SELECT FROM tenants WHERE id = $1 FOR UPDATE", [restaurant.id]);
	const placed = Promise.all(times(30, () => outcomeOf(placeOrder(restaurant))));

	const neighbour = await server.addRestaurant();
	const poll = await outcomeOf(neighbour.webAdmin.get("/orders"));
	await holder.end();
	await placed;

	expect(poll).toBe("ok");
});

describe("a process whose link to the database fails", () => {
	let link;
	let distant;
	let restaurant;
	let auth;

	beforeEach(async () => {
		link = await openDatabaseLink(server.databaseUrl);
		const startsAt = await server.clock.now();
		distant = await startServerProcess({ databaseUrl: link.databaseUrl, startsAt });
		restaurant = await server.addRestaurant();
		auth = { token: await tokenFor(distant, restaurant.logins.staff), tenantId: restaurant.id };
	});

	afterEach(() => Promise.all([distant.kill(), link.close()]));

	test("answers 503 without signing anyone out, and recovers by itself", async () => {
		const poll = () => outcomeOf(apiClient(distant, auth).get("/orders"));

		link.cut();
		expect([await health(distant), await poll()]).toEqual(["503 unavailable", "503 unavailable"]);

		link.restore();
		await eventually(async () =>
			expect([await health(distant), await poll()]).toEqual(["ok", "ok"]),
		);
	});

	test("lets a socket that comes during an outage keep trying until it is over", async () => {
		link.cut();
		const options = { transports: ["websocket"], auth, reconnectionDelay: 50 };
		const socket = distant.network.openSocket(distant.apiUrl, options);
		await nextEvent(socket.io, "reconnect_attempt");

		link.restore();

		await eventually(() => expect(socket.connected).toBe(true)).finally(() => socket.close());
	});

	test("notices a silent stall, and nudges its tablets about what it missed", async () => {
		const nudge = nextEvent(await connectSocket(distant, auth), "changed");

		link.stall();
		await restaurant.placeOrder();

		expect(await nudge).toEqual([]);
	});
});

import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { dataOf, eventually, times, walk } from "../../dev/testing/apiChecks.js";
import { takeBackup } from "../../dev/testing/databaseBackup.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { tokenFor } from "../../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { nextEvent, setUpSockets } from "../../dev/testing/testSockets.js";
import { withConnection } from "../database/connection.js";
import { openDatabase } from "../database/pool.js";
import { sha256 } from "../secrets.js";

// Calls go to one process and sockets to another, so all that they share is the database.
const server = setUpTestServer();
const connectSocket = setUpSockets();

let otherProcess;
let restaurant;
let auth;

beforeAll(async () => {
	otherProcess = await server.startTwin();
});

afterAll(() => otherProcess.kill());

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	auth = { token: await tokenFor(server, restaurant.logins.staff), tenantId: restaurant.id };
});

const connect = (overrides) => connectSocket(otherProcess, { ...auth, ...overrides });
const signOut = () => apiClient(server, auth).post("/sign-out");

test.each([
	["a draft", () => restaurant.placeDraft()],
	["a booking", () => restaurant.placeBooking()],
	["a pause", () => restaurant.webAdmin.post("/pause", { minutes: 15 })],
	["busy mode", () => restaurant.webAdmin.post("/busy", { extraMinutes: 10, minutes: 30 })],
	["a setting", () => restaurant.webAdmin.put("/workflow", DEFAULT_WORKFLOW)],
])("%s nudges the tablet, with no data", async (_change, change) => {
	const nudge = nextEvent(await connect(), "changed");

	await change();

	expect(await nudge).toEqual([]);
});

describe("the change that comes with a nudge", () => {
	const poll = (since) => dataOf(restaurant.webAdmin.get("/orders", { params: { since } }));
	const anOrderOf = (itemCount) => ({
		items: times(itemCount, () => ({ name: "Soup", qty: 1, unitPrice: 1, note: "n".repeat(200) })),
	});

	/** What each nudge from now on carries. */
	async function listen() {
		const heard = [];
		(await connect()).on("changed", (change) => heard.push(change));
		return heard;
	}

	test("is what a poll would give, with the cursors on both sides", async () => {
		const { cursor: since } = await poll();
		const nudge = nextEvent(await connect(), "changed");

		await restaurant.placeOrder();

		const { orders, cursor } = await poll(since);
		expect(await nudge).toEqual([{ since, cursor, orders }]);
	});

	test("continues from the one before, even in a burst", async () => {
		const heard = await listen();

		await Promise.all(times(20, () => restaurant.placeOrder()));

		await eventually(() => expect(heard.flatMap((each) => each?.orders ?? [])).toHaveLength(20));
		const changes = heard.filter(Boolean);
		const cursors = changes.map(({ cursor }) => cursor);
		expect(changes.slice(1).map(({ since }) => since)).toEqual(cursors.slice(0, -1));
	});

	test("may be longer than the 8,000 bytes of a notification", async () => {
		const nudge = nextEvent(await connect(), "changed");

		await restaurant.placeOrder(anOrderOf(50));

		expect((await nudge)[0].orders[0].items).toHaveLength(50);
	});

	test("is left to a poll if it is very long", async () => {
		const nudge = nextEvent(await connect(), "changed");

		await restaurant.placeOrder(anOrderOf(200));

		expect(await nudge).toEqual([]);
	});

	test("is followed by a bare nudge if more than orders changed", async () => {
		const { id } = await restaurant.placeDraft();
		const heard = await listen();

		await restaurant.placeOrder({ draftId: id });

		await eventually(() => expect(heard.slice(-2)).toEqual([expect.any(Object), undefined]));
	});

	test("comes again after the database has gone back in time", async () => {
		const db = openDatabase(server.databaseUrl);
		const rewind = await takeBackup(db);
		await restaurant.placeOrder();
		const heard = await listen();
		await rewind().finally(db.close);
		const order = await restaurant.placeOrder();
		await eventually(() => expect(heard).toContain(undefined));

		await walk(restaurant.webAdmin, order, "accepted");

		await eventually(() => expect(heard.findLast(Boolean).orders.at(-1).status).toBe("accepted"));
	});

	test("does not count as a tablet watching", async () => {
		const nudge = nextEvent(await connect(), "changed");
		await restaurant.placeOrder();
		await nudge;

		const { isWatched } = await dataOf(restaurant.webAdmin.get("/orders?watching=false"));

		expect(isWatched).toBe(false);
	});

	test("never reaches a login that has run out, though nothing announces that", async () => {
		const socket = await connect();
		const onNudge = jest.fn();
		const dropped = nextEvent(socket.on("changed", onNudge), "disconnect");
		await withConnection(server.databaseUrl, (client) =>
			client.query("UPDATE logins SET expires_at = 'epoch' WHERE token_hash = $1", [
				sha256(auth.token),
			]),
		);

		await restaurant.placeOrder();
		await dropped;

		expect(onNudge).not.toHaveBeenCalled();
	});
});

test("another restaurant's order doesn't nudge it", async () => {
	const other = await server.addRestaurant();
	const onNudge = jest.fn();
	const socket = (await connect()).on("changed", onNudge);
	const dropped = nextEvent(socket, "disconnect");
	const otherAuth = { token: await tokenFor(server, other.logins.staff), tenantId: other.id };
	const otherNudge = nextEvent(await connect(otherAuth), "changed");

	await other.placeOrder();
	await otherNudge;
	// Any nudge would arrive before the sign-out takes effect.
	await signOut();
	await dropped;

	expect(onNudge).not.toHaveBeenCalled();
});

test.each([undefined, "a-wrong-token", { length: 1 }])(
	"a socket with the token %j is refused",
	async (token) => {
		await expect(connect({ token })).rejects.toMatchObject({ data: { code: "unauthenticated" } });
	},
);

test("a socket for another restaurant is refused", async () => {
	const other = await server.addRestaurant();

	await expect(connect({ tenantId: other.id })).rejects.toMatchObject({
		data: { code: "forbidden" },
	});
});

test.each([
	["signing out", signOut],
	[
		"a password change",
		() => server.ask("setPassword", { ...restaurant.logins.staff, password: "a new password" }),
	],
	["removing the user", () => server.ask("removeUser", restaurant.logins.staff)],
	["turning admin login off", () => server.ask("setAdminLogin", restaurant.id, false)],
])("%s drops the socket", async (_cause, revoke) => {
	const dropped = nextEvent(await connect(), "disconnect");

	await revoke();

	expect((await dropped)[0]).toBe("io server disconnect");
});

test("a revoked member's socket doesn't hear of even the very next change", async () => {
	const socket = await connect();
	const onNudge = jest.fn();
	socket.on("changed", onNudge);
	const dropped = nextEvent(socket, "disconnect");

	await withConnection(server.databaseUrl, async (client) => {
		await client.query("BEGIN");
		await client.query("DELETE FROM memberships WHERE tenant_id = $1", [restaurant.id]);
		await client.query("UPDATE tenants SET is_paused = true WHERE id = $1", [restaurant.id]);
		await client.query("COMMIT");
	});
	await dropped;

	expect(onNudge).not.toHaveBeenCalled();
});

test("a member who is revoked while their socket is being admitted hears of no order", async () => {
	const age =
		"UPDATE logins SET expires_at = expires_at - interval '29 days' WHERE token_hash = $1";
	const waiting =
		"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
	let admission;
	await withConnection(server.databaseUrl, async (holder) => {
		// Having checked a login that is this old, admission waits for its row, to extend it.
		await holder.query(age, [sha256(auth.token)]);
		await holder.query("BEGIN; SELECT FROM logins FOR UPDATE");
		admission = connect();
		await eventually(async () => expect(await server.ask("query", waiting)).toHaveLength(1));
		await server.ask("query", "DELETE FROM memberships WHERE tenant_id = $1", [restaurant.id]);
	});
	const onNudge = jest.fn();
	const dropped = nextEvent((await admission).on("changed", onNudge), "disconnect");

	await restaurant.placeOrder();
	await dropped;

	expect(onNudge).not.toHaveBeenCalled();
});

test.each([
	["whose admin login is turned off", () => server.ask("setAdminLogin", restaurant.id, false)],
	[
		"that is revoked",
		({ email }) => server.ask("revokeTenants", { email, tenantIds: [restaurant.id] }),
	],
])("an operator loses only the socket of the tenant %s", async (_cause, takeAway) => {
	const other = await server.addRestaurant();
	const operator = await server.addOperator([restaurant, other]);
	const token = await tokenFor(server, operator);
	const nudge = nextEvent(await connect({ token, tenantId: other.id }), "changed");
	const dropped = nextEvent(await connect({ token }), "disconnect");

	await takeAway(operator);
	await dropped;
	const { id } = await other.placeOrder();

	expect(await nudge).toMatchObject([{ orders: [{ id }] }]);
});

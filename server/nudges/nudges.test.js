import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { startServerProcess } from "../../dev/testing/serverProcess.js";
import { tokenFor } from "../../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { nextEvent, setUpSockets } from "../../dev/testing/testSockets.js";
import { withConnection } from "../database/connection.js";

// Calls go to one process and sockets to another, so all that they share is the database.
const server = setUpTestServer();
const connectSocket = setUpSockets();

let otherProcess;
let restaurant;
let auth;

beforeAll(async () => {
	otherProcess = await startServerProcess({ databaseUrl: server.databaseUrl });
});

afterAll(() => otherProcess.kill());

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	auth = { token: await tokenFor(server, restaurant.logins.staff), tenantId: restaurant.id };
});

const connect = (overrides) => connectSocket(otherProcess, { ...auth, ...overrides });
const signOut = () => apiClient(server, auth).post("/sign-out");

test.each([
	["an order", () => restaurant.placeOrder()],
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

test("another restaurant's order doesn't nudge it", async () => {
	const other = await server.addRestaurant();
	const onNudge = jest.fn();
	const socket = (await connect()).on("changed", onNudge);
	const dropped = nextEvent(socket, "disconnect");

	await other.placeOrder();
	// Notifications keep their order, so any nudge would arrive before the sign-out takes effect.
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
		await client.query("UPDATE tenants SET paused = true WHERE id = $1", [restaurant.id]);
		await client.query("COMMIT");
	});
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
	await other.placeOrder();

	expect(await nudge).toEqual([]);
});

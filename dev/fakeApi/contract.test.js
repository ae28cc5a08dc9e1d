import { once } from "node:events";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { DAY, MINUTE } from "@passbell/domain/time.js";
import { createManualClock } from "../standIns/manualClock.js";
import { eventually } from "../testing/apiChecks.js";
import { BURGER, changeElsewhere, COLA } from "../testing/changes.js";
import { aPrintRule, withKey } from "../testing/requests.js";
import { apiClient } from "../testing/serverNetwork.js";
import { tokenFor } from "../testing/testRestaurant.js";
import { setUpTestServer } from "../testing/testServer.js";
import { createFakeApi } from "./index.js";

const NOON = "2026-06-05T11:00:00.000Z";

const realServer = setUpTestServer();
const fakeApi = createFakeApi({ clock: createManualClock(NOON) });

const refusal = (status, code) => ({ response: { status, data: { error: { code } } } });

describe.each([
	["the real server", realServer],
	["the fake API", fakeApi],
])("%s", (_name, server) => {
	let restaurant;
	let auth;
	let staff;

	beforeEach(async () => {
		await server.clock.set(NOON);
		restaurant = await server.addRestaurant();
		auth = { token: await tokenFor(server, restaurant.logins.staff), tenantId: restaurant.id };
		staff = apiClient(server, auth);
	});

	const get = async (url, params) => (await staff.get(url, { params })).data;
	const post = async (url, body, options) => (await staff.post(url, body, options)).data;

	async function anOrderThatIs(status, details) {
		const { id, version } = await restaurant.placeOrder(details);
		return (await staff.patch(`/orders/${id}`, { status, version, rejectReason: "Too busy" })).data;
	}

	test("refuses a wrong password", async () => {
		const signingIn = post("/sign-in", { ...restaurant.logins.staff, password: "wrong" });

		await expect(signingIn).rejects.toMatchObject(refusal(401, "invalid_credentials"));
	});

	test("refuses a token after its sign-out", async () => {
		await post("/sign-out");

		await expect(get("/orders")).rejects.toMatchObject(refusal(401, "unauthenticated"));
	});

	test("still lists a dish that was removed from its only order", async () => {
		const order = await restaurant.placeOrder({ items: [BURGER, COLA] });

		await changeElsewhere(restaurant, order, { items: [BURGER] });

		expect((await get("/dishes")).dishes).toMatchObject([{ name: "Burger" }, { name: "Cola" }]);
	});

	test("keeps sales from staff", async () => {
		await expect(get("/sales", { range: "7d" })).rejects.toMatchObject(refusal(403, "forbidden"));
	});

	test("doesn't find another restaurant's order", async () => {
		const { id } = await (await server.addRestaurant()).placeOrder();

		await expect(get(`/orders/${id}`)).rejects.toMatchObject(refusal(404, "not_found"));
	});

	test("feeds only what changed after a cursor", async () => {
		await restaurant.placeOrder();
		const { cursor } = await get("/orders");
		await restaurant.placeOrder();

		expect((await get("/orders", { since: cursor })).orders).toMatchObject([{ number: "2" }]);
	});

	test("leaves yesterday's finished orders out of a fresh load", async () => {
		await anOrderThatIs("rejected");
		await anOrderThatIs("accepted");
		await server.clock.advance(DAY);

		expect((await get("/orders")).orders).toMatchObject([{ status: "accepted" }]);
	});

	test("nudges a tablet once a new order can be fetched", async () => {
		const socket = server.network.openSocket(server.apiUrl, { auth, transports: ["websocket"] });
		await once(socket, "connect");

		const fetching = once(socket, "changed").then(() => get("/orders"));
		await restaurant.placeOrder();
		const { orders } = await fetching;
		socket.disconnect();

		expect(orders).toHaveLength(1);
	});

	test("refuses a change to a stale version", async () => {
		const { id } = await anOrderThatIs("accepted");

		const delaying = post(`/orders/${id}/delay`, { minutes: 5, version: 1 });

		await expect(delaying).rejects.toMatchObject(refusal(409, "stale_version"));
	});

	test("grants a ticket to one tablet only", async () => {
		await restaurant.webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] });
		const [ticket] = (await anOrderThatIs("accepted")).tickets;

		const first = await post(`/tickets/${ticket.id}/claim`, { deviceId: "pass" });
		const second = await post(`/tickets/${ticket.id}/claim`, { deviceId: "bar" });

		expect([first.claimed, second.claimed]).toEqual([true, false]);
	});

	test("finds a finished order by name", async () => {
		await anOrderThatIs("rejected", { customerName: "Zoë Laurent" });
		await anOrderThatIs("rejected");

		expect((await get("/order-history", { q: "zoe" })).orders).toMatchObject([{ number: "1" }]);
	});

	test("makes one accepted order of a draft that is marked paid twice", async () => {
		const { id } = await restaurant.placeDraft();

		await post(`/drafts/${id}/mark-paid`, { method: "cash" });
		await post(`/drafts/${id}/mark-paid`, { method: "cash" });

		expect((await get("/orders")).orders).toMatchObject([{ status: "accepted", draftId: id }]);
	});

	test("seats one walk-in for a repeated key", async () => {
		const sameKey = withKey();

		await post("/reservations", { kind: "walkin", partySize: 4 }, sameKey);
		await post("/reservations", { kind: "walkin", partySize: 4 }, sameKey);

		expect((await get("/reservations")).reservations).toMatchObject([{ state: "seated" }]);
	});

	test("moves only the revision of the list that changed", async () => {
		const { revisions } = await get("/orders");

		await restaurant.placeBooking();

		expect((await get("/orders")).revisions).toEqual({ ...revisions, reservations: 1 });
	});

	test("rejects unanswered orders, and lists them for a week", async () => {
		await restaurant.webAdmin.put("/workflow", { answerMinutes: 5 });
		const { id, number } = await restaurant.placeOrder({ paymentStatus: "paid" });
		const missed = async () => (await get("/missed-orders")).orders;

		await server.clock.advance(5 * MINUTE);
		await eventually(async () => expect(await missed()).toEqual([{ id, number, refundDue: true }]));

		await server.clock.advance(8 * DAY);
		expect(await missed()).toEqual([]);
	});

	test("takes an order for a draft that has expired", async () => {
		const { id: draftId } = await restaurant.placeDraft();
		await server.clock.advance(DAY);
		await eventually(async () => expect((await get("/drafts")).drafts).toEqual([]));

		expect(await restaurant.placeOrder({ draftId })).toMatchObject({ status: "new", draftId });
	});

	test("refuses orders until a pause runs out", async () => {
		await post("/pause", { minutes: 15 });
		await expect(restaurant.placeOrder()).rejects.toMatchObject(refusal(422, "paused"));

		await server.clock.advance(15 * MINUTE);

		expect(await restaurant.placeOrder()).toMatchObject({ status: "new" });
	});

	test("follows a saved workflow", async () => {
		await restaurant.webAdmin.put("/workflow", { ...DEFAULT_WORKFLOW, autoAccept: true });

		expect(await restaurant.placeOrder()).toMatchObject({ status: "accepted" });
	});

	test("counts accepted orders in sales, and no others", async () => {
		await anOrderThatIs("accepted");
		await anOrderThatIs("rejected");

		const { data } = await restaurant.webAdmin.get("/sales?range=today");

		expect(data.daily).toEqual([{ date: "2026-06-05", gross: 1900, count: 1 }]);
	});
});

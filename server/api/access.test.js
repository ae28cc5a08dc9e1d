import { CALLS } from "@passbell/domain/api/calls.js";
import { outcomeOf, signedIn } from "../../dev/testing/apiChecks.js";
import {
	allowedClient,
	CALLERS,
	callRoute,
	EVERY_ROUTE,
	stock,
} from "../../dev/testing/everyRoute.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

const FOR_ONE_TENANT = EVERY_ROUTE.filter(({ name }) =>
	["staff", "admins"].includes(CALLS[name].access),
);
const WITH_AN_ID = EVERY_ROUTE.filter(({ route }) => route.includes(":id"));
const LISTS = FOR_ONE_TENANT.filter(({ route }) => /^GET [^:]+$/.test(route));

let ours;
let theirs;
let theirIds;

beforeAll(async () => {
	[ours, theirs] = await Promise.all([server.addRestaurant(), server.addRestaurant()]);
	theirIds = await stock(theirs);
	const { input: login } = EVERY_ROUTE.find(({ route }) => route === "POST /sign-in");
	await server.ask("addUser", { ...login, role: "staff", tenantIds: [ours.id] });
});

async function clientFor(caller, restaurant) {
	if (caller === "nobody") return apiClient(server, { tenantId: restaurant.id });
	if (caller === "storefront")
		return apiClient(server, { token: restaurant.storefrontKey, tenantId: restaurant.id });
	if (caller === "admin") return restaurant.webAdmin;
	if (caller === "staff") return signedIn(server, restaurant);
	return signedIn(server, restaurant, await server.addOperator([restaurant]));
}

function expectedOutcome(caller, { callers }) {
	if (callers.includes(caller)) return "ok";
	return caller === "staff" && callers.includes("admin") ? "403 forbidden" : "401 unauthenticated";
}

const routesFor = (access) =>
	EVERY_ROUTE.filter(({ name }) => CALLS[name].access === access).map(({ route }) => route);

test("only health, the API's description and sign-in need no token", () => {
	expect(routesFor("anyone")).toEqual(["GET /health", "GET /openapi.json", "POST /sign-in"]);
});

test("a storefront key opens the storefront's paths, and no others", () => {
	const paths = EVERY_ROUTE.map(({ route }) => route).filter((route) =>
		route.includes(" /storefront/"),
	);

	expect(routesFor("storefront")).toEqual(paths);
});

test("voiding, sales, zones and every change of a setting are for admins", () => {
	const puts = EVERY_ROUTE.map(({ route }) => route).filter((route) => route.startsWith("PUT"));

	expect(routesFor("admins")).toEqual(
		expect.arrayContaining(["POST /drafts/:id/void", "GET /sales", "GET /zones", ...puts]),
	);
});

test.each(EVERY_ROUTE)("$route serves only $callers", async (row) => {
	const restaurant = await server.addRestaurant();

	for (const caller of CALLERS) {
		const ids = WITH_AN_ID.includes(row) ? await stock(restaurant) : {};
		const outcome = await outcomeOf(callRoute(await clientFor(caller, restaurant), row, ids));

		expect({ caller, outcome }).toEqual({ caller, outcome: expectedOutcome(caller, row) });
	}
});

test.each(FOR_ONE_TENANT)("$route refuses an admin who names another tenant", async (row) => {
	const visitor = ours.webAdmin.create({ headers: { "X-Tenant-Id": theirs.id } });

	expect(await outcomeOf(callRoute(visitor, row, theirIds))).toBe("403 forbidden");
});

test.each(WITH_AN_ID)("$route doesn't find another tenant's id", async (row) => {
	const client = allowedClient(row, ours);

	expect(await outcomeOf(callRoute(client, row, theirIds))).toBe("404 not_found");
});

test.each(LISTS)("$route shows nothing that another tenant adds", async ({ route, input }) => {
	const today = { route, input: { range: input?.range } };
	const read = async () => ({ ...(await callRoute(ours.webAdmin, today)).data, serverTime: null });
	await server.clock.set("2026-06-05T12:00Z");
	const before = await read();

	const { orders: orderId } = await stock(theirs);
	await theirs.storefront.post(`/storefront/orders/${orderId}/cancel`, { reason: "Mistake" });
	await stock(theirs);

	expect(await read()).toEqual(before);
});

test.each([undefined, "not-an-id"])("a call whose tenant is %s is forbidden", async (id) => {
	const client = await signedIn(server, { ...ours, id });

	expect(await outcomeOf(client.get("/orders"))).toBe("403 forbidden");
});

import { dataOf, outcomeOf, responseTo } from "../../dev/testing/apiChecks.js";
import { BURGER, changeOnline, COLA, savedSoldOut, sellOut } from "../../dev/testing/changes.js";
import { aDraftRequest, anOrderRequest, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { changeWorkflow } from "../../dev/testing/webAdmin.js";

const MIDNIGHT = "2026-06-05T23:00:00.000Z";
const TOMORROW = "2026-06-06T19:00+01:00";

const server = setUpTestServer();

let restaurant;

beforeEach(async () => {
	await server.clock.set("2026-06-05T19:00+01:00");
	restaurant = await server.addRestaurant();
});

const place = (request, key) =>
	restaurant.storefront.post(
		"/storefront/orders",
		anOrderRequest({ items: [BURGER], ...request }),
		withKey(key),
	);

test("the storefront reads the list in its status", async () => {
	await sellOut(restaurant, "Burger");
	await sellOut(restaurant, "Cola", null);

	expect((await dataOf(restaurant.storefront.get("/storefront/status"))).soldOut).toEqual([
		{ name: "Burger", until: MIDNIGHT },
		{ name: "Cola", until: null },
	]);
});

test("marking a dish again, in any spelling, replaces its entry", async () => {
	await sellOut(restaurant, "Pad Thai");
	await sellOut(restaurant, "pad  thai", null);

	expect(await savedSoldOut(restaurant)).toMatchObject([{ until: null }]);
});

test("a dish is back when the restaurant's day ends", async () => {
	await changeWorkflow(restaurant, { dayEndsAt: 3 });
	await sellOut(restaurant, "Burger");

	await server.clock.set("2026-06-06T02:59+01:00");
	expect(await outcomeOf(place())).toBe("422 sold_out");
	await server.clock.set("2026-06-06T03:00+01:00");
	expect(await outcomeOf(place())).toBe("ok");
	expect(await savedSoldOut(restaurant)).toEqual([]);
});

test("a dish that is brought back can be ordered", async () => {
	await sellOut(restaurant, "Burger", null);

	await restaurant.webAdmin.post("/back-in-stock", { name: " BURGER" });

	expect(await outcomeOf(place())).toBe("ok");
});

test("a refusal names each dish and modifier that is sold out", async () => {
	for (const name of ["burger", "Salad", "Extra ice"]) await sellOut(restaurant, name);

	const { data } = await responseTo(
		place({ items: [BURGER, { ...COLA, modifiers: ["EXTRA ICE"] }] }),
	);

	expect(data.error).toEqual({ code: "sold_out", message: "Sold out: burger, Extra ice" });
});

test("a draft is refused too", async () => {
	await sellOut(restaurant, "Margherita");

	const leaving = restaurant.storefront.post("/storefront/drafts", aDraftRequest(), withKey());

	expect(await outcomeOf(leaving)).toBe("422 sold_out");
});

test.each([
	["day_end", "2026-06-05T22:00+01:00", "422 sold_out"],
	["day_end", TOMORROW, "ok"],
	[null, TOMORROW, "422 sold_out"],
])("sold out until %s, an order for %s is %s", async (until, requestedFor, outcome) => {
	await sellOut(restaurant, "Burger", until);

	expect(await outcomeOf(place({ requestedFor }))).toBe(outcome);
});

test("the retry of an order that was taken before still gets it", async () => {
	await place({}, "first try");
	await sellOut(restaurant, "Burger");

	expect(await outcomeOf(place({}, "first try"))).toBe("ok");
});

test("one restaurant's list is not another's", async () => {
	await sellOut(await server.addRestaurant(), "Burger");

	expect(await outcomeOf(place())).toBe("ok");
});

describe("changing an order whose dish has since sold out", () => {
	const MORE = { items: [{ ...BURGER, qty: 3 }] };

	async function anOrderThenSoldOut(request) {
		const { id } = await dataOf(place(request));
		await sellOut(restaurant, "Burger");
		return `/orders/${id}/change`;
	}

	test.each([
		["keep it", "ok", {}, { items: [BURGER, COLA] }],
		["give it a note", "ok", {}, { items: [{ ...BURGER, note: "No sesame" }] }],
		["ask for more", "422 sold_out", {}, MORE],
		["ask for more tomorrow", "ok", { requestedFor: TOMORROW }, MORE],
		[
			"bring tomorrow's forward",
			"422 sold_out",
			{ requestedFor: TOMORROW },
			{ requestedFor: null },
		],
	])("for a storefront to %s is %s", async (_what, outcome, request, change) => {
		const url = `/storefront${await anOrderThenSoldOut(request)}`;

		expect(await outcomeOf(restaurant.storefront.post(url, { version: 1, ...change }))).toBe(
			outcome,
		);
	});

	test("a storefront can’t give a dish a modifier that is sold out", async () => {
		const order = await dataOf(place());
		await sellOut(restaurant, "Bacon");

		const change = changeOnline(restaurant, order, {
			items: [{ ...BURGER, modifiers: ["Bacon"] }],
		});

		expect(await outcomeOf(change)).toBe("422 sold_out");
	});

	test("staff may add more", async () => {
		const url = await anOrderThenSoldOut();

		expect(await outcomeOf(restaurant.webAdmin.post(url, { version: 1, ...MORE }))).toBe("ok");
	});
});

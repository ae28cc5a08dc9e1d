import { CALLS } from "@passbell/domain/api/calls.js";
import * as v from "valibot";
import { dataOf } from "../../dev/testing/apiChecks.js";
import { allowedClient, callRoute, EVERY_ROUTE, stock } from "../../dev/testing/everyRoute.js";
import { aBookingRequest, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { HANDLERS } from "./handlers.js";

const server = setUpTestServer();

/** Parsing drops what a shape lacks, and throws for what a reply lacks. */
const asDeclared = (name, reply) => v.parse(CALLS[name].reply, reply);

test("every call has a handler, and every handler a call", () => {
	expect(Object.keys(HANDLERS).sort()).toEqual(Object.keys(CALLS).sort());
});

test("the handlers load no yup, which is for forms", () => {
	jest.doMock("yup", () => {
		throw new Error("yup was loaded");
	});

	expect(() => jest.isolateModules(() => jest.requireActual("./createApi.js"))).not.toThrow();
});

test("every call that takes input has a sample for the tests to spoil", () => {
	const takingInput = EVERY_ROUTE.filter(({ name }) => CALLS[name].query || CALLS[name].body);

	expect(takingInput.filter(({ input }) => !input)).toEqual([]);
});

test.each(EVERY_ROUTE.filter(({ name }) => CALLS[name].reply))(
	"$route replies with its declared fields and no others",
	async (row) => {
		const restaurant = await server.addRestaurant();
		const input = row.name === "signIn" ? restaurant.logins.staff : row.input;

		const reply = await dataOf(
			callRoute(allowedClient(row, restaurant), { ...row, input }, await stock(restaurant)),
		);

		expect(reply).toEqual(asDeclared(row.name, reply));
	},
);

test("a double booking's warning has its declared fields and no others", async () => {
	const { webAdmin } = await server.addRestaurant();
	const book = () =>
		webAdmin.post("/reservations", aBookingRequest({ tableLabel: "T1" }), withKey());
	await book();

	const reply = await dataOf(book());

	expect(reply.warnings).toHaveLength(1);
	expect(reply).toEqual(asDeclared("addReservation", reply));
});

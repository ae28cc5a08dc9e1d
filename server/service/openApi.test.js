import { execFileSync } from "node:child_process";
import { CALLS } from "@passbell/domain/api/calls.js";
import { HTTP_STATUS } from "@passbell/domain/refusal.js";
import { dataOf } from "../../dev/testing/apiChecks.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { CAUSES } from "./refusalResponses.js";

const server = setUpTestServer();

let document;
let placeOrder;

beforeAll(async () => {
	document = await dataOf(apiClient(server).get("/openapi.json"));
	placeOrder = document.paths["/storefront/orders"].post;
});

const schemaOf = ({ content }) => content["application/json"].schema;

test("an outside validator takes the document as OpenAPI 3.1", () => {
	// In a process of its own, since it loads its schemas with an `import()` that Jest refuses.
	const script = `
		import { json } from "node:stream/consumers";
		import { Validator } from "@seriousme/openapi-schema-validator";
		const validator = new Validator();
		const verdict = await validator.validate(await json(process.stdin));
		console.log(JSON.stringify({ ...verdict, version: validator.version }));`;

	const verdict = execFileSync(process.execPath, ["--input-type=module", "-e", script], {
		input: JSON.stringify(document),
	});

	expect(JSON.parse(verdict)).toEqual({ valid: true, version: "3.1" });
});

test("every call is described", () => {
	const operations = Object.values(document.paths).flatMap(Object.values);

	expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
		Object.keys(CALLS).sort(),
	);
});

test("a body says which fields it needs", () => {
	expect(schemaOf(placeOrder.requestBody)).toMatchObject({
		required: ["type", "items", "customerName", "paymentStatus"],
		additionalProperties: false,
	});
});

test("a body gives its limits", () => {
	expect(schemaOf(placeOrder.requestBody).properties.items).toMatchObject({
		minItems: 1,
		maxItems: 200,
		items: {
			properties: {
				name: { type: "string", maxLength: 200 },
				qty: { type: "integer", minimum: 1, maximum: 999 },
			},
		},
	});
});

test("a body with two forms gives both", () => {
	const { anyOf } = schemaOf(document.paths["/reservations"].post.requestBody);

	expect(anyOf.map(({ required }) => required)).toEqual([
		["kind", "partySize"],
		["name", "partySize", "time"],
	]);
});

test("a query gives its choices", () => {
	expect(document.paths["/sales"].get.parameters).toMatchObject([
		{ name: "range", in: "query", required: true, schema: { enum: ["today", "7d", "30d"] } },
	]);
});

test("a creating call asks for an Idempotency-Key", () => {
	expect(placeOrder.parameters).toMatchObject([{ name: "Idempotency-Key", required: true }]);
});

test("a reply refers to its named shape", () => {
	expect(schemaOf(placeOrder.responses[201])).toEqual({
		$ref: "#/components/schemas/StorefrontOrder",
	});
});

test("a call's refusals are listed under their status", () => {
	expect(document.paths["/orders/{id}"].patch.responses).toMatchObject({
		403: {
			description: expect.stringMatching(/^- `forbidden`: .+\n- `admin_login_disabled`: .+$/),
		},
		409: { description: "- `stale_version`: The order has changed since it was read" },
	});
});

test("every refusal has its cause", () => {
	expect(Object.keys(CAUSES).sort()).toEqual(Object.keys(HTTP_STATUS).sort());
});

test.each([
	["order.changed", "/storefront/orders/{id}"],
	["booking.changed", "/storefront/bookings/{id}"],
])("the webhook %s has the data of GET %s", (type, path) => {
	const { data } = schemaOf(document.webhooks[type].post.requestBody).properties;

	expect(data).toEqual(schemaOf(document.paths[path].get.responses[200]));
});

test.each([
	["/health", []],
	["/storefront/status", [{ storefrontKey: [] }]],
	["/orders", [{ token: [], tenantId: [] }]],
])("%s says which credentials it needs", (path, security) => {
	expect(document.paths[path].get.security).toEqual(security);
});

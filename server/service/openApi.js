import { STATUS_CODES } from "node:http";
import { CALLS, successStatus } from "@passbell/domain/api/calls.js";
import { writeIdSchema } from "@passbell/domain/writes.js";
import { asJson, componentSchemas, jsonSchemaOf } from "./jsonSchemas.js";
import { refusalResponses } from "./refusalResponses.js";
import { webhookOperations } from "./webhookOperations.js";

const INFO = {
	title: "Passbell",
	version: "2.0.0",
	description: [
		"The storefront API places orders. The staff API is shared by the tablet and a web admin.",
		"Bodies are JSON in UTF-8. Text is trimmed, and fixed words may be in any case.",
		"A refused call changes nothing. After a 5xx or a timeout, a write may or may not have been made: give it a `writeId`, and `POST /settle-write` says which.",
	].join("\n\n"),
};

const SECURITY_SCHEMES = {
	storefrontKey: {
		type: "http",
		scheme: "bearer",
		description: "The key that `add-tenant` prints",
	},
	token: { type: "http", scheme: "bearer", description: "The token that `POST /sign-in` gives" },
	tenantId: {
		type: "apiKey",
		in: "header",
		name: "X-Tenant-Id",
		description: "One of the user's tenants",
	},
};

const FOR_A_TENANT = {
	security: [{ token: [], tenantId: [] }],
	refusals: ["unauthenticated", "forbidden", "admin_login_disabled"],
};

const ACCESS = {
	anyone: { tag: "Anyone", security: [], refusals: [] },
	storefront: {
		tag: "Storefront",
		security: [{ storefrontKey: [] }],
		refusals: ["unauthenticated", "rate_limited"],
	},
	signedIn: { tag: "Signed-in users", security: [{ token: [] }], refusals: ["unauthenticated"] },
	staff: { tag: "Staff", ...FOR_A_TENANT },
	admins: { tag: "Admins and operators", ...FOR_A_TENANT },
};

const ID = { name: "id", in: "path", required: true, schema: { type: "string" } };

const IDEMPOTENCY_KEY = {
	name: "Idempotency-Key",
	in: "header",
	required: true,
	description:
		"Unique within the restaurant. For 30 days a repeat of the call gets the first reply, even if ordering has been paused or the server upgraded since. A refusal doesn't use up the key.",
	schema: { type: "string", minLength: 1 },
};

export function openApiDocument() {
	const paths = {};
	for (const [name, call] of Object.entries(CALLS)) {
		const path = call.path.replace(":id", "{id}");
		paths[path] = { ...paths[path], [call.method.toLowerCase()]: operationOf(name, call) };
	}
	return {
		openapi: "3.1.0",
		info: INFO,
		servers: [{ url: "." }],
		tags: Object.values(ACCESS).map(({ tag }) => ({ name: tag })),
		paths,
		webhooks: webhookOperations(),
		components: { schemas: componentSchemas(), securitySchemes: SECURITY_SCHEMES },
	};
}

function operationOf(name, call) {
	const { tag, security } = ACCESS[call.access];
	const status = successStatus(call);
	return {
		operationId: name,
		summary: call.summary,
		description: call.description,
		tags: [tag],
		security,
		parameters: [
			...(hasId(call) ? [ID] : []),
			...(call.creates ? [IDEMPOTENCY_KEY] : []),
			...(call.query ? queryParameters(jsonSchemaOf(call.query)) : []),
		],
		requestBody: requestBodyOf(call),
		responses: {
			[status]: {
				description: STATUS_CODES[status],
				content: call.reply && asJson(jsonSchemaOf(call.reply)),
			},
			...refusalResponses(refusalsOf(call)),
		},
	};
}

function requestBodyOf({ body, changes }) {
	if (!body && !changes) return undefined;
	const schema = jsonSchemaOf(body ?? writeIdSchema);
	if (changes)
		schema.properties = { ...schema.properties, ...jsonSchemaOf(writeIdSchema).properties };
	return { required: Boolean(body), content: asJson(schema) };
}

function queryParameters({ properties, required }) {
	return Object.entries(properties).map(([name, schema]) => ({
		name,
		in: "query",
		required: required.includes(name),
		schema,
	}));
}

function refusalsOf(call) {
	return [
		...(call.query || call.body || call.changes ? ["invalid"] : []),
		...(call.body ? ["too_large"] : []),
		...(hasId(call) ? ["not_found"] : []),
		...(call.changes ? ["key_reused", "withdrawn"] : []),
		...ACCESS[call.access].refusals,
		...(call.refusals ?? []),
		"internal",
		"unavailable",
	];
}

function hasId({ path }) {
	return path.includes(":id");
}

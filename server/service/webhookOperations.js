import { instant } from "@passbell/domain/api/shapes.js";
import { WEBHOOKS } from "@passbell/domain/api/webhooks.js";
import * as v from "valibot";
import { asJson, jsonSchemaOf } from "./jsonSchemas.js";

const HEADERS = {
	"webhook-id": "The same in each try of an event",
	"webhook-timestamp": "When this try was sent, in seconds since 1970",
	"webhook-signature": "As Standard Webhooks says, with the secret that `set-webhook` prints",
};

const RESPONSES = {
	"2XX": { description: "The event was taken, if this comes within 10 seconds" },
	default: {
		description:
			"The event is sent again, at waits that double, for more than a day. No redirect is followed.",
	},
};

const timestamp = v.pipe(
	instant,
	v.description("When it changed. Events can come twice or out of order: keep the latest."),
);

/** The `webhooks` of the OpenAPI document. */
export function webhookOperations() {
	return Object.fromEntries(
		Object.entries(WEBHOOKS).map(([type, webhook]) => [type, { post: operationOf(type, webhook) }]),
	);
}

function operationOf(type, { summary, description, shape }) {
	const event = v.object({ type: v.literal(type), timestamp, data: shape });
	return {
		summary,
		description,
		parameters: Object.entries(HEADERS).map(([name, meaning]) => ({
			name,
			in: "header",
			required: true,
			description: meaning,
			schema: { type: "string" },
		})),
		requestBody: { required: true, content: asJson(jsonSchemaOf(event)) },
		responses: RESPONSES,
	};
}

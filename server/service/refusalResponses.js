import { HTTP_STATUS } from "@passbell/domain/refusal.js";
import { asJson } from "./jsonSchemas.js";

export const CAUSES = {
	invalid: "Bad input; `fields` says where",
	invalid_credentials: "Wrong email or password",
	unauthenticated: "The token or key is missing, wrong or ended",
	forbidden: "The role is too low, the tenant is not the user's, or the call was not HTTPS",
	admin_login_disabled: "The tenant's admin login is off",
	not_found: "An id is unknown, malformed or another tenant's",
	stale_version: "The order has changed since it was read",
	too_large: "The body is over 256 KiB",
	not_allowed: "Not possible in the present state",
	paused: "Ordering is paused, or no tablet is watching",
	closed: "The restaurant is closed at that time",
	full: "There are too few free seats at that time",
	sold_out: "A dish or a modifier is sold out",
	key_reused: "The `Idempotency-Key` or `writeId` belongs to another request",
	withdrawn: "The write arrived after `POST /settle-write` had said that it was not made",
	rate_limited: "Too many calls",
	internal: "A fault in the server; its log has the cause",
	unavailable: "The database is away or overloaded. A write may or may not have been made.",
};

const RETRY_AFTER = {
	"Retry-After": { description: "Seconds to wait", schema: { type: "integer" } },
};

/** An OpenAPI response for each status that these codes have. */
export function refusalResponses(codes) {
	const responses = codes.map((code) => {
		const status = HTTP_STATUS[code];
		const sharingStatus = codes.filter((other) => HTTP_STATUS[other] === status);
		const response = {
			description: sharingStatus.map((each) => `- \`${each}\`: ${CAUSES[each]}`).join("\n"),
			headers: code === "rate_limited" ? RETRY_AFTER : undefined,
			content: asJson({ $ref: "#/components/schemas/Error" }),
		};
		return [status, response];
	});
	return Object.fromEntries(responses);
}

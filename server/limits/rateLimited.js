import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";

/** @param {number} wait in milliseconds */
export function rateLimited(message, wait) {
	const retryAfter = Math.ceil(wait / SECOND);
	return Object.assign(new Refusal("rate_limited", message), { retryAfter });
}

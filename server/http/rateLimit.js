import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import { RateLimiterRes } from "rate-limiter-flexible";

/** Counts one call against `key`, and throws a `rate_limited` refusal when none are left. */
export async function spendAllowance(limiter, key, message) {
	try {
		await limiter.consume(key);
	} catch (rejection) {
		if (!(rejection instanceof RateLimiterRes)) throw rejection;
		const retryAfter = Math.ceil(rejection.msBeforeNext / SECOND);
		throw Object.assign(new Refusal("rate_limited", message), { retryAfter });
	}
}

import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

const SIGN_IN_FAILURES = { points: 10, duration: 15 * 60 };
const STOREFRONT_CALLS = { points: 6000, duration: 60 };

/** Each limit has `spend(key)`, which refuses when nothing is left, and `refund(key)`. */
export function createLimits(db) {
	const inPostgres = {
		storeClient: { query: async ({ text, values }) => ({ rows: await db.query(text, values) }) },
		storeType: "pool",
		tableName: "sign_in_attempts",
		tableCreated: true,
	};

	return {
		// Counted in PostgreSQL, so that the limit holds across processes and restarts.
		signInFailures: limitOf(
			new RateLimiterPostgres({ ...inPostgres, ...SIGN_IN_FAILURES }),
			"Too many failed sign-ins. Try again in 15 minutes.",
		),
		// Counted per process: a shared count would add a database write to every call.
		storefrontCalls: limitOf(
			new RateLimiterMemory(STOREFRONT_CALLS),
			"Too many calls. Try again in a minute.",
		),
	};
}

function limitOf(limiter, message) {
	return {
		async spend(key) {
			try {
				await limiter.consume(key);
			} catch (rejection) {
				if (!(rejection instanceof RateLimiterRes)) throw rejection;
				const retryAfter = Math.ceil(rejection.msBeforeNext / SECOND);
				throw Object.assign(new Refusal("rate_limited", message), { retryAfter });
			}
		},
		refund: (key) => limiter.reward(key),
	};
}

import { isRead } from "@passbell/domain/api/calls.js";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { rateLimited } from "./rateLimited.js";

/**
 * Makes `countCall(keyHash, call)`, which refuses a storefront key that calls too often. Counts
 * are kept per process: a shared one would add a database write to every call.
 */
export function createStorefrontLimit() {
	// Apart, so that no amount of following orders can stop one from being placed or cancelled.
	const reads = new RateLimiterMemory({ points: 12_000, duration: 60 });
	const writes = new RateLimiterMemory({ points: 6000, duration: 60 });

	return async function countCall(keyHash, call) {
		const allowance = isRead(call) ? reads : writes;
		await allowance.consume(keyHash.toString("hex")).catch(({ msBeforeNext }) => {
			throw rateLimited("Too many calls. Try again in a minute.", msBeforeNext);
		});
	};
}

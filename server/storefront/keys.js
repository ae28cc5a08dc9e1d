import { Refusal } from "@passbell/domain/refusal.js";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { spendAllowance } from "../http/rateLimit.js";

const CALLS_PER_MINUTE = 6000;

/** Makes the function that turns a storefront key's hash into its tenant's id. */
export function createStorefrontCheck({ db }) {
	// Counted per process: a shared count would add a database write to every call.
	const calls = new RateLimiterMemory({ points: CALLS_PER_MINUTE, duration: 60 });

	return async (keyHash) => {
		const [tenant] = await db.query("SELECT id FROM tenants WHERE storefront_key_hash = $1", [
			keyHash,
		]);
		if (!tenant) throw new Refusal("unauthenticated", "This storefront key is not valid");
		await spendAllowance(calls, keyHash.toString("hex"), "Too many calls. Try again in a minute.");
		return tenant.id;
	};
}

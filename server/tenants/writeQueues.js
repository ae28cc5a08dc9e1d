import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";

// One holds the tenant's lock, and one stands ready to take it.
const WRITES_AT_ONCE = 2;
const LONGEST_WAIT = 4 * SECOND;

/**
 * Makes `inTurn(tenantId, write)`. A tenant's writes wait here rather than at its lock, where they
 * would take up the whole pool and leave no connection for any tenant's polls.
 */
export function createWriteQueues() {
	const queues = new Map();

	return function inTurn(tenantId, write) {
		if (!queues.has(tenantId)) queues.set(tenantId, pLimit(WRITES_AT_ONCE));
		const joinedAt = performance.now();
		return queues.get(tenantId)(() => {
			if (performance.now() - joinedAt < LONGEST_WAIT) return write();
			throw new Refusal("unavailable", "The server is busy. Try again shortly.");
		});
	};
}

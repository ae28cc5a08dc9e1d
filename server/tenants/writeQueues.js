import { createQueue } from "../queue.js";

// One holds the tenant's lock, and one stands ready to take it.
const WRITES_AT_ONCE = 2;

/**
 * Makes `inTurn(tenantId, write)`. A tenant's writes wait here rather than at its lock, where they
 * would take up the whole pool and leave no connection for any tenant's polls.
 */
export function createWriteQueues() {
	const queues = new Map();

	return function inTurn(tenantId, write) {
		if (!queues.has(tenantId)) queues.set(tenantId, createQueue(WRITES_AT_ONCE));
		return queues.get(tenantId)(write);
	};
}

import { SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";

const LANES_PER_TENANT = 4;
// With the time that a receiver has to answer, this must end before the queue takes the job back.
const LONGEST_WAIT = 4 * SECOND;

/**
 * Makes `inLane({tenantId, subjectId}, work)`. Each tenant has lanes of its own, so a receiver that
 * hangs holds up nobody else. An order's events share a lane, so they go out in order. It resolves
 * to false, with the work undone, if its turn comes too late.
 */
export function createLanes() {
	const lanes = new Map();

	return function inLane({ tenantId, subjectId }, work) {
		const name = `${tenantId} ${parseInt(subjectId[0], 16) % LANES_PER_TENANT}`;
		if (!lanes.has(name)) lanes.set(name, pLimit(1));
		const inTurn = lanes.get(name);
		const joinedAt = performance.now();
		return inTurn(() => performance.now() - joinedAt < LONGEST_WAIT && work());
	};
}

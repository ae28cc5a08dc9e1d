import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";

const LONGEST_WAIT = 4 * SECOND;

/** Makes `inTurn(work)`, which runs so many at once, and refuses work whose turn comes too late. */
export function createQueue(atOnce) {
	const limit = pLimit(atOnce);

	return function inTurn(work) {
		const joinedAt = performance.now();
		return limit(() => {
			if (performance.now() - joinedAt < LONGEST_WAIT) return work();
			throw new Refusal("unavailable", "The server is busy. Try again shortly.");
		});
	};
}

import { HOUR } from "@passbell/domain/time.js";
import { pruneLogins } from "./accounts/queries.js";
import { pruneIdempotencyKeys } from "./idempotency/queries.js";
import { logFailure } from "./logging.js";

/**
 * Deletes what has expired, now and every hour. Several processes may do so at once.
 * @returns {() => Promise<void>} a function that stops it
 */
export function startPruning({ db, clock, log }) {
	async function prune() {
		try {
			await pruneLogins(db, clock.now());
			await pruneIdempotencyKeys(db, clock.now());
		} catch (error) {
			logFailure(log, error, "Pruning failed");
		}
	}

	let latestRun = prune();
	const timer = setInterval(() => (latestRun = prune()), HOUR);
	return () => {
		clearInterval(timer);
		return latestRun;
	};
}

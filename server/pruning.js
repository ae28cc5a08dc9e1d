import { HOUR } from "@passbell/domain/time.js";
import { pruneLogins } from "./accounts/queries.js";
import { pruneKeys } from "./idempotency/queries.js";
import { pruneSignIns } from "./limits/signIns.js";
import { logFailure } from "./logging.js";

/**
 * Deletes what has expired, now and every hour. Several processes may do so at once.
 * @returns {() => Promise<void>} a function that stops it
 */
export function startPruning({ db, clock, log }) {
	async function prune() {
		try {
			const now = await earliestTime(db, clock);
			await pruneLogins(db, now);
			await pruneKeys(db, "idempotency_keys", now);
			await pruneKeys(db, "write_ids", now);
			await pruneSignIns(db, now);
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

/** Deleting can't be undone, so no single clock that runs fast may bring it on. */
async function earliestTime(db, clock) {
	const sql = "SELECT least(now(), $1, $2) AS earliest";
	const [{ earliest }] = await db.query(sql, [new Date(clock.now()), new Date()]);
	return earliest.getTime();
}

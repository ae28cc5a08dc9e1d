import { DAY, HOUR } from "@passbell/domain/time.js";
import { pruneLogins } from "./accounts/queries.js";
import { pruneDishes } from "./dishes/queries.js";
import { pruneSignIns } from "./limits/signIns.js";
import { logFailure } from "./logging.js";

const LIFETIMES = { idempotency_keys: 30 * DAY, write_ids: 30 * DAY, webhook_events: 7 * DAY };
const BATCH = 5000;

/**
 * Deletes what has expired, now and every hour. Several processes may do so at once.
 * @returns {() => Promise<void>} a function that stops it
 */
export function startPruning({ db, clock, log }) {
	async function prune() {
		try {
			const now = await earliestTime(db, clock);
			await pruneLogins(db, now);
			for (const [table, lifetime] of Object.entries(LIFETIMES)) {
				await pruneCreatedBefore(db, table, now - lifetime);
			}
			await pruneSignIns(db, now);
			await pruneDishes(db, now);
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

/** In batches, so that a backlog can't outlast the statement timeout. */
async function pruneCreatedBefore(db, table, instant) {
	let pruned;
	do {
		pruned = await db.query(
			`DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
				SELECT ctid FROM ${table} WHERE created_at < $1 ORDER BY created_at LIMIT ${BATCH}
			)) RETURNING true`,
			[new Date(instant)],
		);
	} while (pruned.length === BATCH);
}

/** Deleting can't be undone, so no single clock that runs fast may bring it on. */
async function earliestTime(db, clock) {
	const sql = "SELECT least(now(), $1, $2) AS earliest";
	const [{ earliest }] = await db.query(sql, [new Date(clock.now()), new Date()]);
	return earliest.getTime();
}

import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { logFailure } from "../logging.js";
import { createDeliveries } from "./deliveries.js";
import { JOBS_PER_FETCH, openJobs } from "./jobs.js";
import { hasEvents } from "./queries.js";

const POLL_INTERVAL = SECOND / 4;
const MAINTENANCE_INTERVAL = 3 * SECOND;
const PAUSE_AFTER_ERROR = SECOND;
/** The rest of the pool stays free for orders. None is held while a receiver thinks. */
const CONNECTIONS = 2;

/**
 * Polls the job queue for as long as any event is undelivered, and then sleeps until `wake`.
 * Several processes may do so at once.
 * @returns {Promise<{ wake: () => void, stop: () => Promise<void> }>}
 */
export async function startWebhooks({ db: pool, clock, log }) {
	const db = shareOf(pool);
	const onError = (error) => logFailure(log, error, "Webhooks held up");
	const jobs = await openJobs(db);
	const deliveries = createDeliveries({ db, jobs, clock, log, onError });
	let maintainedAt = -Infinity;
	let isStopped = false;
	let endSleep;

	async function poll() {
		await deliveries.reportOutcomes();
		if (performance.now() - maintainedAt >= MAINTENANCE_INTERVAL) {
			await jobs.maintain();
			maintainedAt = performance.now();
		}
		const due = await jobs.take();
		due.forEach(deliveries.begin);
		if (due.length < JOBS_PER_FETCH) await sleep(POLL_INTERVAL);
	}

	async function keepPolling() {
		while (!isStopped) {
			// Made before looking, so that an event which is recorded meanwhile is not slept through.
			const woken = new Promise((resolve) => (endSleep = resolve));
			try {
				if (deliveries.areUnsettled() || (await hasEvents(db))) await poll();
				else await woken;
			} catch (error) {
				onError(error);
				await sleep(PAUSE_AFTER_ERROR);
			}
		}
	}

	const polling = keepPolling();
	return {
		wake: () => endSleep(),

		async stop() {
			isStopped = true;
			endSleep();
			await polling;
			await deliveries.stop().catch(onError);
		},
	};
}

function shareOf(pool) {
	const inTurn = pLimit(CONNECTIONS);
	return {
		query: (sql, values) => inTurn(() => pool.query(sql, values)),
		runScript: (sql) => inTurn(() => pool.runScript(sql)),
	};
}

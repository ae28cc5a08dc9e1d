import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { logFailure } from "../logging.js";
import { JOBS_PER_FETCH, openJobs } from "./jobs.js";
import { createLanes } from "./lanes.js";
import { findEvent, noteDelivered, noteFailure } from "./queries.js";
import { createSender } from "./sending.js";

const POLL_INTERVAL = SECOND / 4;
const MAINTENANCE_INTERVAL = 3 * SECOND;
const PAUSE_AFTER_ERROR = SECOND;
/** The rest of the pool stays free for orders. None is held while a receiver thinks. */
const CONNECTIONS = 2;

/**
 * Delivers events as their jobs fall due. Several processes may do so at once.
 * @returns {Promise<() => Promise<void>>} a function that stops it
 */
export async function startWebhooks({ db: pool, clock, log }) {
	const db = shareOf(pool);
	const onError = (error) => logFailure(log, error, "Webhooks held up");
	const jobs = await openJobs(db);
	const sender = createSender({ clock });
	const inLane = createLanes();
	const underWay = new Set();
	const finishedIds = [];
	const failedIds = [];
	let maintainedAt = -Infinity;
	let isStopped = false;

	/** Resolves to whether the job is finished. */
	async function deliver({ tenantId, eventId }) {
		const event = await findEvent(db, { tenantId, eventId });
		if (!event) return true;
		if (isStopped) return false;

		const reason = await sender.send(event);
		if (reason === null) {
			await noteDelivered(db, { tenantId, eventId });
		} else if (!isStopped) {
			log.warn({ tenantId, reason }, "Webhook not delivered");
			await noteFailure(db, tenantId, reason);
		}
		return reason === null;
	}

	function begin({ id, data }) {
		const attempt = inLane(data, () => !isStopped && deliver(data))
			.catch(onError)
			.then((isFinished) => {
				(isFinished ? finishedIds : failedIds).push(id);
				underWay.delete(attempt);
			});
		underWay.add(attempt);
	}

	/** If this fails, the queue takes the jobs back as if the process had died. */
	async function reportOutcomes() {
		if (finishedIds.length > 0) await jobs.finish(finishedIds.splice(0));
		if (failedIds.length > 0) await jobs.retryLater(failedIds.splice(0));
	}

	/** Resolves to how long the next poll can wait. */
	async function poll() {
		await reportOutcomes();
		if (performance.now() - maintainedAt >= MAINTENANCE_INTERVAL) {
			await jobs.maintain();
			maintainedAt = performance.now();
		}
		const due = await jobs.take();
		due.forEach(begin);
		return due.length < JOBS_PER_FETCH ? POLL_INTERVAL : 0;
	}

	async function keepPolling() {
		while (!isStopped) await sleep((await poll().catch(onError)) ?? PAUSE_AFTER_ERROR);
	}

	const polling = keepPolling();
	return async function stop() {
		isStopped = true;
		sender.close();
		await polling;
		await Promise.all(underWay);
		await reportOutcomes().catch(onError);
	};
}

function shareOf(pool) {
	const inTurn = pLimit(CONNECTIONS);
	return {
		query: (sql, values) => inTurn(() => pool.query(sql, values)),
		runScript: (sql) => inTurn(() => pool.runScript(sql)),
	};
}

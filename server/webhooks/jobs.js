// The job queue, pg-boss. It decides when an event is tried, and by which process.
import PgBoss from "pg-boss";

const QUEUE = "webhooks";

// The waits double from 1–2 seconds up to 9–18 hours, so the last try comes after 27 to 55 hours.
const RETRIES = 17;
const FIRST_RETRY_SECONDS = 1;
/** A job that a process has held for longer is taken to have died with it. */
const HOLD_SECONDS = 15;

export const JOBS_PER_FETCH = 500;

/**
 * SQL that adds a job for each row of `events`. pg-boss takes a plain INSERT, which unlike its
 * `send` can be part of another statement.
 */
export function addingJobsFor(events) {
	return `
		INSERT INTO pgboss.job (name, data, created_on, retry_limit, retry_delay, retry_backoff, expire_in)
		SELECT '${QUEUE}', jsonb_build_object('tenantId', tenant_id, 'eventId', id, 'subjectId', subject_id),
			created_at, ${RETRIES}, ${FIRST_RETRY_SECONDS}, true, '${HOLD_SECONDS} seconds'
		FROM ${events}`;
}

/** Creates or upgrades the queue's tables. It writes nothing if they are up to date. */
export async function migrateJobs(client) {
	// Until this client ends. Processes that start together would otherwise race.
	await client.query("SELECT pg_advisory_lock(hashtext('passbell jobs'))");
	const boss = await startBoss((sql, values) => client.query(sql, values));
	if (!(await boss.getQueue(QUEUE))) await boss.createQueue(QUEUE);
}

/** @param db from `openDatabase`: the queue has no connections of its own */
export async function openJobs(db) {
	const boss = await startBoss(async (sql, values) => ({
		rows: await (values ? db.query(sql, values) : db.runScript(sql)),
	}));

	return {
		/** Takes the jobs that are due, oldest first. It finds none while the database is away. */
		async take() {
			const jobs = await boss.fetch(QUEUE, { batchSize: JOBS_PER_FETCH, includeMetadata: true });
			return jobs.sort((first, second) => first.createdOn - second.createdOn);
		},
		finish: (ids) => boss.deleteJob(QUEUE, ids),
		retryLater: (ids) => boss.fail(QUEUE, ids),
		/** Takes jobs back from processes that have died, and clears away those that gave up. */
		maintain: () => boss.maintain(),
	};
}

/** With no timers of its own, it needs no stopping. */
function startBoss(executeSql) {
	return new PgBoss({ db: { executeSql }, supervise: false, schedule: false }).start();
}

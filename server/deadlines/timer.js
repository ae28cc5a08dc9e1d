import { applyDraftDeadline, applyOrderDeadline, TIMER } from "@passbell/domain/deadlines.js";
import { gapBetween, MINUTE, SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { logFailure } from "../logging.js";

const SWEEP_INTERVAL = SECOND;
const BAD_ROW_PAUSE = MINUTE;

/**
 * Applies deadlines as they pass. Several processes may do so at once.
 * @returns {() => Promise<void>} a function that stops it
 */
export function startDeadlineTimer({ storage, changeTenant, clock, log }) {
	const { sweep, stop } = createSweeper({ storage, changeTenant, clock, log });
	const timer = setInterval(sweep, SWEEP_INTERVAL);
	return () => {
		clearInterval(timer);
		return stop();
	};
}

/** `sweep()` sets to work on all that is due, and does not wait for a tenant that is slow. */
export function createSweeper({ storage, changeTenant, clock, log }) {
	// Together they take at most half of the pool, and a heap of drafts delays no order.
	const tables = {
		orders: { apply: applyOrderDeadline, inTurn: pLimit(3) },
		drafts: { apply: applyDraftDeadline, inTurn: pLimit(1) },
	};
	const running = new Map();
	const failedAt = new Map();
	let isStopped = false;

	function unlessRunning(name, job) {
		if (running.has(name)) return;
		const done = job().catch((error) => logFailure(log, error, "Deadlines not applied"));
		running.set(
			name,
			done.then(() => running.delete(name)),
		);
	}

	async function findWork() {
		for (const { table, tenantId } of await storage.tenantsWithDue(clock.now())) {
			const { inTurn } = tables[table];
			unlessRunning(`${table} ${tenantId}`, () => inTurn(() => sweepTenant(table, tenantId)));
		}
	}

	async function sweepTenant(table, tenantId) {
		if (isStopped) return;
		for (const id of await storage.ofTenant(tenantId).deadlines.dueIds(table, clock.now())) {
			if (isStopped || hasJustFailed(id)) continue;
			try {
				await applyDeadline(table, tenantId, id);
				failedAt.delete(id);
			} catch (error) {
				// The database or this tenant is stuck, and the next row would only wait as long.
				if (error.code === "unavailable") throw error;
				failedAt.set(id, clock.now());
				logFailure(log, error, `Deadline not applied to ${id} in ${table}`);
			}
		}
	}

	function hasJustFailed(id) {
		return failedAt.has(id) && gapBetween(failedAt.get(id), clock.now()) < BAD_ROW_PAUSE;
	}

	/** The row is read again under the lock, as staff or another process may have come first. */
	function applyDeadline(table, tenantId, id) {
		return changeTenant({ tenantId, who: TIMER }, async (context) => {
			const { stored, now } = context;
			const due = await stored.deadlines.findDue(table, id, now);
			if (due) await stored[table].save(tables[table].apply(due, context));
		});
	}

	return {
		sweep: () => unlessRunning("search", findWork),

		async stop() {
			isStopped = true;
			await Promise.all(running.values());
		},
	};
}

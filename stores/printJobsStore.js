import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { textOrNull } from "../services/api/shapes.js";
import { createSavedValue } from "../services/storage/savedValue.js";

const REMEMBERED_TICKETS = 100;

const queueShape = v.object({
	jobs: v.array(
		v.object({
			id: v.string(),
			orderId: v.string(),
			orderNumber: v.string(),
			ticketId: textOrNull,
			station: textOrNull,
			copies: v.number(),
			printerId: v.string(),
			createdAt: v.number(),
			isForOpenOrder: v.boolean(),
			state: v.picklist(["queued", "sent", "failed"]),
			attempts: v.number(),
			lastError: v.nullable(v.picklist(Object.keys(PRINT_STATUSES))),
			isOnBackup: v.boolean(),
			isReprint: v.boolean(),
			mayHavePrinted: v.boolean(),
			isReported: v.boolean(),
		}),
	),
	sent: v.array(v.object({ ticketId: textOrNull, printerId: v.string() })),
	stationsElsewhere: v.array(v.string()),
	dismissedIds: v.array(v.string()),
});

/**
 * One tenant's print jobs, saved at every change and kept through a sign-out.
 * - `sent`: where the last tickets went. A slip follows them, and a restored backup can make them
 *   due again.
 * - `stationsElsewhere`: the stations that another tablet has been seen to serve.
 * - `dismissedIds`: the troubles that staff have put away.
 */
export function createPrintJobsStore({ device, tenantId }) {
	const store = createStore(() => ({
		jobs: [],
		sent: [],
		stationsElsewhere: [],
		dismissedIds: [],
	}));
	const saved = createSavedValue(device, `tenant/${tenantId}/printJobs`, queueShape);
	const all = () => store.getState().jobs;
	const warnNotSaved = (error) => device.log.warn("Print jobs not saved", error);
	const inTurn = pLimit(1);
	let nextSave = null;

	/** Changes made during a write share the next one, or a backlog would swamp the storage. */
	function save() {
		nextSave ??= inTurn(() => {
			nextSave = null;
			return saved.save(store.getState());
		});
		return nextSave;
	}

	function change(state) {
		store.setState(state);
		save().catch(warnNotSaved);
	}

	/** @param revised gives each job back, changed or as it is, or null to drop it */
	function revise(revised) {
		const jobs = all().map(revised).filter(Boolean);
		if (!shallow(jobs, all())) change({ jobs });
	}

	function update(id, fields) {
		revise((job) => (job.id === id ? { ...job, ...fields } : job));
	}

	return {
		...store,
		all,
		revise,
		update,
		find: (id) => all().find((job) => job.id === id),
		wasSent: (id) => store.getState().sent.some(({ ticketId }) => ticketId === id),
		replace: (id, job) => change({ jobs: [...all().filter((old) => old.id !== id), job] }),
		setDismissed: (dismissedIds) => change({ dismissedIds }),

		add(jobs) {
			if (jobs.length > 0) change({ jobs: [...all(), ...jobs] });
		},

		noteServedElsewhere(stations) {
			const known = store.getState().stationsElsewhere;
			const stationsElsewhere = [...new Set([...known, ...stations])];
			if (stationsElsewhere.length > known.length) change({ stationsElsewhere });
		},

		async restore() {
			const queue = await saved.load();
			if (!queue) return;
			// Each job asks for its claim again, as its order may have been rejected since.
			store.setState({ ...queue, jobs: queue.jobs.map((job) => ({ ...job, claimedUntil: 0 })) });
		},

		/**
		 * Resolves once a restart would know that this job's bytes may have gone out. If that can't be
		 * saved it rejects, except for a reprint, every copy of which is marked anyway.
		 */
		async noteSending({ id, ticketId, printerId, isReprint, mayHavePrinted }) {
			const sent = [...store.getState().sent, { ticketId, printerId }];
			store.setState({ sent: sent.slice(-REMEMBERED_TICKETS) });
			update(id, { mayHavePrinted: true });
			if (isReprint) return;
			try {
				await save();
			} catch (error) {
				update(id, { mayHavePrinted });
				throw error;
			}
		},
	};
}

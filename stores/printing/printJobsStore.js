import { paperShape, slipChangeShape, textOrNull } from "@passbell/domain/api/shapes.js";
import { JOB_LAYOUTS } from "@passbell/domain/printing/layouts.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createSavedValue } from "../../services/storage/savedValue.js";
import { createSharedSave } from "../../services/storage/sharedSave.js";

const unreportedPaperShape = v.object({
	...v.omit(paperShape, ["deviceId"]).entries,
	orderId: v.string(),
});

const queueShape = v.object({
	jobs: v.array(
		v.object({
			id: v.string(),
			orderId: v.string(),
			orderNumber: v.string(),
			ticketId: textOrNull,
			station: textOrNull,
			layout: v.optional(v.picklist(JOB_LAYOUTS)),
			change: v.optional(slipChangeShape),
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
	papers: v.optional(v.array(unreportedPaperShape)),
	dismissedIds: v.array(v.string()),
});

/**
 * One tenant's print jobs, saved at every change and kept through a sign-out.
 * - `papers`: what has gone to a printer, until the server has its record.
 * - `dismissedIds`: the troubles that staff have put away.
 */
export function createPrintJobsStore({ device, tenantId }) {
	const store = createStore(() => ({ jobs: [], papers: [], dismissedIds: [] }));
	const saved = createSavedValue(device, `tenant/${tenantId}/printJobs`, queueShape);
	const all = () => store.getState().jobs;
	const warnNotSaved = (error) => device.log.warn("Print jobs not saved", error);
	const save = createSharedSave(saved, store.getState);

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

	function forgetPapers(forgotten) {
		change({ papers: store.getState().papers.filter((paper) => !forgotten.includes(paper)) });
	}

	return {
		...store,
		all,
		revise,
		update,
		forgetPapers,
		find: (id) => all().find((job) => job.id === id),
		replace: (id, job) => change({ jobs: [...all().filter((old) => old.id !== id), job] }),
		setDismissed: (dismissedIds) => change({ dismissedIds }),

		add(jobs) {
			if (jobs.length > 0) change({ jobs: [...all(), ...jobs] });
		},

		async restore() {
			const queue = await saved.load();
			if (!queue) return;
			const { papers = [], dismissedIds } = queue;
			// Each job asks for its claim again, as its order may have been rejected since.
			const jobs = queue.jobs.map((job) => ({ layout: "kitchen", ...job, claimedUntil: 0 }));
			store.setState({ jobs, papers, dismissedIds });
		},

		/**
		 * Resolves once a restart would know that this job's bytes may have gone out. If that can't be
		 * saved it rejects, except for a reprint, every copy of which is marked anyway.
		 * @param paper what the server is to be told of it
		 */
		async noteSending({ id, isReprint, mayHavePrinted }, paper) {
			change({ papers: [...store.getState().papers, paper] });
			update(id, { mayHavePrinted: true });
			if (isReprint) return;
			try {
				await save();
			} catch (error) {
				forgetPapers([paper]);
				update(id, { mayHavePrinted });
				throw error;
			}
		},
	};
}

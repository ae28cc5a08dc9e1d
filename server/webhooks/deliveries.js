import { createLanes } from "./lanes.js";
import { findEvent, noteDelivered, noteFailure } from "./queries.js";
import { createSender } from "./sending.js";

/** The jobs that this process has taken, until the queue has been told how each ended. */
export function createDeliveries({ db, jobs, clock, log, onError }) {
	const sender = createSender({ clock });
	const inLane = createLanes();
	const underWay = new Set();
	const finishedIds = [];
	const failedIds = [];
	let isStopped = false;

	/** Resolves to whether the job is finished. */
	async function deliver({ tenantId, eventId }) {
		const event = await findEvent(db, { tenantId, eventId });
		if (!event) return true;

		const reason = await sender.send(event);
		if (reason === null) {
			await noteDelivered(db, { tenantId, eventId });
		} else if (!isStopped) {
			log.warn({ tenantId, reason }, "Webhook not delivered");
			await noteFailure(db, tenantId, reason);
		}
		return reason === null;
	}

	/** If this fails, the queue takes the jobs back as if the process had died. */
	async function reportOutcomes() {
		if (finishedIds.length > 0) await jobs.finish(finishedIds.splice(0));
		if (failedIds.length > 0) await jobs.retryLater(failedIds.splice(0));
	}

	return {
		reportOutcomes,
		areUnsettled: () => underWay.size + finishedIds.length + failedIds.length > 0,

		begin({ id, data }) {
			const attempt = inLane(data, () => !isStopped && deliver(data))
				.catch(onError)
				.then((isFinished) => {
					(isFinished ? finishedIds : failedIds).push(id);
					underWay.delete(attempt);
				});
			underWay.add(attempt);
		},

		/** Cuts off the calls under way, and hands their jobs back for another process. */
		async stop() {
			isStopped = true;
			sender.close();
			await Promise.all(underWay);
			await reportOutcomes();
		},
	};
}

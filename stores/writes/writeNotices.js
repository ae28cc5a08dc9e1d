import { CALLS } from "@passbell/domain/api/calls.js";

// Any other refusal would only be given again.
const PASSING_REFUSALS = ["withdrawn", "unauthenticated", "admin_login_disabled", "rate_limited"];

/**
 * Knows what has become of the subject of a write that was not done.
 * @typedef {object} Reviewer
 * @property {(write: object) => {detail?: string, canRetry?: boolean}} review
 * @property {(write: object) => boolean} [isLookingInto] holds the notice back meanwhile
 * @property {(write: object) => Promise} retry
 * @property {Function} subscribe tells when a review may have changed
 */

/**
 * The tablet's writes, as the notices of one workspace.
 * @param {Record<string, Reviewer>} options.reviewers by what a call `changes`; most need none
 */
export function createWriteNotices({ writes, tenantId, reviewers, onClose }) {
	const isElsewhere = (write) => write.tenantId !== tenantId;
	const reviewerOf = (write) => (isElsewhere(write) ? null : reviewers[CALLS[write.call].changes]);
	const hasNotice = (write) =>
		write.state !== "sending" && !reviewerOf(write)?.isLookingInto?.(write);

	function noticeOf(write) {
		const { id, state, refusal } = write;
		const name = isElsewhere(write) ? `${write.name} at ${write.tenantName}` : write.name;
		if (state === "done") return { kind: "done", id, title: `Done: ${name}` };
		if (state === "unknown") {
			return {
				kind: "notConfirmed",
				id,
				title: `Not confirmed: ${name}`,
				detail: "May have been saved, so don’t do it again yet",
				// This login may have lost that restaurant, and then no answer will come.
				canDismiss: isElsewhere(write),
			};
		}
		return {
			kind: "notDone",
			id,
			title: `Not done: ${name}`,
			detail: refusal.message,
			canRetry: PASSING_REFUSALS.includes(refusal.code),
			...reviewerOf(write)?.review(write),
			...(write.lacksDetails && { canRetry: false }),
		};
	}

	return {
		subscribe(listener) {
			for (const source of [writes, ...Object.values(reviewers)])
				onClose(source.subscribe(listener));
		},

		getNotices: () => writes.getState().writes.filter(hasNotice).map(noticeOf),
		dismiss: writes.dismiss,

		async retry(id) {
			const write = writes.find(id);
			const retry = write && (reviewerOf(write)?.retry ?? writes.send);
			await retry?.(write);
		},
	};
}

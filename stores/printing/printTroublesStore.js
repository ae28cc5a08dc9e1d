import { isGivenUp, troublesOf } from "@passbell/domain/printing/progress.js";
import { troubleCause, troubleTitle } from "@passbell/domain/printing/troubleWords.js";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { dotted } from "../../constants/wording.js";

// A dismissed trouble is back if it gets worse.
const dismissalOf = ({ id, progress }) => `${id} ${progress}`;

/**
 * - `troubles`: the tickets that have not printed, less those that staff have dismissed.
 * - `isListOpen`: whether they are listed, with Reprint. The list closes with the last of them.
 */
export function createPrintTroublesStore({ facts, jobs, orders }) {
	const store = createStore(() => ({ troubles: [], isListOpen: false }));
	// Kept by order, or each step of each ticket would go through a whole backlog.
	const byOrderId = new Map();
	const all = () => [...byOrderId.values()].flat();
	// A tap that launches the app asks for the list before any order has loaded.
	const mayList = (troubles) => troubles.length > 0 || !orders.areCurrent();

	function find(orderId) {
		const known = facts.getState();
		const troubles = troublesOf(orderId, orders.find(orderId), known);
		return troubles.map((trouble) => ({ cause: troubleCause(trouble, known), ...trouble }));
	}

	/** Returns whether any of these orders' troubles have changed. */
	function update(orderIds) {
		let hasChanged = false;
		for (const id of new Set(orderIds)) {
			const troubles = find(id);
			if (isEqual(troubles, byOrderId.get(id) ?? [])) continue;
			if (troubles.length > 0) byOrderId.set(id, troubles);
			else byOrderId.delete(id);
			hasChanged = true;
		}
		return hasChanged;
	}

	function show() {
		const dismissed = new Set(jobs.getState().dismissedIds);
		const troubles = all()
			.filter((trouble) => !dismissed.has(dismissalOf(trouble)))
			.sort((a, b) => Number(a.orderNumber) - Number(b.orderNumber));
		const shown = store.getState();
		const current = { troubles, isListOpen: shown.isListOpen && mayList(troubles) };
		if (!isEqual(current, shown)) store.setState(current);
	}

	/** One notice stands for all the troubles of a kind, and is news again with each further one. */
	function noticesOf(kind, troubles, fields) {
		if (troubles.length === 0) return [];
		const subject =
			troubles.length === 1 ? troubleTitle(troubles[0]) : `${troubles.length} tickets`;
		const causes = new Set(troubles.map(({ cause }) => cause));
		const title = `${subject} not printed`;
		return [{ kind, id: troubles.at(-1).id, title, detail: dotted(...causes), ...fields }];
	}

	return {
		...store,

		followOrders(received) {
			const hasChanged = update(received.map(({ id }) => id));
			if (hasChanged || store.getState().isListOpen) show();
		},

		followJobs(queue, before) {
			const changedJobs = inOnlyOne(queue.jobs, before.jobs);
			const hasChanged = update(changedJobs.map((job) => job.orderId));
			if (hasChanged || queue.dismissedIds !== before.dismissedIds) show();
		},

		/** For what can touch any order: the time, and this tablet's printers. */
		lookAgain() {
			update([...byOrderId.keys(), ...orders.awaitingPaper().map(({ id }) => id)]);
			show();
		},

		openList: () => store.setState(({ troubles }) => ({ isListOpen: mayList(troubles) })),
		closeList: () => store.setState({ isListOpen: false }),
		dismissAll: () => jobs.setDismissed(all().map(dismissalOf)),

		getNotices() {
			const { troubles } = store.getState();
			const retried = troubles.filter((trouble) => !isGivenUp(trouble));
			return [
				...noticesOf("unprinted", troubles.filter(isGivenUp), { sound: "warning" }),
				...noticesOf("printRetried", retried, { chip: "Retrying" }),
			];
		},
	};
}

function inOnlyOne(first, second) {
	const without = (list, others) => list.filter((entry) => !others.includes(entry));
	return [...without(first, second), ...without(second, first)];
}

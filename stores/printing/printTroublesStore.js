import { isGivenUp, troublesIn } from "@passbell/domain/printing/progress.js";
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
	const all = () => troublesIn(orders.awaitingPaper(), facts.getState());
	// A tap that launches the app asks for the list before any order has loaded.
	const mayList = (troubles) => troubles.length > 0 || !orders.areCurrent();

	function lookAgain() {
		const dismissed = new Set(jobs.getState().dismissedIds);
		const troubles = all().filter((trouble) => !dismissed.has(dismissalOf(trouble)));
		const shown = store.getState();
		const current = { troubles, isListOpen: shown.isListOpen && mayList(troubles) };
		if (!isEqual(current, shown)) store.setState(current);
	}

	/** One notice stands for all the troubles of a kind, and is news again with each further one. */
	function noticesOf(kind, troubles, fields) {
		if (troubles.length === 0) return [];
		const subject =
			troubles.length === 1 ? troubleTitle(troubles[0]) : `${troubles.length} tickets`;
		const causes = new Set(troubles.map((trouble) => troubleCause(trouble, facts.getState())));
		const title = `${subject} not printed`;
		return [{ kind, id: troubles.at(-1).id, title, detail: dotted(...causes), ...fields }];
	}

	return {
		...store,
		lookAgain,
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

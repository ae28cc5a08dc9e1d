import { PRINT_DELAY_KINDS, PRINT_FAILURE_KINDS } from "../printers/index.js";

/**
 * Every kind of notice, the worst first. A button has a `label` and one of:
 * - `run(workspace, notice)`, with `needsServer` if it is of no use offline;
 * - `opens`, a dialog that takes `notice` and `onClose`.
 */
export const NOTICE_KINDS = {
	cancelled: {
		tone: "danger",
		icon: "close-circle",
		buttons: [
			{ label: "Got it", run: ({ cancellations }, { id }) => cancellations.acknowledge(id) },
		],
	},
	...PRINT_FAILURE_KINDS,
	...PRINT_DELAY_KINDS,
};

const RANKED = Object.keys(NOTICE_KINDS);

export function worstFirst(notices) {
	return RANKED.flatMap((kind) => notices.filter((notice) => notice.kind === kind));
}

export function keyOf({ kind, id }) {
	return `${kind} ${id}`;
}

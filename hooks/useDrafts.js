import { useState } from "react";
import { showMessage } from "react-native-flash-message";
import { NoReply } from "../services/api/client.js";
import { useAction } from "./useAction.js";
import { useList } from "./useList.js";
import { useWorkspace } from "./useWorkspace.js";

const UNCONFIRMED =
	"The payment is not confirmed yet. Tap Mark paid again: the order can’t be placed twice.";
const SETTLED = "This draft is no longer awaiting payment. Don’t take money for it.";

export function useDraftCount() {
	return useList(useWorkspace().drafts, { select: (drafts) => drafts.length }).data ?? 0;
}

/** Marking one draft paid, and the `problem` that staff must know of meanwhile, if there is one. */
export function useDraftPayment(draft, onPaid) {
	const { drafts } = useWorkspace();
	const isListed = useList(drafts).data?.some(({ id }) => id === draft.id);
	const [isUnconfirmed, setIsUnconfirmed] = useState(false);

	const [markPaid, isPaying] = useAction(async (method) => {
		try {
			await drafts.markPaid(draft, method);
		} catch (error) {
			setIsUnconfirmed(error instanceof NoReply);
			throw error;
		}
		showMessage({
			type: "success",
			message: `${draft.label} is paid, and its order is on the board`,
		});
		onPaid();
	});

	// After a lost reply, only a repeat can tell this tablet's payment from another tablet's void.
	const isSettled = !isListed && !isPaying && !isUnconfirmed;
	const problem = (isUnconfirmed && UNCONFIRMED) || (isSettled && SETTLED);
	return { markPaid, isPaying, isSettled, problem };
}

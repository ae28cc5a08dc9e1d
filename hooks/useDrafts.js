import { GIVE_MONEY_BACK, PAYMENT_METHOD_LABELS } from "../constants/orderLabels.js";
import { isUnsettled } from "../stores/writes/writesStore.js";
import { useAction } from "./useAction.js";
import { useList } from "./useList.js";
import { useToast } from "./useToast.js";
import { useWorkspace } from "./useWorkspace.js";
import { useLatestWrite } from "./useWrites.js";

const CLOSED = "This draft is no longer awaiting payment. Don’t take money for it.";

/** This tablet's write that marks a draft paid, for as long as it is held. */
export function useTillPayment(draft) {
	return useLatestWrite(draft.id, ({ call }) => call === "payDraft");
}

/** Marking one draft paid, with the `error` or `warning` that staff must know of meanwhile. */
export function useDraftPayment(draft) {
	const { drafts } = useWorkspace();
	const toast = useToast();
	const isClosed = !useList(drafts).data?.some(({ id }) => id === draft.id);
	const payment = useTillPayment(draft);

	const [markPaid] = useAction(async (method) => {
		await drafts.markPaid(draft, method);
		toast("success", `${draft.label} is paid, and its order is on the board`);
	});

	const words = payment ? wordsAbout(payment, isClosed) : { error: isClosed && CLOSED };
	return { markPaid, isPaying: payment !== undefined && isUnsettled(payment), isClosed, ...words };
}

function wordsAbout({ state, body }, isClosed) {
	const payment = `This till’s payment (${PAYMENT_METHOD_LABELS[body.method]})`;
	if (state === "sending") return {};
	if (state === "unknown")
		return { warning: `${payment} is not confirmed yet. Don’t take it again.` };
	if (state === "done") return { warning: `${payment} was recorded. Don’t take it again.` };
	const advice = isClosed
		? `The draft was paid or closed elsewhere. ${GIVE_MONEY_BACK}`
		: "If you took it, mark it paid again.";
	return { error: `${payment} was not recorded. ${advice}` };
}

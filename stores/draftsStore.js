import { draftShape } from "@passbell/domain/api/shapes.js";
import { upgradedDraft } from "@passbell/domain/orders/earlierCopies.js";
import * as v from "valibot";
import { GIVE_MONEY_BACK, paymentName } from "../constants/orderLabels.js";
import { asManyAsFit } from "./cacheLimit.js";

const MAX_CACHED_CHARACTERS = 200_000;

/** The drafts that await payment. The newest come first, so abandoned checkouts sink. */
export function createDraftsStore({ request, lists, write }) {
	const list = lists.keep({
		key: ["drafts"],
		follows: ["drafts"],
		fetch: async () => (await request("listDrafts")).drafts.reverse(),
		shape: v.array(v.partial(draftShape, ["reference", "adjustments"])),
		fromSaved: (drafts) => drafts.map(upgradedDraft),
		trim: (drafts) => asManyAsFit(drafts, MAX_CACHED_CHARACTERS),
	});
	const remove = ({ id }) => list.show((drafts) => drafts.filter((draft) => draft.id !== id));
	const send = (intent) => write(intent).then(remove);

	function review({ call, subjectId }) {
		const isGone = list.read()?.every(({ id }) => id !== subjectId);
		if (!isGone) return {};
		const advice = call === "payDraft" ? ` ${GIVE_MONEY_BACK}` : "";
		return { canRetry: false, detail: `Already paid or closed elsewhere.${advice}` };
	}

	return {
		...list,
		markPaid: ({ id, label }, method) =>
			send({ name: paymentName(label, method), call: "payDraft", subjectId: id, body: { method } }),
		void: ({ id, label }) => send({ name: `Void ${label}`, call: "voidDraft", subjectId: id }),
		reviewer: { review, retry: send, subscribe: list.subscribe },
	};
}

import * as v from "valibot";
import { draftShape } from "../services/api/draftsApi.js";
import { asManyAsFit } from "./cacheLimit.js";

const KEY = ["drafts"];
const MAX_CACHED_CHARACTERS = 200_000;

/** The drafts that await payment. The newest come first, so abandoned checkouts sink. */
export function createDraftsStore({ api, lists }) {
	const list = lists.keep({
		key: KEY,
		follows: ["drafts"],
		fetch: async () => (await api.fetchDrafts()).reverse(),
		shape: v.array(draftShape),
		trim: (drafts) => asManyAsFit(drafts, MAX_CACHED_CHARACTERS),
	});
	const remove = ({ id }) => lists.show(KEY, (drafts) => drafts.filter((draft) => draft.id !== id));

	return {
		...list,
		markPaid: (draft, method) => api.markPaid(draft.id, method).then(remove),
		void: (draft) => api.void(draft.id).then(remove),
	};
}

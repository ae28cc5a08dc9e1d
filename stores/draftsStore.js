import * as v from "valibot";
import { draftShape } from "../services/api/draftsApi.js";
import { asManyAsFit } from "./cacheLimit.js";
import { createMirrorStore, mirrorCache } from "./mirrorStore.js";

const MAX_CACHED_CHARACTERS = 200_000;

export const DRAFTS_CACHE = {
	...mirrorCache(v.array(draftShape)),
	toSaved: ({ data }) => ({ data: data && asManyAsFit(data, MAX_CACHED_CHARACTERS) }),
};

/** The drafts that await payment. The newest come first, so abandoned checkouts sink. */
export function createDraftsStore({ api, watch }) {
	const fetch = async () => (await api.fetchDrafts()).reverse();
	const mirror = createMirrorStore({ watch, revision: "drafts", fetch });

	function remove({ id }) {
		mirror.receive(mirror.getState().data.filter((draft) => draft.id !== id));
	}

	return {
		...mirror,
		markPaid: (draft, method) => api.markPaid(draft.id, method).then(remove),
		void: (draft) => api.void(draft.id).then(remove),
	};
}

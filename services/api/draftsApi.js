export { draftShape } from "@passbell/domain/api/shapes.js";

/**
 * Both writes are safe to repeat: the server answers with the draft as the first one left it.
 * @param tillId tells this tablet's repeat from a second tablet taking the money again
 */
export function createDraftsApi(request, tillId) {
	return {
		/** The drafts that await payment, oldest first. */
		fetchDrafts: async () => (await request("listDrafts")).drafts,
		markPaid: (id, method) => request("payDraft", { id, body: { method, tillId } }),
		void: (id) => request("voidDraft", { id }),
	};
}

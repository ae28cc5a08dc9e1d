export { draftShape } from "@passbell/domain/api/shapes.js";

export function createDraftsApi(request) {
	return {
		/** The drafts that await payment, oldest first. */
		fetchDrafts: async () => (await request("listDrafts")).drafts,
	};
}

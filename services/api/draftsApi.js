import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import * as v from "valibot";
import { instant, itemShape, textOrNull } from "./shapes.js";

export const draftShape = v.object({
	id: v.string(),
	label: v.string(),
	type: v.picklist(ORDER_TYPES),
	createdAt: instant,
	address: textOrNull,
	note: textOrNull,
	allergyNote: textOrNull,
	items: v.array(itemShape),
	subtotal: v.number(),
	deliveryFee: v.number(),
	total: v.number(),
});

const draftsShape = v.object({ drafts: v.array(draftShape) });

/**
 * Both writes are safe to repeat: the server answers with the draft as the first one left it.
 * @param tillId tells this tablet's repeat from a second tablet taking the money again
 */
export function createDraftsApi(request, tillId) {
	const post = (url, data) => request({ method: "post", url, data, shape: draftShape });

	return {
		/** The drafts that await payment, oldest first. */
		fetchDrafts: async () => (await request({ url: "/drafts", shape: draftsShape })).drafts,
		markPaid: (id, method) => post(`/drafts/${id}/mark-paid`, { method, tillId }),
		void: (id) => post(`/drafts/${id}/void`, {}),
	};
}

import { CALLS } from "@passbell/domain/api/calls.js";
import { requestOrder } from "./orderReplies.js";

/** Both calls take a Write of stores/writes/writesStore.js, and are safe to repeat. */
export function createWritesApi(requestFor) {
	return {
		send({ id, tenantId, call, subjectId, body }) {
			const { changes, creates } = CALLS[call];
			const request = requestFor(tenantId);
			const input = {
				id: subjectId,
				body: { ...body, writeId: id },
				key: creates ? id : undefined,
			};
			return changes === "order" ? requestOrder(request, call, input) : request(call, input);
		},

		/** Resolves to whether the write was made. If it was not, it never will be. */
		async settle({ id, tenantId }) {
			return (await requestFor(tenantId)("settleWrite", { body: { writeId: id } })).wasMade;
		},
	};
}

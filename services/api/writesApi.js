import { CALLS } from "@passbell/domain/api/calls.js";

/** Both calls take a Write of stores/writesStore.js, and are safe to repeat. */
export function createWritesApi(requestFor) {
	return {
		send: ({ id, tenantId, call, subjectId, body }) =>
			requestFor(tenantId)(call, {
				id: subjectId,
				body: { ...body, writeId: id },
				key: CALLS[call].creates ? id : undefined,
			}),

		/** Resolves to whether the write was made. If it was not, it never will be. */
		async settle({ id, tenantId }) {
			return (await requestFor(tenantId)("settleWrite", { body: { writeId: id } })).wasMade;
		},
	};
}

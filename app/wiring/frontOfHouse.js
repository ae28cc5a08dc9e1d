import * as v from "valibot";
import { createDraftsApi } from "../../services/api/draftsApi.js";
import { createReservationsApi, tableShape } from "../../services/api/reservationsApi.js";
import { createDraftsStore } from "../../stores/draftsStore.js";
import { createOrderingActions } from "../../stores/orderingActions.js";
import { createReservationsStore } from "../../stores/reservationsStore.js";

/** Drafts, reservations with their tables, and the pause and busy controls. */
export function wireFrontOfHouse({ request, write, lists, serverClock, tenant }) {
	const reservationsApi = createReservationsApi(request);

	return {
		drafts: createDraftsStore({ api: createDraftsApi(request), lists, write }),
		ordering: createOrderingActions({ write, tenant }),
		tables: lists.keep({
			key: ["tables"],
			follows: ["settings"],
			fetch: reservationsApi.fetchTables,
			shape: v.array(tableShape),
		}),
		reservations: createReservationsStore({
			api: reservationsApi,
			lists,
			write,
			serverClock,
			tenant,
		}),
	};
}

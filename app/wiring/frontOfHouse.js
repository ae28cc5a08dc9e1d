import * as v from "valibot";
import { createDraftsApi } from "../../services/api/draftsApi.js";
import { createOrderingApi } from "../../services/api/orderingApi.js";
import { createReservationsApi, tableShape } from "../../services/api/reservationsApi.js";
import { createDraftsStore } from "../../stores/draftsStore.js";
import { createOrderingActions } from "../../stores/orderingActions.js";
import { createReservationsStore } from "../../stores/reservationsStore.js";

/** Drafts, reservations with their tables, and the pause and busy controls. */
export function wireFrontOfHouse({ request, lists, serverClock, tenant, newId }) {
	const reservationsApi = createReservationsApi(request);

	return {
		drafts: createDraftsStore({ api: createDraftsApi(request, newId()), lists }),
		ordering: createOrderingActions({ api: createOrderingApi(request), tenant }),
		tables: lists.keep({
			key: ["tables"],
			follows: ["settings"],
			fetch: reservationsApi.fetchTables,
			shape: v.array(tableShape),
		}),
		reservations: createReservationsStore({
			api: reservationsApi,
			lists,
			serverClock,
			tenant,
			newId,
		}),
	};
}

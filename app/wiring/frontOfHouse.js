import * as v from "valibot";
import { createDraftsApi } from "../../services/api/draftsApi.js";
import { createOrderingApi } from "../../services/api/orderingApi.js";
import { createReservationsApi, tableShape } from "../../services/api/reservationsApi.js";
import { createDraftsStore, DRAFTS_CACHE } from "../../stores/draftsStore.js";
import { createMirrorStore, mirrorCache } from "../../stores/mirrorStore.js";
import { createOrderingActions } from "../../stores/orderingActions.js";
import { createReservationsStore, RESERVATIONS_CACHE } from "../../stores/reservationsStore.js";

/** Drafts, reservations with their tables, and the pause and busy controls. */
export function wireFrontOfHouse({ request, watch, serverClock, tenant, cache, newId }) {
	const reservationsApi = createReservationsApi(request);

	const drafts = createDraftsStore({ api: createDraftsApi(request, newId()), watch });
	const ordering = createOrderingActions({ api: createOrderingApi(request), tenant });
	const tables = createMirrorStore({
		watch,
		revision: "settings",
		fetch: reservationsApi.fetchTables,
	});
	const reservations = createReservationsStore({
		api: reservationsApi,
		watch,
		serverClock,
		tenant,
		newId,
	});

	cache.keep("drafts", drafts, DRAFTS_CACHE);
	cache.keep("tables", tables, mirrorCache(v.array(tableShape)));
	cache.keep("reservations", reservations, RESERVATIONS_CACHE);

	return { drafts, ordering, tables, reservations };
}

import { tableShape } from "@passbell/domain/api/shapes.js";
import * as v from "valibot";
import { createDraftsStore } from "../../stores/draftsStore.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createOrderingActions } from "../../stores/orderingActions.js";
import { createReservationsStore } from "../../stores/reservationsStore.js";

/** Drafts, reservations with their tables, opening hours, and the pause and busy controls. */
export function wireFrontOfHouse({ request, write, lists, serverClock, tenant }) {
	return {
		drafts: createDraftsStore({ request, lists, write }),
		hours: createHoursStore({ request, lists, write }),
		ordering: createOrderingActions({ write, tenant }),
		tables: lists.keep({
			key: ["tables"],
			follows: ["settings"],
			fetch: async () => (await request("getTables")).tables,
			shape: v.array(tableShape),
		}),
		reservations: createReservationsStore({ request, lists, write, serverClock, tenant }),
	};
}

import { tableShape } from "@passbell/domain/api/shapes.js";
import * as v from "valibot";
import { createDraftsStore } from "../../stores/draftsStore.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createOrderingActions } from "../../stores/orderingActions.js";
import { createOutstandingStore } from "../../stores/orders/outstandingStore.js";
import { createReservationsStore } from "../../stores/reservationsStore.js";
import { createUnseenBookingsStore } from "../../stores/unseenBookingsStore.js";

/** What awaits payment, reservations with their tables, opening hours, pause and busy. */
export function wireFrontOfHouse({ request, write, lists, clock, serverClock, tenant }) {
	return {
		drafts: createDraftsStore({ request, lists, write }),
		outstanding: createOutstandingStore({ request, lists }),
		hours: createHoursStore({ request, lists, write }),
		ordering: createOrderingActions({ write, tenant }),
		tables: lists.keep({
			key: ["tables"],
			follows: ["settings"],
			fetch: async () => (await request("getTables")).tables,
			shape: v.array(tableShape),
		}),
		reservations: createReservationsStore({ request, lists, write, clock, serverClock, tenant }),
		unseenBookings: createUnseenBookingsStore({ request, lists, write }),
	};
}

import { zonesShape } from "@passbell/domain/api/shapes.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createSalesLists } from "../../stores/salesLists.js";
import { createWorkflowStore } from "../../stores/workflowStore.js";

/** Sales, zones, opening hours and workflow. Staff get none of these, so ask for none. */
export function wireAdmin({ request, write, lists, serverClock, tenant, appState }) {
	return {
		zones: lists.keep({
			key: ["zones"],
			follows: ["settings"],
			fetch: () => request("getZones"),
			shape: zonesShape,
		}),
		hours: createHoursStore({ request, lists, write }),
		workflow: createWorkflowStore({ write, tenant }),
		salesByRange: createSalesLists({ request, lists, serverClock, appState }),
	};
}

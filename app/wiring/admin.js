import { zonesShape } from "@passbell/domain/api/shapes.js";
import { createSalesLists } from "../../stores/salesLists.js";
import { createWorkflowStore } from "../../stores/workflowStore.js";

/** Sales, zones and workflow. Staff get none of these, so ask for none. */
export function wireAdmin({ request, write, lists, serverClock, tenant, appState }) {
	return {
		zones: lists.keep({
			key: ["zones"],
			follows: ["settings"],
			fetch: () => request("getZones"),
			shape: zonesShape,
		}),
		workflow: createWorkflowStore({ write, tenant }),
		...createSalesLists({ request, lists, serverClock, appState }),
	};
}

import { createSalesApi } from "../../services/api/salesApi.js";
import { createSettingsApi, zonesShape } from "../../services/api/settingsApi.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createSalesLists } from "../../stores/salesLists.js";
import { createWorkflowStore } from "../../stores/workflowStore.js";

/** Sales, zones, opening hours and workflow. Staff get none of these, so ask for none. */
export function wireAdmin({ request, write, lists, serverClock, tenant, appState }) {
	const api = createSettingsApi(request);

	return {
		zones: lists.keep({
			key: ["zones"],
			follows: ["settings"],
			fetch: api.fetchZones,
			shape: zonesShape,
		}),
		hours: createHoursStore({ api, lists, write }),
		workflow: createWorkflowStore({ write, tenant }),
		salesByRange: createSalesLists({ api: createSalesApi(request), lists, serverClock, appState }),
	};
}

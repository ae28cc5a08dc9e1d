import { SALES_RANGES } from "../../constants/salesRanges.js";
import { createSalesApi } from "../../services/api/salesApi.js";
import { createSettingsApi, hoursShape, zonesShape } from "../../services/api/settingsApi.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createMirrorStore, mirrorCache } from "../../stores/mirrorStore.js";
import { createSalesStore, SALES_CACHE } from "../../stores/salesStore.js";
import { createWorkflowStore } from "../../stores/workflowStore.js";

/** Sales, zones, opening hours and workflow. Staff get none of these stores, so ask for none. */
export function wireAdmin({ request, watch, serverClock, tenant, cache, appState }) {
	const api = createSettingsApi(request);
	const zones = createMirrorStore({ watch, revision: "settings", fetch: api.fetchZones });
	const hours = createHoursStore({ api, watch });
	cache.keep("zones", zones, mirrorCache(zonesShape));
	cache.keep("hours", hours, mirrorCache(hoursShape));

	const workflow = createWorkflowStore({ api, tenant });
	const salesByRange = wireSales({ request, watch, serverClock, cache, appState });
	return { zones, hours, workflow, salesByRange };
}

/** A store for each range, so that a late reply can't show under another range's heading. */
function wireSales({ request, watch, serverClock, cache, appState }) {
	const api = createSalesApi(request);
	const salesByRange = {};
	for (const { value: range } of SALES_RANGES) {
		const fetch = () => api.fetchSummary(range);
		salesByRange[range] = createSalesStore({ watch, serverClock, appState, fetch });
		cache.keep(`sales/${range}`, salesByRange[range], SALES_CACHE);
	}
	return salesByRange;
}

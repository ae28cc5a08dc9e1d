import { hasAdminRights } from "@passbell/domain/roles.js";
import { SALES_RANGES } from "../../constants/salesRanges.js";
import { createSalesApi } from "../../services/api/salesApi.js";
import { createSettingsApi, hoursShape, zonesShape } from "../../services/api/settingsApi.js";
import { createHoursStore } from "../../stores/hoursStore.js";
import { createMirrorStore, mirrorCache } from "../../stores/mirrorStore.js";
import { createSalesStore, SALES_CACHE } from "../../stores/salesStore.js";
import { createWorkflowStore } from "../../stores/workflowStore.js";

/** Sales, zones, opening hours and workflow. Staff get none of these stores, so ask for none. */
export function wireOffice({ role, request, cache, beforeStart, watch, serverClock, tenant }) {
	if (!hasAdminRights(role)) return {};

	const api = createSettingsApi(request);
	const zones = createMirrorStore({ watch, revision: "settings", fetch: api.fetchZones });
	const hours = createHoursStore({ api, watch });
	beforeStart(cache.keep("zones", zones, mirrorCache(zonesShape)));
	beforeStart(cache.keep("hours", hours, mirrorCache(hoursShape)));

	const { fetchSummary } = createSalesApi(request);
	const salesByRange = {};
	for (const { value: range } of SALES_RANGES) {
		const sales = createSalesStore({ watch, serverClock, fetch: () => fetchSummary(range) });
		beforeStart(cache.keep(`sales/${range}`, sales, SALES_CACHE));
		salesByRange[range] = sales;
	}

	return { zones, hours, salesByRange, workflow: createWorkflowStore({ api, tenant, watch }) };
}

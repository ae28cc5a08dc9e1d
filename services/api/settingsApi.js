import { WEEKDAYS } from "@passbell/domain/settings/hours.js";
import * as v from "valibot";
import { workflowShape } from "./shapes.js";

const dayShape = v.object({
	day: v.picklist(WEEKDAYS),
	intervals: v.array(v.object({ open: v.string(), close: v.string() })),
});

const zoneShape = v.object({
	id: v.string(),
	name: v.string(),
	fee: v.number(),
	minOrder: v.number(),
	active: v.boolean(),
});

export const hoursShape = v.object({ days: v.pipe(v.array(dayShape), v.length(WEEKDAYS.length)) });
export const zonesShape = v.object({ zones: v.array(zoneShape) });

/** A save replaces the whole setting, and resolves to what the server kept. */
export function createSettingsApi(request) {
	const hours = { url: "/opening-hours", shape: hoursShape };
	const workflow = { url: "/workflow", shape: workflowShape };

	return {
		fetchZones: () => request({ url: "/zones", shape: zonesShape }),
		fetchHours: () => request(hours),
		saveHours: (data) => request({ ...hours, method: "put", data }),
		fetchWorkflow: () => request(workflow),
		saveWorkflow: (data) => request({ ...workflow, method: "put", data }),
	};
}

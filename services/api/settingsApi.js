export { hoursShape, zonesShape } from "@passbell/domain/api/shapes.js";

/** A save resolves to the whole setting, as the server kept it. */
export function createSettingsApi(request) {
	return {
		fetchZones: () => request("getZones"),
		fetchHours: () => request("getHours"),
		saveHours: (body) => request("saveHours", { body }),
		fetchWorkflow: () => request("getWorkflow"),
		saveWorkflow: (body) => request("saveWorkflow", { body }),
	};
}

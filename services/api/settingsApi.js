export { hoursShape, zonesShape } from "@passbell/domain/api/shapes.js";

export function createSettingsApi(request) {
	return {
		fetchZones: () => request("getZones"),
		fetchHours: () => request("getHours"),
	};
}

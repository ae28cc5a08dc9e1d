export const ROLES = ["staff", "admin", "operator"];

/** Sales, zones, settings, printers and voiding. */
export function hasAdminRights(role) {
	return role === "admin" || role === "operator";
}

/** An operator is usually far from the kitchen, so their tablet only looks until told otherwise. */
export function alwaysWatches(role) {
	return role !== "operator";
}

export const ROLES = ["staff", "admin", "operator"];

/** Sales, zones, settings, printers and voiding. */
export function hasAdminRights(role) {
	return role === "admin" || role === "operator";
}

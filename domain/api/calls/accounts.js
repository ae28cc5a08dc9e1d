import * as v from "valibot";
import { ROLES } from "../../roles.js";
import { signInSchema } from "../../signIn.js";
import { described, instant, tenantHealthShape, tenantShape } from "../shapes.js";

const tenants = v.array(tenantShape);

export const accountCalls = {
	signIn: {
		method: "POST",
		path: "/sign-in",
		access: "anyone",
		summary: "Sign in",
		description:
			"The token lasts 30 days from its last use. From one IP address in 15 minutes, 10 " +
			"failures are allowed for an email and 30 in all. The 30 don't hold back an email that " +
			"has signed in from there in the past year. An IPv6 /64 counts as one address.",
		body: signInSchema,
		reply: v.object({ token: v.string(), userId: v.string(), role: v.picklist(ROLES), tenants }),
		refusals: ["invalid_credentials", "admin_login_disabled", "rate_limited"],
	},
	signOut: {
		method: "POST",
		path: "/sign-out",
		access: "signedIn",
		summary: "End this login",
	},
	listTenants: {
		method: "GET",
		path: "/tenants",
		access: "signedIn",
		summary: "List the user's tenants whose admin login is on",
		reply: v.object({ tenants }),
	},
	getTenantHealth: {
		method: "GET",
		path: "/tenant-health",
		access: "signedIn",
		summary: "See how each of the user's tenants is doing",
		description:
			"It has the tenants of `GET /tenants`, in the same order, and never counts as watching.",
		reply: v.object({
			tenants: v.array(tenantHealthShape),
			serverTime: instant,
			role: described(v.picklist(ROLES), "The caller's"),
		}),
	},
};

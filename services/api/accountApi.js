import { ROLES } from "@passbell/domain/roles.js";
import * as v from "valibot";
import { tenantShape } from "./shapes.js";

const healthShape = v.object({ service: v.literal("passbell"), status: v.literal("ok") });
const tenantsShape = v.object({ tenants: v.array(tenantShape) });
const loginShape = v.object({
	token: v.string(),
	userId: v.string(),
	role: v.picklist(ROLES),
	...tenantsShape.entries,
});

/** The calls that belong to no tenant. */
export function createAccountApi(request) {
	return {
		checkHealth: () => request({ url: "/health", shape: healthShape }),

		/** @param {{email: string, password: string}} data */
		signIn: (data) => request({ method: "post", url: "/sign-in", data, shape: loginShape }),

		signOut: () => request({ method: "post", url: "/sign-out", data: {}, shape: v.unknown() }),

		fetchTenants: () => request({ url: "/tenants", shape: tenantsShape }),
	};
}

import { Refusal } from "@passbell/domain/refusal.js";
import { hasAdminRights } from "@passbell/domain/roles.js";
import { authenticateMember, authenticateUser } from "../accounts/logins.js";
import { sha256 } from "../secrets.js";
import { createStorefrontCheck } from "../storefront/keys.js";

// Route options that say who may call, given the yup schemas of the `body` or `querystring`.
const routeFor = (access) => (schema) => ({ config: { access }, schema });
export const forAnyone = routeFor("anyone");
export const forSignedIn = routeFor("signedIn");
export const forStaff = routeFor("staff");
export const forAdmins = routeFor("admins");
export const forStorefront = routeFor("storefront");

export function bearerHash(request) {
	const [, secret = ""] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
	return sha256(secret);
}

/**
 * Checks each caller before the body is read, and puts what it learns on the request. A route that
 * doesn't say who may call it stops the server from starting.
 */
export function guardRoutes(app, { db, clock }) {
	const tenantIdOfKey = createStorefrontCheck({ db });

	const guards = {
		async anyone() {},
		async signedIn(request) {
			request.user = await authenticateUser(db, bearerHash(request), clock.now());
		},
		async staff(request) {
			const credentials = {
				tokenHash: bearerHash(request),
				tenantId: request.headers["x-tenant-id"],
			};
			const { user, restaurant } = await authenticateMember(db, credentials, clock.now());
			Object.assign(request, { user, restaurant, tenantId: restaurant.tenant.id });
		},
		async admins(request) {
			await guards.staff(request);
			if (!hasAdminRights(request.user.role))
				throw new Refusal("forbidden", "Only an admin can do this");
		},
		async storefront(request) {
			request.tenantId = await tenantIdOfKey(bearerHash(request));
		},
	};

	app.decorateRequest("user", null);
	app.decorateRequest("restaurant", null);
	app.decorateRequest("tenantId", null);
	app.addHook("onRoute", (route) => {
		route.onRequest = guards[route.config?.access];
		if (!route.onRequest) throw new Error(`${route.method} ${route.url} must say who may call it`);
	});
}

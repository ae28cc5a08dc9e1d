import { Refusal } from "@passbell/domain/refusal.js";
import { hasAdminRights } from "@passbell/domain/roles.js";
import { DAY } from "@passbell/domain/time.js";
import { sha256 } from "../secrets.js";

export const LOGIN_LENGTH = 30 * DAY;

export function adminLoginDisabled() {
	return new Refusal("admin_login_disabled", "Admin login not enabled for this workspace");
}

export function credentialsIn(headers) {
	const [, token = ""] = /^Bearer +(\S+)$/i.exec(headers.authorization ?? "") ?? [];
	return { tokenHash: sha256(token), tenantId: headers["x-tenant-id"] };
}

/**
 * A guard for each `access` in `CALLS`. It takes `{ tokenHash, tenantId }` and the call, and
 * refuses the caller or gives as much as it knows of `{ user, tokenHash, restaurant }`.
 */
export function createGuards({ storage: { accounts }, limits, clock }) {
	async function findLogin({ tokenHash, tenantId }) {
		const now = clock.now();
		const login = await accounts.findLogin({ tokenHash, tenantId }, now);
		if (!login || login.expiresAt <= now) {
			throw new Refusal("unauthenticated", "Your session has ended. Sign in again.");
		}
		// Use extends a login, but only once a day, so that polling stays free of writes.
		const extended = now + LOGIN_LENGTH;
		if (extended - login.expiresAt >= DAY) await accounts.extendLogin(tokenHash, extended);
		return login;
	}

	async function signedIn({ tokenHash }) {
		const { user } = await findLogin({ tokenHash, tenantId: null });
		return { user, tokenHash };
	}

	async function staff(credentials) {
		const { user, restaurant, hasAdminLogin } = await findLogin(credentials);
		if (!restaurant) throw new Refusal("forbidden", "You don’t have access to this restaurant");
		if (!hasAdminLogin) throw adminLoginDisabled();
		return { user, restaurant };
	}

	async function admins(credentials) {
		const caller = await staff(credentials);
		if (hasAdminRights(caller.user.role)) return caller;
		throw new Refusal("forbidden", "Only an admin can do this");
	}

	async function storefront({ tokenHash }, call) {
		const restaurant = await accounts.restaurantWithKey(tokenHash, clock.now());
		if (!restaurant) throw new Refusal("unauthenticated", "This storefront key is not valid");
		await limits.countStorefrontCall(tokenHash, call);
		return { restaurant };
	}

	return { anyone: async () => ({}), signedIn, staff, admins, storefront };
}

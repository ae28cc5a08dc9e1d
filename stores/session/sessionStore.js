import { tenantShape, textOrNull } from "@passbell/domain/api/shapes.js";
import { alwaysWatches, ROLES } from "@passbell/domain/roles.js";
import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createApiClient } from "../../services/api/client.js";
import { createSavedValue } from "../../services/storage/savedValue.js";
import { createSignOutsStore } from "./signOutsStore.js";
import { createTenantList } from "./tenantList.js";

const TOKEN_KEY = "token";
const TENANT_LOST = ["forbidden", "admin_login_disabled"];

const NO_TENANT = { tenantId: null, tenant: null, isWatching: false, lostTenantName: null };
const SIGNED_OUT = {
	...NO_TENANT,
	token: null,
	userId: null,
	email: null,
	role: null,
	canSwitchTenant: false,
};

const connectionShape = v.object({
	apiUrl: v.pipe(v.string(), v.startsWith("https://")),
	userId: textOrNull,
	email: textOrNull,
	role: v.nullable(v.picklist(ROLES)),
	tenantId: textOrNull,
	// Only the chosen one. An operator's whole list can be long, and the picker fetches it anyway.
	tenants: v.array(tenantShape),
	isWatching: v.optional(v.boolean()),
	lostTenantName: v.optional(textOrNull),
	canSwitchTenant: v.boolean(),
	biometricEnabled: v.boolean(),
});

/**
 * Which server this tablet talks to, who is signed in, and for which tenant.
 * - `isWatching`: it takes that tenant's orders: it rings, prints and keeps the storefront open.
 * - `hasExpired`, `lostTenantName`: the server has taken away the login, or only the tenant.
 */
export function createSessionStore({ device, queryClient }) {
	const { secrets, clock, log } = device;
	const savedConnection = createSavedValue(device, "connection", connectionShape);
	const store = createStore(() => ({
		...SIGNED_OUT,
		apiUrl: null,
		biometricEnabled: false,
		hasExpired: false,
	}));

	function clientOf({ apiUrl, token }, tenantId) {
		return createApiClient({ device, apiUrl, token, tenantId, onLoginEnded: () => expire(token) });
	}

	/** The API client of the present login, for any of its tenants. */
	const requestFor = (tenantId) => clientOf(store.getState(), tenantId);

	const tenantList = createTenantList({
		client: queryClient,
		request: (name) => requestFor()(name),
		clock,
	});
	const signOuts = createSignOutsStore({
		signOut: (login) => clientOf(login)("signOut"),
		secrets,
		clock,
		log,
	});

	async function update(change) {
		store.setState(change);
		const { token, hasExpired, tenant, ...connection } = store.getState();
		await savedConnection.save({ ...connection, tenants: tenant ? [tenant] : [] });
	}

	async function forgetLogin({ hasExpired }) {
		tenantList.reset([]);
		await Promise.all([update({ ...SIGNED_OUT, hasExpired }), secrets.removeItem(TOKEN_KEY)]);
	}

	/** The server has ended this token's login. A late reply about an earlier one changes nothing. */
	function expire(token) {
		if (!token || token !== store.getState().token) return;
		forgetLogin({ hasExpired: true }).catch((error) => log.warn("Login not erased", error));
	}

	async function signOut() {
		const { apiUrl, token } = store.getState();
		if (!token) return;
		await Promise.all([signOuts.add({ apiUrl, token }), forgetLogin({ hasExpired: false })]);
	}

	/** Most polls bring no news, and must write nothing. */
	function takeNews(news) {
		if (isEqual({ ...store.getState(), ...news }, store.getState())) return;
		update(news).catch((error) => log.warn("Connection not saved", error));
	}

	/** Behind a proxy that is set up wrongly every call is forbidden, so a refusal alone is no proof. */
	async function leaveTenantIfLost() {
		const { id, name } = store.getState().tenant;
		const { tenants } = await requestFor()("listTenants");
		if (id !== store.getState().tenantId || tenants.some((tenant) => tenant.id === id)) return;
		await update({ ...NO_TENANT, lostTenantName: name });
	}

	return {
		...store,
		expire,
		signOut,
		signOuts,
		requestFor,
		tenantList,

		async restore() {
			const { tenants = [], ...connection } = (await savedConnection.load()) ?? {};
			// The keychain outlives a reinstall, so a token counts only beside the record of its login.
			const token = connection.userId ? await secrets.getItem(TOKEN_KEY) : null;
			const [tenant = null] = tenants;
			// Release 1.0.0 saved no such choice, and watched in every role.
			const { isWatching = tenant !== null } = connection;
			if (token) tenantList.reset(tenants);
			store.setState({ ...connection, ...(token ? { token, tenant, isWatching } : SIGNED_OUT) });
			await signOuts.restore();
		},

		/** Every poll says what the login may do now, or is refused for a tenant that it has lost. */
		followWatch(watch) {
			watch.on("update", ({ user, tenant }) => {
				const isWatching = store.getState().isWatching || alwaysWatches(user.role);
				takeNews({ ...rightsOf(user), tenant, isWatching });
			});
			watch.on("failure", ({ code }) => {
				if (!TENANT_LOST.includes(code)) return;
				leaveTenantIfLost().catch((error) => log.warn("Refused tenant not left", error));
			});
		},

		testApiUrl: (apiUrl) => clientOf({ apiUrl })("checkHealth"),

		async changeApiUrl(apiUrl) {
			if (apiUrl === store.getState().apiUrl) return;
			await signOut();
			await update({ apiUrl, hasExpired: false });
		},

		async signIn({ email, password }) {
			const { apiUrl } = store.getState();
			const login = await clientOf({ apiUrl })("signIn", { body: { email, password } });
			const { token, userId, role, tenants } = login;
			await secrets.setItem(TOKEN_KEY, token);
			// The address was changed while signing in, and this token must not go to the new one.
			if (apiUrl !== store.getState().apiUrl) return secrets.removeItem(TOKEN_KEY);

			const hasOtherTenants = tenants.length > 1;
			tenantList.reset(tenants);
			await update({
				token,
				userId,
				email,
				...rightsOf({ role, hasOtherTenants }),
				...(hasOtherTenants ? NO_TENANT : opening(tenants[0], role)),
				hasExpired: false,
			});
		},

		chooseTenant(tenantId) {
			// With no tenant open, only the picker's report can have heard of a new role.
			const { role } = tenantList.read().report ?? store.getState();
			return update({ role, ...opening(tenantList.find(tenantId), role) });
		},

		/** An operator's choice. It lasts through restarts, until the tablet leaves the tenant. */
		setWatching: (isWatching) => update({ isWatching }),

		setBiometricEnabled: (biometricEnabled) => update({ biometricEnabled }),
	};
}

function rightsOf({ role, hasOtherTenants }) {
	return { role, canSwitchTenant: role === "operator" || hasOtherTenants };
}

function opening(tenant, role) {
	return { tenantId: tenant.id, tenant, isWatching: alwaysWatches(role), lostTenantName: null };
}

import { tenantShape, textOrNull } from "@passbell/domain/api/shapes.js";
import { ROLES } from "@passbell/domain/roles.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createApiClient } from "../services/api/client.js";
import { createQueryClient } from "../services/queryClient.js";
import { createSavedValue } from "../services/storage/savedValue.js";
import { createSignOutsStore } from "./signOutsStore.js";

const TOKEN_KEY = "token";
const TENANTS_KEY = ["tenants"];

const SIGNED_OUT = {
	token: null,
	userId: null,
	email: null,
	role: null,
	tenantId: null,
	tenant: null,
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
	canSwitchTenant: v.boolean(),
	biometricEnabled: v.boolean(),
});

/** Which server this tablet talks to, who is signed in, and for which tenant. */
export function createSessionStore(device) {
	const { secrets, clock, log } = device;
	const savedConnection = createSavedValue(device, "connection", connectionShape);
	const store = createStore(() => ({
		...SIGNED_OUT,
		apiUrl: null,
		biometricEnabled: false,
		hasExpired: false,
	}));

	// For lists that belong to the login. Each workspace has its own, for those of its tenant.
	const queryClient = createQueryClient();

	function clientOf({ apiUrl, token }, tenantId) {
		return createApiClient({ device, apiUrl, token, tenantId, onLoginEnded: () => expire(token) });
	}

	const signOuts = createSignOutsStore({
		signOut: (login) => clientOf(login)("signOut"),
		secrets,
		clock,
		log,
	});
	const fetchTenants = async () => (await clientOf(store.getState())("listTenants")).tenants;
	const findTenant = (tenantId) =>
		queryClient.getQueryData(TENANTS_KEY).find(({ id }) => id === tenantId);

	async function update(change) {
		store.setState(change);
		const { token, hasExpired, tenant, ...connection } = store.getState();
		await savedConnection.save({ ...connection, tenants: tenant ? [tenant] : [] });
	}

	async function forgetLogin({ hasExpired }) {
		queryClient.clear();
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

	return {
		...store,
		expire,
		signOut,
		signOuts,
		fetchTenants,
		queryClient,
		tenantsQuery: { queryKey: TENANTS_KEY, queryFn: fetchTenants },

		async restore() {
			const { tenants, ...connection } = (await savedConnection.load()) ?? {};
			// The keychain outlives a reinstall, so a token counts only beside the record of its login.
			const token = connection.userId ? await secrets.getItem(TOKEN_KEY) : null;
			if (token) queryClient.setQueryData(TENANTS_KEY, tenants);
			const login = token ? { token, tenant: tenants[0] ?? null } : SIGNED_OUT;
			store.setState({ ...connection, ...login });
			await signOuts.restore();
		},

		/** The API client of the present login, for any of its tenants. */
		requestFor: (tenantId) => clientOf(store.getState(), tenantId),
		findTenant,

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

			const tenant = tenants.length === 1 ? tenants[0] : null;
			queryClient.setQueryData(TENANTS_KEY, tenants);
			await update({
				token,
				userId,
				email,
				role,
				tenant,
				tenantId: tenant?.id ?? null,
				canSwitchTenant: role === "operator" || tenants.length > 1,
				hasExpired: false,
			});
		},

		chooseTenant: (tenantId) => update({ tenantId, tenant: findTenant(tenantId) }),

		setBiometricEnabled: (biometricEnabled) => update({ biometricEnabled }),
	};
}

import { ROLES } from "@passbell/domain/roles.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createAccountApi } from "../services/api/accountApi.js";
import { createApiClient } from "../services/api/client.js";
import { textOrNull, tenantShape } from "../services/api/shapes.js";
import { createQueryClient } from "../services/queryClient.js";
import { createSavedValue } from "../services/storage/savedValue.js";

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
	const { secrets, log } = device;
	const savedConnection = createSavedValue(device, "connection", connectionShape);
	const store = createStore(() => ({
		...SIGNED_OUT,
		apiUrl: null,
		biometricEnabled: false,
		hasExpired: false,
	}));

	// For lists that belong to the login. Each workspace has its own, for those of its tenant.
	const queryClient = createQueryClient();

	function accountApi({ apiUrl, token }) {
		const onLoginEnded = () => expire(token);
		return createAccountApi(createApiClient({ device, apiUrl, token, onLoginEnded }));
	}

	const fetchTenants = async () => (await accountApi(store.getState()).fetchTenants()).tenants;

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
		if (!store.getState().token) return;
		// Not awaited: staff must be able to sign out while the server is out of reach.
		accountApi(store.getState())
			.signOut()
			.catch((error) => log.warn("The server was not told of the sign-out", error.message));
		await forgetLogin({ hasExpired: false });
	}

	return {
		...store,
		expire,
		signOut,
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
		},

		testApiUrl: (apiUrl) => accountApi({ apiUrl }).checkHealth(),

		async changeApiUrl(apiUrl) {
			if (apiUrl === store.getState().apiUrl) return;
			await signOut();
			await update({ apiUrl, hasExpired: false });
		},

		async signIn({ email, password }) {
			const { apiUrl } = store.getState();
			const login = await accountApi({ apiUrl }).signIn({ email, password });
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

		chooseTenant(tenantId) {
			const tenant = queryClient.getQueryData(TENANTS_KEY).find(({ id }) => id === tenantId);
			return update({ tenantId, tenant });
		},

		setBiometricEnabled: (biometricEnabled) => update({ biometricEnabled }),
	};
}

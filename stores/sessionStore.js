import { ROLES } from "@passbell/domain/roles.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createAccountApi } from "../services/api/accountApi.js";
import { createApiClient } from "../services/api/client.js";
import { textOrNull, tenantShape } from "../services/api/shapes.js";
import { createSavedValue } from "../services/storage/savedValue.js";

const TOKEN_KEY = "token";

const SIGNED_OUT = {
	token: null,
	userId: null,
	email: null,
	role: null,
	tenantId: null,
	tenants: [],
	canSwitchTenant: false,
};

const connectionShape = v.object({
	apiUrl: v.pipe(v.string(), v.startsWith("https://")),
	userId: textOrNull,
	email: textOrNull,
	role: v.nullable(v.picklist(ROLES)),
	tenantId: textOrNull,
	tenants: v.array(tenantShape),
	canSwitchTenant: v.boolean(),
	biometricEnabled: v.boolean(),
});

export function chosenTenant({ tenants, tenantId }) {
	return tenants.find((tenant) => tenant.id === tenantId);
}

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

	function accountApi({ apiUrl, token }) {
		const onLoginEnded = () => expire(token);
		return createAccountApi(createApiClient({ device, apiUrl, token, onLoginEnded }));
	}

	async function update(change) {
		store.setState(change);
		const { token, hasExpired, ...connection } = store.getState();
		// An operator's whole list can be long, and the picker fetches it anyway.
		const tenants = connection.tenants.filter(({ id }) => id === connection.tenantId);
		await savedConnection.save({ ...connection, tenants });
	}

	async function forgetLogin({ hasExpired }) {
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

		async restore() {
			const connection = await savedConnection.load();
			// The keychain outlives a reinstall, so a token counts only beside the record of its login.
			const token = connection?.userId ? await secrets.getItem(TOKEN_KEY) : null;
			store.setState(token ? { ...connection, token } : { ...connection, ...SIGNED_OUT });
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

			await update({
				token,
				userId,
				email,
				role,
				tenants,
				tenantId: tenants.length === 1 ? tenants[0].id : null,
				canSwitchTenant: role === "operator" || tenants.length > 1,
				hasExpired: false,
			});
		},

		async refreshTenants() {
			const before = store.getState();
			const { tenants } = await accountApi(before).fetchTenants();
			if (before.token === store.getState().token) store.setState({ tenants });
		},

		chooseTenant: (tenantId) => update({ tenantId }),

		setBiometricEnabled: (biometricEnabled) => update({ biometricEnabled }),
	};
}

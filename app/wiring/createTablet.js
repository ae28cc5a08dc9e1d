import { createWritesApi } from "../../services/api/writesApi.js";
import { createQueryClient } from "../../services/queryClient.js";
import { createPreferencesStore } from "../../stores/preferencesStore.js";
import { createCurrentStore } from "../../stores/session/currentStore.js";
import { createSessionStore } from "../../stores/session/sessionStore.js";
import { createWritesStore } from "../../stores/writes/writesStore.js";
import { wireAlerts } from "./alerts.js";
import { openWorkspace } from "./openWorkspace.js";

/**
 * Builds everything but the screens, from the device parts that an entry hands in.
 * It lives outside React, so it works on behind the lock screen and with no UI at all.
 */
export function createTablet(device) {
	const queryClient = createQueryClient();
	const session = createSessionStore({ device, queryClient });
	const preferences = createPreferencesStore(device);
	const writes = createWritesStore({ device, api: createWritesApi(session.requestFor), session });
	const current = createCurrentStore({ session, open: openFor });
	const alerts = wireAlerts({ device, session, preferences, current });
	let starting = null;

	function openFor({ apiUrl, token, role, tenant, isWatching }) {
		return openWorkspace({
			device,
			apiUrl,
			token,
			role,
			initialTenant: tenant,
			isWatching,
			queryClient,
			writes,
			onLoginEnded: () => session.expire(token),
			followWatch: session.followWatch,
		});
	}

	async function restore() {
		await Promise.all([session.restore(), preferences.restore()]);
		await writes.restore();
		await alerts.start();
		current.start();
	}

	return {
		device,
		queryClient,
		session,
		preferences,
		writes,
		current,
		alerts,

		/** Both the screens and a background task call this; it runs once, unless it fails. */
		start() {
			starting ??= restore().catch((error) => {
				starting = null;
				throw error;
			});
			return starting;
		},
	};
}

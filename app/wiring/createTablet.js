import { createStore } from "zustand/vanilla";
import { createWritesApi } from "../../services/api/writesApi.js";
import { createPreferencesStore } from "../../stores/preferencesStore.js";
import { createSessionStore } from "../../stores/sessionStore.js";
import { createWritesStore } from "../../stores/writesStore.js";
import { wireAlerts } from "./alerts.js";
import { openWorkspace } from "./openWorkspace.js";

/**
 * Builds everything but the screens, from the device parts that an entry hands in.
 * It lives outside React, so it works on behind the lock screen and with no UI at all.
 */
export function createTablet(device) {
	const session = createSessionStore(device);
	const preferences = createPreferencesStore(device);
	const writes = createWritesStore({ device, api: createWritesApi(session.requestFor), session });
	const current = createStore(() => ({ isStarted: false, workspace: null }));
	const alerts = wireAlerts({ device, session, preferences, current });
	let starting = null;

	function followSession() {
		const { apiUrl, token, role, tenant } = session.getState();
		const { workspace } = current.getState();
		if (tenant?.id === workspace?.tenantId) return;

		workspace?.close();
		workspace?.eraseCache().catch((error) => device.log.warn("Cache not erased", error));
		const onLoginEnded = () => session.expire(token);
		current.setState({
			workspace: tenant
				? openWorkspace({
						device,
						apiUrl,
						token,
						role,
						initialTenant: tenant,
						writes,
						onLoginEnded,
					})
				: null,
		});
	}

	async function restore() {
		await Promise.all([session.restore(), preferences.restore()]);
		await writes.restore();
		await alerts.start();
		session.subscribe(followSession);
		followSession();
		current.setState({ isStarted: true });
	}

	return {
		device,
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

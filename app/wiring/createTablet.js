import { hasAdminRights } from "@passbell/domain/roles.js";
import { createStore } from "zustand/vanilla";
import { createWritesApi } from "../../services/api/writesApi.js";
import { createQueryClient } from "../../services/queryClient.js";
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
	const queryClient = createQueryClient();
	const session = createSessionStore({ device, queryClient });
	const preferences = createPreferencesStore(device);
	const writes = createWritesStore({ device, api: createWritesApi(session.requestFor), session });
	const current = createStore(() => ({ isStarted: false, workspace: null }));
	const alerts = wireAlerts({ device, session, preferences, current });
	let starting = null;
	// A restored backup ends the logins that it lacks, and may have lost these too. Never saved.
	let ordersAtExpiry = [];

	function followSession() {
		const state = session.getState();
		const { workspace } = current.getState();
		const key = workspaceKey(state);
		if (key === workspace?.key) return;

		if (workspace) leave(workspace, state);
		const next = key ? { ...openFor(state), key } : null;
		next?.rewind.takeEarlierCopies(ordersAtExpiry);
		current.setState({ workspace: next });
	}

	function leave(workspace, { tenantId, hasExpired }) {
		workspace.close();
		if (workspace.tenantId !== tenantId) workspace.eraseCache();
		ordersAtExpiry = hasExpired ? workspace.orders.getState().open : [];
	}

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
		session.subscribe(followSession);
		followSession();
		current.setState({ isStarted: true });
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

/** What a workspace is built for. When that changes, another takes its place. */
function workspaceKey({ tenant, role, isWatching }) {
	return tenant ? [tenant.id, hasAdminRights(role), isWatching].join() : undefined;
}

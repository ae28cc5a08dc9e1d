import { hasAdminRights } from "@passbell/domain/roles.js";
import { createStore } from "zustand/vanilla";

/**
 * `workspace` is the one that the session calls for, or null while it has no tenant.
 * @param options.open builds a workspace from the session's state
 */
export function createCurrentStore({ session, open }) {
	const store = createStore(() => ({ isStarted: false, workspace: null }));
	// A restored backup ends the logins that it lacks, and may have lost these too. Never saved.
	let ordersAtExpiry = [];

	function followSession() {
		const state = session.getState();
		const { workspace } = store.getState();
		const key = workspaceKey(state);
		if (key === workspace?.key) return;

		if (workspace) leave(workspace, state);
		const next = key ? { ...open(state), key } : null;
		next?.rewind.takeEarlierCopies(ordersAtExpiry);
		store.setState({ workspace: next });
	}

	function leave(workspace, { tenantId, hasExpired }) {
		workspace.close();
		if (workspace.tenantId !== tenantId) workspace.eraseCache();
		ordersAtExpiry = hasExpired ? workspace.orders.getState().open : [];
	}

	return {
		...store,

		start() {
			session.subscribe(followSession);
			followSession();
			store.setState({ isStarted: true });
		},
	};
}

/** What a workspace is built for. When that changes, another takes its place. */
function workspaceKey({ tenant, role, isWatching }) {
	return tenant ? [tenant.id, hasAdminRights(role), isWatching].join() : undefined;
}

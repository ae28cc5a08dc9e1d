/** Pause and busy mode. Both are fields of the tenant, so they have no store of their own. */
export function createOrderingActions({ api, tenant }) {
	return {
		pause: (minutes) => api.pause(minutes).then(tenant.receive),
		resume: () => api.resume().then(tenant.receive),
		startBusy: (spell) => api.startBusy(spell).then(tenant.receive),
		endBusy: () => api.endBusy().then(tenant.receive),
	};
}

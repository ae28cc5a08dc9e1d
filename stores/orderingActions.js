/** Pause and busy mode. Both are fields of the tenant, so they have no store of their own. */
export function createOrderingActions({ api, tenant, watch }) {
	function show(changedTenant) {
		tenant.receive(changedTenant);
		// A tenant has no version, so a poll sent before this write must not be heard after it.
		watch.catchUp();
	}

	return {
		pause: (minutes) => api.pause(minutes).then(show),
		resume: () => api.resume().then(show),
		startBusy: (spell) => api.startBusy(spell).then(show),
		endBusy: () => api.endBusy().then(show),
	};
}

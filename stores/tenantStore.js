import { tenantShape } from "@passbell/domain/api/shapes.js";
import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";

export const TENANT_CACHE = {
	shape: v.object({ tenant: tenantShape }),
	toSaved: (state) => state,
};

/** The restaurant with its pause, busy spell and workflow, as every poll reports them. */
export function createTenantStore({ watch, initialTenant }) {
	const store = createStore(() => ({ tenant: initialTenant }));

	function show(tenant) {
		if (!isEqual(tenant, store.getState().tenant)) store.setState({ tenant });
	}

	watch.on("update", (update) => show(update.tenant));

	return {
		...store,

		/** Shows the result of this tablet's own write. */
		receive(tenant) {
			show(tenant);
			// A tenant has no version, so a poll sent before this write must not be heard after it.
			watch.askAgain();
		},
	};
}

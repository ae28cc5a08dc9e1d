import { pauseOrdering, resumeOrdering, setBusy } from "@passbell/domain/ordering.js";

export const tenantHandlers = {
	pause: changingTenant(pauseOrdering),
	resume: changingTenant(resumeOrdering),
	setBusy: changingTenant(setBusy),
};

function changingTenant(change) {
	return ({ body }, { stored, tenant, now }) =>
		stored.tenant.savePauseAndBusy(change(tenant, body, now));
}

// Logs hold no secret and no customer data. So they name a call by its route, never by its URL
// (a history search has a name in it), and take only chosen fields of an error (PostgreSQL's
// `detail` quotes whole rows).

export function logFailure(log, error, message) {
	const { code, stack } = error.cause ?? error;
	log.error({ failure: { code, stack } }, message);
}

/** Successful reads are left out: every tablet makes one every 3 seconds. */
export async function logCall(request, reply) {
	const { method, routeOptions, caller } = request;
	const status = reply.statusCode;
	if (method === "GET" && status < 400) return;
	const tenantId = caller?.restaurant?.tenant.id ?? null;
	const ms = Math.round(reply.elapsedTime);
	request.log.info({ method, route: routeOptions.url, status, tenantId, ms }, "Call answered");
}

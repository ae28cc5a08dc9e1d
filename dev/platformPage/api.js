import { relayPath } from "../preview/relayPath.js";

/** The two clients that a platform runs for a restaurant. A refusal rejects as an error. */
export async function connect({ apiUrl, logins }, restaurant) {
	const { token } = await createClient(apiUrl).post("/sign-in", logins.operator);
	return {
		storefront: createClient(apiUrl, { Authorization: `Bearer ${restaurant.storefrontKey}` }),
		webAdmin: createClient(apiUrl, {
			Authorization: `Bearer ${token}`,
			"X-Tenant-Id": restaurant.id,
		}),
	};
}

function createClient(apiUrl, credentials) {
	const sending = (method) => async (path, body) => {
		const response = await fetch(relayPath(apiUrl) + path, {
			method,
			headers: {
				...credentials,
				"Content-Type": "application/json",
				"Idempotency-Key": crypto.randomUUID(),
			},
			body: JSON.stringify(body),
		});
		if (response.status >= 500) throw new Error("The server is unavailable");
		const reply = await response.json();
		if (!response.ok) throw Object.assign(new Error(), reply.error);
		return reply;
	};
	return {
		get: sending("GET"),
		post: sending("POST"),
		put: sending("PUT"),
		patch: sending("PATCH"),
	};
}

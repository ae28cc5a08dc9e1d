/** The calls that belong to no tenant. */
export function createAccountApi(request) {
	return {
		checkHealth: () => request("checkHealth"),

		/** @param {{email: string, password: string}} body */
		signIn: (body) => request("signIn", { body }),
		signOut: () => request("signOut"),
		fetchTenants: () => request("listTenants"),
	};
}

import { userInfo } from "node:os";
import pg from "pg";

/** Options for a `pg` client or pool. */
export function connectionTo(databaseUrl) {
	const options = { connectionString: databaseUrl, fallback_application_name: "passbell" };
	// With no user in the URL, psql takes the system account. pg looks only at $USER, often unset.
	if (!new pg.Client(options).user) pg.defaults.user = userInfo().username;
	return options;
}

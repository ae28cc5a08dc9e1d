import { userInfo } from "node:os";
import { SECOND } from "@passbell/domain/time.js";
import pg from "pg";

const CONNECT_TIMEOUT = 10 * SECOND;

/** Options for a `pg` client or pool. */
export function connectionTo(databaseUrl) {
	const options = { connectionString: databaseUrl, fallback_application_name: "passbell" };
	// With no user in the URL, psql takes the system account. pg looks only at $USER, often unset.
	if (!new pg.Client(options).user) pg.defaults.user = userInfo().username;
	return options;
}

/** Hands `work` a `pg` client of its own, outside the pool and its time limits. */
export async function withConnection(databaseUrl, work) {
	const client = new pg.Client({
		...connectionTo(databaseUrl),
		connectionTimeoutMillis: CONNECT_TIMEOUT,
	});
	// Unheard, this event would end the process. The query under way fails by itself.
	client.on("error", () => {});
	try {
		await client.connect();
		return await work(client);
	} catch (error) {
		throw lacksPassword(error) ? passwordWanted(client.user) : error;
	} finally {
		// pg leaves the socket of a failed login open, which would keep the process from exiting.
		await client.end();
	}
}

/** pg gives this error no code. */
function lacksPassword(error) {
	return error.message.includes("client password must be");
}

function passwordWanted(user) {
	return new Error(
		`PostgreSQL wants a password for the user "${user}". Set PGPASSWORD, or put it in the ` +
			"address, percent-encoded: postgres://USER:PASSWORD@HOST/DATABASE",
	);
}

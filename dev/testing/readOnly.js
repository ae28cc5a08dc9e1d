import { withConnection } from "../../server/database/connection.js";

/** It applies to the connections that are opened from now on. */
export function setReadOnly(database, isOn) {
	const change = `ALTER DATABASE ${database.name} SET default_transaction_read_only = ${isOn}`;
	return withConnection(database.url, (client) =>
		client.query(`BEGIN READ WRITE; ${change}; COMMIT`),
	);
}

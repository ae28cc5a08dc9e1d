// What a starting process makes sure of. Each of these faults would otherwise show during service.
import { withConnection } from "./connection.js";

// SQL_ASCII converts nothing, so it gives back whatever UTF-8 it was given.
const ENCODINGS = ["UTF8", "SQL_ASCII"];

export function checkDatabase(databaseUrl) {
	return withConnection(databaseUrl, async (client) => {
		await checkEncoding(client);
		await withConnection(databaseUrl, (otherClient) => checkOwnSessions(client, otherClient));
	});
}

async function checkEncoding(client) {
	const encoding = await valueOf(client, "SHOW server_encoding");
	if (ENCODINGS.includes(encoding)) return;
	throw new Error(
		`The database's encoding is ${encoding}, which can't hold every name. Use one made by ` +
			'"createdb --encoding=UTF8 --locale=C --template=template0 NAME", and move any data ' +
			"there with pg_dump and pg_restore",
	);
}

/** A transaction pooler moves a client between sessions, or gives two clients the same one. */
export async function checkOwnSessions(client, otherClient) {
	const sessionOf = (asker) => valueOf(asker, "SELECT pg_backend_pid()");
	const session = await sessionOf(client);
	const isKept = (await sessionOf(client)) === session;
	const isShared = (await sessionOf(otherClient)) === session;
	if (isKept && !isShared) return;
	throw new Error(
		"DATABASE_URL leads to a pooler that shares sessions, which breaks LISTEN and prepared " +
			'statements. Set "pool_mode = session" in PgBouncer, or connect straight to PostgreSQL',
	);
}

async function valueOf(client, text) {
	const { rows } = await client.query({ text, rowMode: "array" });
	return rows[0][0];
}

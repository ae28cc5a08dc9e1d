import { randomBytes } from "node:crypto";
import pg from "pg";
import { withConnection } from "../server/database/connection.js";

const LOCAL_POSTGRES_URL = "postgres://127.0.0.1:5432/postgres";

/** Creates the database unless it exists, and returns its address. */
export async function createDatabase(name, { encoding } = {}) {
	const options = encoding
		? `TEMPLATE template0 LOCALE 'C' ENCODING ${pg.escapeLiteral(encoding)}`
		: "";
	await withPostgres(async (client) => {
		const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
		if (rowCount === 0)
			await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} ${options}`);
	});
	const url = new URL(postgresUrl());
	url.pathname = `/${name}`;
	return url.href;
}

export async function dropDatabase(name) {
	await withPostgres((client) =>
		client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
	);
}

/** @returns {Promise<{ name: string, url: string, drop: () => Promise<void> }>} */
export async function createThrowAwayDatabase(options) {
	const name = `passbell_tmp_${randomBytes(6).toString("hex")}`;
	return { name, url: await createDatabase(name, options), drop: () => dropDatabase(name) };
}

function postgresUrl() {
	return process.env.DEV_POSTGRES_URL || LOCAL_POSTGRES_URL;
}

function withPostgres(work) {
	return withConnection(postgresUrl(), work).catch((error) => {
		throw new Error(
			`Can't use PostgreSQL at ${new URL(postgresUrl()).host}: ${error.message || error.code}\n` +
				"Install and start PostgreSQL, or set DEV_POSTGRES_URL to a server where you may create " +
				"databases, such as postgres://user:password@localhost:5432/postgres",
		);
	});
}

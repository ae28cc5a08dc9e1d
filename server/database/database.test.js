import { once } from "node:events";
import { createServer } from "node:net";
import { createThrowAwayDatabase } from "../../dev/database.js";
import { checkOwnSessions } from "./checks.js";
import { withConnection } from "./connection.js";
import { migrate } from "./migrate.js";
import { openDatabase } from "./pool.js";

const cleanUps = [];

afterEach(async () => {
	for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function aDatabaseUrl(options) {
	const { url, drop } = await createThrowAwayDatabase(options);
	cleanUps.push(drop);
	return url;
}

function aPool(url) {
	const db = openDatabase(url);
	cleanUps.push(db.close);
	return db;
}

/** Takes one connection, and answers each message with the next of `replies`. */
async function aScriptedPostgres(replies) {
	const listener = createServer((socket) => {
		socket.on("data", () => replies.length > 0 && socket.write(replies.shift()));
	});
	await once(listener.listen(0, "127.0.0.1"), "listening");
	cleanUps.push(() => listener.close());
	return {
		url: `postgres://ana@127.0.0.1:${listener.address().port}/passbell`,
		connection: once(listener, "connection").then(([socket]) => socket),
	};
}

describe("when PostgreSQL wants a password and none is set", () => {
	// AuthenticationSASL and AuthenticationSASLContinue: type, length, step and content.
	const scramRequests = () => ["R\0\0\0\x17\0\0\0\x0aSCRAM-SHA-256\0\0", "R\0\0\0\x08\0\0\0\x0b"];

	beforeEach(() => {
		cleanUps.push(jest.replaceProperty(process, "env", {}).restore);
	});

	test("start-up says where to put one", async () => {
		const { url } = await aScriptedPostgres(scramRequests());

		await expect(migrate(url)).rejects.toThrow('a password for the user "ana". Set PGPASSWORD');
	});

	test("start-up hangs up, so that the process can exit", async () => {
		const { url, connection } = await aScriptedPostgres(scramRequests());

		await expect(migrate(url)).rejects.toThrow();

		expect(await connection).toHaveProperty("readableEnded", true);
	});
});

test("a time limit that is set on the database does not cut a migration short", async () => {
	const url = await aDatabaseUrl();
	await migrate(url);

	const migrating = withConnection(url, async (client) => {
		await client.query(`ALTER DATABASE ${client.database} SET statement_timeout = '2s'`);
		await client.query("BEGIN; LOCK TABLE migrations");
		const [applied] = await Promise.all([migrate(url), client.query("SELECT pg_sleep(3); COMMIT")]);
		return applied;
	});

	await expect(migrating).resolves.toEqual([]);
});

describe("the database's encoding", () => {
	test("LATIN1 is refused at start-up, with the command that makes a UTF8 one", async () => {
		const url = await aDatabaseUrl({ encoding: "LATIN1" });

		await expect(migrate(url)).rejects.toThrow(/encoding is LATIN1.+createdb --encoding=UTF8/);
	});

	test("SQL_ASCII is taken, as it keeps any name", async () => {
		const url = await aDatabaseUrl({ encoding: "SQL_ASCII" });
		const document = { name: "O’Brien 🍕" };

		await migrate(url);

		const rows = await aPool(url).query("SELECT $1::jsonb AS document", [document]);
		expect(rows).toEqual([{ document }]);
	});
});

describe("for a pooler's sake", () => {
	test("the pool sends only start-up parameters that stock PgBouncer takes", async () => {
		const { url, connection } = await aScriptedPostgres([]);

		const query = aPool(url).query("SELECT 1");
		const socket = await connection;
		const [startUp] = await once(socket, "data");
		socket.destroy();

		await expect(query).rejects.toThrow();
		// After its length and version, the message has names and values by turns.
		const words = startUp.subarray(8).toString().split("\0");
		const names = words.filter((word, position) => word && position % 2 === 0);
		expect(names).toEqual(["user", "database", "application_name", "client_encoding"]);
	});

	test.each([
		["statement_timeout", "4s"],
		["idle_in_transaction_session_timeout", "1500ms"],
	])("the pool sets %s once it has connected", async (setting, value) => {
		const db = aPool(await aDatabaseUrl());

		expect(await db.query(`SHOW ${setting}`)).toEqual([{ [setting]: value }]);
	});

	test.each([
		["two clients are given one session", [1, 1], [1]],
		["a client is moved between sessions", [1, 2], [3]],
	])("start-up asks for session mode when %s", async (_fault, sessions, otherSessions) => {
		const clientOn = (ids) => ({ query: async () => ({ rows: [[ids.shift()]] }) });

		await expect(checkOwnSessions(clientOn(sessions), clientOn(otherSessions))).rejects.toThrow(
			'Set "pool_mode = session"',
		);
	});
});

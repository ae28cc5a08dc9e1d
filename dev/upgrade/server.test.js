// Release 1.0.0 wrote format1/, and restaurants hold data like it. So when a test in this folder
// fails, mend the code or add a migration, and leave those files as they are.
import callsAfter from "./format1/callsAfter.json";
import platform from "./format1/platform.json";
import { startUpgradedServer } from "./upgradedServer.js";

// What stands in a recorded reply for a new id, a message or an opaque value.
const WILDCARDS = new Map([
	["<any text>", expect.any(String)],
	["<any number>", expect.any(Number)],
]);

function withWildcards(reply) {
	return JSON.parse(JSON.stringify(reply), (_key, value) => WILDCARDS.get(value) ?? value);
}

let server;

beforeAll(async () => {
	server = await startUpgradedServer();
});

afterAll(() => server.stop());

test("a cursor from before the upgrade is refused in the way that makes a tablet load afresh", async () => {
	const request = { caller: "admin", method: "GET", url: `/orders?since=${platform.cursor}` };

	const { reply } = await server.send(request);

	expect(reply).toMatchObject({
		error: { code: "invalid", fields: { since: expect.any(String) } },
	});
});

test("a 1.0.0 process that is left running can't read a tenant, which each of its calls begins with", async () => {
	const itsColumns = "id, name, timezone, currency, locale, paused, paused_until, workflow";

	await expect(server.query(`SELECT ${itsColumns} FROM tenants`)).rejects.toThrow("does not exist");
});

describe("after the upgrade, a reply holds all that 1.0.0 gave", () => {
	const answers = new Map();

	// Each call builds on those before it, so all are made before any is judged.
	beforeAll(async () => {
		for (const { title, request } of callsAfter) answers.set(title, await server.send(request));
	});

	test.each(callsAfter)("$title", ({ title, status, reply }) => {
		expect(answers.get(title)).toMatchObject({ status, reply: withWildcards(reply) });
	});
});

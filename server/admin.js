import { parseArgs } from "node:util";
import { COMMANDS } from "./admin/commands.js";
import { readPassword } from "./admin/password.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { databaseUrlFrom } from "./environment.js";

const USAGE = [
	"Usage: npm run --silent admin -- COMMAND",
	...COMMANDS.map(({ name, usage }) => `  ${name} ${usage}`),
].join("\n");

try {
	const [name, ...args] = process.argv.slice(2);
	console.log(name === "--help" ? USAGE : JSON.stringify(await runCommand(name, args)));
} catch (error) {
	console.error(error.message || error.code);
	process.exitCode = 1;
}

async function runCommand(name, args) {
	const command = COMMANDS.find((candidate) => candidate.name === name);
	if (!command) throw new Error(USAGE);
	const { options, allowPositionals, readsPassword, run } = command;
	const { values, positionals } = parseArgs({ args, options, allowPositionals });
	const databaseUrl = databaseUrlFrom(process.env);
	const password = readsPassword ? await readPassword() : undefined;

	// The first tenant may be added before the server has ever run.
	await migrate(databaseUrl);
	const db = openDatabase(databaseUrl);
	try {
		return await run(db, { ...values, positionals, password });
	} finally {
		await db.close();
	}
}

// `npm run soak`: a busy restaurant under faults, then checks of its records.
import { randomInt } from "node:crypto";
import { mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { serialize } from "node:v8";
import { createCleanUps } from "../cleanUps.js";
import { runChecks } from "./checks/index.js";
import { runService } from "./service.js";
import { startVenue } from "./venue.js";
import { hasPassed, verdict } from "./verdict.js";

const FLAGS = {
	orders: { type: "string", default: "5000" },
	pace: { type: "string", default: "10" },
	seed: { type: "string", default: String(randomInt(1_000_000)) },
};

const cleanUps = createCleanUps();
let isStopping = false;

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop(1));
// Whatever breaks, the database and the child processes must not be left behind.
process.on("uncaughtException", (error) => {
	if (!isStopping) console.error(error);
	stop(1);
});

const { orders, pace, seed } = parseArgs({ options: FLAGS }).values;
for (const [flag, value] of Object.entries({ orders, pace })) {
	if (/^[1-9]\d*$/.test(value)) continue;
	console.error(`--${flag} takes a whole number such as ${FLAGS[flag].default}, not "${value}"`);
	process.exit(1);
}

console.log(`npm run soak -- --orders ${orders} --pace ${pace} --seed ${seed}`);
const venue = await startVenue({ seed, cleanUps });
const records = await runService(venue, {
	orderCount: Number(orders),
	ordersASecond: Number(pace),
	seed,
});
const results = runChecks(records);
console.log(verdict(records, results));
const hasFailed = !results.every(hasPassed);
if (hasFailed) console.log(`\nThe records are in ${await keep(records)}`);
await stop(hasFailed ? 1 : 0);

/** A run can't be repeated exactly. `deserialize`, from node:v8, reads the file. */
async function keep(records) {
	const file = path.join(await mkdtemp(path.join(tmpdir(), "passbell-soak-")), "records.v8");
	await writeFile(file, serialize(records));
	return file;
}

async function stop(exitCode) {
	if (isStopping) return;
	isStopping = true;
	await cleanUps.run().catch(console.error);
	process.exit(exitCode);
}

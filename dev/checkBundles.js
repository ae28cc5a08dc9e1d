// `npm run bundles`: builds what ships to tablets, and checks what went into it.
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PROJECT_FOLDER } from "./folders.js";
import { runExport } from "./preview/expo.js";

const PLATFORMS = ["android", "ios"];

// A source map names each file by its path from the project's folder.
const REAL_DEVICE = "/device/index.js";
const NEVER_SHIPPED = /^\/(dev|server)\//;

// The Hermes compiler isn't published for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

const output = await mkdtemp(path.join(tmpdir(), "passbell-bundles-"));
try {
	await runExport(PROJECT_FOLDER, output, [
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
		...(hasHermesCompiler ? [] : ["--no-bytecode"]),
		"--source-maps",
	]);
	for (const platform of PLATFORMS) check(platform, await sourcesOf(platform));
} finally {
	await rm(output, { recursive: true, force: true });
}

async function sourcesOf(platform) {
	const folder = path.join(output, "_expo/static/js", platform);
	const map = (await readdir(folder)).find((name) => name.endsWith(".map"));
	return JSON.parse(await readFile(path.join(folder, map), "utf8")).sources;
}

function check(platform, sources) {
	const faults = sources.filter((file) => NEVER_SHIPPED.test(file)).map((file) => `holds ${file}`);
	if (!sources.includes(REAL_DEVICE)) faults.push(`lacks ${REAL_DEVICE}`);

	if (faults.length === 0) {
		console.log(`${platform}: ${sources.length} files, with device/ and none from dev/ or server/`);
	} else {
		for (const fault of faults) console.error(`${platform}: the bundle ${fault}`);
		process.exitCode = 1;
	}
}

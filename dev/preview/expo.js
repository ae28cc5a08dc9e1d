import { execFile, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { DEV_FOLDER } from "../folders.js";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Left to itself, Expo calls its own servers and looks around the local network.
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs `expo export` quietly. A failure's message holds what Expo printed. */
export async function runExport(project, outputFolder, flags) {
	await promisify(execFile)(
		process.execPath,
		[CLI, "export", "--output-dir", outputFolder, ...flags],
		{ cwd: project, env: { ...process.env, ...OFFLINE, NODE_ENV: "production" } },
	);
}

export function exportPreview(outputFolder) {
	return runExport(DEV_FOLDER, outputFolder, ["--platform", "web", "--no-minify"]);
}

/** Without --localhost, Metro listens on every network interface. */
export function spawnMetro(port) {
	return spawn(process.execPath, [CLI, "start", DEV_FOLDER, "--localhost", "--port", port], {
		env: { ...process.env, ...OFFLINE },
		stdio: ["ignore", "ignore", "inherit"],
	});
}

import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import plist from "@expo/plist";
import { XML } from "expo/config-plugins.js";
import { PROJECT_FOLDER } from "../folders.js";

const SOURCES = ["app.json", "package.json", "assets", "plugins"];

/** Runs `expo prebuild` on a temporary copy before a file's tests. It needs no native SDK. */
export function setUpNativeProjects() {
	let folder;
	const inRoot = (file) => path.join(PROJECT_FOLDER, file);
	const inCopy = (file) => path.join(folder, file);
	const readText = (file) => readFile(inCopy(file), "utf8");

	beforeAll(async () => {
		folder = await mkdtemp(path.join(tmpdir(), "passbell-prebuild-"));
		for (const source of SOURCES) await cp(inRoot(source), inCopy(source), { recursive: true });
		await symlink(inRoot("node_modules"), inCopy("node_modules"));
		await promisify(execFile)(
			process.execPath,
			[inRoot("node_modules/expo/bin/cli"), "prebuild", "--no-install"],
			{ cwd: folder, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
		);
	}, 120_000);

	afterAll(() => rm(folder, { recursive: true, force: true }));

	return {
		readText,
		list: (subfolder) => readdir(inCopy(subfolder)),
		readXml: (file) => XML.readXMLAsync({ path: inCopy(file) }),
		readPlist: async (file) => plist.parse(await readText(file)),
	};
}

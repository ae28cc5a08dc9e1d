import fs from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

/**
 * AsyncStorage's calls on a folder. As on a tablet, they run later, in order, and a write is whole
 * or absent. So a crash loses the writes that were still waiting.
 */
export function openFileStorage(folder) {
	const unfinishedFile = `${folder}.unfinished`;
	const fileOf = (key) => path.join(folder, encodeURIComponent(key));
	const later = (work) => setImmediate().then(work);

	function read(key) {
		return fs.existsSync(fileOf(key)) ? fs.readFileSync(fileOf(key), "utf8") : null;
	}

	function write(key, value) {
		fs.writeFileSync(unfinishedFile, value);
		fs.renameSync(unfinishedFile, fileOf(key));
	}

	fs.mkdirSync(folder, { recursive: true });
	return {
		getAllKeys: () => later(() => fs.readdirSync(folder).map(decodeURIComponent)),
		getItem: (key) => later(() => read(key)),
		setItem: (key, value) => later(() => write(key, value)),
		removeItem: (key) => later(() => fs.rmSync(fileOf(key), { force: true })),
	};
}

import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import pLimit from "p-limit";

/**
 * AsyncStorage's calls on a folder. As on a tablet, they run in turn and a write is whole or
 * absent, so a crash loses the writes that were still waiting.
 */
export async function openFileStorage(folder) {
	const inTurn = pLimit(1);
	const unfinishedFile = `${folder}.unfinished`;
	const fileOf = (key) => path.join(folder, encodeURIComponent(key));
	const listKeys = async () => (await readdir(folder)).map(decodeURIComponent);

	async function read(key) {
		return (await listKeys()).includes(key) ? readFile(fileOf(key), "utf8") : null;
	}

	async function write(key, value) {
		await writeFile(unfinishedFile, value);
		await rename(unfinishedFile, fileOf(key));
	}

	await mkdir(folder, { recursive: true });
	return {
		getAllKeys: () => inTurn(listKeys),
		getItem: (key) => inTurn(read, key),
		setItem: (key, value) => inTurn(write, key, value),
		removeItem: (key) => inTurn(rm, fileOf(key), { force: true }),
	};
}

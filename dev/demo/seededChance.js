import { hash } from "node:crypto";
import { createChance } from "./chance.js";

/** The same seed always gives the same draws. */
export function seededChance(seed) {
	let draws = 0;
	return createChance(() => hash("sha1", `${seed} ${draws++}`, "buffer").readUInt32BE() / 2 ** 32);
}

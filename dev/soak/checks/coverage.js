import { FULL_LENGTH } from "../faults.js";

/** A shorter run may miss some of these by chance, so there they are only counted. */
export function withCoverageChecked(result, { runLength }) {
	if (runLength < FULL_LENGTH) return result;
	const unmet = Object.keys(result.met).filter((what) => result.met[what] === 0);
	const problems = [...result.problems, ...unmet.map((what) => `The run met no "${what}"`)];
	return { ...result, problems };
}

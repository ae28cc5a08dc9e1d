export const FULL_RUN = 5000;

/** A shorter run may miss some of these by chance, so there they are only counted. */
export function withCoverageChecked(result, { receipts }) {
	if (receipts.length < FULL_RUN) return result;
	const unmet = Object.keys(result.met).filter((what) => result.met[what] === 0);
	const problems = [...result.problems, ...unmet.map((what) => `The run met no "${what}"`)];
	return { ...result, problems };
}

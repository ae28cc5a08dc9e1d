/** Collects the ways to stop things as they start, to stop them in the opposite order. */
export function createCleanUps() {
	const cleanUps = [];

	async function run() {
		if (cleanUps.length === 0) return;
		try {
			await cleanUps.pop()();
		} finally {
			await run();
		}
	}

	return { add: (cleanUp) => cleanUps.push(cleanUp), run };
}

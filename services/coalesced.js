/** Wraps an async task so that a burst of calls costs one more run, after the one under way. */
export function coalesced(task) {
	let isRunning = false;
	let isWanted = false;

	return async function run() {
		isWanted = true;
		if (isRunning) return;
		isRunning = true;
		try {
			while (isWanted) {
				isWanted = false;
				await task();
			}
		} finally {
			isRunning = false;
		}
	};
}

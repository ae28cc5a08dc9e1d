/** What a workspace waits for before it starts, and what it undoes when it closes. */
export function createLifetime({ log }) {
	const reads = [];
	const cleanUps = [];
	let isClosed = false;

	return {
		/** Holds back the start until something has been read from storage. */
		beforeStart: (read) => reads.push(read),
		onClose: (cleanUp) => cleanUps.push(cleanUp),

		async start(begin) {
			// Orders must arrive whatever else could not be read.
			for (const { status, reason } of await Promise.allSettled(reads)) {
				if (status === "rejected") log.warn("Saved data not read", reason);
			}
			if (!isClosed) begin();
		},

		close() {
			isClosed = true;
			cleanUps.forEach((cleanUp) => cleanUp());
		},
	};
}

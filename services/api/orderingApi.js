/** Pause and busy mode. Each call resolves to the changed tenant. */
export function createOrderingApi(request) {
	return {
		/** @param {number | null} minutes null pauses until someone resumes */
		pause: (minutes) => request("pause", { body: { minutes } }),
		resume: () => request("resume"),

		/** @param {{extraMinutes: number, minutes: number}} spell */
		startBusy: (spell) => request("setBusy", { body: spell }),
		endBusy: () => request("setBusy", { body: { extraMinutes: 0 } }),
	};
}

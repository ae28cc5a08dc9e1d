/** Pause and busy mode. Both are fields of the tenant, so they have no store of their own. */
export function createOrderingActions({ write, tenant }) {
	const send = (intent) => write(intent).then(tenant.receive);
	const setPause = (name, body) => send({ name, call: "pause", subjectId: "pause", body });
	const setBusy = (name, body) => send({ name, call: "setBusy", subjectId: "busy", body });

	return {
		/** @param {number | null} minutes null pauses until someone resumes */
		pause: (minutes) => setPause("Pause ordering", { minutes }),
		extendPause: (minutes) =>
			setPause(`Extend the pause by ${minutes} min`, { minutes, extend: true }),
		resume: () => send({ name: "Resume ordering", call: "resume", subjectId: "pause" }),

		/** @param {{extraMinutes: number, minutes?: number}} spell without minutes, it keeps its end */
		startBusy: (spell) => setBusy(`Set busy mode to +${spell.extraMinutes} min`, spell),
		endBusy: () => setBusy("End busy mode", { extraMinutes: 0 }),
	};
}

/** Pause and busy mode. Both are fields of the tenant, so they have no store of their own. */
export function createOrderingActions({ write, tenant }) {
	const send = (intent) => write(intent).then(tenant.receive);
	const setBusy = (name, body) => send({ name, call: "setBusy", subjectId: "busy", body });

	return {
		/** @param {number | null} minutes null pauses until someone resumes */
		pause: (minutes) =>
			send({ name: "Pause ordering", call: "pause", subjectId: "pause", body: { minutes } }),
		resume: () => send({ name: "Resume ordering", call: "resume", subjectId: "pause" }),

		/** @param {{extraMinutes: number, minutes: number}} spell */
		startBusy: (spell) => setBusy(`Set busy mode to +${spell.extraMinutes} min`, spell),
		endBusy: () => setBusy("End busy mode", { extraMinutes: 0 }),
	};
}

import { tenantShape } from "./shapes.js";

/** Pause and busy mode. Each call resolves to the changed tenant. */
export function createOrderingApi(request) {
	const post = (url, data) => request({ method: "post", url, data, shape: tenantShape });

	return {
		/** @param {number | null} minutes null pauses until someone resumes */
		pause: (minutes) => post("/pause", { minutes }),
		resume: () => post("/resume", {}),

		/** @param {{extraMinutes: number, minutes: number}} spell */
		startBusy: (spell) => post("/busy", spell),
		endBusy: () => post("/busy", { extraMinutes: 0 }),
	};
}

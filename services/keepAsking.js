import { SECOND } from "@passbell/domain/time.js";
import { NoReply } from "./api/client.js";

export const ASK_INTERVAL = 3 * SECOND;

/**
 * Repeats a call that is safe to repeat, and resolves to its first answer, however long that takes.
 * It does not wait for a stalled attempt, so recovery never takes a whole timeout.
 */
export function keepAsking({ ask, canAsk = () => true, clock, log }) {
	return new Promise((resolve) => {
		const stop = clock.every(ASK_INTERVAL, attempt);

		async function attempt() {
			if (!canAsk()) return;
			try {
				resolve(await ask());
				stop();
			} catch (error) {
				if (!(error instanceof NoReply)) log.warn("Refused, and to be asked again", error);
			}
		}

		attempt();
	});
}

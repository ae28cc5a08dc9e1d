import pLimit from "p-limit";

/**
 * Returns `inTurn(call)`, which makes calls to the system one after another, so that taking
 * something down never overtakes putting it up. A call that fails does not hold back the next.
 */
export function createInTurn({ log }) {
	const oneAtATime = pLimit(1);
	return (call) => oneAtATime(call).catch((error) => log.warn("An alert call failed", error));
}

import { SECOND } from "@passbell/domain/time.js";
import { createSweeper } from "../../server/deadlines/timer.js";

/**
 * The server's timer on a test's clock. It sleeps until the next deadline, so that a test can pass
 * a month at no cost. Call the function that it returns after each change.
 */
export function createSleepingTimer({ storage, nextDeadline, changeTenant, clock }) {
	const { sweep } = createSweeper({ storage, changeTenant, clock, log: console });
	let cancel;

	function wake() {
		sweep();
		cancel = clock.after(SECOND, reset);
	}

	function reset() {
		cancel?.();
		const wait = nextDeadline() - clock.now();
		if (wait < Infinity) cancel = clock.after(Math.max(0, wait), wake);
	}

	return reset;
}

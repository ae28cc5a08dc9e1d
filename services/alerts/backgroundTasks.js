import { SECOND } from "@passbell/domain/time.js";
import { wait } from "../wait.js";

// The system freezes the app as soon as the task ends. This is time for a sleeping radio to wake,
// for the watch to poll, and for what it finds to be announced, printed and saved.
const BACKSTOP_LENGTH = 20 * SECOND;

/** What the system runs with no screen: the backstop, and a service that it has restarted. */
export function createBackgroundTasks({ clock, current, startTablet }) {
	let restartedWatch = null;

	function untilOffDuty() {
		return new Promise((resolve) => {
			if (!current.getState().workspace?.isWatching) resolve();
			else current.subscribe(({ workspace }) => workspace?.isWatching || resolve());
		});
	}

	return {
		async onBackstop() {
			await startTablet();
			await wait(clock, BACKSTOP_LENGTH);
			// With no screen open, Expo ends all JavaScript after this task, a restarted service's too.
			await restartedWatch;
		},

		async onServiceRestart() {
			await startTablet();
			restartedWatch = untilOffDuty();
			await restartedWatch;
		},
	};
}

import { SECOND } from "@passbell/domain/time.js";
import { wait } from "../../services/wait.js";

// The system freezes the app as soon as the task ends. This is time for a sleeping radio to wake,
// for the watch to poll, and for what it finds to be announced, printed and saved.
const BACKSTOP_LENGTH = 20 * SECOND;

/** What the system may run with no screen. An entry calls this at module scope, before any render. */
export function defineBackgroundWork({ device, current, start }) {
	let restartedWatch = null;

	function untilOffDuty() {
		return new Promise((resolve) => {
			if (!current.getState().workspace) resolve();
			else current.subscribe(({ workspace }) => workspace || resolve());
		});
	}

	device.backgroundWork.define({
		async onBackstop() {
			await start();
			await wait(device.clock, BACKSTOP_LENGTH);
			// With no screen open, Expo ends all JavaScript after this task, a restarted service's too.
			await restartedWatch;
		},

		async onServiceRestart() {
			await start();
			restartedWatch = untilOffDuty();
			await restartedWatch;
		},
	});
}

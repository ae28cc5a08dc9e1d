import { createTablet } from "../../app/wiring/createTablet.js";
import { clock as systemClock } from "../../device/clock.js";
import { createTestHardware, withStoppableTimers } from "./testDevice.js";

/**
 * The app without its screens, signed in, for scripts that run outside Jest.
 * Given the `hardware` of one that was switched off, it resumes that one's login and saved data.
 */
export async function startHeadlessTablet({
	apiUrl,
	network,
	login,
	clock = systemClock,
	hardware = createTestHardware(clock),
}) {
	const timers = withStoppableTimers(clock);
	const tablet = createTablet({ ...hardware, ...network, clock: timers });
	await tablet.start();
	if (!tablet.session.getState().token) {
		await tablet.session.changeApiUrl(apiUrl);
		await tablet.session.signIn(login);
	}
	const { workspace } = tablet.current.getState();
	await workspace.started;

	function switchOff() {
		workspace.close();
		timers.stopTimers();
	}

	return { tablet, workspace, hardware, switchOff };
}

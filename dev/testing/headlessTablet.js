import { clock as systemClock } from "../../device/clock.js";
import { createRig } from "./rig.js";
import { createTestHardware } from "./testDevice.js";

/**
 * A signed-in rig for scripts that run outside Jest.
 * Given the `hardware` of one that was switched off, it resumes that one's login and saved data.
 */
export async function startHeadlessTablet({
	apiUrl,
	network,
	login,
	clock = systemClock,
	hardware = createTestHardware(clock),
}) {
	const rig = createRig({
		venue: { clock },
		hardware,
		connect: () => ({ ...network, close: () => rig.workspace.close() }),
	});
	const { tablet } = rig;
	await tablet.start();
	if (!tablet.session.getState().token) {
		await tablet.session.changeApiUrl(apiUrl);
		await tablet.session.signIn(login);
	}
	await rig.workspace.started;
	return rig;
}

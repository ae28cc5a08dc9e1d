import { installTablet } from "../testing/testTablet.js";
import saved from "./format1/tablet.json";

/** Today's app, not yet started, on a tablet that holds what 1.0.0 saved. */
export async function installUpdatedTablet(venue, otherLogin) {
	const rig = installTablet(venue);
	const connection = { ...saved.storage.connection, ...otherLogin, apiUrl: venue.server.apiUrl };
	for (const [key, value] of Object.entries({ ...saved.storage, connection })) {
		await rig.device.storage.setItem(key, JSON.stringify(value));
	}
	for (const [key, value] of Object.entries(saved.secrets)) {
		await rig.device.secrets.setItem(key, value);
	}
	return rig;
}

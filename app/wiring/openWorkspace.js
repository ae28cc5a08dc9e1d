import { createApiClient } from "../../services/api/client.js";
import { listenForNudges } from "../../services/nudge.js";
import { createCache } from "../../services/storage/cache.js";
import { wireFrontOfHouse } from "./frontOfHouse.js";
import { wireOffice } from "./office.js";
import { wireOrderDesk } from "./orderDesk.js";
import { wirePrinting } from "./printing.js";

/**
 * Builds the services and stores of one tenant under one login. Switching tenant or signing out
 * throws all of it away, so a late reply lands in stores that nothing shows any more.
 */
export function openWorkspace({ device, apiUrl, token, role, tenant, onLoginEnded }) {
	const tenantId = tenant.id;
	const connection = { device, apiUrl, token, tenantId };
	const cache = createCache(device, tenantId);
	const restoring = [];
	const cleanUps = [cache.close];
	let isClosed = false;

	const basics = {
		device,
		tenantId,
		role,
		cache,
		request: createApiClient({ ...connection, onLoginEnded }),
		/** Holds back the first poll until something has been read from storage. */
		beforeStart: (promise) => restoring.push(promise),
		onClose: (cleanUp) => cleanUps.push(cleanUp),
	};
	const desk = wireOrderDesk({
		...basics,
		initialTenant: tenant,
		listen: (listeners) => listenForNudges({ ...connection, ...listeners }),
	});
	const core = { ...basics, ...desk };
	const features = { ...wireFrontOfHouse(core), ...wireOffice(core), printing: wirePrinting(core) };

	async function start() {
		// Orders must arrive whatever else could not be read.
		for (const { status, reason } of await Promise.allSettled(restoring)) {
			if (status === "rejected") device.log.warn("Saved data not read", reason);
		}
		if (!isClosed) desk.watch.start();
	}

	return {
		tenantId,
		...desk,
		...features,
		started: start(),
		eraseCache: cache.erase,

		close() {
			isClosed = true;
			cleanUps.forEach((cleanUp) => cleanUp());
		},
	};
}

import { SECOND } from "@passbell/domain/time.js";
import { createFakeApi } from "../fakeApi/index.js";
import { createManualClock } from "../standIns/manualClock.js";
import { createFaultyNetwork } from "./faultyNetwork.js";
import { createRig, settle } from "./rig.js";
import { NOW } from "./ruleFixtures.js";
import { createTestHardware } from "./testDevice.js";

export { settle };

const PATIENCE = 15 * SECOND;

const switchOffs = [];

afterEach(() => switchOffs.splice(0).forEach((switchOff) => switchOff()));

/**
 * A restaurant for tablets to sign in to: `{server, restaurant, clock}`.
 * Time stands still until `clock.advance`. The fake API shares that clock; a real `server` from
 * `setUpTestServer` has its own.
 */
export async function aVenue({ server, now = NOW, ...details } = {}) {
	const clock = createManualClock(server ? await server.clock.now() : now);
	const backend = server ?? createFakeApi({ clock });
	return { server: backend, clock, restaurant: await backend.addRestaurant(details) };
}

/**
 * A rig, freshly installed, on a network that can fail. It is switched off when the test ends.
 * @param parts device parts to use in place of the fakes
 */
export function installTablet(venue, parts = {}) {
	const log = { warn: jest.fn(), error: jest.fn() };
	return createRig({
		venue,
		hardware: { ...createTestHardware(venue.clock), log, ...parts },
		connect: () => createFaultyNetwork(venue.server.network),
		onBoot: (switchOff) => switchOffs.push(switchOff),
	});
}

/** A rig that is signed in and, if the login has one tenant, has loaded its board. */
export async function signedInTablet(venue, { role = "admin", login, parts } = {}) {
	const rig = installTablet(venue ?? (await aVenue()), parts);
	await rig.tablet.start();
	await rig.tablet.session.changeApiUrl(rig.server.apiUrl);
	await rig.tablet.session.signIn(login ?? rig.restaurant.logins[role]);
	if (rig.workspace) await until(rig.workspace.orders, ({ source }) => source === "server");
	await settle();
	return rig;
}

/** Resolves once a store's state passes the test, and fails, quoting the test, if it never does. */
export function until(store, passes, patience = PATIENCE) {
	// Made here, so that its stack points at the line that waits.
	const timeout = new Error(`Waited ${patience} ms for ${passes}`);

	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(timeout), patience);
		const unsubscribe = store.subscribe(check);
		check(store.getState());

		function check(state) {
			if (!passes(state)) return;
			clearTimeout(timer);
			unsubscribe();
			resolve();
		}
	});
}

/** One poll fails, so the next loads the whole board afresh. */
export async function reconnect({ network, workspace }) {
	network.cut();
	await workspace.watch.check();
	network.restore();
	await workspace.watch.check();
}

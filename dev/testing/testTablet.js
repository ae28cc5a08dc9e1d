import { setImmediate } from "node:timers/promises";
import { createTablet } from "../../app/wiring/createTablet.js";
import { createFakeApi } from "../fakeApi/index.js";
import { createManualClock } from "../standIns/manualClock.js";
import { createFaultyNetwork } from "./faultyNetwork.js";
import { NOW } from "./ruleFixtures.js";
import { createTestHardware, withStoppableTimers } from "./testDevice.js";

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
 * The whole app but its screens, freshly installed and not yet started.
 * @param parts device parts to use in place of the fakes
 */
export function installTablet(venue, parts = {}) {
	const log = { warn: jest.fn(), error: jest.fn() };
	const hardware = { ...createTestHardware(venue.clock), log, ...parts };
	const network = createFaultyNetwork(venue.server.network);
	const clock = withStoppableTimers(hardware.clock ?? venue.clock);
	const { httpAdapter, openSocket } = network;
	const device = { ...hardware, clock, httpAdapter, openSocket };
	const tablet = createTablet(device);

	function switchOff() {
		clock.stopTimers();
		network.close();
	}
	switchOffs.push(switchOff);

	return {
		server: venue.server,
		restaurant: venue.restaurant,
		clock: venue.clock,
		tablet,
		device,
		network,
		switchOff,
		get workspace() {
			return tablet.current.getState().workspace;
		},

		/** Kills the app, and gives its successor on the same hardware, not yet started. */
		reboot() {
			switchOff();
			return installTablet(venue, hardware);
		},
	};
}

/** A tablet that is signed in and, if the login has one tenant, has loaded its board. */
export async function signedInTablet(venue, { role = "admin", login, parts } = {}) {
	const rig = installTablet(venue, parts);
	await rig.tablet.start();
	await rig.tablet.session.changeApiUrl(venue.server.apiUrl);
	await rig.tablet.session.signIn(login ?? venue.restaurant.logins[role]);
	if (rig.workspace) await until(rig.workspace.orders, ({ source }) => source === "server");
	return rig;
}

/** Resolves once a store's state passes the test. */
export function until(store, passes) {
	return new Promise((resolve) => {
		if (passes(store.getState())) resolve();
		else store.subscribe((state) => passes(state) && resolve());
	});
}

/** Lets everything run that needs no time to pass. It cannot wait for a real server. */
export function settle() {
	return setImmediate();
}

/** One poll fails, so the next loads the whole board afresh. */
export async function reconnect({ network, workspace }) {
	network.cut();
	await workspace.watch.check();
	network.restore();
	await workspace.watch.check();
}

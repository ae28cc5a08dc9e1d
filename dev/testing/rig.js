import { setImmediate } from "node:timers/promises";
import { createTablet } from "../../app/wiring/createTablet.js";
import { withStoppableTimers } from "./testDevice.js";

/** Lets everything run that needs no time to pass. It cannot wait for a real server. */
export function settle() {
	return setImmediate();
}

/**
 * The one shape of a tablet under test: the whole app but its screens, not yet started, beside all
 * of its venue's fields. Each action resolves once the app has followed it.
 * @param options.hardware the device parts that outlast a restart
 * @param options.connect gives each run its network: `{httpAdapter, openSocket, close}`
 * @param [options.onBoot] is handed each run's `switchOff`
 */
export function createRig({ venue, hardware, connect, onBoot }) {
	const network = connect();
	const { httpAdapter, openSocket } = network;
	const clock = withStoppableTimers(hardware.clock ?? venue.clock);
	const device = { ...hardware, clock, httpAdapter, openSocket };
	const tablet = createTablet(device);
	const currentWorkspace = () => tablet.current.getState().workspace;
	onBoot?.(switchOff);

	function switchOff() {
		clock.stopTimers();
		network.close();
	}

	/** Kills the app, and gives its next run on the same hardware, not yet started. */
	function reboot() {
		switchOff();
		return createRig({ venue, hardware, connect, onBoot });
	}

	/** Reboots, and starts the next run. `meanwhile` gets its rig first. */
	async function restart(meanwhile) {
		const next = reboot();
		await meanwhile?.(next);
		await next.tablet.start();
		return next;
	}

	function move({ id }, status) {
		const { orders, orderActions } = currentWorkspace();
		return orderActions.move(orders.getState().byId.get(id), { status });
	}

	const rig = {
		...venue,
		tablet,
		device,
		network,
		switchOff,
		reboot,
		restart: settled(restart),
		move: settled(move),
		pass: settled((milliseconds) => venue.clock.advance(milliseconds)),
		placeOrder: settled((order) => venue.restaurant.placeOrder(order)),
		leaveApp: settled(() => device.appState.moveTo("background")),
		returnToApp: settled(() => device.appState.moveTo("active")),
		signOut: settled(() => tablet.session.signOut()),
	};
	// Beside a spread, Expo's Babel preset would read a getter once and keep the value.
	return Object.defineProperty(rig, "workspace", { get: currentWorkspace, enumerable: true });
}

function settled(action) {
	return async (...args) => {
		const result = await action(...args);
		await settle();
		return result;
	};
}

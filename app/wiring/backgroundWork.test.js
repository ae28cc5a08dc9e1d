import { SECOND } from "@passbell/domain/time.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { defineBackgroundWork } from "./backgroundWork.js";

/** A signed-in tablet's next run, which the system has launched with no screen. */
async function launchedBySystem() {
	const { leaveApp, reboot } = await signedInTablet();
	await leaveApp();
	const rig = reboot();
	defineBackgroundWork(rig.tablet);
	const { backgroundWork, notifications } = rig.device;

	return {
		...rig,
		notifications,
		restartService: backgroundWork.tasks.onServiceRestart,
		runBackstop: () =>
			Promise.all([backgroundWork.tasks.onBackstop(), rig.clock.advance(20 * SECOND)]),
	};
}

test("a backstop that cannot reach the server ends in silence", async () => {
	const { network, runBackstop, notifications } = await launchedBySystem();
	network.cut();

	await runBackstop();

	expect(notifications.titles()).toEqual([]);
});

test("a backstop whose first poll fails still finds the order", async () => {
	const { restaurant, network, clock, runBackstop, notifications } = await launchedBySystem();
	await restaurant.placeOrder();
	network.cut();
	clock.after(5 * SECOND, network.restore);

	await runBackstop();

	expect(notifications.titles()).toEqual(["New order #1 — open app to accept"]);
});

test("a backstop that finds the login expired says so, and ends", async () => {
	const { server, restaurant, runBackstop, notifications } = await launchedBySystem();
	await server.ask("removeUser", restaurant.logins.admin);

	await runBackstop();

	expect(notifications.titles()).toEqual(["This tablet is signed out"]);
});

test("a restarted service watches for orders again", async () => {
	const { restaurant, restartService, notifications } = await launchedBySystem();

	restartService();
	await restaurant.placeOrder();
	await settle();

	expect(notifications.titles()).toEqual(["New order #1 — open app to accept"]);
});

test("a restarted service runs until sign-out", async () => {
	const { tablet, restartService } = await launchedBySystem();
	const onEnd = jest.fn();

	restartService().then(onEnd);
	await settle();
	expect(onEnd).not.toHaveBeenCalled();

	await tablet.session.signOut();
	await settle();
	expect(onEnd).toHaveBeenCalled();
});

test("a backstop does not end under a restarted service", async () => {
	const { restartService, runBackstop, clock } = await launchedBySystem();
	const onEnd = jest.fn();
	restartService();

	runBackstop().then(onEnd);
	await clock.advance(60 * SECOND);

	expect(onEnd).not.toHaveBeenCalled();
});

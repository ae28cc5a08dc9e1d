import { aVenue, settle, signedInTablet } from "./testTablet.js";

/** A signed-in tablet on the fake API. Each action resolves once the alerts have followed it. */
export async function alertingTablet({ venue, ...signInOptions } = {}) {
	const rig = await signedInTablet(venue ?? (await aVenue()), signInOptions);
	await settle();
	return withActions(rig);
}

function withActions(rig) {
	const { device, restaurant, tablet } = rig;

	return {
		...device,
		rig,
		restaurant,
		tablet,
		pass: settled(rig.clock.advance),
		placeOrder: settled(restaurant.placeOrder),
		leaveApp: settled(() => device.appState.moveTo("background")),
		returnToApp: settled(() => device.appState.moveTo("active")),
		signOut: settled(tablet.session.signOut),

		move: settled(({ id }, status) => {
			const { orders, orderActions } = rig.workspace;
			return orderActions.move(orders.getState().byId.get(id), { status });
		}),

		/** Kills the app and starts it again. `meanwhile` gets the next run's rig before it starts. */
		restart: settled(async (meanwhile) => {
			const next = rig.reboot();
			await meanwhile?.(next);
			await next.tablet.start();
			return withActions(next);
		}),
	};
}

function settled(action) {
	return async (...args) => {
		const result = await action(...args);
		await settle();
		return result;
	};
}

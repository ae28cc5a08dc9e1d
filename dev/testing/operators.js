import { settle, signedInTablet, until } from "./testTablet.js";

/** A rig that is signed in as an operator of the venue's restaurant, and of any others. */
export async function operatorsTablet(venue, ...others) {
	const login = await venue.server.addOperator([venue.restaurant, ...others]);
	return Object.assign(await signedInTablet(venue, { login, parts: venue.fakes }), { login });
}

/** Taps a restaurant in the picker. */
export async function chooseRestaurant(rig, { id }) {
	await rig.tablet.session.chooseTenant(id);
	await boardHasLoaded(rig);
}

/** Taps a restaurant in the picker, and then Take orders on this tablet. */
export async function takeOrdersFor(rig, restaurant) {
	await chooseRestaurant(rig, restaurant);
	await rig.tablet.session.setWatching(true);
	await boardHasLoaded(rig);
}

async function boardHasLoaded({ workspace }) {
	await until(workspace.orders, ({ source }) => source === "server");
	await settle();
}

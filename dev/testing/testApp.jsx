import { act, fireEvent, render, screen, userEvent, within } from "@testing-library/react-native";
import { createApp } from "../../app/App.jsx";
import { aVenue, settle, signedInTablet } from "./testTablet.js";

export const user = userEvent.setup();

/** Shows the screens of a tablet from `installTablet` or `signedInTablet`. */
export function showApp(rig) {
	const App = createApp(rig.tablet);
	render(<App />);
	return rig;
}

/**
 * The app, signed in and on the Orders board.
 * @param options.venue from `aVenue`; by default a new restaurant on the fake API
 * @param options.orders storefront orders to place first; they are numbered from 1
 */
export async function openApp({ venue, orders = [], ...signInOptions } = {}) {
	const place = venue ?? (await aVenue());
	for (const order of orders) await place.restaurant.placeOrder(order);
	const rig = showApp(await signedInTablet(place, signInOptions));
	await screen.findByLabelText("Screens");
	return rig;
}

/** Closes the app as a crash would, and gives the rig of its next run, not yet shown. */
export function killApp(rig) {
	screen.unmount();
	return rig.reboot();
}

/** `user.press` would hold each tap for 130 ms, which adds minutes to the suite. */
export async function tap(name, role = "button") {
	fireEvent.press(await screen.findByRole(role, { name }));
	await act(settle);
}

export async function fill(label, text) {
	await user.paste(await screen.findByLabelText(label), text);
}

/** Chooses an option of a native picker. */
export async function pick(label, optionLabel) {
	const picker = await screen.findByLabelText(label);
	const position = picker.props.items.findIndex((item) => item.label === optionLabel);
	fireEvent(picker, "valueChange", picker.props.items[position].value, position);
}

/** A top-bar tab or a section of Settings. A tab's label may end in a count. */
export function openTab(name) {
	return tap(new RegExp(`^${name}(, \\d+)?$`), "tab");
}

export async function openSettings(section) {
	await openTab("Settings");
	await openTab(section);
}

export function lane(name) {
	return within(screen.getByLabelText(`${name} lane`));
}

/** Whether an element could be scrolled out of view. */
export function isInScrollingPart({ parent }) {
	return parent !== null && (parent.type === "RCTScrollView" || isInScrollingPart(parent));
}

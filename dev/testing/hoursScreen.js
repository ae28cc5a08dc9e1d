import { screen } from "@testing-library/react-native";
import { fill, openApp, openSettings, tap } from "./testApp.jsx";
import { changeHours } from "./webAdmin.js";

/** A new restaurant is open all day, and the time is 19:00 on Friday 5 June. */
export async function openHours(...days) {
	const rig = await openApp();
	await changeHours(rig.restaurant, ...days);
	await openSettings("Opening hours");
	return rig;
}

export async function enter(interval, open, close) {
	await fill(`${interval} opens`, open);
	await fill(`${interval} closes`, close);
}

export async function save() {
	await tap("Save hours");
	await screen.findByText("Opening hours saved");
}

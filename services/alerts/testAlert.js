import { SECOND } from "@passbell/domain/time.js";
import { wait } from "../wait.js";
import { TEST_ALERT } from "./messages.js";

const RING_LENGTH = 3 * SECOND;
const NOTIFICATION_LENGTH = 5 * SECOND;

/** Rings in the app and then by notification, because each has its own volume on the tablet. */
export async function playTestAlert({ clock, notifier, sounds }) {
	sounds.playOnce(TEST_ALERT.sound);
	await wait(clock, RING_LENGTH);
	notifier.show(TEST_ALERT);
	await wait(clock, NOTIFICATION_LENGTH);
	notifier.dismiss(TEST_ALERT.id);
}

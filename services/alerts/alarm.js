import { MINUTE, SECOND } from "@passbell/domain/time.js";
import isEqual from "fast-deep-equal";

// A notification's sound ends after 25 s, and a call or an unplugged speaker pauses the app's loop.
const RING_AGAIN_AFTER = 30 * SECOND;

const REMINDER_ID = "reminder";
// The shortest repeat that iOS allows.
const REMINDER_INTERVAL = MINUTE;

/** Rings through the speaker while the app is open, and through one notification while it is not. */
export function createAlarm({ device: { clock }, notifier, sounds, isAppOpen, isSoundOn }) {
	let situation = null;
	let stopTimer = null;

	function ring() {
		const { message, isOpen } = situation;
		sounds.setRinging(Boolean(message) && isOpen);
		if (message && !isOpen) {
			notifier.show(message);
			// Each ring postpones the reminder, so it takes over only if the app is suspended or dies.
			notifier.repeat({ ...message, id: REMINDER_ID }, REMINDER_INTERVAL);
		} else {
			notifier.stopRepeating(REMINDER_ID);
		}
	}

	return {
		/** Rings for the order in `message`, or falls silent without one. */
		ringFor(message) {
			const next = { message, isOpen: isAppOpen(), hasSound: isSoundOn() };
			if (isEqual(next, situation)) return;
			situation = next;
			stopTimer?.();
			stopTimer = message ? clock.every(RING_AGAIN_AFTER, ring) : null;
			ring();
		},

		isRingingFor: (message) => message.id === situation?.message?.id,
	};
}

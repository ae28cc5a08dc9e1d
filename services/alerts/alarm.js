import { MINUTE, SECOND } from "@passbell/domain/time.js";
import isEqual from "fast-deep-equal";

// A notification's sound ends after 25 s, and a call or an unplugged speaker pauses the app's loop.
const RING_AGAIN_AFTER = 30 * SECOND;

// The shortest repeat that iOS allows.
const REMINDER_INTERVAL = MINUTE;

/**
 * Keeps sounding for one message: through the speaker, and as a notification while the app is not
 * open. It falls silent when it is given no message.
 * @param options.reminderId names the notification that the system repeats if the app stops
 * @param {(message?: Message) => void} options.play works the speaker at each ring
 */
function createAlarm({ reminderId, play, clock, notifier, appState }) {
	let situation = null;
	let stopTimer = null;

	/** Each call postpones the reminder, so it takes over only if the app is suspended or dies. */
	function leaveReminder() {
		const { message, isOpen } = situation;
		if (message && !isOpen) notifier.repeat({ ...message, id: reminderId }, REMINDER_INTERVAL);
		else notifier.stopRepeating(reminderId);
	}

	function ring() {
		const { message, isOpen } = situation;
		play(message);
		if (message && !isOpen) notifier.show(message);
		leaveReminder();
	}

	function follow(message, onChange) {
		const next = { message, isOpen: appState.isOpen(), hasSound: notifier.isSoundOn() };
		if (isEqual(next, situation)) return;
		situation = next;
		stopTimer?.();
		stopTimer = message ? clock.every(RING_AGAIN_AFTER, ring) : null;
		onChange();
	}

	return {
		ringFor: (message) => follow(message, ring),
		/** For a message that staff have already heard once. */
		ringLaterFor: (message) => follow(message, leaveReminder),
		isRingingFor: (message) => message.id === situation?.message?.id,
	};
}

/** The alarm that loops for new orders. */
export function createLoopingAlarm({ clock, notifier, sounds, appState }) {
	const play = (message) => sounds.setRinging(Boolean(message));
	return createAlarm({ reminderId: "reminder", play, clock, notifier, appState });
}

/** An alarm that plays its message's sound once at each ring. */
export function createRepeatingAlarm({ reminderId, clock, notifier, sounds, appState }) {
	const play = (message) => message && sounds.playOnce(message.sound);
	return createAlarm({ reminderId, play, clock, notifier, appState });
}

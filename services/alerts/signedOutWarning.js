import { subscribeToAll } from "../subscribeToAll.js";
import { createRepeatingAlarm } from "./alarm.js";
import { SIGNED_OUT } from "./messages.js";

/** Warns from when the server ends the login until someone has seen that. */
export function startSignedOutWarning({
	clock,
	notifier,
	sounds,
	appState,
	session,
	current,
	signedOut,
}) {
	const alarm = createRepeatingAlarm({
		reminderId: "signed-out-reminder",
		clock,
		notifier,
		sounds,
		appState,
	});

	// A run that died while signing out has left its repeating notifications behind.
	if (!session.getState().token) notifier.clear();

	subscribeToAll([current, appState, signedOut], () => {
		// A closing workspace clears every notification, so the warning waits until it has gone.
		const isDue = signedOut.getState().isUnseen && !current.getState().workspace;
		alarm.ringFor(isDue ? SIGNED_OUT : null);
		if (!isDue) notifier.dismiss(SIGNED_OUT.id);
	});
}

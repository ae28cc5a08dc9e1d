import { subscribeToAll } from "../subscribeToAll.js";
import { createRepeatingAlarm } from "./alarm.js";
import { SIGNED_OUT, TENANT_LOST } from "./messages.js";

/** Warns from when the server takes away the login or its tenant until someone has seen that. */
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

	// A run that died as it stopped watching has left its repeating notifications behind.
	if (!session.getState().isWatching) notifier.clear();

	subscribeToAll([current, appState, signedOut], () => {
		// A closing workspace clears every notification, so the warning waits until it has gone.
		const isDue = signedOut.getState().isUnseen && !current.getState().workspace;
		const message = session.getState().token ? TENANT_LOST : SIGNED_OUT;
		alarm.ringFor(isDue ? message : null);
		if (!isDue) notifier.dismiss(SIGNED_OUT.id);
	});
}

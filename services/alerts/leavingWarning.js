import { LEFT_THE_APP } from "./messages.js";

/** Warns while an app that cannot watch in the background is there. Returns its stop function. */
export function startLeavingWarning({ backgroundWork, notifier, appState }) {
	notifier.dismiss(LEFT_THE_APP.id);

	return appState.subscribe(() => {
		if (appState.isOpen()) notifier.dismiss(LEFT_THE_APP.id);
		else if (!backgroundWork.keepsWatching) notifier.show(LEFT_THE_APP);
	});
}

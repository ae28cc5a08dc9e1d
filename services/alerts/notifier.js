import { createInTurn } from "./inTurn.js";

/** The system's notifications, under the sound switch. */
export function createNotifier({ notifications, log, isSoundOn }) {
	const inTurn = createInTurn({ log });
	const withSoundChoice = (message) => ({ isSilent: !isSoundOn(), ...message });

	return {
		isSoundOn,
		prepare: () => inTurn(notifications.prepare),
		show: (message) => inTurn(() => notifications.show(withSoundChoice(message))),
		dismiss: (id) => inTurn(() => notifications.dismiss(id)),

		/** The system shows it every `interval`, even if the app dies. A second call postpones it. */
		repeat(message, interval) {
			inTurn(() => notifications.repeat(withSoundChoice(message), interval));
		},

		stopRepeating(id) {
			inTurn(() => notifications.stopRepeating(id));
			inTurn(() => notifications.dismiss(id));
		},

		/** Asks the system what is showing, which includes what an earlier run left there. */
		dismissWhere(isOutdated) {
			inTurn(async () => {
				const outdatedIds = (await notifications.shownIds()).filter(isOutdated);
				await Promise.all(outdatedIds.map((id) => notifications.dismiss(id)));
			});
		},

		clear: () => inTurn(notifications.clear),
	};
}

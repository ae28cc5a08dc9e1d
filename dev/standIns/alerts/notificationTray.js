import { createStore } from "zustand/vanilla";

/**
 * A system's notification tray in memory, with the calls of device/alerts/notifications.js that
 * post and remove. `tray` is a store of the messages that are showing.
 * @param options.onSound hears each message that arrives with its sound
 */
export function createNotificationTray({ clock, appState, areOn, onSound }) {
	const tray = createStore(() => ({ shown: [] }));
	const repeats = new Map();
	let tapListener = null;

	const shownWithout = (id) => tray.getState().shown.filter((message) => message.id !== id);

	async function show(message) {
		if (!areOn()) return;
		tray.setState({ shown: [...shownWithout(message.id), message] });
		if (!message.isSilent) onSound(message);
	}

	async function dismiss(id) {
		tray.setState({ shown: shownWithout(id) });
	}

	async function stopRepeating(id) {
		repeats.get(id)?.();
		repeats.delete(id);
	}

	return {
		tray,
		show,
		dismiss,
		stopRepeating,
		shownIds: async () => tray.getState().shown.map(({ id }) => id),
		areOn: async () => areOn(),
		async prepare() {},

		async repeat(message, interval) {
			stopRepeating(message.id);
			const stop = clock.every(interval, () => show(message));
			repeats.set(message.id, stop);
		},

		async clear() {
			[...repeats.keys()].forEach(stopRepeating);
			tray.setState({ shown: [] });
		},

		onTap(listener) {
			tapListener = listener;
		},

		tap(title) {
			const { id, data = {} } = tray.getState().shown.find((message) => message.title === title);
			dismiss(id);
			tapListener(data);
			appState.moveTo("active");
		},
	};
}

/** The app's own sounds, under the sound switch. A faulty speaker never stops the order watch. */
export function createSounds({ speaker, backgroundWork, log, appState, isSoundOn }) {
	const report = (error) => log.warn("A sound failed", error);
	const mayPlay = () => isSoundOn() && (appState.isOpen() || backgroundWork.keepsWatching);

	return {
		prepare: () => speaker.prepare().catch(report),

		setRinging(shouldRing) {
			speaker.setRinging(shouldRing && mayPlay()).catch(report);
		},

		playOnce(sound) {
			if (mayPlay()) speaker.playOnce(sound).catch(report);
		},
	};
}

/** The app's own sounds, under the sound switch. A faulty speaker never stops the order watch. */
export function createSounds({ device: { speaker, log }, isSoundOn }) {
	const report = (error) => log.warn("A sound failed", error);

	return {
		prepare: () => speaker.prepare().catch(report),

		setRinging(shouldRing) {
			speaker.setRinging(shouldRing && isSoundOn()).catch(report);
		},

		playOnce(kind) {
			if (isSoundOn()) speaker.playOnce(kind).catch(report);
		},
	};
}

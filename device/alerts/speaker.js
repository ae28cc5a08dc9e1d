import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_FILES } from "../../constants/sounds.js";

// Otherwise pausing the loop on an iPad can cut off a sound that is just starting.
const createPlayer = (file) => createAudioPlayer(file, { keepAudioSessionActive: true });

const loop = createPlayer(SOUND_FILES.newOrder);
loop.loop = true;

const players = Object.fromEntries(
	Object.entries(SOUND_FILES).map(([kind, file]) => [kind, createPlayer(file)]),
);

export const speaker = {
	prepare: () =>
		setAudioModeAsync({
			playsInSilentMode: true,
			// In the other modes a music app can take the audio focus, which pauses the alarm.
			interruptionMode: "mixWithOthers",
			// Otherwise expo-audio resumes the loop on return, even if its order was accepted meanwhile.
			shouldPlayInBackground: true,
		}),

	async setRinging(shouldRing) {
		if (shouldRing) {
			loop.play();
		} else {
			loop.pause();
			await loop.seekTo(0);
		}
	},

	async playOnce(kind) {
		await players[kind].seekTo(0);
		players[kind].play();
	},
};

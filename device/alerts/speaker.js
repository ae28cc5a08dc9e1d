import { SECOND } from "@passbell/domain/time.js";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_FILES } from "../../constants/sounds.js";
import { clock } from "../clock.js";

const RELOAD_AFTER = 2 * SECOND;

function createPlayer(file) {
	// Otherwise pausing the loop on an iPad can cut off a sound that is just starting.
	const player = createAudioPlayer(file, { keepAudioSessionActive: true });

	// After an error a player is silent until it is given its file again. Android's then plays on
	// by itself, unless it was paused meanwhile.
	player.addListener("playbackStatusUpdate", ({ error }) => {
		if (!error) return;
		console.warn("A player failed", error);
		clock.after(RELOAD_AFTER, () => player.replace(file));
	});
	return player;
}

const players = Object.fromEntries(
	Object.entries(SOUND_FILES).map(([sound, file]) => [sound, createPlayer(file)]),
);

const loop = createPlayer(SOUND_FILES.newOrder);
loop.loop = true;
let isRinging = false;

// When a call or a timer ends, an iPad resumes what it interrupted, even if that was paused since.
loop.addListener("playbackStatusUpdate", ({ playing }) => {
	if (playing && !isRinging) loop.pause();
});

export const speaker = {
	prepare: () =>
		setAudioModeAsync({
			playsInSilentMode: true,
			// In the other modes a music app can take the audio focus, which pauses the alarm.
			interruptionMode: "mixWithOthers",
			shouldPlayInBackground: true,
		}),

	async setRinging(shouldRing) {
		isRinging = shouldRing;
		if (shouldRing) {
			loop.play();
		} else {
			loop.pause();
			await loop.seekTo(0);
		}
	},

	async playOnce(sound) {
		await players[sound].seekTo(0);
		players[sound].play();
	},
};

import longRing from "../../../assets/sounds/long_ring.wav";
import { SOUND_FILES } from "../../../constants/sounds.js";

const NOTIFICATION_SOUNDS = { ...SOUND_FILES, newOrder: longRing };

// A browser plays nothing before the page's first click, and a pause may overtake a play.
const EXPECTED_REFUSALS = ["NotAllowedError", "AbortError"];

/** Loaded ahead, so that they still play once the preview's network is cut. */
function loadSounds(files) {
	return Object.fromEntries(Object.entries(files).map(([sound, file]) => [sound, new Audio(file)]));
}

async function play(audio) {
	try {
		await audio.play();
	} catch (error) {
		if (!EXPECTED_REFUSALS.includes(error.name)) throw error;
	}
}

/** The app's own sounds. The looping one is `#alarm` in the page, where a test can find it. */
export function createBrowserSpeaker() {
	const loop = Object.assign(new Audio(SOUND_FILES.newOrder), { id: "alarm", loop: true });
	const sounds = loadSounds(SOUND_FILES);
	let isRinging = false;

	return {
		async prepare() {
			document.body.append(loop);
			window.addEventListener("pointerup", () => isRinging && play(loop));
		},

		async setRinging(shouldRing) {
			isRinging = shouldRing;
			if (shouldRing) return play(loop);
			loop.pause();
			loop.currentTime = 0;
		},

		playOnce: (sound) => play(sounds[sound]),
	};
}

/** As on a tablet, one notification sounds at a time, and only while it is showing. */
export function createNotificationSound() {
	const sounds = loadSounds(NOTIFICATION_SOUNDS);
	let sounding = null;

	return {
		playFor({ id, sound }) {
			sounding?.audio.pause();
			sounding = { id, audio: sounds[sound] };
			sounding.audio.currentTime = 0;
			play(sounding.audio);
		},

		stopUnlessShown({ shown }) {
			if (!shown.some(({ id }) => id === sounding?.id)) sounding?.audio.pause();
		},
	};
}

import longRing from "../../../assets/sounds/long_ring.wav";
import { SOUND_FILES } from "../../../constants/sounds.js";

const NOTIFICATION_SOUNDS = { ...SOUND_FILES, newOrder: longRing };

// A browser plays nothing before the page's first click, and a pause may overtake a play.
const EXPECTED_REFUSALS = ["NotAllowedError", "AbortError"];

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

		playOnce: (sound) => play(new Audio(SOUND_FILES[sound])),
	};
}

/** As on a tablet, one notification sounds at a time, and only while it is showing. */
export function createNotificationSound() {
	const audio = new Audio();
	let soundingId = null;

	return {
		playFor({ id, sound }) {
			soundingId = id;
			audio.src = NOTIFICATION_SOUNDS[sound];
			play(audio);
		},

		stopUnlessShown({ shown }) {
			if (!shown.some(({ id }) => id === soundingId)) audio.pause();
		},
	};
}

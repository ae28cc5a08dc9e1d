import cancelled from "../assets/sounds/cancelled.wav";
import chime from "../assets/sounds/chime.wav";
import ring from "../assets/sounds/ring.wav";
import warning from "../assets/sounds/warning.wav";

/** What the app's own speaker plays for each sound. */
export const SOUND_FILES = { newOrder: ring, chime, cancelled, warning };

import cancelled from "../assets/sounds/cancelled.wav";
import chime from "../assets/sounds/chime.wav";
import ring from "../assets/sounds/ring.wav";
import warning from "../assets/sounds/warning.wav";

/** What the open app plays for each kind of alert. */
export const SOUND_FILES = { newOrder: ring, autoAccepted: chime, cancelled, warning };

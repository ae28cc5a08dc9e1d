import cancelled from "../assets/sounds/cancelled.wav";
import chime from "../assets/sounds/chime.wav";
import ring from "../assets/sounds/ring.wav";

/** What the open app plays for each kind of alert. */
export const SOUND_FILES = { newOrder: ring, autoAccepted: chime, cancelled };

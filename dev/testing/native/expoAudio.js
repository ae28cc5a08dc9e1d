// The part of expo-audio that device/ calls, with the system's side in `system`.
import { EventEmitter } from "eventemitter3";

const players = [];

export const setAudioModeAsync = jest.fn(async () => {});

export function createAudioPlayer(file) {
	const events = new EventEmitter();
	// As in Android's player, the wish to play outlasts an error, and only `replace` ends the error.
	const state = { file, wantsToPlay: false, hasFailed: false };

	const player = {
		loop: false,
		get playing() {
			return state.wantsToPlay && !state.hasFailed && Boolean(state.file);
		},
		addListener: (event, listener) => events.on(event, listener),
		play: () => change({ wantsToPlay: true }),
		pause: () => change({ wantsToPlay: false }),
		replace: (newFile) => change({ file: newFile, hasFailed: false }),
		async seekTo() {},
	};

	function change(changes, error = null) {
		Object.assign(state, changes);
		events.emit("playbackStatusUpdate", { playing: player.playing, error });
	}

	players.push({ player, change });
	return player;
}

const playing = () => players.filter(({ player }) => player.playing);

export const system = {
	isSounding: () => playing().length > 0,
	reset: () => players.forEach(({ change }) => change({ wantsToPlay: false, hasFailed: false })),
	failPlayback: () => playing().forEach(({ change }) => change({ hasFailed: true }, "No output")),

	/** An iPad's call or timer. Returns its end, which resumes all that played at its start. */
	interrupt() {
		const interrupted = playing();
		interrupted.forEach(({ player }) => player.pause());
		return () => interrupted.forEach(({ player }) => player.play());
	},
};

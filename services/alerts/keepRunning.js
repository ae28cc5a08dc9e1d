import { MINUTE } from "@passbell/domain/time.js";
import { subscribeToAll } from "../subscribeToAll.js";
import { createInTurn } from "./inTurn.js";

/**
 * Keeps the background work going and the screen on while a workspace watches. The screen also
 * stays on until someone has seen that the server signed the tablet out.
 */
export function keepRunning({
	backgroundWork,
	keepScreenAwake,
	clock,
	log,
	current,
	appState,
	signedOut,
}) {
	// Android can take seconds to refuse a service, so notifications do not share this queue.
	const inTurn = createInTurn({ log });
	let cancelRetry = null;

	async function startBackgroundWork() {
		cancelRetry?.();
		try {
			await backgroundWork.start();
		} catch (error) {
			cancelRetry = clock.after(MINUTE, follow);
			throw error;
		}
	}

	function follow() {
		const { isStarted, workspace } = current.getState();
		if (!isStarted) return;
		const isWatching = Boolean(workspace?.isWatching);
		if (!isWatching) inTurn(backgroundWork.stop);
		// Android lets only the app in front start a service or hold the screen.
		if (appState.getState() !== "active") return;
		inTurn(() => keepScreenAwake(isWatching || signedOut.getState().isUnseen));
		if (isWatching) inTurn(startBackgroundWork);
	}

	subscribeToAll([current, appState, signedOut], follow);
}

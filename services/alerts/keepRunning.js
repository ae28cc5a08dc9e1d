import { MINUTE } from "@passbell/domain/time.js";
import { subscribeToAll } from "../subscribeToAll.js";
import { createInTurn } from "./inTurn.js";

/**
 * Keeps the background work going and the screen on while a workspace is open. The screen also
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
		if (!workspace) inTurn(backgroundWork.stop);
		// Android lets only the app in front start a service or hold the screen.
		if (appState.getState() !== "active") return;
		inTurn(() => keepScreenAwake(Boolean(workspace) || signedOut.getState().isUnseen));
		if (workspace) inTurn(startBackgroundWork);
	}

	subscribeToAll([current, appState, signedOut], follow);
}

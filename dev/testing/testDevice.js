import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "../standIns/memoryStorage.js";
import { createAlertFakes } from "./alertFakes.js";
import { createPrintingFakes } from "./printingFakes.js";

/** The device parts that outlast a restart of the app: storage, printers, permissions. */
export function createTestHardware(clock) {
	const navigationBar = { isHidden: false };

	return {
		appVersion: "2.0.0",
		isTablet: true,
		log: console,
		newId: randomUUID,
		storage: createMemoryStorage(),
		secrets: createMemoryStorage(),
		hapticTick: async () => {},
		backButton: createBackButton(),
		navigationBar,
		setNavigationBarHidden(isHidden) {
			navigationBar.isHidden = isHidden;
		},
		...createAlertFakes(clock),
		...createPrintingFakes(clock),
	};
}

/** `clock`, with a `stopTimers` that cancels all that was set through it. */
export function withStoppableTimers(clock) {
	const cancels = new Set();
	let isStopped = false;

	const tracked = (method) => (milliseconds, action) => {
		const cancelTimer = clock[method](milliseconds, () => {
			if (method === "after") cancels.delete(cancel);
			action();
		});
		function cancel() {
			cancels.delete(cancel);
			cancelTimer();
		}
		cancels.add(cancel);
		if (isStopped) cancel();
		return cancel;
	};

	return {
		now: clock.now,
		after: tracked("after"),
		every: tracked("every"),
		stopTimers() {
			isStopped = true;
			cancels.forEach((cancel) => cancel());
		},
	};
}

function createBackButton() {
	const handlers = new Set();
	return {
		press: () => [...handlers].at(-1)?.(),
		addEventListener(_event, handler) {
			handlers.add(handler);
			return { remove: () => handlers.delete(handler) };
		},
	};
}

import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "../standIns/memoryStorage.js";
import { createAlertFakes } from "./alertFakes.js";
import { createPrintingFakes } from "./printingFakes.js";

/** The device parts that outlast a restart of the app: storage, printers, permissions. */
export function createTestHardware(clock) {
	return {
		appVersion: "1.0.0",
		isTablet: true,
		log: { warn: jest.fn(), error: jest.fn() },
		newId: randomUUID,
		storage: createMemoryStorage(),
		secrets: createMemoryStorage(),
		hapticTick: jest.fn(async () => {}),
		backButton: createBackButton(),
		...createAlertFakes(clock),
		...createPrintingFakes(clock),
	};
}

/** `clock`, with a `stopTimers` that cancels all that was set through it. */
export function withStoppableTimers(clock) {
	let isStopped = false;
	const unlessStopped = (action) => () => isStopped || action();

	return {
		now: clock.now,
		after: (milliseconds, action) => clock.after(milliseconds, unlessStopped(action)),
		every: (milliseconds, action) => clock.every(milliseconds, unlessStopped(action)),
		stopTimers() {
			isStopped = true;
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

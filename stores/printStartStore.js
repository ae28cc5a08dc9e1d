import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../services/storage/savedValue.js";

/**
 * Whether printing has read all that it saved. Until then it claims nothing and saves nothing.
 * `deviceId` is the name under which this tablet claims tickets, made once for all tenants.
 */
export function createPrintStartStore({ device, setup, jobs }) {
	const store = createStore(() => ({ deviceId: null, isRestored: false, hasFailed: false }));
	const savedId = createSavedValue(device, "deviceId", v.string());
	let restoring = null;

	async function makeDeviceId() {
		const deviceId = device.newId();
		await savedId.save(deviceId);
		return deviceId;
	}

	async function readAll() {
		const deviceId = (await savedId.load()) ?? (await makeDeviceId());
		// Printers first: a job that finds its printer missing fails.
		await setup.restore();
		await jobs.restore();
		store.setState({ deviceId, isRestored: true, hasFailed: false });
	}

	return {
		...store,

		/** Runs once, unless it fails. */
		restore() {
			restoring ??= readAll().catch((error) => {
				device.log.warn("Printers not read", error);
				restoring = null;
				store.setState({ hasFailed: true });
			});
			return restoring;
		},
	};
}

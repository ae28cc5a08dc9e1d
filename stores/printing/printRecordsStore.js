import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../../services/storage/savedValue.js";

const STORAGE_FAILED = "This tablet’s storage isn’t working. Free some space or restart it.";

/**
 * Whether printing has read its saved records. Until then it claims no tickets.
 * `deviceId` is the name under which this tablet claims tickets, made once for all tenants.
 */
export function createPrintRecordsStore({ device, setup, memory, jobs }) {
	const store = createStore(() => ({ deviceId: null, isRestored: false, error: null }));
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
		await memory.restore();
		await jobs.restore();
		store.setState({ deviceId, isRestored: true, error: null });
	}

	return {
		...store,

		getNotices() {
			if (!store.getState().error) return [];
			const title = "Tickets can’t print";
			return [{ kind: "printingStopped", id: "storage", title, detail: STORAGE_FAILED }];
		},

		/** Runs once, unless it fails. */
		restore() {
			restoring ??= readAll().catch((cause) => {
				device.log.warn("Printers not read", cause);
				restoring = null;
				store.setState({ error: new Error(STORAGE_FAILED, { cause }) });
			});
			return restoring;
		},
	};
}

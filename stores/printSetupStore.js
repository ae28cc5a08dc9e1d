import { withMapping } from "@passbell/domain/printing/mappings.js";
import { printerShape, withoutPrinter, withPrinter } from "@passbell/domain/printing/printers.js";
import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../services/storage/savedValue.js";

const mappingsShape = v.array(
	v.object({ remotePrinterId: v.string(), printerIds: v.array(v.string()), since: v.number() }),
);

/**
 * - `printers`: this tablet's hardware, the same for every tenant.
 * - `mappings`: which of them serve this tenant's stations.
 * - `statuses`: by printer id, what it last said. Not saved.
 */
export function createPrintSetupStore({ device, tenantId, serverClock }) {
	const store = createStore(() => ({ printers: [], mappings: [], statuses: {} }));
	const saved = {
		printers: createSavedValue(device, "printers", v.array(printerShape)),
		mappings: createSavedValue(device, `tenant/${tenantId}/printerMappings`, mappingsShape),
	};
	const inTurn = pLimit(1);

	/** A change shows only once it is saved, so a restart never takes a printer away. */
	function change(list, getChanged) {
		return inTurn(async () => {
			const changed = getChanged(store.getState());
			await saved[list].save(changed);
			store.setState({ [list]: changed });
		});
	}

	return {
		...store,
		findPrinter: (id) => store.getState().printers.find((printer) => printer.id === id),

		async restore() {
			const [printers = [], mappings = []] = await Promise.all([
				saved.printers.load(),
				saved.mappings.load(),
			]);
			store.setState({ printers, mappings });
		},

		/** Adds a printer from `newPrinter` or changes a saved one, and resolves to its id. */
		async savePrinter(printer) {
			const id = printer.id ?? device.newId();
			await change("printers", ({ printers }) => withPrinter(printers, { ...printer, id }));
			return id;
		},

		deletePrinter: (id) => change("printers", ({ printers }) => withoutPrinter(printers, id)),

		map: (station, printerIds) =>
			change("mappings", (setup) => withMapping(setup, { station, printerIds }, serverClock.now())),

		amendPrinter: (id, changes) =>
			change("printers", ({ printers }) =>
				printers.map((printer) => (printer.id === id ? { ...printer, ...changes } : printer)),
			),

		noteStatus(id, status) {
			const { statuses } = store.getState();
			if (statuses[id] !== status) store.setState({ statuses: { ...statuses, [id]: status } });
		},
	};
}

import { CHARACTER_SETS } from "@passbell/domain/printing/characterSets.js";
import { PAPER_WIDTHS } from "@passbell/domain/printing/escpos.js";
import { withMapping } from "@passbell/domain/printing/mappings.js";
import { withoutPrinter, withPrinter } from "@passbell/domain/printing/printers.js";
import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { textOrNull } from "../services/api/shapes.js";
import { createSavedValue } from "../services/storage/savedValue.js";

const printersShape = v.array(
	v.object({
		id: v.string(),
		name: v.string(),
		connection: v.picklist(["tcp", "bluetooth"]),
		host: textOrNull,
		port: v.nullable(v.number()),
		btAddress: textOrNull,
		widthMm: v.picklist(PAPER_WIDTHS),
		characterSet: v.picklist(Object.keys(CHARACTER_SETS)),
		backupId: textOrNull,
		answersStatus: v.nullable(v.boolean()),
		confirmsTickets: v.nullable(v.boolean()),
	}),
);

const mappingsShape = v.array(
	v.object({ remotePrinterId: v.string(), printerIds: v.array(v.string()), since: v.number() }),
);

/**
 * - `printers`: this tablet's hardware, the same for every tenant.
 * - `mappings`: which of them serve this tenant's printer IDs.
 * - `statuses`: by printer id, what it last said. Not saved.
 */
export function createPrintSetupStore({ device, tenantId, serverClock }) {
	const store = createStore(() => ({ printers: [], mappings: [], statuses: {} }));
	const saved = {
		printers: createSavedValue(device, "printers", printersShape),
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

		map: (remotePrinterId, printerIds) =>
			change("mappings", (setup) =>
				withMapping(setup, { remotePrinterId, printerIds }, serverClock.now()),
			),

		noteAbility: (id, ability) =>
			change("printers", ({ printers }) =>
				printers.map((printer) => (printer.id === id ? { ...printer, ...ability } : printer)),
			),

		noteStatus(id, status) {
			const { statuses } = store.getState();
			if (statuses[id] !== status) store.setState({ statuses: { ...statuses, [id]: status } });
		},
	};
}

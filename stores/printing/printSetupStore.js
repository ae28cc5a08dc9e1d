import { withMapping } from "@passbell/domain/printing/mappings.js";
import { printerShape, withoutPrinter, withPrinter } from "@passbell/domain/printing/printers.js";
import { canPrintWith, PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../../services/storage/savedValue.js";

const mappingsShape = v.array(
	v.object({ remotePrinterId: v.string(), printerIds: v.array(v.string()), since: v.number() }),
);

/**
 * - `printers`: this tablet's hardware, the same for every tenant.
 * - `mappings`: which of them serve this tenant's stations.
 * - `statuses`: by printer id, what it last said. Not saved.
 * - `outages`: `{printerId, isAcknowledged}` for each printer whose backup has had to take a job,
 *   until it works again. Not saved.
 */
export function createPrintSetupStore({ device, tenantId, serverClock }) {
	const store = createStore(() => ({ printers: [], mappings: [], statuses: {}, outages: [] }));
	const saved = {
		printers: createSavedValue(device, "printers", v.array(printerShape)),
		mappings: createSavedValue(device, `tenant/${tenantId}/printerMappings`, mappingsShape),
	};
	const inTurn = pLimit(1);
	const findPrinter = (id) => store.getState().printers.find((printer) => printer.id === id);
	const isDown = (id) => store.getState().outages.some(({ printerId }) => printerId === id);
	const outagesBut = (id) => store.getState().outages.filter(({ printerId }) => printerId !== id);

	/** A change shows only once it is saved, so a restart never takes a printer away. */
	function change(list, getChanged) {
		return inTurn(async () => {
			const changed = getChanged(store.getState());
			await saved[list].save(changed);
			store.setState({ [list]: changed });
		});
	}

	function setOutage(outage) {
		store.setState({ outages: [...outagesBut(outage.printerId), outage] });
	}

	function noticesOf({ printerId, isAcknowledged }) {
		const printer = findPrinter(printerId);
		const backup = findPrinter(printer?.backupId);
		if (isAcknowledged || !backup) return [];
		const { label } = PRINT_STATUSES[store.getState().statuses[printerId]];
		const detail = `${label}. Its tickets print on ${backup.name}.`;
		return [{ kind: "printerDown", id: printerId, title: `${printer.name} is down`, detail }];
	}

	return {
		...store,
		findPrinter,
		isDown,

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
			change("mappings", ({ mappings }) =>
				withMapping(mappings, { station, printerIds }, serverClock.now()),
			),

		amendPrinter: (id, changes) =>
			change("printers", ({ printers }) =>
				printers.map((printer) => (printer.id === id ? { ...printer, ...changes } : printer)),
			),

		noteStatus(id, status) {
			const { statuses } = store.getState();
			if (statuses[id] !== status) store.setState({ statuses: { ...statuses, [id]: status } });
			if (canPrintWith(status) && isDown(id)) store.setState({ outages: outagesBut(id) });
		},

		doubtReadyPrinters() {
			const faults = Object.entries(store.getState().statuses).filter(
				([, status]) => status !== "ready",
			);
			store.setState({ statuses: Object.fromEntries(faults) });
		},

		noteDown(printerId) {
			if (!isDown(printerId)) setOutage({ printerId, isAcknowledged: false });
		},

		acknowledgeOutage: (printerId) => setOutage({ printerId, isAcknowledged: true }),

		getNotices: () => store.getState().outages.flatMap(noticesOf),
	};
}

import { createStore } from "zustand/vanilla";
import { subscribeToAll } from "../../services/subscribeToAll.js";

/** Holds this tablet's PrintFacts, from which domain/printing/progress.js tells how far paper is. */
export function createPrintFactsStore({ records, setup, memory, jobs, serverClock }) {
	const gather = () => ({
		deviceId: records.getState().deviceId,
		printers: setup.getState().printers,
		mappings: setup.getState().mappings,
		jobs: jobs.all(),
		servedElsewhere: memory.getState().servedElsewhere,
		now: serverClock.now(),
	});
	const store = createStore(gather);

	subscribeToAll([records, setup, memory, jobs, serverClock], () => store.setState(gather()));
	return store;
}

import { stationsClaimedElsewhere } from "@passbell/domain/printing/mappings.js";
import { createPrintingApi, printRulesShape } from "../../services/api/printingApi.js";
import { createPrintableOrders } from "../../services/printing/printableOrders.js";
import { createPrinterDriver } from "../../services/printing/printerDriver.js";
import { createPrintQueue } from "../../services/printing/printQueue.js";
import { createReprints } from "../../services/printing/reprints.js";
import { createTicketClaims } from "../../services/printing/ticketClaims.js";
import { createMirrorStore, mirrorCache } from "../../stores/mirrorStore.js";
import { createPrintJobsStore } from "../../stores/printJobsStore.js";
import { createPrintSetupStore } from "../../stores/printSetupStore.js";
import { createPrintStartStore } from "../../stores/printStartStore.js";

/** A ticket's road: order watch → claims → jobs → queue → driver → printer. */
export function wirePrinting(core) {
	const { tenantId, watch, connectivity, serverClock, tenant, orders: board } = core;
	let isClosed = false;
	const device = savingUnless(() => isClosed, core.device);
	const setup = createPrintSetupStore({ device, tenantId, serverClock });
	const jobs = createPrintJobsStore({ device, tenantId });
	const start = createPrintStartStore({ device, setup, jobs });
	const api = createPrintingApi(core.request, () => start.getState().deviceId);
	const rules = createMirrorStore({ watch, revision: "settings", fetch: api.fetchRules });
	const orders = createPrintableOrders({ board, jobs, api: core.ordersApi, onReceived: takeIn });
	const driver = createPrinterDriver({ device, setup });
	const view = () => ({ ...setup.getState(), ...jobs.getState(), now: serverClock.now() });
	const parts = {
		device,
		api,
		setup,
		jobs,
		orders,
		driver,
		tenant,
		connectivity,
		serverClock,
		view,
	};
	const claims = createTicketClaims(parts);
	const queue = createPrintQueue(parts);

	// What the cache says of a ticket may be hours old.
	const knowsTickets = () => start.getState().isRestored && board.getState().source === "server";

	function takeIn(received) {
		if (!knowsTickets() || isClosed) return;
		claims.takeIn(received);
		jobs.noteServedElsewhere(stationsClaimedElsewhere(received, start.getState().deviceId));
	}

	function moveJobsOn() {
		if (knowsTickets()) claims.tellServer();
		queue.advance();
	}

	jobs.subscribe(moveJobsOn);
	watch.on("update", () => {
		if (start.getState().error) start.restore();
		// Another tablet's claim lapses with no change to its order.
		takeIn([...board.getState().byId.values()]);
		moveJobsOn();
	});
	core.beforeStart(start.restore());
	core.beforeStart(core.cache.keep("printRules", rules, mirrorCache(printRulesShape)));
	core.onClose(() => {
		isClosed = true;
		queue.stop();
	});

	return { start, setup, jobs, rules, driver, view, ...createReprints(parts) };
}

/**
 * A ticket that is coming out when the workspace closes is finished and reported. By then the next
 * workspace may own the same records, so nothing more is saved, as if the app had been killed.
 */
function savingUnless(isClosed, device) {
	const storage = {
		getItem: (key) => device.storage.getItem(key),
		async setItem(key, value) {
			if (!isClosed()) await device.storage.setItem(key, value);
		},
	};
	return { ...device, storage };
}

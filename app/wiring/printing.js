import { printRulesShape } from "@passbell/domain/api/shapes.js";
import { createPrintingApi } from "../../services/api/printingApi.js";
import { createPrintableOrders } from "../../services/printing/printableOrders.js";
import { createPrinterDriver } from "../../services/printing/printerDriver.js";
import { createPrintQueue } from "../../services/printing/printQueue.js";
import { createReprints } from "../../services/printing/reprints.js";
import { createTicketClaims } from "../../services/printing/ticketClaims.js";
import { createTicketIntake } from "../../services/printing/ticketIntake.js";
import { createClosableStorage } from "../../services/storage/closableStorage.js";
import { subscribeToAll } from "../../services/subscribeToAll.js";
import { createPrintFactsStore } from "../../stores/printing/printFactsStore.js";
import { createPrintJobsStore } from "../../stores/printing/printJobsStore.js";
import { createPrintMemoryStore } from "../../stores/printing/printMemoryStore.js";
import { createPrintRecordsStore } from "../../stores/printing/printRecordsStore.js";
import { createPrintSetupStore } from "../../stores/printing/printSetupStore.js";
import { createPrintTroublesStore } from "../../stores/printing/printTroublesStore.js";
import { createReceiptWordsStore } from "../../stores/printing/receiptWordsStore.js";

/** A ticket's road: order watch → intake → jobs → claims → queue → driver → printer. */
export function wirePrinting({
	device: tabletDevice,
	tenantId,
	isWatching,
	request,
	write,
	ordersApi,
	lists,
	watch,
	connectivity,
	serverClock,
	tenant,
	orders: heldOrders,
	beforeStart,
	onClose,
}) {
	// A ticket that is coming out when the workspace closes is still finished and reported. By then
	// the next workspace may own the same records.
	const storage = createClosableStorage(tabletDevice.storage);
	const device = { ...tabletDevice, storage };

	const setup = createPrintSetupStore({ device, tenantId, serverClock });
	const jobs = createPrintJobsStore({ device, tenantId });
	const memory = createPrintMemoryStore({ device, tenantId, serverClock });
	const records = createPrintRecordsStore({ device, setup, memory, jobs });
	// Before any other listener of these stores, so that each finds the facts current.
	const facts = createPrintFactsStore({ records, setup, memory, jobs, serverClock });
	const api = createPrintingApi(request, () => records.getState().deviceId);
	const rules = lists.keep({
		key: ["printRules"],
		follows: ["settings"],
		fetch: api.fetchRules,
		shape: printRulesShape,
	});
	const receiptWords = createReceiptWordsStore({ request, lists, write });
	const orders = createPrintableOrders({ heldOrders, jobs, api: ordersApi });
	const driver = createPrinterDriver({ device, setup });
	const intake = createTicketIntake({
		device,
		isWatching,
		records,
		setup,
		memory,
		jobs,
		orders,
		serverClock,
	});
	const claims = createTicketClaims({
		device,
		api,
		records,
		setup,
		jobs,
		orders,
		connectivity,
		serverClock,
	});
	const queue = createPrintQueue({
		device,
		setup,
		memory,
		jobs,
		orders,
		driver,
		tenant,
		receiptWords,
		serverClock,
	});
	const reprints = createReprints({ device, facts, jobs, orders, serverClock });
	const troubles = createPrintTroublesStore({ facts, jobs, orders });

	orders.onReceived(intake.takeIn);
	watch.on("update", records.restore);
	watch.on("update", intake.lookAgain);
	watch.on("pushed", intake.lookAgain);
	// A tablet that only looks leaves every ticket to those in the restaurant.
	if (isWatching) {
		orders.onReceived(troubles.followOrders);
		jobs.subscribe(troubles.followJobs);
		// The clock ticks each second, which also catches an order that has left the board.
		subscribeToAll([records, setup, serverClock], troubles.lookAgain);
		jobs.subscribe(claims.tellServer);
		jobs.subscribe(queue.advance);
		watch.on("update", claims.tellServer);
		watch.on("update", queue.advance);
	}
	beforeStart(records.restore());
	onClose(storage.close);
	onClose(intake.stop);
	onClose(queue.stop);

	const noticeSources = [records, troubles, setup];
	return {
		records,
		setup,
		jobs,
		facts,
		troubles,
		rules,
		receiptWords,
		driver,
		noticeSources,
		...reprints,
	};
}

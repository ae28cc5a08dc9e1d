import { isSaidTwice } from "@passbell/domain/changes/slips.js";
import {
	afterFailedAttempt,
	mayPrint,
	newPaper,
	retryDelay,
	waitsFor,
} from "@passbell/domain/printing/jobs.js";
import { itemsToPrint } from "@passbell/domain/printing/stations.js";
import { ticketDocument } from "@passbell/domain/printing/ticket.js";
import { SECOND } from "@passbell/domain/time.js";
import { PrinterFault } from "./PrinterFault.js";

const OUTAGE_CHECK_INTERVAL = 30 * SECOND;

/** Sends queued jobs to their printers: oldest first, and one at a time on each printer. */
export function createPrintQueue({
	device,
	setup,
	memory,
	jobs,
	driver,
	orders,
	tenant,
	receiptWords,
	serverClock,
}) {
	const { clock, log } = device;
	const busyPrinterIds = new Set();
	const retryTimers = new Map();
	const stopChecking = clock.every(OUTAGE_CHECK_INTERVAL, checkPrintersThatAreDown);
	let isStopped = false;

	const isReady = (job) => !retryTimers.has(job.id) && mayPrint(job, serverClock.now());
	const jobsAt = (printerId) => jobs.all().filter((job) => job.printerId === printerId);
	const hasItsTurn = (job) =>
		!busyPrinterIds.has(job.printerId) && !jobs.all().some((other) => waitsFor(other, job));

	function advance() {
		const job = jobs.all().find((next) => isReady(next) && hasItsTurn(next));
		if (!job || isStopped) return;
		busyPrinterIds.add(job.printerId);
		attempt(job).finally(() => {
			busyPrinterIds.delete(job.printerId);
			advance();
		});
		advance();
	}

	async function attempt(attempted) {
		const { id, orderId, printerId, layout } = attempted;
		const printer = setup.findPrinter(printerId);
		if (!printer) return jobs.update(id, { state: "failed", lastError: "printerDeleted" });

		let document = null;
		try {
			await orders.load(orderId);
			if (layout === "receipt") await receiptWords.load();
			await driver.print(printer, async () => {
				document = await commitToPrinting(id, printer);
				return document;
			});
			if (document) jobs.update(id, { state: "sent", lastError: null });
			// The printer works again, so older tickets need not sit out their wait.
			jobsAt(printerId).forEach(endRetryWait);
		} catch (error) {
			const isPrinterFault = error instanceof PrinterFault;
			if (!isPrinterFault) log.warn("Ticket not prepared", error.message);
			// Letting each job find a dead printer for itself would hold up a backlog for minutes.
			const isShared = isPrinterFault && !document;
			const failed = jobsAt(printerId).filter((job) =>
				job.id === id || waitsFor(attempted, job)
					? job.state === "queued"
					: isShared && isReady(job),
			);
			countFailure(new Set(failed), printerId, isPrinterFault ? error.status : "tabletError");
			const hasMoved = (job) => !job.isOnBackup && jobs.find(job.id)?.isOnBackup;
			if (isPrinterFault && failed.some(hasMoved)) noteDown(printerId);
		}
	}

	/** The job's document, or null if it was called off while the printer was being reached. */
	async function commitToPrinting(id, printer) {
		const job = jobs.find(id);
		if (isStopped || !job || !mayPrint(job, serverClock.now())) return null;
		const order = orders.find(job.orderId);
		const paper = newPaper({ id: device.newId(), job, order, printer, now: serverClock.now() });
		const document = ticketDocument({
			order,
			tenant: tenant.getState().tenant,
			layout: job.layout,
			receiptWords: receiptWords.read(),
			station: job.station,
			items: itemsToPrint(job, order),
			change: job.change,
			copies: job.copies,
			isReprint: job.isReprint,
			possibleDuplicate: job.mayHavePrinted || hasTwin(job) || isSaidTwice(paper, order),
		});
		await jobs.noteSending(job, paper);
		if (job.ticketId) memory.noteSent([job.ticketId]);
		// Nothing is saved once the workspace has closed, so the next one might not know of this copy.
		return isStopped ? null : document;
	}

	/** A backup printer can be handed a ticket that it has printed already. */
	function hasTwin({ id, ticketId, printerId }) {
		const isTwin = (other) => other.id !== id && other.ticketId === ticketId;
		return ticketId !== null && jobsAt(printerId).some((job) => isTwin(job) && job.mayHavePrinted);
	}

	/** The printer's other jobs need not sit out their wait before they follow to the backup. */
	function noteDown(printerId) {
		setup.noteDown(printerId);
		jobsAt(printerId).forEach(endRetryWait);
	}

	function checkPrintersThatAreDown() {
		for (const printer of setup.getState().printers.filter(({ id }) => setup.isDown(id))) {
			driver.check(printer);
		}
	}

	function countFailure(failed, printerId, status) {
		const backupId = setup.findPrinter(printerId)?.backupId;
		const isDown = setup.isDown(printerId);
		jobs.revise((job) => {
			if (!failed.has(job)) return job;
			const next = afterFailedAttempt(job, status, { backupId, isDown });
			if (retryDelay(next)) waitToRetry(next);
			return next;
		});
	}

	function waitToRetry(job) {
		const cancel = clock.after(retryDelay(job), () => {
			endRetryWait(job);
			advance();
		});
		retryTimers.set(job.id, cancel);
	}

	function endRetryWait({ id }) {
		retryTimers.get(id)?.();
		retryTimers.delete(id);
	}

	return {
		advance,

		/** A ticket that is already coming out is left to finish. */
		stop() {
			isStopped = true;
			stopChecking();
			retryTimers.forEach((cancel) => cancel());
		},
	};
}

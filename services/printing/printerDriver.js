import { joinBytes } from "@passbell/domain/printing/bytes.js";
import { columnsOf } from "@passbell/domain/printing/languages/index.js";
import { blankBand } from "@passbell/domain/printing/pictures.js";
import { renderDocument } from "@passbell/domain/printing/render.js";
import { testPageDocument } from "@passbell/domain/printing/testPage.js";
import pLimit from "p-limit";
import { createConversation } from "./conversation.js";
import { openPrinterConnection } from "./printerConnection.js";
import { PrinterFault } from "./PrinterFault.js";

/**
 * Talks to this tablet's printers, and notes in `setup` what it finds out about them.
 * A printer serves one connection at a time, so each is held only for as long as it is needed.
 */
export function createPrinterDriver({ device, setup }) {
	const { clock, log, printerTransports, drawText } = device;
	const turns = new Map();
	const finishedPrinterIds = new Set();

	/**
	 * Resolves to the printer's status, after calling `whenReady` with the conversation.
	 * Abilities that it newly shows are put in `learned`, even if the visit then fails.
	 */
	async function visit(printer, { learned, whenReady }) {
		const transport = printerTransports[printer.connection];
		const connection = openPrinterConnection({ transport, printer, clock });
		const conversation = createConversation(connection, printer, (ability) =>
			Object.assign(learned, ability),
		);
		try {
			await connection.connect();
			const status = await conversation.checkStatus();
			connection.requireOpen();
			await whenReady?.(conversation);
			return status;
		} finally {
			await connection.close().catch((error) => log.warn("Printer connection not closed", error));
		}
	}

	function visitInTurn(printer, errand) {
		if (!turns.has(printer.id)) turns.set(printer.id, pLimit(1));
		return turns.get(printer.id)(visit, printer, errand);
	}

	async function visitAndNote(printer, whenReady) {
		const learned = {};
		try {
			const status = await visitInTurn(printer, { learned, whenReady });
			setup.noteStatus(printer.id, status);
			return status;
		} catch (error) {
			if (error instanceof PrinterFault) setup.noteStatus(printer.id, error.status);
			throw error;
		} finally {
			if (Object.keys(learned).length > 0) {
				await setup
					.amendPrinter(printer.id, learned)
					.catch((error) => log.warn("Printer not saved", error));
			}
		}
	}

	async function send(document, printer, conversation) {
		const { bytes, printTime, drawingError } = await renderDocument(document, printer, drawText);
		if (drawingError) log.warn("Text not drawn", drawingError.message);
		// If its last paper broke off in a picture, the printer would take this one for the rest of it.
		const hasFinished = finishedPrinterIds.delete(printer.id);
		const filler = hasFinished ? [] : blankBand(columnsOf(printer));
		await conversation.print({ bytes: joinBytes([filler, bytes]), printTime });
		finishedPrinterIds.add(printer.id);
	}

	function statusAfter(error) {
		if (error instanceof PrinterFault) return error.status;
		log.warn("Printer not tried", error);
		return "tabletError";
	}

	return {
		/**
		 * Rejects with a PrinterFault unless the paper came out.
		 * @param getDocument called once the printer is ready; null calls the print off
		 */
		print(printer, getDocument) {
			return visitAndNote(printer, async (conversation) => {
				const document = await getDocument();
				if (document) await send(document, printer, conversation);
			});
		},

		/** Resolves to the printer's status, good or bad. */
		check: (printer) => visitAndNote(printer).catch(statusAfter),

		/**
		 * Resolves to `{status, abilities}`, with the abilities that the printer newly showed.
		 * Its settings may be a guess, so nothing is noted.
		 */
		async testPrint(printer) {
			const abilities = {};
			const status = await visitInTurn(printer, {
				learned: abilities,
				whenReady: (conversation) => send(testPageDocument(printer), printer, conversation),
			}).catch(statusAfter);
			return { status, abilities };
		},
	};
}

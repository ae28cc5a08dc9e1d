import { UNKNOWN_ABILITIES } from "@passbell/domain/printing/printers.js";
import { documentBytes } from "@passbell/domain/printing/escpos.js";
import { testPageDocument } from "@passbell/domain/printing/ticket.js";
import pLimit from "p-limit";
import { createConversation } from "./conversation.js";
import { PrinterFault } from "./PrinterFault.js";
import { openPrinterLink } from "./printerLink.js";

/**
 * Talks to this tablet's printers, and notes in `setup` what it finds out about them.
 * A printer serves one connection at a time, so each is held only for as long as it is needed.
 */
export function createPrinterDriver({ device, setup }) {
	const { clock, log, printerTransports } = device;
	const turns = new Map();

	/** Resolves to the printer's status, after calling `whenReady` with the conversation. */
	async function visit(printer, whenReady) {
		const transport = printerTransports[printer.connection];
		const link = openPrinterLink({ transport, printer, clock });
		const conversation = createConversation(link, printer, (ability) =>
			setup.noteAbility(printer.id, ability).catch((error) => log.warn("Printer not saved", error)),
		);
		try {
			await link.connect();
			const status = await conversation.checkStatus();
			link.requireOpen();
			await whenReady?.(conversation);
			setup.noteStatus(printer.id, status);
			return status;
		} catch (error) {
			if (error instanceof PrinterFault) setup.noteStatus(printer.id, error.status);
			throw error;
		} finally {
			await link.close().catch((error) => log.warn("Printer connection not closed", error));
		}
	}

	function visitInTurn(printer, whenReady) {
		if (!turns.has(printer.id)) turns.set(printer.id, pLimit(1));
		return turns.get(printer.id)(visit, printer, whenReady);
	}

	return {
		/**
		 * Rejects with a PrinterFault unless the paper came out.
		 * @param getDocument called once the printer is ready; null calls the print off
		 */
		print(printer, getDocument) {
			return visitInTurn(printer, async (conversation) => {
				const document = await getDocument();
				if (document) await conversation.print(documentBytes(document, printer));
			});
		},

		/** Resolves to the printer's status, good or bad. */
		check: (printer) => visitInTurn(printer).catch(statusOfFault),

		/** Resolves like `check`. Someone is watching the paper, so only here is silence accepted. */
		testPrint(printer) {
			return visitInTurn({ ...printer, ...UNKNOWN_ABILITIES }, async (conversation) => {
				await conversation.print(documentBytes(testPageDocument(printer), printer));
				conversation.acceptSilence();
			}).catch(statusOfFault);
		},
	};
}

function statusOfFault(error) {
	if (error instanceof PrinterFault) return error.status;
	throw error;
}

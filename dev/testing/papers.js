import { newPrinter } from "@passbell/domain/printing/printers.js";
import { renderDocument } from "@passbell/domain/printing/render.js";
import { drawText } from "../printer/drawText.js";
import { papersFrom } from "../printer/paper.js";

/** A virtual printer for each language. */
export const MODEL_BY_LANGUAGE = {
	escpos: "Epson TM-T20",
	"escpos-impact": "Epson TM-U220",
	"star-prnt": "Star mC-Print3",
	"star-graphics": "Star TSP100",
};

/** @param printer what differs from a new printer */
export async function bytesOf(document, printer, draw = drawText) {
	return (await renderDocument(document, newPrinter(printer), draw)).bytes;
}

/** What comes out when a document is sent to such a printer. */
export async function papersOf(document, printer, draw) {
	const bytes = await bytesOf(document, printer, draw);
	return papersFrom(bytes, MODEL_BY_LANGUAGE[printer?.language]);
}

export async function paperWith(blocks, printer, draw) {
	const [paper] = await papersOf({ papers: [blocks] }, printer, draw);
	return paper;
}

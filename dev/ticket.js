// Reads {order, tenant} as JSON on standard input, and writes the ticket's bytes.
import { json } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { itemShape, orderShape, tenantShape } from "@passbell/domain/api/shapes.js";
import { CHARACTER_SETS, DEFAULT_CHARACTER_SET } from "@passbell/domain/printing/characterSets.js";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@passbell/domain/printing/languages/index.js";
import { columnsShape, newPrinter, PAPER_WIDTHS } from "@passbell/domain/printing/printers.js";
import { renderDocument } from "@passbell/domain/printing/render.js";
import { ticketDocument } from "@passbell/domain/printing/ticket.js";
import * as v from "valibot";
import { drawText } from "./printer/drawText.js";

const OPTIONS = {
	printer: { type: "string", default: DEFAULT_LANGUAGE },
	columns: { type: "string" },
	width: { type: "string", default: "80" },
	"character-set": { type: "string", default: DEFAULT_CHARACTER_SET },
};

const optionsShape = v.object({
	printer: v.picklist(Object.keys(LANGUAGES)),
	columns: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), columnsShape)),
	width: v.picklist(PAPER_WIDTHS.map(String)),
	"character-set": v.picklist(Object.keys(CHARACTER_SETS)),
});

/** A hand-written order may leave out all that a ticket can do without. */
const inputShape = v.object({
	tenant: v.pick(tenantShape, ["timezone"]),
	order: v.looseObject({
		...v.pick(orderShape, ["number", "type", "createdAt", "customerName"]).entries,
		items: v.array(v.partial(itemShape, ["unitPrice", "modifiers", "note"])),
	}),
});

try {
	const options = v.parse(optionsShape, parseArgs({ options: OPTIONS }).values);
	const printer = newPrinter({
		language: options.printer,
		columns: options.columns,
		widthMm: Number(options.width),
		characterSet: options["character-set"],
	});
	const { order, tenant } = v.parse(inputShape, await json(process.stdin));
	const document = ticketDocument({ order, tenant });
	const { bytes, drawingError } = await renderDocument(document, printer, drawText);
	if (drawingError) console.error(`Some text is spelt in Latin letters: ${drawingError.message}`);
	process.stdout.write(bytes);
} catch (error) {
	console.error(v.isValiError(error) ? v.summarize(error.issues) : error.message);
	process.exitCode = 1;
}

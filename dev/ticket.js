// Reads {order, tenant} as JSON on standard input, and writes the ticket's ESC/POS bytes.
import { json } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { CHARACTER_SETS, DEFAULT_CHARACTER_SET } from "@passbell/domain/printing/characterSets.js";
import { documentBytes } from "@passbell/domain/printing/escpos.js";
import { PAPER_WIDTHS } from "@passbell/domain/printing/printers.js";
import { ticketDocument } from "@passbell/domain/printing/ticket.js";
import * as v from "valibot";
import { itemShape, orderShape, tenantShape } from "../services/api/shapes.js";

const OPTIONS = {
	width: { type: "string", default: "80" },
	"character-set": { type: "string", default: DEFAULT_CHARACTER_SET },
};

const optionsShape = v.object({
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
	const printer = { widthMm: Number(options.width), characterSet: options["character-set"] };
	const { order, tenant } = v.parse(inputShape, await json(process.stdin));
	process.stdout.write(documentBytes(ticketDocument({ order, tenant }), printer));
} catch (error) {
	console.error(v.isValiError(error) ? v.summarize(error.issues) : error.message);
	process.exitCode = 1;
}

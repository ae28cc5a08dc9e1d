// Reads {order, tenant, receipt?} as JSON on standard input, and writes the ticket's bytes.
import { json } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { itemShape, orderShape, receiptShape, tenantShape } from "@passbell/domain/api/shapes.js";
import { pricedBasket } from "@passbell/domain/orders/basket.js";
import { upgradedOrder } from "@passbell/domain/orders/earlierCopies.js";
import { CHARACTER_SETS, DEFAULT_CHARACTER_SET } from "@passbell/domain/printing/characterSets.js";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@passbell/domain/printing/languages/index.js";
import { LAYOUTS } from "@passbell/domain/printing/layouts.js";
import { columnsShape, newPrinter, PAPER_WIDTHS } from "@passbell/domain/printing/printers.js";
import { renderDocument } from "@passbell/domain/printing/render.js";
import { ticketDocument } from "@passbell/domain/printing/ticket.js";
import * as v from "valibot";
import { drawText } from "./printer/drawText.js";

const OPTIONS = {
	printer: { type: "string", default: DEFAULT_LANGUAGE },
	layout: { type: "string", default: "kitchen" },
	columns: { type: "string" },
	width: { type: "string", default: "80" },
	"character-set": { type: "string", default: DEFAULT_CHARACTER_SET },
};

const optionsShape = v.object({
	printer: v.picklist(Object.keys(LANGUAGES)),
	layout: v.picklist(LAYOUTS),
	columns: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), columnsShape)),
	width: v.picklist(PAPER_WIDTHS.map(String)),
	"character-set": v.picklist(Object.keys(CHARACTER_SETS)),
});

const TENANT_NEEDS = { kitchen: ["timezone"], receipt: ["timezone", "name", "currency"] };

/** A hand-written order may leave out all that its layout can do without. */
const inputShapeFor = (layout) =>
	v.object({
		tenant: v.looseObject(v.pick(tenantShape, TENANT_NEEDS[layout]).entries),
		receipt: v.optional(v.partial(receiptShape)),
		order: v.looseObject({
			...v.pick(orderShape, ["number", "type", "createdAt", "customerName"]).entries,
			timeline: v.optional(orderShape.entries.timeline, []),
			items: v.array(
				v.object({
					...v.partial(itemShape, ["note"]).entries,
					unitPrice: v.optional(itemShape.entries.unitPrice, 0),
					modifiers: v.optional(itemShape.entries.modifiers, []),
				}),
			),
		}),
	});

/** Works out the amounts that the order leaves out. With no currency, none can be shown. */
function withAmounts(order, { currency }) {
	if (!currency) return { ...order, amountDue: 0 };
	const given = { adjustments: [], paymentStatus: "paid", ...order };
	return { ...upgradedOrder({ ...pricedBasket(given), ...given }), ...order };
}

try {
	const options = v.parse(optionsShape, parseArgs({ options: OPTIONS }).values);
	const printer = newPrinter({
		language: options.printer,
		columns: options.columns,
		widthMm: Number(options.width),
		characterSet: options["character-set"],
	});
	const { layout } = options;
	const { order, tenant, receipt } = v.parse(inputShapeFor(layout), await json(process.stdin));
	const document = ticketDocument({
		order: withAmounts(order, tenant),
		tenant,
		layout,
		receiptWords: receipt,
	});
	const { bytes, drawingError } = await renderDocument(document, printer, drawText);
	if (drawingError) console.error(`Some text is spelt in Latin letters: ${drawingError.message}`);
	process.stdout.write(bytes);
} catch (error) {
	console.error(v.isValiError(error) ? v.summarize(error.issues) : error.message);
	process.exitCode = 1;
}

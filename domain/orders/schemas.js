import { PAYMENT_METHODS } from "../money.js";
import {
	amount,
	choice,
	flag,
	list,
	MAX_NOTE_LENGTH,
	optionalText,
	record,
	requiredText,
	wholeNumber,
} from "../validation.js";
import { DELAY_MINUTES, MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "./promise.js";
import { ORDER_STATUSES, ORDER_TYPES } from "./status.js";

const MAX_ITEMS = 200;
const MAX_QUANTITY = 999;
const MAX_MODIFIERS = 30;
const MAX_VERSION = 1_000_000_000;

const item = record({
	name: requiredText("Item name"),
	qty: wholeNumber("Quantity", 1, MAX_QUANTITY),
	unitPrice: amount("Unit price"),
	modifiers: list("Modifiers", requiredText("Modifier"), MAX_MODIFIERS)
		.transform((modifiers) => modifiers ?? [])
		.default(() => []),
	note: optionalText("Item note", MAX_NOTE_LENGTH),
});

/** What an order and a draft have in common. */
const basket = {
	type: choice("Order type", ORDER_TYPES),
	items: list("Items", item, MAX_ITEMS).min(1, "An order needs at least one item"),
	address: optionalText("Address", MAX_NOTE_LENGTH).test(
		"delivery",
		"A delivery needs an address",
		(address, { parent }) => address !== null || parent.type !== "delivery",
	),
	tableLabel: optionalText("Table"),
	deliveryFee: amount("Delivery fee").notRequired(),
	customerPhone: optionalText("Phone"),
	note: optionalText("Note", MAX_NOTE_LENGTH),
	allergyNote: optionalText("Allergy note", MAX_NOTE_LENGTH),
};

const version = wholeNumber("Version", 0, MAX_VERSION);
const method = choice("Payment method", PAYMENT_METHODS);
const reason = requiredText("A reason", MAX_NOTE_LENGTH);
const deviceId = requiredText("Device ID");

export const newOrderSchema = record({
	...basket,
	customerName: requiredText("Customer name"),
	paymentStatus: choice("Payment status", ["paid", "unpaid"]),
	draftId: optionalText("Draft ID"),
});

export const newDraftSchema = record({
	...basket,
	type: basket.type.notRequired(),
	label: requiredText("Label"),
	customerName: optionalText("Customer name"),
});

export const moveSchema = record({
	version,
	status: choice("Status", ORDER_STATUSES),
	rejectReason: reason.when("status", ([status], schema) =>
		status === "rejected" ? schema : schema.notRequired(),
	),
	prepMinutes: wholeNumber("Prep minutes", MIN_PREP_MINUTES, MAX_PREP_MINUTES).notRequired(),
});

export const markPaidSchema = record({ version, method });
export const delaySchema = record({ version, minutes: choice("Delay", DELAY_MINUTES) });
export const cancelSchema = record({ version, reason });
export const undoSchema = record({ version });
export const reasonSchema = record({ reason });
export const payDraftSchema = record({ method, tillId: optionalText("Till ID") });

export const claimSchema = record({ deviceId });
export const outcomeSchema = record({
	deviceId,
	state: choice("State", ["printed", "failed"]),
	reprint: flag("Reprint").notRequired(),
});

export const historyQuerySchema = record({
	q: optionalText("Search"),
	before: cursor(/^\d{1,15}$/),
});
export const feedQuerySchema = record({ since: cursor(/^\d{1,15}(-\d{1,15})?$/) });

function cursor(pattern) {
	return optionalText("Cursor").test({
		name: "cursor",
		message: "This cursor is not one that the server gave out",
		skipAbsent: true,
		test: (text) => pattern.test(text),
	});
}

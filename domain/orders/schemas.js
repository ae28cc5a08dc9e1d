import * as v from "valibot";
import { PAYMENT_METHODS, REFUND_METHODS } from "../money.js";
import {
	amount,
	checkTogether,
	choice,
	dateAndTime,
	flag,
	isBlank,
	list,
	MAX_NOTE_LENGTH,
	nullIfBlank,
	optionalText,
	record,
	requiredText,
	strictRecord,
	tidied,
	wholeNumber,
} from "../validation.js";
import { ADJUSTMENT_KINDS, totalOf } from "./basket.js";
import { MAX_FINISHED_TOGETHER } from "./finishing.js";
import { DELAY_MINUTES, MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "./promise.js";
import { ORDER_STATUSES, ORDER_TYPES, PAYMENT_STATUSES } from "./status.js";

const MAX_ITEMS = 200;
export const MAX_QUANTITY = 999;
const MAX_MODIFIERS = 30;
const MAX_ADJUSTMENTS = 20;
const MAX_VERSION = 1_000_000_000;

const modifiers = tidied(
	(sent) => (Array.isArray(sent) ? sent.filter((modifier) => !isBlank(modifier)) : sent),
	list("Modifiers", requiredText("Modifier"), MAX_MODIFIERS),
);

export const itemFields = {
	name: requiredText("Item name"),
	qty: wholeNumber("Quantity", 1, MAX_QUANTITY),
	unitPrice: amount("Unit price"),
	modifiers: v.nullish(modifiers, []),
	note: optionalText("Item note", MAX_NOTE_LENGTH),
	category: optionalText("Category"),
};
const item = strictRecord(itemFields);

const adjustment = strictRecord({
	kind: choice("Adjustment kind", ADJUSTMENT_KINDS),
	label: optionalText("Adjustment label"),
	amount: amount("Adjustment amount"),
});

export const adjustments = list("Adjustments", adjustment, MAX_ADJUSTMENTS);
export const requestedFor = nullIfBlank(dateAndTime("Requested time"));

/** What an order and a draft have in common. */
export const basket = {
	type: choice("Order type", ORDER_TYPES),
	items: v.pipe(list("Items", item, MAX_ITEMS), v.nonEmpty("An order needs at least one item")),
	address: optionalText("Address", MAX_NOTE_LENGTH),
	tableLabel: optionalText("Table"),
	deliveryFee: v.nullish(amount("Delivery fee")),
	adjustments: v.nullish(adjustments, []),
	total: v.nullish(wholeNumber("Total", 0, Number.MAX_SAFE_INTEGER)),
	reference: optionalText("Reference"),
	customerPhone: optionalText("Phone"),
	note: optionalText("Note", MAX_NOTE_LENGTH),
	allergyNote: optionalText("Allergy note", MAX_NOTE_LENGTH),
};

const deliveryHasAddress = checkTogether(
	["address", "type"],
	({ address, type }) => address !== null || type !== "delivery",
	"A delivery needs an address",
);

const PRICED = ["adjustments", "items", "deliveryFee"];

const basketChecks = [
	deliveryHasAddress,
	checkTogether(
		PRICED,
		(priced) => totalOf(priced) >= 0,
		({ input }) => `The discounts take the total below zero, to ${totalOf(input)}`,
	),
	checkTogether(
		["total", ...PRICED],
		(priced) => typeof priced.total !== "number" || priced.total === totalOf(priced),
		({ input }) =>
			`The total is ${input.total}, but the items, delivery fee and adjustments come to ${totalOf(input)}`,
	),
];

const method = choice("Payment method", PAYMENT_METHODS);
const reason = requiredText("A reason", MAX_NOTE_LENGTH);

export const orderVersion = wholeNumber("Version", 0, MAX_VERSION);
export const prepMinutes = wholeNumber("Prep minutes", MIN_PREP_MINUTES, MAX_PREP_MINUTES);

export const newOrderSchema = v.pipe(
	strictRecord({
		...basket,
		customerName: requiredText("Customer name"),
		paymentStatus: choice("Payment status", PAYMENT_STATUSES),
		draftId: optionalText("Draft ID"),
		requestedFor,
	}),
	...basketChecks,
);

export const newDraftSchema = v.pipe(
	strictRecord({
		...basket,
		type: v.nullish(basket.type),
		label: requiredText("Label"),
		customerName: optionalText("Customer name"),
	}),
	...basketChecks,
);

export const moveSchema = v.pipe(
	orderWrite({
		status: choice("Status", ORDER_STATUSES),
		rejectReason: nullIfBlank(reason),
		prepMinutes: v.nullish(prepMinutes),
	}),
	checkTogether(
		["rejectReason", "status"],
		({ rejectReason, status }) => rejectReason !== null || status !== "rejected",
		"A reason is required",
	),
);

export const markPaidSchema = orderWrite({ method });
export const markRefundedSchema = orderWrite({ method: choice("Refund method", REFUND_METHODS) });
export const delaySchema = orderWrite({ minutes: choice("Delay", DELAY_MINUTES) });
export const cancelSchema = orderWrite({ reason });
export const versionSchema = orderWrite({});
export const finishSchema = record({
	orders: list("Orders", orderWrite({ id: requiredText("Order ID") }), MAX_FINISHED_TOGETHER),
});
export const reasonSchema = record({ reason });
export const payDraftSchema = record({ method, tillId: optionalText("Till ID") });

const before = cursor(/^\d{1,15}$/);

export const orderSearchSchema = record({
	q: optionalText("Search"),
	before: cursor(/^(open-)?\d{1,15}$/),
	finishedOnly: v.optional(flag("Finished only"), false),
});
export const historyQuerySchema = record({ q: optionalText("Search"), before });
export const outstandingQuerySchema = record({ before });

const since = cursor(/^\d{1,15}(-\d{1,15})?(\.\d{1,18})?$/);
export const storefrontFeedQuerySchema = record({ since });
export const feedQuerySchema = record({
	since,
	watching: nullIfBlank(choice("Watching", ["true", "false"])),
});

/** The body of a change that staff make to an order. */
function orderWrite(fields) {
	return record({ version: orderVersion, ...fields });
}

function cursor(pattern) {
	const message = "This cursor is not one that the server gave out";
	return nullIfBlank(v.pipe(requiredText("Cursor"), v.regex(pattern, message)));
}

import * as v from "valibot";
import { REFUND_METHODS } from "../../money.js";
import { ADJUSTMENT_KINDS } from "../../orders/basket.js";
import { ORDER_STATUSES, ORDER_TYPES, PAYMENT_STATUSES } from "../../orders/status.js";
import { TICKET_KINDS } from "../../orders/tickets.js";
import { changeShape, slipChangeShape } from "./changes.js";
import {
	countAndAmount,
	described,
	instant,
	integer,
	minorUnits,
	textOrNull,
	wordSuchAs,
} from "./parts.js";

export const paymentMethod = wordSuchAs(REFUND_METHODS);

export const itemShape = v.object({
	name: v.string(),
	qty: integer,
	unitPrice: minorUnits,
	modifiers: v.array(v.string()),
	note: textOrNull,
	category: v.optional(textOrNull),
});

export const adjustmentShape = v.object({
	kind: v.picklist(ADJUSTMENT_KINDS),
	label: textOrNull,
	amount: minorUnits,
});

export const paymentShape = v.object({
	amount: described(integer, "In minor units; negative for a refund"),
	method: paymentMethod,
	when: instant,
});

/** What an order and a draft have in common. */
export const basketFields = {
	type: v.picklist(ORDER_TYPES),
	reference: described(textOrNull, "The platform's own order number"),
	customerPhone: textOrNull,
	address: textOrNull,
	tableLabel: textOrNull,
	note: textOrNull,
	allergyNote: textOrNull,
	items: v.array(itemShape),
	subtotal: described(integer, "In minor units: the items alone"),
	deliveryFee: minorUnits,
	adjustments: v.array(adjustmentShape),
	total: minorUnits,
};

export const timelineEntryShape = v.object({
	what: wordSuchAs([
		"placed",
		...ORDER_STATUSES,
		"released",
		"changed",
		"paid",
		"refunded",
		"delayed",
		"undone",
	]),
	when: instant,
	who: described(v.string(), "An email, `storefront`, `auto-accept` or `timer`"),
	method: v.optional(described(paymentMethod, "With `paid` and `refunded`")),
	minutes: v.optional(described(integer, "With `delayed`")),
	status: v.optional(described(v.string(), "With `undone`: the status that was taken back")),
	change: v.optional(described(changeShape, "With `changed`")),
});

const printerFields = { id: v.string(), address: v.string(), name: v.string() };

export const paperShape = v.object({
	id: v.string(),
	kind: wordSuchAs(TICKET_KINDS),
	ticketId: textOrNull,
	deviceId: textOrNull,
	printer: v.nullable(v.object(printerFields)),
	isOnBackup: v.boolean(),
	version: v.nullable(integer),
	when: instant,
});

export const ticketShape = v.object({
	id: v.string(),
	kind: wordSuchAs(TICKET_KINDS),
	ruleId: textOrNull,
	remotePrinterId: described(v.string(), "Empty in a slip for a copy that no rule asked for"),
	printer: v.nullish(
		described(v.object({ deviceId: v.string(), ...printerFields }), "Where a slip must print"),
	),
	itemIndexes: v.nullish(described(v.array(integer), "Which of the items it prints, if not all")),
	copies: integer,
	state: wordSuchAs(["due", "claimed", "printed", "failed", "withdrawn"]),
	dueAt: instant,
	claimedUntil: v.nullable(instant),
	claimedBy: described(
		v.array(v.string()),
		"The devices that have held the claim, the latest last",
	),
	firstClaimedVersion: v.optional(described(integer, "The order's, at the first claim")),
	change: v.optional(described(slipChangeShape, "What a CHANGED slip tells of")),
	isRecalled: v.optional(described(v.boolean(), "Its order has been put off since")),
});

/**
 * One order, as the server stores it and as staff's calls give it out. A rule never changes one: it
 * returns the next. Instants are ISO text and amounts are minor units. `timeline` only ever grows.
 *
 * @typedef {v.InferOutput<typeof orderShape>} Order
 */
export const orderShape = v.object({
	id: v.string(),
	tenantId: v.string(),
	number: described(v.string(), "Counts up in each restaurant"),
	status: v.picklist(ORDER_STATUSES),
	customerName: v.string(),
	...basketFields,
	quote: v.nullish(
		described(
			v.object({ subtotal: minorUnits, adjustments: v.array(adjustmentShape) }),
			"The platform's last own figures, for as long as `adjustments` are estimated from them",
		),
	),
	payments: v.array(paymentShape),
	amountDue: described(
		integer,
		"In minor units: the total, or 0 if it was called off, less the payments. Negative if a refund is due.",
	),
	paymentStatus: described(
		v.picklist(PAYMENT_STATUSES),
		"`paid` while the payments cover the total, so `unpaid` after a full refund",
	),
	paidMethod: described(v.nullable(paymentMethod), "How it was last paid at the till"),
	refundDue: v.boolean(),
	draftId: textOrNull,
	createdAt: instant,
	updatedAt: instant,
	requestedFor: described(
		v.nullish(instant, null),
		"When it is to be ready; null in an order for now",
	),
	heldUntil: described(
		v.nullish(instant, null),
		"When an accepted order for later goes to the kitchen; null once it has",
	),
	answerBy: described(
		v.nullish(instant, null),
		"When it is rejected as missed, if it is still new",
	),
	missed: described(v.optional(v.boolean(), false), "It was rejected because nobody answered"),
	acceptedAt: v.nullable(instant),
	prepMinutes: v.nullable(integer),
	promisedAt: described(v.nullable(instant), "Set on accepting; a delay moves it"),
	readyAt: v.nullable(instant),
	cancelledAt: v.nullable(instant),
	rejectReason: textOrNull,
	cancelReason: textOrNull,
	timeline: v.array(timelineEntryShape),
	tickets: v.array(ticketShape),
	papers: v.optional(described(v.array(paperShape), "What has been printed, or may have been")),
	unseenVersions: v.optional(
		described(v.array(integer), "A storefront's changes, until staff see them"),
	),
	version: described(integer, "Sent with each write. Printing doesn't raise it."),
	changeNumber: described(integer, "Of two copies of an order, keep the one where this is higher"),
});

export const missedOrdersShape = v.object({
	orders: v.array(v.pick(orderShape, ["id", "number", "refundDue"])),
});

const outstandingTotal = described(countAndAmount, "Of every page");

export const outstandingShape = v.object({
	orders: v.array(orderShape),
	next: textOrNull,
	toCollect: outstandingTotal,
	toRefund: outstandingTotal,
});

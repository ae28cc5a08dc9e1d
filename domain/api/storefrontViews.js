// What a storefront is shown. A field stays private until it is listed here.
import * as v from "valibot";
import {
	adjustmentShape,
	draftShape,
	itemShape,
	orderShape,
	paymentShape,
	reservationShape,
	timelineEntryShape,
} from "./shapes.js";

const BASKET = [
	"type",
	"reference",
	"customerName",
	"customerPhone",
	"address",
	"tableLabel",
	"note",
	"allergyNote",
	"subtotal",
	"deliveryFee",
	"total",
];

const ORDER = [
	"id",
	"tenantId",
	"number",
	"status",
	...BASKET,
	"quote",
	"amountDue",
	"paymentStatus",
	"paidMethod",
	"refundDue",
	"draftId",
	"createdAt",
	"updatedAt",
	"requestedFor",
	"heldUntil",
	"answerBy",
	"missed",
	"acceptedAt",
	"prepMinutes",
	"promisedAt",
	"readyAt",
	"cancelledAt",
	"rejectReason",
	"cancelReason",
	"version",
];

const DRAFT = [
	"id",
	"tenantId",
	"label",
	"state",
	...BASKET,
	"paidMethod",
	"paidAt",
	"tillId",
	"orderId",
	"createdAt",
];

const BOOKING = [
	"id",
	"tenantId",
	"kind",
	"state",
	"name",
	"partySize",
	"time",
	"seatedAt",
	"phone",
	"tableLabel",
	"note",
];

const items = v.array(
	v.pick(itemShape, ["name", "qty", "unitPrice", "modifiers", "note", "category"]),
);
const adjustments = v.array(v.pick(adjustmentShape, ["kind", "label", "amount"]));
const payments = v.array(v.pick(paymentShape, ["amount", "method", "when"]));
const timeline = v.array(
	v.pick(timelineEntryShape, ["what", "when", "method", "minutes", "status"]),
);

export const storefrontOrderShape = v.object({
	...v.pick(orderShape, ORDER).entries,
	items,
	adjustments,
	payments,
	timeline,
});
export const storefrontDraftShape = v.object({
	...v.pick(draftShape, DRAFT).entries,
	items,
	adjustments,
});
export const storefrontBookingShape = v.object({ reservation: v.pick(reservationShape, BOOKING) });

// Parsing keeps only the fields that a shape has.
export const orderView = (order) => v.parse(storefrontOrderShape, order);
export const draftView = (draft) => v.parse(storefrontDraftShape, draft);
export const bookingView = (reservation) => v.parse(storefrontBookingShape, { reservation });

import { pricedBasket } from "./orders/basket.js";
import { placeAcceptedOrder, placeOrder } from "./orders/placing.js";
import { Refusal } from "./refusal.js";
import { DAY, toIso } from "./time.js";

const WHY_CLOSED = {
	paid: "This draft has already been paid",
	void: "This draft has been voided",
	expired: "This draft has expired",
	replaced: "This draft has become an order that is still to be paid",
};

export const DRAFT_STATES = ["awaiting_payment", ...Object.keys(WHY_CLOSED)];

/** @param request a parsed newDraftSchema, with the `id` that storage gives it */
export function openDraft(request, { tenant, now }) {
	const type = request.type ?? "dinein";
	const tableLabel = request.tableLabel ?? (type === "dinein" ? request.label : null);
	return {
		id: request.id,
		tenantId: tenant.id,
		label: request.label,
		state: "awaiting_payment",
		...pricedBasket({ ...request, type, tableLabel }),
		paidMethod: null,
		paidAt: null,
		tillId: null,
		orderId: null,
		createdAt: toIso(now),
	};
}

/**
 * Staff took the money, so the draft becomes one paid and accepted order. A repeat of the same
 * call gives the draft as it is, and a null order; the same call from another till is refused.
 * @param {{ method: string, tillId: string | null, orderId: string, orderNumber: string }} payment
 * @param {{ tenant: object, rules: object[], now: number, who: string }} context
 */
export function payDraft(draft, { method, tillId, orderId, orderNumber }, context) {
	const isRepeat = draft.paidMethod === method && draft.tillId === tillId;
	if (isRepeat) return { draft, order: null };
	assertAwaitingPayment(draft);
	const request = {
		...draft,
		id: orderId,
		number: orderNumber,
		draftId: draft.id,
		customerName: draft.customerName ?? draft.label,
		// Only a first name is ever shown, which would cut "Buzzer 12" short.
		tableLabel: draft.tableLabel ?? (draft.customerName ? null : draft.label),
		paymentStatus: "paid",
		paidMethod: method,
	};
	const order = placeAcceptedOrder(request, context);
	return { draft: { ...closeDraft(draft, order), paidMethod: method, tillId }, order };
}

/** The customer checked out online instead. What the order leaves out is kept from the draft. */
export function checkOutDraft(draft, request, context) {
	// The customer may have paid already, so a draft that has only expired stops no order.
	if (draft.state !== "expired") assertAwaitingPayment(draft);
	const filledIn = {
		...request,
		reference: request.reference ?? draft.reference,
		allergyNote: request.allergyNote ?? draft.allergyNote,
		note: request.note ?? draft.note,
		customerPhone: request.customerPhone ?? draft.customerPhone,
		tableLabel: request.tableLabel ?? (request.type === draft.type ? draft.tableLabel : null),
	};
	const order = placeOrder(filledIn, context);
	return { draft: closeDraft(draft, order), order };
}

/** The order takes the draft's place, whether it was paid at the till, online or not yet. */
function closeDraft(draft, order) {
	if (order.paymentStatus !== "paid") return { ...draft, state: "replaced", orderId: order.id };
	return { ...draft, state: "paid", paidAt: order.createdAt, orderId: order.id };
}

/** A repeat returns the very draft that was passed in. */
export function voidDraft(draft) {
	if (draft.state === "void") return draft;
	assertAwaitingPayment(draft);
	return { ...draft, state: "void" };
}

export function draftExpiry({ createdAt }) {
	return toIso(Date.parse(createdAt) + DAY);
}

export function expireDraft(draft) {
	return { ...draft, state: "expired" };
}

function assertAwaitingPayment({ state }) {
	if (state !== "awaiting_payment") throw new Refusal("not_allowed", WHY_CLOSED[state]);
}

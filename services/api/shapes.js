// What a reply or a cached copy must look like before a screen may draw it.
// These use valibot, not yup: a load checks every order of the day, and yup is too slow for that.
import { currencyDecimals } from "@passbell/domain/money.js";
import { ORDER_STATUSES, ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { timezoneNamed } from "@passbell/domain/time.js";
import * as v from "valibot";

export const instant = v.pipe(v.string(), v.isoTimestamp());
export const textOrNull = v.nullable(v.string());

export const errorShape = v.object({
	error: v.object({
		code: v.string(),
		message: v.string(),
		fields: v.nullish(v.record(v.string(), v.string())),
	}),
});

export const workflowShape = v.object({
	autoAccept: v.boolean(),
	defaultPrepMinutes: v.number(),
	usePreparing: v.boolean(),
	pauseWhenUnwatched: v.boolean(),
});

export const tenantShape = v.object({
	id: v.string(),
	name: v.string(),
	timezone: v.pipe(
		v.string(),
		v.check((name) => timezoneNamed(name) !== undefined),
	),
	currency: v.pipe(
		v.string(),
		v.check((code) => currencyDecimals(code) !== undefined),
	),
	locale: v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i)),
	paused: v.boolean(),
	pausedUntil: v.nullable(instant),
	busyExtraMinutes: v.number(),
	busyUntil: v.nullable(instant),
	workflow: workflowShape,
});

export const itemShape = v.object({
	name: v.string(),
	qty: v.number(),
	unitPrice: v.number(),
	modifiers: v.array(v.string()),
	note: textOrNull,
});

const timelineEntryShape = v.object({
	what: v.string(),
	when: instant,
	who: v.string(),
});

const ticketShape = v.object({
	id: v.string(),
	kind: v.string(),
	remotePrinterId: v.string(),
	copies: v.number(),
	state: v.string(),
	dueAt: instant,
	claimedUntil: v.nullable(instant),
	claimedBy: v.array(v.string()),
});

export const orderShape = v.object({
	id: v.string(),
	number: v.string(),
	type: v.picklist(ORDER_TYPES),
	status: v.picklist(ORDER_STATUSES),
	createdAt: instant,
	updatedAt: instant,
	acceptedAt: v.nullable(instant),
	readyAt: v.nullable(instant),
	promisedAt: v.nullable(instant),
	customerName: v.string(),
	customerPhone: textOrNull,
	address: textOrNull,
	tableLabel: textOrNull,
	note: textOrNull,
	allergyNote: textOrNull,
	rejectReason: textOrNull,
	cancelReason: textOrNull,
	items: v.array(itemShape),
	subtotal: v.number(),
	deliveryFee: v.number(),
	total: v.number(),
	paymentStatus: v.picklist(["paid", "unpaid"]),
	refundDue: v.boolean(),
	timeline: v.array(timelineEntryShape),
	tickets: v.array(ticketShape),
	version: v.number(),
	changeNumber: v.number(),
});

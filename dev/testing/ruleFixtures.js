// Objects for testing the domain's rules, built by those same rules.
import { changeOrder } from "@passbell/domain/changes/changing.js";
import { changeSchema } from "@passbell/domain/changes/schemas.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { moveOrder } from "@passbell/domain/orders/lifecycle.js";
import { placeOrder } from "@passbell/domain/orders/placing.js";
import { newOrderSchema } from "@passbell/domain/orders/schemas.js";
import { Refusal } from "@passbell/domain/refusal.js";
import { parse } from "@passbell/domain/validation.js";
import { ValidationError } from "yup";
import { anOrderRequest, aPrintRule } from "./requests.js";

/** A Friday, 19:00 in London. */
export const NOW = Date.parse("2026-06-05T18:00:00.000Z");

export function aTenant({ workflow, ...overrides } = {}) {
	return {
		id: "tenant-1",
		name: "The Copper Pot",
		timezone: "Europe/London",
		currency: "GBP",
		locale: "en-GB",
		paused: false,
		pausedUntil: null,
		busyExtraMinutes: 0,
		busyUntil: null,
		workflow: { ...DEFAULT_WORKFLOW, ...workflow },
		...overrides,
	};
}

export function aContext({ workflow, rules = [], ...overrides } = {}) {
	return {
		tenant: aTenant({ workflow }),
		rules: rules.map((rule, index) => aPrintRule({ id: `rule-${index + 1}`, ...rule })),
		tables: [],
		now: NOW,
		who: "sam@example.test",
		...overrides,
	};
}

export function aPlacedOrder(overrides, context = aContext()) {
	const request = parse(newOrderSchema, anOrderRequest(overrides));
	return placeOrder({ ...request, id: "order-1", number: "41" }, context);
}

/** Applies one of the lifecycle's changes, as a tablet with an up-to-date copy would. */
export function changed(order, change, request, context = aContext()) {
	return change(order, { version: order.version, ...request }, context);
}

/** The order with other items or details. */
export function edited(order, request, context = aContext()) {
	return changeOrder(order, parse(changeSchema, { version: order.version, ...request }), context);
}

export function movedThrough(order, statuses, context) {
	return statuses.reduce((moved, status) => changed(moved, moveOrder, { status }, context), order);
}

/** The refusal that `action` throws, or undefined if it throws none. */
export function refusalOf(action) {
	try {
		action();
	} catch (error) {
		if (error instanceof Refusal) return error;
		throw error;
	}
}

/** The messages that a schema has for an input, by field. */
export function faultsIn(schema, input) {
	return refusalOf(() => parse(schema, input))?.fields ?? {};
}

/** The message that a form shows beside each field. */
export function faultsOnForm(schema, values) {
	try {
		schema.validateSync(values, { abortEarly: false });
		return {};
	} catch (error) {
		if (!ValidationError.isError(error)) throw error;
		return Object.fromEntries(error.inner.toReversed().map(({ path, message }) => [path, message]));
	}
}

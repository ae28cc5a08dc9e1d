// When an order must be answered, when it goes to the kitchen, and so when it prints.
import { Refusal } from "../refusal.js";
import { isOpenAt } from "../settings/hours.js";
import { DAY, MINUTE, toIso } from "../time.js";
import { invalidField } from "../validation.js";
import { answerDeadline } from "./answering.js";
import { prepMinutesFor, timeToCook } from "./promise.js";
import { isHeld } from "./status.js";
import { withEntry, withStatus } from "./steps.js";
import { isStanding, withAllTicketsDue, withTicketsDue } from "./tickets.js";

const MAX_DAYS_AHEAD = 30;
const SLOW_CHECKOUT_MINUTES = 30;

/**
 * The `requestedFor` of an order that asks for this time, or a Refusal. It is null, an order for
 * now, when there is no time to wait before cooking.
 * @param {{ tenant: object, hours: object, now: number }} context
 */
export function settledRequestedFor(requestedFor, { tenant, hours, now }) {
	if (requestedFor === null) return null;
	const time = Date.parse(requestedFor);
	if (time > now + MAX_DAYS_AHEAD * DAY) {
		throw invalidField("requestedFor", `Requested time is more than ${MAX_DAYS_AHEAD} days ahead`);
	}
	if (time < now - SLOW_CHECKOUT_MINUTES * MINUTE) {
		throw invalidField(
			"requestedFor",
			`Requested time is more than ${SLOW_CHECKOUT_MINUTES} minutes ago`,
		);
	}
	if (timeToCook({ requestedFor }, tenant, now) === now) return null;
	if (!isOpenAt(hours, time, tenant.timezone)) {
		throw new Refusal("closed", "The restaurant is closed at the requested time");
	}
	return toIso(time);
}

/**
 * Puts an order that the kitchen doesn't have yet in line with its `requestedFor`. A new one gets
 * its `answerBy`. An accepted one gets its promise, and is held or released.
 */
export function scheduled(order, context) {
	if (order.status === "new") return awaitingAnswer(order, context);
	const start = timeToCook(order, context.tenant, context.now);
	const promised = { ...order, promisedAt: toIso(start + order.prepMinutes * MINUTE) };
	return start > context.now
		? { ...promised, heldUntil: toIso(start) }
		: released(promised, context);
}

export function accepted(order, chosenMinutes, context) {
	const { tenant, now } = context;
	const prepMinutes = chosenMinutes ?? prepMinutesFor(order, tenant, now);
	const answered = { ...order, acceptedAt: toIso(now), prepMinutes };
	return scheduled(withStatus(answered, "accepted", context), context);
}

/** Gives an accepted order to the kitchen, with the on_new tickets too if it hasn't had them. */
export function released(order, context) {
	const hasWaited = isHeld(order) || order.requestedFor;
	const freed = hasWaited
		? withEntry({ ...order, heldUntil: null }, { what: "released" }, context)
		: order;
	return hasFiredRules(order)
		? withTicketsDue(freed, "on_accept", context)
		: withAllTicketsDue(freed, context);
}

function awaitingAnswer(order, context) {
	if (order.requestedFor) return { ...order, answerBy: order.requestedFor };
	const waiting = { ...order, answerBy: answerDeadline(context.tenant.workflow, context.now) };
	return hasFiredRules(order) ? waiting : withTicketsDue(waiting, "on_new", context);
}

function hasFiredRules({ tickets }) {
	return tickets.some(isStanding);
}

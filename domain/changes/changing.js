// Like the lifecycle's other changes, these take (order, parsed request, context).
import { assertInStock } from "../dishes/soldOut.js";
import { nameKey } from "../names.js";
import { assertAccepting } from "../ordering.js";
import { isWaitingForItsTime } from "../orders/later.js";
import { nextVersion, notAllowed, withMoveUndone } from "../orders/lifecycle.js";
import { STOREFRONT } from "../orders/placing.js";
import { currentPrepMinutes } from "../orders/promise.js";
import { scheduled, settledRequestedFor } from "../orders/scheduling.js";
import { canChange } from "../orders/status.js";
import { withEntry } from "../orders/steps.js";
import { withSlipsDue } from "../orders/tickets.js";
import { Refusal } from "../refusal.js";
import { MINUTE, toIso } from "../time.js";
import { invalidField } from "../validation.js";
import { newlyNeeded } from "./lines.js";
import { changesOf, differenceBetween, showsDifference, TEXT_DETAILS } from "./record.js";
import { repriced } from "./repricing.js";
import { sharesOf, withItemsReshared, withTicketsRecalled } from "./shares.js";

const MAX_CHANGES = 100;

/** A request that alters nothing returns the very order that was passed in. */
export function changeOrder(current, request, context) {
	const before = nextVersion(current, request.version);
	if (!canChange(before)) throw notAllowed(before, "changed");
	const filledIn = withContents(before, request);
	const after = withTime(before, filledIn, request.requestedFor, context);
	const difference = differenceBetween(before, after);
	if (!showsDifference(difference) && hasSamePrices(before, after)) return current;

	assertSound(after);
	const change = {
		version: after.version,
		...difference,
		amountDue: after.amountDue,
		isPutOff: isPutOff(before, after),
		isSentBack: before.status === "ready" && difference.lines.some(({ was, qty }) => qty > was),
		shares: sharesOf(difference.lines, before, after),
	};
	const changed = withChangeEntered(before, after, change, context);
	return withSlipsDue(change.isSentBack ? sentBack(changed, context) : changed, context.now);
}

/** Staff can see the kitchen. A storefront can't get by a change what it could not have ordered. */
export function changeFromStorefront(current, request, context) {
	const order = changeOrder(current, request, { ...context, who: STOREFRONT });
	const change = changesOf(order).at(-1);
	if (order === current || !showsDifference(change)) return order;

	const hasBecomeForNow = isWaitingForItsTime(current) && !order.requestedFor;
	if (hasBecomeForNow) assertAccepting(context, context.now);
	const items = isBroughtForward(change) ? order.items : newlyNeeded(change.lines);
	assertInStock({ ...order, items }, context);
	return { ...order, unseenVersions: [...(current.unseenVersions ?? []), order.version] };
}

/** It leaves the order's version alone, so that nobody's tap is refused because of it. */
export function markChangesSeen(order, { version }) {
	const { unseenVersions = [] } = order;
	const later = unseenVersions.filter((unseen) => unseen > version);
	return later.length === unseenVersions.length ? order : { ...order, unseenVersions: later };
}

function withContents(order, request) {
	const sent = TEXT_DETAILS.filter((field) => request[field] !== undefined);
	const details = Object.fromEntries(sent.map((field) => [field, request[field]]));
	const items = request.items && withCategoriesOf(order, request.items);
	return repriced({ ...order, ...details }, { items, adjustments: request.adjustments });
}

/** A dish that is sent again without its category stays at its station. */
function withCategoriesOf(order, items) {
	const withNoneLast = [...order.items].sort((a, b) => Number(!a.category) - Number(!b.category));
	const categories = new Map(withNoneLast.map(({ name, category }) => [nameKey(name), category]));
	return items.map((item) => ({
		...item,
		category: item.category ?? categories.get(nameKey(item.name)) ?? null,
	}));
}

/** Gives the order its requested time, and its tickets their items. */
function withTime(before, filledIn, wanted, context) {
	const reshared = withItemsReshared(before, filledIn, context);
	const time = wanted && toIso(wanted);
	if (time === undefined || time === (before.requestedFor ?? null)) return reshared;
	const after = rescheduled(reshared, time, context);
	return isPutOff(before, after) ? withTicketsRecalled(after) : after;
}

function rescheduled(order, time, context) {
	const requestedFor = settledRequestedFor(time, context);
	if (isWaitingForItsTime(order)) return scheduled({ ...order, requestedFor }, context);
	if (order.status === "new") {
		return requestedFor ? scheduled({ ...order, requestedFor }, context) : order;
	}

	// The kitchen has it. It goes back to Later if it can wait and nobody has begun it.
	const moved = order.status === "accepted" && scheduled({ ...order, requestedFor }, context);
	if (moved && isWaitingForItsTime(moved)) return moved;
	const isAhead = time !== null && Date.parse(time) > context.now;
	return isAhead
		? { ...order, requestedFor: time, promisedAt: time }
		: { ...order, requestedFor: null };
}

/** Ahead of a release that it has caused, as tablets chime for the timeline's last entry. */
function withChangeEntered({ timeline }, after, change, context) {
	const order = withEntry({ ...after, timeline }, { what: "changed", change }, context);
	return { ...order, timeline: [...order.timeline, ...after.timeline.slice(timeline.length)] };
}

/** Out of Ready, so that nobody hands it over without its new dish. */
function sentBack(order, context) {
	const { tenant, now } = context;
	const madeBy = now + currentPrepMinutes(tenant, now) * MINUTE;
	const promisedAt = toIso(Math.max(madeBy, Date.parse(order.promisedAt)));
	return withMoveUndone({ ...order, promisedAt }, context);
}

function isPutOff(before, after) {
	return isWaitingForItsTime(after) && !isWaitingForItsTime(before);
}

function isBroughtForward({ before, after }) {
	return Boolean(before.requestedFor) && (after.requestedFor ?? "") < before.requestedFor;
}

function hasSamePrices(first, second) {
	const pricesOf = ({ items, adjustments, quote }) =>
		JSON.stringify([items.map(({ qty, unitPrice }) => [qty, unitPrice]), adjustments, !quote]);
	return pricesOf(first) === pricesOf(second);
}

function assertSound(order) {
	if (order.type === "delivery" && order.address === null) {
		throw invalidField("address", "A delivery needs an address");
	}
	if (order.total < 0) {
		throw invalidField("adjustments", `The discounts take the total below zero, to ${order.total}`);
	}
	if (!Number.isSafeInteger(order.total)) throw invalidField("items", "The total is too large");
	if (changesOf(order).length >= MAX_CHANGES) {
		throw new Refusal("not_allowed", `An order can be changed at most ${MAX_CHANGES} times`);
	}
}

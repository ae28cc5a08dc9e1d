// A restored backup or a promoted standby can take an order back to an earlier state. A timeline
// only ever grows, so a copy that lacks a step which was seen before has been set back.
import { changesOf } from "../changes/record.js";
import { nextStatus } from "./status.js";

/**
 * How far an order had come when a tablet saw it. It holds no customer's details.
 * @typedef {object} Progress
 * @property {string} status
 * @property {boolean} isPaid
 * @property {number} refunds how many it had
 * @property {number} changes how often it had been changed
 * @property {number} steps the length of its timeline
 * @property {string} lastStep
 */

/** @returns {Progress} */
export function progressOf(order) {
	const { status, paymentStatus, timeline } = order;
	const steps = timeline.length;
	return {
		status,
		isPaid: paymentStatus === "paid",
		refunds: refundCount(order),
		changes: changesOf(order).length,
		steps,
		lastStep: stepAt(timeline, steps),
	};
}

export function isSetBack(order, seen) {
	return stepAt(order.timeline, seen.steps) !== seen.lastStep;
}

/** What an order had reached and has not reached again. Each field may be false. */
export function lostProgress(order, { status, isPaid, refunds, changes }) {
	const hasReached = order.timeline.some(({ what }) => what === status || what === "completed");
	return {
		status: status !== "new" && !hasReached && status,
		isPaid: isPaid && order.paymentStatus !== "paid" && refundCount(order) <= refunds,
		isRefunded: refundCount(order) < refunds,
		isChanged: changesOf(order).length < changes,
	};
}

export function isStillBehind(order, seen) {
	return Object.values(lostProgress(order, seen)).some(Boolean);
}

/**
 * The statuses that take an order back to where it was. There are none if it was called off, or if
 * it also lost a payment, a refund or a change, as only a person can put those right.
 */
export function movesToCatchUp(order, seen, workflow) {
	const { status: reached, ...otherLosses } = lostProgress(order, seen);
	if (Object.values(otherLosses).some(Boolean)) return [];
	const ahead = statusesAfter(order, workflow);
	return ahead.slice(0, ahead.indexOf(reached) + 1);
}

function statusesAfter(order, workflow) {
	const status = nextStatus(order, workflow);
	return status ? [status, ...statusesAfter({ ...order, status }, workflow)] : [];
}

function refundCount({ payments }) {
	return payments.filter(({ amount }) => amount < 0).length;
}

function stepAt(timeline, place) {
	const { what, when } = timeline[place - 1] ?? {};
	return `${what} ${when}`;
}

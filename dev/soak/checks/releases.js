import { TIMER } from "@passbell/domain/deadlines.js";
import { releasedAt } from "@passbell/domain/orders/later.js";
import { isCalledOff, isHeld } from "@passbell/domain/orders/status.js";
import { MINUTE } from "@passbell/domain/time.js";
import countBy from "lodash/countBy.js";
import uniqBy from "lodash/uniqBy.js";

export function checkReleases({ orders }) {
	const forLater = orders.filter(({ requestedFor }) => requestedFor);
	return {
		promise: "An order for later goes to the kitchen once, and prints nothing before",
		problems: forLater.flatMap((order) =>
			faultsOf(order).map((fault) => `#${order.number} ${fault}`),
		),
		met: { "released by the timer": 0, "released by staff": 0, ...countBy(forLater, fateOf) },
	};
}

function faultsOf(order) {
	const release = releasedAt(order);
	const tickets = order.tickets.filter(({ kind }) => kind === "order");
	const due = Date.parse(order.requestedFor) - order.prepMinutes * MINUTE;
	return [
		isHeld(order) && "is still held",
		fateOf(order) === "released by the timer" && Date.parse(release) < due && "was released early",
		tickets.some(({ dueAt }) => !release || dueAt < release) && "had a ticket before its release",
		release && tickets.length === 0 && "was released with no ticket",
		uniqBy(tickets, "ruleId").length < tickets.length && "has a ticket twice",
	].filter(Boolean);
}

function fateOf(order) {
	const release = order.timeline.find(({ what }) => what === "released");
	if (release) return release.who === TIMER ? "released by the timer" : "released by staff";
	return isCalledOff(order) ? "called off while it waited" : "still waiting";
}

import isEqual from "fast-deep-equal";
import { createAlarm } from "./alarm.js";
import { createAnnounced } from "./announced.js";
import {
	arrivalMessage,
	cancellationMessage,
	isAboutAnOrder,
	unprintedMessage,
} from "./messages.js";

// Android drops an app's next notification once a few dozen are showing.
const MOST_ARRIVALS = 15;
const MOST_PROBLEMS = 5;

const idsOf = (...lists) => lists.flat().map((message) => message.id);

/**
 * @typedef {object} OrderAlerts
 * @property {() => Promise<void>} start
 * @property {() => void} stop
 * @property {(orderId: string) => void} onNewOrder announces an order, once
 */

/**
 * One tenant's sounds and notifications. They follow what is on the desk now, not the events that
 * put it there, so a restart or a missed poll cannot leave an order silent or an alarm stuck.
 * @param options.desk `{subscribe, findOrder, needingAttention}`
 * @returns {OrderAlerts}
 */
export function createOrderAlerts({ tenantId, desk, ...outlets }) {
	const { device, notifier, sounds, isAppOpen } = outlets;
	const alarm = createAlarm(outlets);
	const announced = createAnnounced(device, tenantId);
	let idsLeftShowing = null;
	let unsubscribe = null;
	let isStopped = false;

	function announceOnce(message) {
		if (announced.has(message.id)) return;
		announced.add(message.id);

		// Orders that wait in New share the alarm.
		const hasOwnSound = message.kind !== "newOrder";
		if (isAppOpen()) {
			if (hasOwnSound) sounds.playOnce(message.kind);
		} else if (!alarm.isRingingFor(message)) {
			notifier.show(hasOwnSound ? message : { ...message, isSilent: true });
		}
	}

	function onNewOrder(orderId) {
		announceOnce(arrivalMessage(desk.findOrder(orderId)));
	}

	function leaveShowing(ids) {
		if (isEqual(ids, idsLeftShowing)) return;
		idsLeftShowing = ids;
		notifier.dismissWhere((id) => isAboutAnOrder(id) && !ids.includes(id));
	}

	function followDesk() {
		const attention = desk.needingAttention();
		if (!attention) return;
		const { waiting, autoAccepted, cancelled, unprinted } = attention;
		const arrivals = [...autoAccepted, ...waiting].map(arrivalMessage);
		const problems = [...unprinted.map(unprintedMessage), ...cancelled.map(cancellationMessage)];
		const latestArrivals = arrivals.slice(-MOST_ARRIVALS);
		const latestProblems = problems.slice(-MOST_PROBLEMS);

		leaveShowing(isAppOpen() ? [] : idsOf(latestArrivals, latestProblems));
		alarm.ringFor(waiting.length > 0 ? arrivalMessage(waiting.at(-1)) : null);
		latestArrivals.forEach(({ data }) => onNewOrder(data.orderId));
		latestProblems.forEach(announceOnce);
		announced.replaceWith(idsOf(arrivals, problems));
	}

	return {
		onNewOrder,

		async start() {
			await announced.load();
			if (isStopped) return;
			unsubscribe = desk.subscribe(followDesk);
			followDesk();
		},

		stop() {
			isStopped = true;
			unsubscribe?.();
			alarm.ringFor(null);
		},
	};
}

import isEqual from "fast-deep-equal";
import { subscribeToAll } from "../subscribeToAll.js";
import { createLoopingAlarm, createRepeatingAlarm } from "./alarm.js";
import { arrivalMessage, isAboutTheRestaurant, noticeMessage } from "./messages.js";

// Android drops an app's next notification once a few dozen are showing.
const MOST_SHOWING = 15;

const idsOf = (messages) => messages.map((message) => message.id);

/**
 * @typedef {object} OrderAlerts
 * @property {() => Promise<void>} start
 * @property {() => void} stop
 * @property {(orderId: string) => void} onNewOrder announces an order, once
 */

/**
 * One tenant's sounds and notifications. They follow what needs staff now, not the events that led
 * to it, so a restart or a missed poll cannot leave an order silent or an alarm stuck.
 * @param options.causes from `createAlertCauses`
 * @returns {OrderAlerts}
 */
export function createOrderAlerts({
	causes,
	announced,
	clock,
	notifier,
	sounds,
	appState,
	preferences,
}) {
	const orderAlarm = createLoopingAlarm({ clock, notifier, sounds, appState });
	const noticeAlarm = createRepeatingAlarm({
		reminderId: "notice-reminder",
		clock,
		notifier,
		sounds,
		appState,
	});
	let idsLeftShowing = null;
	let unsubscribe = null;
	let isStopped = false;

	function announceOnce(message) {
		if (announced.has(message.id)) return;
		announced.add(message.id);
		if (!message.isSilent) sounds.playOnce(message.sound);
		if (!appState.isOpen()) notifier.show(message);
	}

	function onNewOrder(orderId) {
		const message = arrivalMessage(causes.findOrder(orderId));
		if (orderAlarm.isRingingFor(message)) return;
		// Orders that wait in New share the alarm.
		announceOnce(message.sound === "newOrder" ? { ...message, isSilent: true } : message);
	}

	function leaveShowing(ids) {
		if (isEqual(ids, idsLeftShowing)) return;
		idsLeftShowing = ids;
		notifier.dismissWhere((id) => isAboutTheRestaurant(id) && !ids.includes(id));
	}

	function followCauses() {
		const due = causes.read();
		if (!due) return;
		const waiting = due.waiting.map(arrivalMessage);
		const notices = announced.newestLast(due.notices.map(noticeMessage));
		const messages = announced.newestLast([...due.chimes, ...waiting, ...notices]);
		const latest = messages.slice(-MOST_SHOWING);

		leaveShowing(appState.isOpen() ? [] : idsOf(latest));
		orderAlarm.ringFor(waiting.at(-1));
		noticeAlarm.ringLaterFor(notices.at(-1));
		for (const message of latest) {
			if (waiting.includes(message)) onNewOrder(message.data.orderId);
			else announceOnce(message);
		}
		announced.replaceWith(idsOf(messages));
	}

	return {
		onNewOrder,

		async start() {
			await announced.load();
			if (isStopped) return;
			unsubscribe = subscribeToAll([causes, appState, preferences], followCauses);
			followCauses();
		},

		stop() {
			isStopped = true;
			unsubscribe?.();
			orderAlarm.ringFor(null);
			noticeAlarm.ringFor(null);
		},
	};
}

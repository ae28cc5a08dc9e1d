import { isWatched } from "@passbell/domain/tenantHealth.js";
import { formatElapsed, MINUTE } from "@passbell/domain/time.js";
import { counted } from "../../constants/wording.js";

const TAKING_ORDERS = { label: "Taking orders", icon: "checkmark-circle", tone: "success" };
const NOT_TAKING_ORDERS = { label: "Not taking orders", icon: "close-circle", tone: "danger" };
const REASON_LOOKS = {
	paused: { label: "Paused", icon: "pause", tone: "danger" },
	closed: { label: "Closed", icon: "moon", tone: "muted" },
	unwatched: { label: "Stopped: no tablet", icon: "eye-off", tone: "danger" },
};

export function orderingLook({ reason }) {
	return reason === null ? TAKING_ORDERS : (REASON_LOOKS[reason] ?? NOT_TAKING_ORDERS);
}

/** `{words, concern}` for each fact worth telling, with the concern that it may be the cause of. */
export function healthFacts(health, now) {
	const { waiting, missedToday, failedTickets } = health;
	return [
		waiting > 0 && { concern: "ignoredOrders", words: waitingWords(health, now) },
		failedTickets > 0 && {
			concern: "failedTickets",
			words: counted(failedTickets, "failed ticket"),
		},
		missedToday > 0 && { concern: "missedOrders", words: `${missedToday} missed today` },
		{ concern: "noTablet", words: tabletWords(health, now) },
	].filter(Boolean);
}

function waitingWords({ waiting, oldestWaitingAt }, now) {
	const age = now - Date.parse(oldestWaitingAt);
	const orders = `${counted(waiting, "order")} waiting`;
	if (age < MINUTE) return orders;
	return `${orders}${waiting === 1 ? " for" : ", oldest"} ${formatElapsed(age)}`;
}

function tabletWords(health, now) {
	if (isWatched(health, now)) return "Tablet on";
	if (health.lastSeenAt === null) return "No tablet seen yet";
	return `Tablet last seen ${formatElapsed(now - Date.parse(health.lastSeenAt))} ago`;
}

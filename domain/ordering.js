// Whether a restaurant takes orders: pause, busy mode, opening hours and the unwatched switch.
// A spell ends by comparison with the clock, so nothing has to run at that moment.
import { DEFAULT_ANSWER_MINUTES } from "./orders/answering.js";
import { currentPrepMinutes, isBusy } from "./orders/promise.js";
import { Refusal } from "./refusal.js";
import { isOpenWhen } from "./settings/hours.js";
import { gapBetween, MINUTE, SECOND, toIso, wallClockAt } from "./time.js";
import { invalidField } from "./validation.js";

export const PAUSE_MINUTES = [15, 30, 60];

export const DEFAULT_WORKFLOW = {
	autoAccept: false,
	defaultPrepMinutes: 20,
	usePreparing: true,
	pauseWhenUnwatched: true,
	answerMinutes: DEFAULT_ANSWER_MINUTES,
	dayEndsAt: 0,
};

const UNWATCHED_AFTER = 5 * MINUTE;
const WATCH_RECORD_INTERVAL = 30 * SECOND;

const NOT_PAUSED = { paused: false, pausedUntil: null };
const NOT_BUSY = { busyExtraMinutes: 0, busyUntil: null };

export function isPaused(tenant, now) {
	return tenant.paused && (tenant.pausedUntil === null || Date.parse(tenant.pausedUntil) > now);
}

/** The tenant as it reads at an instant, without any pause or busy spell that has ended. */
export function tenantAt(tenant, now) {
	return {
		...tenant,
		...(isPaused(tenant, now) ? {} : NOT_PAUSED),
		...(isBusy(tenant, now) ? {} : NOT_BUSY),
	};
}

/** With `extend`, the minutes are added to a pause that is on, so they never shorten it. */
export function pauseOrdering(tenant, { minutes, extend }, now) {
	const from = extend && isPaused(tenant, now) ? tenant.pausedUntil : toIso(now);
	const hasEnd = minutes !== null && from !== null;
	const pausedUntil = hasEnd ? toIso(Date.parse(from) + minutes * MINUTE) : null;
	return { ...tenant, paused: true, pausedUntil };
}

export function resumeOrdering(tenant) {
	return { ...tenant, ...NOT_PAUSED };
}

/** Without `minutes`, the spell that is on keeps its end. */
export function setBusy(tenant, { extraMinutes, minutes }, now) {
	if (extraMinutes === 0) return { ...tenant, ...NOT_BUSY };
	if (!minutes && !isBusy(tenant, now)) {
		throw invalidField("minutes", "Busy mode is off, so say how long it should last");
	}
	const busyUntil = minutes ? toIso(now + minutes * MINUTE) : tenant.busyUntil;
	return { ...tenant, busyExtraMinutes: extraMinutes, busyUntil };
}

/** Polls are recorded only now and again, so that most of them write nothing. */
export function shouldRecordPoll({ watchedAt }, now) {
	return watchedAt === null || gapBetween(Date.parse(watchedAt), now) >= WATCH_RECORD_INTERVAL;
}

/**
 * The switch applies once a tablet has first watched. A time in the future came from a clock that
 * ran fast, and shows no more than an old one that a tablet is there now.
 */
export function isUnwatched({ tenant, watchedAt }, now) {
	if (!tenant.workflow.pauseWhenUnwatched || watchedAt === null) return false;
	return gapBetween(Date.parse(watchedAt), now) >= UNWATCHED_AFTER;
}

/** @param {{ tenant: object, hours: object, watchedAt: string | null }} restaurant */
export function storefrontStatus(restaurant, now) {
	const tenant = tenantAt(restaurant.tenant, now);
	const reason = reasonToRefuse(restaurant, now);
	return {
		accepting: reason === null,
		reason,
		pausedUntil: tenant.pausedUntil,
		prepMinutes: currentPrepMinutes(tenant, now),
	};
}

export function assertAccepting(restaurant, now) {
	const reason = reasonToRefuse(restaurant, now);
	if (reason === "closed") throw new Refusal("closed", "The restaurant is closed");
	if (reason !== null) throw orderingPaused();
}

/** Nobody need be there now for an order for later. */
export function assertAcceptingForLater({ tenant }, now) {
	if (isPaused(tenant, now)) throw orderingPaused();
}

function orderingPaused() {
	return new Refusal("paused", "The restaurant has paused ordering");
}

export function reasonToRefuse(
	{ tenant, hours, watchedAt },
	now,
	wallClock = wallClockAt(now, tenant.timezone),
) {
	if (isPaused(tenant, now)) return "paused";
	if (!isOpenWhen(hours, wallClock)) return "closed";
	return isUnwatched({ tenant, watchedAt }, now) ? "unwatched" : null;
}

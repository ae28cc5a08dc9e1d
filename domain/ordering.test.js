import { aTenant, NOW } from "../dev/testing/ruleFixtures.js";
import {
	isPaused,
	pauseOrdering,
	setBusy,
	shouldRecordPoll,
	storefrontStatus,
	tenantAt,
} from "./ordering.js";
import { ALWAYS_OPEN } from "./settings/hours.js";
import { DAY, MINUTE, toIso } from "./time.js";

const pausedFor = (minutes) => pauseOrdering(aTenant(), { minutes }, NOW);
const busy = (tenant) => setBusy(tenant, { extraMinutes: 10, minutes: 30 }, NOW);

function reasonToRefuse(tenant, minutesSincePoll) {
	const watchedAt = minutesSincePoll === null ? null : toIso(NOW - minutesSincePoll * MINUTE);
	const hours = { days: ALWAYS_OPEN, specialDays: [] };
	return storefrontStatus({ tenant, hours, watchedAt }, NOW).reason;
}

test("a 15-minute pause ends after 15 minutes", () => {
	expect(isPaused(pausedFor(15), NOW + 15 * MINUTE - 1)).toBe(true);
	expect(isPaused(pausedFor(15), NOW + 15 * MINUTE)).toBe(false);
});

test("a pause until resumed doesn't end by itself", () => {
	expect(isPaused(pausedFor(null), NOW + 365 * DAY)).toBe(true);
});

test("a pause and a busy spell that have ended leave no trace", () => {
	expect(tenantAt(busy(pausedFor(15)), NOW + 30 * MINUTE)).toEqual(aTenant());
});

test("0 extra minutes ends busy mode", () => {
	expect(setBusy(busy(aTenant()), { extraMinutes: 0 }, NOW)).toEqual(aTenant());
});

test("by default, orders stop 5 minutes after the last poll", () => {
	expect(reasonToRefuse(aTenant(), 4)).toBeNull();
	expect(reasonToRefuse(aTenant(), 5)).toBe("unwatched");
});

test("a restaurant that no tablet has ever watched takes orders", () => {
	expect(reasonToRefuse(aTenant(), null)).toBeNull();
});

test("with the unwatched switch off, orders are taken with no tablet watching", () => {
	expect(reasonToRefuse(aTenant({ workflow: { pauseWhenUnwatched: false } }), 60)).toBeNull();
});

test("a poll stamped by a clock that ran fast does not keep the storefront open", () => {
	expect(reasonToRefuse(aTenant(), -60)).toBe("unwatched");
});

test("the next poll replaces a stamp from a clock that ran fast", () => {
	expect(shouldRecordPoll({ watchedAt: toIso(NOW + DAY) }, NOW)).toBe(true);
});

test("a tablet that returns doesn't lift a manual pause", () => {
	expect(reasonToRefuse(pausedFor(null), 0)).toBe("paused");
});

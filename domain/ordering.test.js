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

describe("extending a pause by 15 minutes", () => {
	const extended = (tenant, minutesLater) =>
		pauseOrdering(tenant, { minutes: 15, extend: true }, NOW + minutesLater * MINUTE);

	test("adds them to its end", () => {
		expect(extended(pausedFor(60), 10).pausedUntil).toBe(toIso(NOW + 75 * MINUTE));
	});

	test("just after it ran out pauses again from now", () => {
		expect(extended(pausedFor(15), 16).pausedUntil).toBe(toIso(NOW + 31 * MINUTE));
	});

	test("gives no end to a pause until resumed", () => {
		expect(extended(pausedFor(null), 10)).toEqual(pausedFor(null));
	});
});

test("other extra minutes keep the end of busy mode", () => {
	const tenant = setBusy(busy(aTenant()), { extraMinutes: 20 }, NOW + 90_500);

	expect(tenant).toMatchObject({ busyExtraMinutes: 20, busyUntil: toIso(NOW + 30 * MINUTE) });
});

test("busy mode that has ended can't start again without a length", () => {
	const change = () => setBusy(busy(aTenant()), { extraMinutes: 20 }, NOW + 30 * MINUTE);

	expect(change).toThrow("Busy mode is off");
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

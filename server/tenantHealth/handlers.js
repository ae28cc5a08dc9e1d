import { businessDayAt, dayRuleOf } from "@passbell/domain/businessDay.js";
import { reasonToRefuse } from "@passbell/domain/ordering.js";
import { quietOrders } from "@passbell/domain/orders/later.js";
import { ringingSince } from "@passbell/domain/tenantHealth.js";
import { LONGEST_DAY, toIso, wallClockAt } from "@passbell/domain/time.js";

export const tenantHealthHandlers = {
	async getTenantHealth({ caller: { user } }, { storage, now }) {
		const missedSince = now - LONGEST_DAY;
		const restaurants = await storage.healthFactsFor({ userId: user.id, missedSince, now });
		const timesOf = localTimesAt(now);
		const tenants = restaurants.map((restaurant) =>
			healthOf(restaurant, timesOf(restaurant.tenant)),
		);
		return { tenants, serverTime: toIso(now), role: user.role };
	},
};

/** Tenants share these, as working them out for each would be most of the call's time. */
function localTimesAt(now) {
	const known = new Map();
	return (tenant) => {
		const key = dayRuleOf(tenant);
		if (!known.has(key)) {
			known.set(key, {
				now,
				wallClock: wallClockAt(now, tenant.timezone),
				today: businessDayAt(now, tenant),
			});
		}
		return known.get(key);
	};
}

function healthOf(restaurant, { now, wallClock, today }) {
	const { tenant, watchedAt, unanswered, missedTimes, failedTickets } = restaurant;
	const quiet = new Set(quietOrders(unanswered, restaurant, now));
	const waitingTimes = unanswered
		.filter((order) => !quiet.has(order))
		.map((order) => ringingSince(order, restaurant, now));
	return {
		id: tenant.id,
		name: tenant.name,
		timezone: tenant.timezone,
		reason: reasonToRefuse(restaurant, now, wallClock),
		lastSeenAt: watchedAt,
		waiting: waitingTimes.length,
		oldestWaitingAt: waitingTimes.length > 0 ? toIso(Math.min(...waitingTimes)) : null,
		missedToday: missedTimes.filter((time) => time >= today.start).length,
		failedTickets,
	};
}

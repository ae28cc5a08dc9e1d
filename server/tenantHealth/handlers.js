import { businessDayAt } from "@passbell/domain/businessDay.js";
import { storefrontStatus } from "@passbell/domain/ordering.js";
import { quietOrders } from "@passbell/domain/orders/later.js";
import { HOUR, toIso } from "@passbell/domain/time.js";

// On the night when the clocks go back.
const LONGEST_DAY = 25 * HOUR;

export const tenantHealthHandlers = {
	async getTenantHealth({ caller: { user } }, { storage, now }) {
		const missedSince = now - LONGEST_DAY;
		const restaurants = await storage.healthFactsFor({ userId: user.id, missedSince, now });
		const tenants = restaurants.map((restaurant) => healthOf(restaurant, now));
		return { tenants, serverTime: toIso(now), role: user.role };
	},
};

function healthOf(restaurant, now) {
	const { tenant, watchedAt, unanswered, failedTickets } = restaurant;
	const quiet = new Set(quietOrders(unanswered, restaurant, now));
	const waiting = unanswered.filter((order) => !quiet.has(order));
	return {
		id: tenant.id,
		name: tenant.name,
		timezone: tenant.timezone,
		reason: storefrontStatus(restaurant, now).reason,
		lastSeenAt: watchedAt,
		waiting: waiting.length,
		oldestWaitingAt: waiting.length > 0 ? toIso(waiting[0].createdAt) : null,
		missedToday: countMissedToday(restaurant, now),
		failedTickets,
	};
}

function countMissedToday({ tenant, missedTimes }, now) {
	// Few have missed any, and working out the day of each would be most of this call's time.
	if (missedTimes.length === 0) return 0;
	const { start } = businessDayAt(now, tenant);
	return missedTimes.filter((time) => time >= start).length;
}

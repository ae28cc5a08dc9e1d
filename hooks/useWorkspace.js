import { businessDayAt, businessDayOn } from "@passbell/domain/businessDay.js";
import { moneyFormatter } from "@passbell/domain/money.js";
import { localDate, MINUTE } from "@passbell/domain/time.js";
import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";

export const WorkspaceContext = createContext(null);

/** The services and stores of the chosen tenant; null until one is chosen. */
export function useWorkspace() {
	return use(WorkspaceContext);
}

export function useTenant(select = (tenant) => tenant) {
	return useStore(useWorkspace().tenant, ({ tenant }) => select(tenant));
}

export function useTimezone() {
	return useTenant((tenant) => tenant.timezone);
}

export function useOrders(select) {
	return useStore(useWorkspace().orders, select);
}

export function useIsOffline() {
	return useStore(useWorkspace().connectivity, (state) => state.isOffline);
}

/** Works something out from the server's time each second, and re-renders only if it changes. */
export function useServerTime(select) {
	return useStore(useWorkspace().serverClock, ({ shownTime }) => select(shownTime));
}

/** Days turn over on a quarter-hour in every zone, and are too slow to work out each second. */
function useQuarterHour() {
	return useServerTime((now) => now - (now % (15 * MINUTE)));
}

/** The restaurant's calendar date, which turns over at its own midnight. */
export function useToday() {
	const timezone = useTimezone();
	const now = useQuarterHour();
	return useMemo(() => localDate(now, timezone), [now, timezone]);
}

/** The `{date, start, end}` of the day that orders and money now count on. */
export function useBusinessDay() {
	const tenant = useTenant();
	const now = useQuarterHour();
	const date = useMemo(() => businessDayAt(now, tenant).date, [now, tenant]);
	return useMemo(() => businessDayOn(date, tenant), [date, tenant]);
}

const formatters = new Map();

/** A function that shows minor units as the tenant's money. */
export function useMoney() {
	return useTenant(({ currency, locale }) => {
		const key = `${currency} ${locale}`;
		if (!formatters.has(key)) formatters.set(key, moneyFormatter({ currency, locale }));
		return formatters.get(key);
	});
}

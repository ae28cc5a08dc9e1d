import { isPaused } from "@passbell/domain/ordering.js";
import { isBusy } from "@passbell/domain/orders/promise.js";
import { localTime } from "@passbell/domain/time.js";
import { useServerTime, useTenant } from "./useWorkspace.js";

// Both follow the clock, so they end on time between polls and while offline.

export function useIsPaused() {
	const tenant = useTenant((current) => current);
	return useServerTime((now) => isPaused(tenant, now));
}

/** `{extraMinutes, endsAt: "20:15"}` while busy mode is on, and otherwise null. */
export function useBusySpell() {
	const tenant = useTenant((current) => current);
	const isOn = useServerTime((now) => isBusy(tenant, now));
	if (!isOn) return null;
	return {
		extraMinutes: tenant.busyExtraMinutes,
		endsAt: localTime(tenant.busyUntil, tenant.timezone),
	};
}

import { isPaused, isUnwatched } from "@passbell/domain/ordering.js";
import { isBusy } from "@passbell/domain/orders/promise.js";
import { isOpenAt, nextOpening } from "@passbell/domain/settings/hours.js";
import { localTime, startOfMinute, toIso } from "@passbell/domain/time.js";
import { useStore } from "zustand";
import { useList } from "./useList.js";
import { useServerTime, useTenant, useTimezone, useWorkspace } from "./useWorkspace.js";

// All follow the clock, so they end on time between polls and while offline.

export function useIsPaused() {
	const tenant = useTenant();
	return useServerTime((now) => isPaused(tenant, now));
}

/** `{extraMinutes, endsAt: "20:15"}` while busy mode is on, and otherwise null. */
export function useBusySpell() {
	const tenant = useTenant();
	const isOn = useServerTime((now) => isBusy(tenant, now));
	if (!isOn) return null;
	return {
		extraMinutes: tenant.busyExtraMinutes,
		endsAt: localTime(tenant.busyUntil, tenant.timezone),
	};
}

/** `{opening}` while the opening hours keep the storefront closed, and otherwise null. */
export function useClosure() {
	const hours = useList(useWorkspace().hours).data;
	const timezone = useTimezone();
	const minute = useServerTime(startOfMinute);
	if (!hours || isOpenAt(hours, minute, timezone)) return null;
	return { opening: nextOpening(hours, minute, timezone) };
}

/** This tablet has been offline for so long that, if it is the only one, ordering has stopped. */
export function useMayBeUnwatched() {
	const tenant = useTenant();
	const { connectivity, isWatching } = useWorkspace();
	const watchedAt = useStore(connectivity, ({ isOffline, lastUpdateAt }) =>
		isWatching && isOffline && lastUpdateAt ? toIso(lastUpdateAt) : null,
	);
	return useServerTime((now) => isUnwatched({ tenant, watchedAt }, now));
}

import { concernsOf, neediestFirst } from "@passbell/domain/tenantHealth.js";
import { directoryOf } from "@passbell/domain/tenantSearch.js";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useList } from "./useList.js";
import { useLock } from "./useLock.js";
import { useTablet } from "./useTablet.js";

/**
 * The picker's `rows`, each `{tenant, hasNamesake, health, concerns}`, the neediest first. They are
 * kept current for as long as someone can see them. `health` is as of `now`, and may be missing.
 */
export function useTenants({ isOffline }) {
	const { session, alerts } = useTablet();
	const { keepCurrent } = session.tenantList;
	const isAppOpen = useStore(alerts.appState, (state) => state !== "background");
	const isInSight = !useLock((lock) => lock.isLocked) && isAppOpen;
	const { data, error, refetch } = useList(session.tenantList);
	const { tenants, report } = data;
	const now = report && Date.parse(report.serverTime);

	// Losing or regaining the connection starts it afresh.
	useEffect(() => (isInSight ? keepCurrent() : undefined), [isInSight, isOffline, keepCurrent]);

	const directory = useMemo(() => directoryOf(tenants), [tenants]);
	const rows = useMemo(
		() => rowsOf(directory, report?.tenants ?? [], now),
		[directory, report, now],
	);

	return { rows, now, isLoading: !report && !error, error, retry: () => refetch() };
}

function rowsOf(directory, healths, now) {
	const healthById = new Map(healths.map((health) => [health.id, health]));
	return neediestFirst(
		directory.map((entry) => {
			const health = healthById.get(entry.tenant.id);
			return { ...entry, health, concerns: health ? concernsOf(health, now) : [] };
		}),
	);
}

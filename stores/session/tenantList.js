import { SECOND } from "@passbell/domain/time.js";

export const HEALTH_INTERVAL = 5 * SECOND;

const KEY = ["tenants"];
const SHOWN_FIELDS = ["id", "name", "timezone"];

/**
 * The login's tenants, which outlast any workspace. The data is `{tenants}`. While it is kept
 * current it also has `report`, the reply of `GET /tenant-health`.
 */
export function createTenantList({ client, request, clock }) {
	const query = { queryKey: KEY, queryFn: fetchList };
	const read = () => client.getQueryData(KEY);

	/** The tenants are by far the longer reply, so they are fetched only when they have changed. */
	async function fetchList() {
		const report = await request("getTenantHealth");
		const isUnchanged = listsTheSame(read().tenants, report.tenants);
		const { tenants } = isUnchanged ? read() : await request("listTenants");
		return { tenants, report };
	}

	function reset(tenants) {
		client.cancelQueries({ queryKey: KEY });
		client.setQueryData(KEY, { tenants });
	}

	reset([]);

	return {
		query,
		read,
		reset,
		find: (tenantId) => read().tenants.find(({ id }) => id === tenantId),

		/** Returns the function that stops it. That drops the report, which would only grow old. */
		keepCurrent() {
			const refresh = () => client.prefetchQuery({ ...query, staleTime: 0 });
			const stopTimer = clock.every(HEALTH_INTERVAL, refresh);
			refresh();
			return () => {
				stopTimer();
				reset(read().tenants);
			};
		},
	};
}

/** The server gives both lists in the same order. */
function listsTheSame(known, reported) {
	const isSame = (tenant, place) =>
		SHOWN_FIELDS.every((name) => tenant[name] === reported[place][name]);
	return known.length === reported.length && known.every(isSame);
}

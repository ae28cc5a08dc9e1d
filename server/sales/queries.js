import { UNSOLD_STATUSES } from "@passbell/domain/sales.js";

// The days' bounds come ready-made, so the index on `wanted_at` is used as it is and PostgreSQL
// needs no time zone data.
const BY_DAY_AND_TYPE = `
	SELECT width_bucket(wanted_at, $2::timestamptz[]) - 1 AS day, type,
		sum(total - tip) AS gross, count(*)::integer AS count
	FROM orders
	WHERE tenant_id = $1 AND wanted_at >= $3 AND wanted_at < $4 AND status <> ALL ($5)
	GROUP BY day, type`;

export function salesQueries(db, tenantId) {
	return {
		/** Sums of `{ date, type, gross, count }`, as `salesSummary` takes them. */
		async onDays(days) {
			const starts = days.map(({ start }) => new Date(start));
			const end = new Date(days.at(-1).end);
			const rows = await db.query(BY_DAY_AND_TYPE, [
				tenantId,
				starts,
				starts[0],
				end,
				UNSOLD_STATUSES,
			]);
			return rows.map(({ day, type, gross, count }) => ({
				date: days[day].date,
				type,
				gross: Number(gross),
				count,
			}));
		},
	};
}

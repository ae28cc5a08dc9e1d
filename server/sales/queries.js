import { UNSOLD_STATUSES } from "@passbell/domain/sales.js";

// The spans' bounds come ready-made, so the index on `wanted_at` is used as it is and PostgreSQL
// needs no time zone data.
const BY_SPAN_AND_TYPE = `
	SELECT width_bucket(wanted_at, $2::timestamptz[]) - 1 AS span, type,
		sum(total - tip) AS gross, count(*)::integer AS count
	FROM orders
	WHERE tenant_id = $1 AND wanted_at >= $3 AND wanted_at < $4 AND status <> ALL ($5)
	GROUP BY span, type`;

export function salesQueries(db, tenantId) {
	return {
		/** Sums of `{ start, type, gross, count }`, as `salesSummary` takes them. */
		async inSpans(spans) {
			const starts = spans.map(({ start }) => new Date(start));
			const end = new Date(spans.at(-1).end);
			const values = [tenantId, starts, starts[0], end, UNSOLD_STATUSES];
			const rows = await db.query(BY_SPAN_AND_TYPE, values);
			return rows.map(({ span, type, gross, count }) => ({
				start: spans[span].start,
				type,
				gross: Number(gross),
				count,
			}));
		},
	};
}

// The spans' bounds come ready-made, so the index on `wanted_at` is used as it is and PostgreSQL
// needs no time zone data.
const BY_SPAN_AND_TYPE = `
	SELECT width_bucket(wanted_at, $2::timestamptz[]) - 1 AS span, type,
		sum(total - tip) AS gross, count(*)::integer AS count
	FROM orders
	WHERE tenant_id = $1 AND wanted_at >= $3 AND wanted_at < $4 AND is_sold(status)
	GROUP BY span, type`;

const asList = (rows) => `(SELECT coalesce(json_agg(sums), '[]') FROM (${rows}) AS sums)`;

// One statement, so that the three parts see the same history and add up.
const DAY_SUMS = `
	WITH days_orders AS (
		SELECT id, status, missed_at IS NOT NULL AS missed, total, tip, amount_due FROM orders
		WHERE tenant_id = $1 AND wanted_at >= $2 AND wanted_at < $3
	)
	SELECT
		${asList(`
			SELECT status, missed, count(*), sum(total - tip) AS gross, sum(tip) AS tips,
				sum(amount_due) AS "amountDue"
			FROM days_orders GROUP BY status, missed, sign(amount_due)`)} AS orders,
		${asList(`
			SELECT kind, label, sum(qty) AS qty, sum(amount) AS amount FROM sold_lines
			WHERE tenant_id = $1 AND wanted_at >= $2 AND wanted_at < $3 GROUP BY kind, label`)} AS lines,
		${asList(`
			SELECT method, order_id NOT IN (SELECT id FROM days_orders) AS "isForOtherDay",
				sum(amount) AS amount
			FROM payments WHERE tenant_id = $1 AND recorded_at >= $2 AND recorded_at < $3
			GROUP BY method, "isForOtherDay", sign(amount)`)} AS payments`;

export function salesQueries(db, tenantId) {
	return {
		/** Sums of `{ start, type, gross, count }`, as `salesSummary` takes them. */
		async inSpans(spans) {
			const starts = spans.map(({ start }) => new Date(start));
			const end = new Date(spans.at(-1).end);
			const rows = await db.query(BY_SPAN_AND_TYPE, [tenantId, starts, starts[0], end]);
			return rows.map(({ span, type, gross, count }) => ({
				start: spans[span].start,
				type,
				gross: Number(gross),
				count,
			}));
		},

		/** The DaySums of domain/dayReport.js. */
		async ofDay({ start, end }) {
			const [sums] = await db.query(DAY_SUMS, [tenantId, new Date(start), new Date(end)]);
			return sums;
		},
	};
}

const TENANTS_WITH_DUE = `
	SELECT 'orders' AS "table", tenant_id AS "tenantId" FROM orders WHERE deadline_at <= $1
	UNION SELECT 'drafts', tenant_id FROM drafts WHERE deadline_at <= $1`;

/** `{table, tenantId}` for each tenant that has orders, or drafts, whose deadline has passed. */
export function tenantsWithDue(db, now) {
	return db.query(TENANTS_WITH_DUE, [new Date(now)]);
}

/** A `table` is "orders" or "drafts". */
export function deadlineQueries(db, tenantId) {
	const due = (table) => `FROM ${table} WHERE tenant_id = $1 AND deadline_at <= $2`;

	return {
		/** The longest overdue first. */
		async dueIds(table, now) {
			const sql = `SELECT id ${due(table)} ORDER BY deadline_at`;
			return (await db.query(sql, [tenantId, new Date(now)])).map((row) => row.id);
		},

		/** Undefined if it is no longer due. */
		async findDue(table, id, now) {
			const sql = `SELECT document ${due(table)} AND id = $3`;
			const [row] = await db.query(sql, [tenantId, new Date(now), id]);
			return row?.document;
		},
	};
}

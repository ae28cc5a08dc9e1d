const COLUMNS = {
	workflow: "workflow",
	days: "opening_hours",
	specialDays: "special_days",
	zones: "zones",
	tables: "dining_tables",
	rules: "print_rules",
	receipt: "receipt",
	soldOut: "sold_out",
};

export function settingQueries(db, tenantId) {
	return {
		async read(name) {
			const sql = `SELECT ${COLUMNS[name]} AS value FROM tenants WHERE id = $1`;
			const [row] = await db.query(sql, [tenantId]);
			return row.value;
		},

		async save(name, value) {
			await db.query(
				`UPDATE tenants SET ${COLUMNS[name]} = $2, settings_revision = settings_revision + 1
				WHERE id = $1`,
				// Left to itself, pg would send a list as a PostgreSQL array.
				[tenantId, JSON.stringify(value)],
			);
			return value;
		},
	};
}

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
	/** An object with a field for each name. */
	async function readSeveral(names) {
		const columns = names.map((name) => `${COLUMNS[name]} AS "${name}"`).join(", ");
		const [row] = await db.query(`SELECT ${columns} FROM tenants WHERE id = $1`, [tenantId]);
		return row;
	}

	return {
		readSeveral,
		read: async (name) => (await readSeveral([name]))[name],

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

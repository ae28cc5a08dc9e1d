const COLUMNS = {
	workflow: "workflow",
	days: "opening_hours",
	zones: "zones",
	tables: "dining_tables",
	rules: "print_rules",
};

export async function readSetting(db, tenantId, name) {
	const [row] = await db.query(`SELECT ${COLUMNS[name]} AS value FROM tenants WHERE id = $1`, [
		tenantId,
	]);
	return row.value;
}

export async function saveSetting({ tx, tenant }, name, value) {
	await tx.query(
		`UPDATE tenants SET ${COLUMNS[name]} = $2, settings_revision = settings_revision + 1
		WHERE id = $1`,
		// Left to itself, pg would send a list as a PostgreSQL array.
		[tenant.id, JSON.stringify(value)],
	);
	return value;
}

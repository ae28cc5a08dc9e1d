const TABLES = `
	SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
	WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`;

/** The tables, in every schema, with a row whose text matches. It sees all that a dump would. */
export async function tablesHolding(query, pattern) {
	const holding = [];
	for (const { name } of await query(TABLES)) {
		const rows = await query(`SELECT stored::text AS text FROM ${name} AS stored`);
		if (rows.some(({ text }) => pattern.test(text))) holding.push(name);
	}
	return holding;
}

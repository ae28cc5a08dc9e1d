/** "T2", "t2" and "T 2" are one table. */
export function tableKey(label) {
	return label.replace(/\s/g, "").toLowerCase();
}

/** Undefined for a label that is not on the restaurant's list. */
export function listedTable(label, tables) {
	return tables.find((table) => tableKey(table.label) === tableKey(label));
}

/** The label as the restaurant's list spells it. A label that is not on the list stays as typed. */
export function listedLabel(label, tables) {
	return listedTable(label, tables)?.label ?? label;
}

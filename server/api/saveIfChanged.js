/** The rules return the very same object when nothing changed. Then no tablet needs to hear of it. */
export async function saveIfChanged(table, before, after) {
	return after === before ? before : table.save(after, before);
}

import { documentsOf } from "../../server/database/documents.js";
import { takeBackup } from "../testing/databaseBackup.js";

/** Straight from the table, so that a fault in the feed can't hide from the checks. */
export async function readOrders(db) {
	return documentsOf(await db.query("SELECT document FROM orders ORDER BY number"));
}

/** A database whose standby falls behind and is then promoted. `rewinds` records each time. */
export function rewindableDatabase(db) {
	const rewinds = [];
	let rewind;

	async function recording(restore, tx) {
		const orders = await readOrders(tx);
		await restore();
		const [after] = await tx.query("SELECT change_number FROM tenants");
		const undone = orders.filter((order) => order.changeNumber > after.change_number);
		rewinds.push({ at: Date.now(), undone });
	}

	return {
		name: "database",
		rewinds,
		async fallBehind() {
			rewind = await takeBackup(db);
		},
		promote: () => rewind(recording),
	};
}

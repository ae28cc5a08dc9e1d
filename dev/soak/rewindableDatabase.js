import { documentsOf } from "../../server/database/documents.js";
import { addingJobsFor } from "../../server/webhooks/jobs.js";
import { takeBackup } from "../testing/databaseBackup.js";

/**
 * A database whose standby falls behind and is then promoted. `rewinds` records each time as
 * `{at, undone, restored}`: the orders that it altered as they were, and those left as they became.
 */
export function rewindableDatabase(db) {
	const rewinds = [];
	let safeChangeNumber;
	let rewind;

	async function recording(restore, tx) {
		const recent = await ordersWhere(tx, "change_number > $1", safeChangeNumber);
		await restore();
		// The backup leaves out the job queue, where a standby would have a job for each event.
		await tx.query(addingJobsFor("webhook_events"));
		await tx.query("NOTIFY event_recorded");

		const keptChangeNumber = await changeNumberIn(tx);
		const undone = recent.filter(({ changeNumber }) => changeNumber > keptChangeNumber);
		const ids = undone.map(({ id }) => id);
		const restored = await ordersWhere(tx, "id = ANY($1)", ids);
		rewinds.push({ at: Date.now(), undone, restored });
	}

	return {
		name: "database",
		rewinds,
		async fallBehind() {
			safeChangeNumber = await changeNumberIn(db);
			rewind = await takeBackup(db);
		},
		promote: () => rewind(recording),
	};
}

async function changeNumberIn(db) {
	const [tenant] = await db.query("SELECT change_number FROM tenants");
	return Number(tenant.change_number);
}

async function ordersWhere(db, condition, value) {
	return documentsOf(await db.query(`SELECT document FROM orders WHERE ${condition}`, [value]));
}

// Straight from the tables, so that a fault in the API can't hide from the checks.
import { documentsOf } from "../../server/database/documents.js";

export async function readOrders(db) {
	return documentsOf(await db.query("SELECT document FROM orders ORDER BY number"));
}

/** The rows that a day report sums. */
export function readPaymentRows(db) {
	return db.query(
		`SELECT order_id AS "orderId", amount::integer, method FROM payments ORDER BY position`,
	);
}

/** A webhook's waits double, so the last ones would outlast the run. A lost job stays lost. */
export async function skipWebhookWaits(db) {
	await db.query(
		`UPDATE pgboss.job SET start_after = now()
		WHERE id IN (SELECT id FROM pgboss.job WHERE state = 'retry' FOR UPDATE SKIP LOCKED)`,
	);
}

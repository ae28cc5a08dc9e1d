// Some orders go unnoticed until their answer limit is up. The shortest limit that a restaurant can
// set is five minutes, and the next rewind would lift it long before, so the run brings theirs near.
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND, toIso } from "@passbell/domain/time.js";
import { documentsOf } from "../../server/database/documents.js";
import { lockTenant } from "../../server/storage.js";

const SHORT_LIMIT = 5 * SECOND;

const isOverlooked = ({ status, number, answerBy }) =>
	status === "new" && number % 15 === 3 && answerBy !== null;

/** After that, staff race the server's timer. */
export function isStillOverlooked(order, now) {
	return isOverlooked(order) && now < Date.parse(order.answerBy);
}

export async function shortenAnswerLimits({ db, tenantId, runLength }) {
	async function shortenNow(tx) {
		const { stored } = await lockTenant(tx, tenantId, Date.now());
		const soon = Date.now() + SHORT_LIMIT;
		const inNew = documentsOf(
			await tx.query("SELECT document FROM orders WHERE is_open AND status = 'new'"),
		);
		for (const order of inNew.filter((waiting) => isStillOverlooked(waiting, soon))) {
			await stored.orders.save({ ...order, answerBy: toIso(soon), version: order.version + 1 });
		}
	}

	const endsAt = Date.now() + runLength;
	while (Date.now() < endsAt) {
		await sleep(SECOND);
		await db.transaction(shortenNow);
	}
}

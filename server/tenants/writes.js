import { Refusal } from "@passbell/domain/refusal.js";
import { DAY } from "@passbell/domain/time.js";
import { invalidField } from "@passbell/domain/validation.js";
import { sha256 } from "../secrets.js";
import { lockRestaurant } from "./queries.js";
import { createWriteLines } from "./writeLines.js";

const KEY_LIFETIME = 30 * DAY;
const PRUNE_BATCH = 5000;

/**
 * The two ways that a call changes a tenant's data. Both run `work` in one transaction that holds
 * the tenant's lock, so whatever `work` reads stays true until it commits. `work` gets a context:
 * the restaurant's fields, which the domain's rules take, with `tx`, `now` and `who`.
 */
export function createWrites({ db, clock }) {
	const inLine = createWriteLines();
	const write = (request, work) => inLine(request.tenantId, () => writeLocked(request, work));

	function writeLocked(request, work) {
		return db.transaction(async (tx) => {
			const restaurant = await lockRestaurant(tx, request.tenantId, clock.now());
			// Read the clock again: waiting for the lock must not put a timeline out of order.
			return work({ ...restaurant, tx, now: clock.now(), who: request.user?.email });
		});
	}

	/** For creating calls: a repeat of the Idempotency-Key gets the first reply, and no new work. */
	function writeOnce(request, work) {
		const key = request.headers["idempotency-key"];
		if (!key) throw invalidField("Idempotency-Key", "The Idempotency-Key header is required");
		const keyHash = sha256(key);
		const requestHash = sha256(JSON.stringify([request.routeOptions.url, request.body]));

		return write(request, async (context) => {
			const { tx, tenant, now } = context;
			const [first] = await tx.query(
				"SELECT request_hash, reply FROM idempotency_keys WHERE tenant_id = $1 AND key_hash = $2",
				[tenant.id, keyHash],
			);
			if (first?.request_hash.equals(requestHash)) return first.reply;
			if (first)
				throw new Refusal("key_reused", "This Idempotency-Key was used for another request");

			const reply = await work(context);
			await tx.query(
				`INSERT INTO idempotency_keys (tenant_id, key_hash, request_hash, created_at, reply)
				VALUES ($1, $2, $3, $4, $5)`,
				[tenant.id, keyHash, requestHash, new Date(now), reply],
			);
			return reply;
		});
	}

	return { write, writeOnce };
}

/** In batches, so that a backlog can't outlast the statement timeout. */
export async function pruneIdempotencyKeys(db, now) {
	let pruned;
	do {
		pruned = await db.query(
			`DELETE FROM idempotency_keys WHERE (tenant_id, key_hash) IN (
				SELECT tenant_id, key_hash FROM idempotency_keys
				WHERE created_at < $1 ORDER BY created_at LIMIT ${PRUNE_BATCH}
			) RETURNING true`,
			[new Date(now - KEY_LIFETIME)],
		);
	} while (pruned.length === PRUNE_BATCH);
}

import { documentsOf } from "../database/documents.js";

const NUMBERS_SKIPPED = 1000;

// It asks again, because a write that waited for the lock has its answer from before the wait.
const MARK_AND_SKIP = `
	WITH marked AS (
		INSERT INTO history_marks (tenant_id) SELECT $1::uuid WHERE may_be_rewound($1)
		ON CONFLICT (tenant_id) DO UPDATE SET written_by = excluded.written_by RETURNING tenant_id
	)
	UPDATE tenants SET last_rewound_number = last_order_number,
		last_order_number = last_order_number + ${NUMBERS_SKIPPED},
		drafts_revision = drafts_revision + ${NUMBERS_SKIPPED},
		outstanding_revision = outstanding_revision + ${NUMBERS_SKIPPED},
		reservations_revision = reservations_revision + ${NUMBERS_SKIPPED},
		settings_revision = settings_revision + ${NUMBERS_SKIPPED}
	FROM marked WHERE id = tenant_id RETURNING last_order_number, last_rewound_number`;

const MARK_DRAFTS = `
	UPDATE drafts SET was_rewound = true WHERE tenant_id = $1 AND state = 'awaiting_payment'`;

const WITH_ANSWER_LIMIT = `
	SELECT document FROM orders WHERE tenant_id = $1 AND status = 'new' AND deadline_at IS NOT NULL`;

/**
 * Readies a locked tenant for its first write since the database went back in time. The numbers
 * and revisions that follow its last were given out in the history that is lost. An order that is
 * in New may have been cooked, so only a person may reject it.
 */
export async function recoverFromRewind(tx, tenantId, { counters, orders }) {
	const [skipped] = await tx.query(MARK_AND_SKIP, [tenantId]);
	if (!skipped) return;
	counters.orderNumber = Number(skipped.last_order_number);
	counters.lastRewoundNumber = Number(skipped.last_rewound_number);
	await tx.query(MARK_DRAFTS, [tenantId]);
	for (const order of documentsOf(await tx.query(WITH_ANSWER_LIMIT, [tenantId]))) {
		// The version stays, as the write that follows may be this order's Accept.
		const lifted = { ...order, answerBy: null };
		// As its own `before` it makes no webhook, which would tell a customer that it is new again.
		await orders.save(lifted, lifted);
	}
}

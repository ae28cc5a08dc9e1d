import { documentFinder, documentsOf } from "../database/documents.js";

export const findDraft = documentFinder("drafts", "draft");

export async function draftsAwaitingPayment(db, tenantId) {
	const rows = await db.query(
		`SELECT document FROM drafts WHERE tenant_id = $1 AND state = 'awaiting_payment'
		ORDER BY created_at`,
		[tenantId],
	);
	return documentsOf(rows);
}

export async function saveDraft(tx, draft) {
	await tx.query(
		`WITH revision AS (UPDATE tenants SET drafts_revision = drafts_revision + 1 WHERE id = $2)
		INSERT INTO drafts (id, tenant_id, created_at, state, document) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET state = excluded.state, document = excluded.document`,
		[draft.id, draft.tenantId, draft.createdAt, draft.state, draft],
	);
	return draft;
}

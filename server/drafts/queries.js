import { draftDeadline } from "@passbell/domain/deadlines.js";
import { documentsOf, findDocument } from "../database/documents.js";

export function draftQueries(db, tenantId) {
	return {
		find: (id) => findDocument(db, { table: "drafts", subject: "draft", tenantId, id }),

		/** Oldest first. */
		async awaitingPayment() {
			const rows = await db.query(
				`SELECT document FROM drafts WHERE tenant_id = $1 AND state = 'awaiting_payment'
				ORDER BY created_at`,
				[tenantId],
			);
			return documentsOf(rows);
		},

		async save(draft) {
			await db.query(
				`WITH revision AS (UPDATE tenants SET drafts_revision = drafts_revision + 1 WHERE id = $2)
				INSERT INTO drafts (id, tenant_id, created_at, state, deadline_at, document)
				VALUES ($1, $2, $3, $4, $5, $6)
				ON CONFLICT (id) DO UPDATE SET state = $4, deadline_at = $5, document = $6`,
				[draft.id, tenantId, draft.createdAt, draft.state, draftDeadline(draft), draft],
			);
			return draft;
		},
	};
}

import { randomUUID } from "node:crypto";
import { payDraft, voidDraft } from "@passbell/domain/drafts.js";
import { payDraftSchema } from "@passbell/domain/orders/schemas.js";
import { forAdmins, forStaff } from "../http/access.js";
import { insertOrder } from "../orders/queries.js";
import { draftsAwaitingPayment, findDraft, saveDraft } from "./queries.js";

export async function draftRoutes(app, { db, write }) {
	app.get("/drafts", forStaff(), async ({ tenantId }) => ({
		drafts: await draftsAwaitingPayment(db, tenantId),
	}));

	app.post("/drafts/:id/mark-paid", forStaff({ body: payDraftSchema }), (request) =>
		write(request, async (context) => {
			const { tx, tenant, nextOrderNumber } = context;
			const payment = { ...request.body, orderId: randomUUID(), orderNumber: nextOrderNumber };
			const stored = await findDraft(tx, tenant.id, request.params.id);
			const { draft, order } = payDraft(stored, payment, context);
			if (!order) return draft;
			await insertOrder(context, order);
			return saveDraft(tx, draft);
		}),
	);

	app.post("/drafts/:id/void", forAdmins(), (request) =>
		write(request, async ({ tx, tenant }) => {
			const stored = await findDraft(tx, tenant.id, request.params.id);
			const draft = voidDraft(stored);
			return draft === stored ? stored : saveDraft(tx, draft);
		}),
	);
}

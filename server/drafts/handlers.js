import { randomUUID } from "node:crypto";
import { payDraft, voidDraft } from "@passbell/domain/drafts.js";
import { saveIfChanged } from "../api/saveIfChanged.js";

export const draftHandlers = {
	async listDrafts(_request, { stored }) {
		return { drafts: await stored.drafts.awaitingPayment() };
	},

	async payDraft({ id, body, writeId }, context) {
		const { drafts, orders } = context.stored;
		const tillId = writeId ?? body.tillId;
		const payment = { ...body, tillId, orderId: randomUUID(), orderNumber: orders.nextNumber() };
		const { draft, order } = payDraft(await drafts.find(id), payment, context);
		if (!order) return draft;
		await orders.save(order);
		return drafts.save(draft);
	},

	async voidDraft({ id }, { stored }) {
		const draft = await stored.drafts.find(id);
		return saveIfChanged(stored.drafts, draft, voidDraft(draft));
	},
};

import * as v from "valibot";
import { payDraftSchema } from "../../orders/schemas.js";
import { draftShape } from "../shapes.js";

export const draftCalls = {
	listDrafts: {
		method: "GET",
		path: "/drafts",
		access: "staff",
		summary: "List the drafts that await payment, oldest first",
		reply: v.object({ drafts: v.array(draftShape) }),
	},
	payDraft: {
		method: "POST",
		path: "/drafts/:id/mark-paid",
		access: "staff",
		changes: "draft",
		summary: "Mark a draft paid, which makes it an accepted order",
		description:
			"A repeat changes nothing. One with another `method`, `tillId` or `writeId` is not a " +
			"repeat, and is refused. It works while ordering is paused.",
		body: payDraftSchema,
		reply: draftShape,
		refusals: ["not_allowed"],
	},
	voidDraft: {
		method: "POST",
		path: "/drafts/:id/void",
		access: "admins",
		changes: "draft",
		summary: "Void a draft",
		description: "A repeat changes nothing. It works while ordering is paused.",
		reply: draftShape,
		refusals: ["not_allowed"],
	},
};

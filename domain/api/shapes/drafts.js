import * as v from "valibot";
import { DRAFT_STATES } from "../../drafts.js";
import { basketFields, paymentMethod } from "./orders.js";
import { described, instant, textOrNull, wordSuchAs } from "./parts.js";

export const draftShape = v.object({
	id: v.string(),
	tenantId: v.string(),
	label: v.string(),
	state: wordSuchAs(DRAFT_STATES),
	customerName: textOrNull,
	...basketFields,
	paidMethod: v.nullable(paymentMethod),
	paidAt: v.nullable(instant),
	tillId: described(textOrNull, "The till that took the money"),
	orderId: described(textOrNull, "The order that took the draft's place"),
	createdAt: instant,
});

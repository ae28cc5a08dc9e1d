import { changeSchema } from "../../changes/schemas.js";
import { versionSchema } from "../../orders/schemas.js";
import { orderShape } from "../shapes.js";
import { storefrontOrderShape } from "../storefrontViews.js";

const HOW_IT_CHANGES =
	"A field that is left out stays, and null clears one. `items` is the whole new list, and can't be empty. Without `adjustments`, taxes follow the subtotal in proportion, discounts stay but never exceed it, and tips and fees stay; the order's `quote` then holds the platform's last figures. `amountDue` gives what is left to collect or refund. A request that alters nothing keeps the version. An order can be changed 100 times.";

export const changeCalls = {
	changeOrder: {
		method: "POST",
		path: "/orders/:id/change",
		access: "staff",
		changes: "order",
		summary: "Change an order that has not been handed over",
		description: HOW_IT_CHANGES,
		body: changeSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed", "closed"],
	},
	changeStorefrontOrder: {
		method: "POST",
		path: "/storefront/orders/:id/change",
		access: "storefront",
		summary:
			"Change an order that has not been handed over; tablets sound until staff have seen it",
		description: `${HOW_IT_CHANGES} More of a dish that is sold out is refused. An order for later can become one for now only while those are taken.`,
		body: changeSchema,
		reply: storefrontOrderShape,
		refusals: ["stale_version", "not_allowed", "closed", "paused", "sold_out"],
	},
	markChangesSeen: {
		method: "POST",
		path: "/orders/:id/seen",
		access: "staff",
		changes: "order",
		summary: "Say that staff have seen a storefront's changes, up to a version",
		body: versionSchema,
		reply: orderShape,
	},
};

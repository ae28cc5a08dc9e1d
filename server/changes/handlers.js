import { orderView } from "@passbell/domain/api/storefrontViews.js";
import {
	changeFromStorefront,
	changeOrder,
	markChangesSeen,
} from "@passbell/domain/changes/changing.js";
import { saveIfChanged } from "../api/saveIfChanged.js";
import { changingOrder } from "../orders/handlers.js";

export const changeHandlers = {
	changeOrder: (request, context) => saveChange(changeOrder, request, context),

	async changeStorefrontOrder(request, context) {
		return orderView(await saveChange(changeFromStorefront, request, context));
	},

	markChangesSeen: changingOrder(markChangesSeen),
};

async function saveChange(change, { id, body }, context) {
	const { orders, dishes } = context.stored;
	const before = await orders.find(id);
	const after = change(before, body, context);
	const knownNames = new Set(before.items.map(({ name }) => name));
	const added = after.items.filter(({ name }) => !knownNames.has(name));
	if (added.length > 0) await dishes.note(added, context.now);
	return saveIfChanged(orders, before, after);
}

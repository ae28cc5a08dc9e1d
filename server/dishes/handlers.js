import { catalogueOf, DISHES_KEPT_FOR } from "@passbell/domain/dishes/catalogue.js";
import { bringBack, markSoldOut, soldOutAt } from "@passbell/domain/dishes/soldOut.js";

export const dishHandlers = {
	async getCatalogue(_request, { stored, now }) {
		return catalogueOf(await stored.dishes.orderedSince(now - DISHES_KEPT_FOR));
	},

	async getSoldOut(_request, { stored, now }) {
		return { soldOut: soldOutAt(await stored.settings.read("soldOut"), now) };
	},

	markSoldOut: changingSoldOut(markSoldOut),
	bringBack: changingSoldOut(bringBack),
};

function changingSoldOut(change) {
	return async ({ body }, context) => ({
		soldOut: await context.stored.settings.save("soldOut", change(context.soldOut, body, context)),
	});
}

import { money } from "./display.js";
import { button, byId, element, listRow, showOutcome } from "./dom.js";

/** Drafts that a customer could still pay online. */
export function createDraftList({ restaurant, storefront, webAdmin }, onOrder) {
	let shownIds = null;

	async function payOnline(draft) {
		const { type, address, items, deliveryFee, adjustments, total } = draft;
		const order = await storefront.post("/storefront/orders", {
			type,
			address,
			items,
			deliveryFee,
			adjustments,
			total,
			customerName: draft.customerName ?? draft.label,
			paymentStatus: "paid",
			draftId: draft.id,
		});
		onOrder(order);
		return `${draft.label} paid for order #${order.number}`;
	}

	function draftRow(draft) {
		const pay = () => showOutcome(byId("drafts-outcome"), () => payOnline(draft));
		const details = [draft.customerName, money(draft.total, restaurant)];
		return listRow(draft.label, details, button("Pay online", pay));
	}

	return {
		async refresh() {
			const { drafts } = await webAdmin.get("/drafts");
			const ids = drafts.map(({ id }) => id).join();
			// Drawing the same rows again would take a button away from under a click.
			if (ids === shownIds) return;
			shownIds = ids;
			const empty = element("li", { className: "muted" }, "No draft is awaiting payment.");
			byId("drafts").replaceChildren(...(drafts.length > 0 ? drafts.map(draftRow) : [empty]));
		},
	};
}

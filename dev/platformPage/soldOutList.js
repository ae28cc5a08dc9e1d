import { isSameName } from "../../domain/names.js";
import { dayAndTime } from "./display.js";
import { button, byId, element, listRow, showOutcome } from "./dom.js";

/** What the storefront's status says is sold out. */
export function createSoldOutList({ restaurant, storefront }) {
	let soldOut = null;

	async function orderAnyway(name) {
		const { number } = await storefront.post("/storefront/orders", {
			type: "pickup",
			customerName: "Hopeful",
			paymentStatus: "unpaid",
			items: [{ name, qty: 1, unitPrice: 0 }],
		});
		return `Placed order #${number}`;
	}

	function rowFor({ name, until }) {
		const end = until ? dayAndTime(until, restaurant) : "further notice";
		const onTry = () => showOutcome(byId("sold-out-outcome"), () => orderAnyway(name));
		return listRow(name, [`Until ${end}`], button("Order it anyway", onTry));
	}

	/** With none left it gives them all, and the server refuses the order. */
	function inStock(dishes) {
		const isLeft = (name) => !soldOut.some((entry) => isSameName(entry.name, name));
		const left = dishes
			.filter(({ name }) => isLeft(name))
			.map((dish) => ({ ...dish, modifiers: dish.modifiers.filter(isLeft) }));
		return left.length > 0 ? left : dishes;
	}

	return {
		menuInStock: () => ({
			mains: inStock(restaurant.menu.mains),
			extras: inStock(restaurant.menu.extras),
		}),

		async refresh() {
			const status = await storefront.get("/storefront/status");
			if (JSON.stringify(status.soldOut) === JSON.stringify(soldOut)) return;
			soldOut = status.soldOut;
			const empty = element("li", { className: "muted" }, "Nothing is sold out.");
			byId("sold-out").replaceChildren(...(soldOut.length > 0 ? soldOut.map(rowFor) : [empty]));
		},
	};
}

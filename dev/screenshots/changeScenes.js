// Changing an order, and sold-out dishes. None changes the demo restaurant.
import { BURGER, changeElsewhere, changeOnline, COLA, SALAD, sellOut } from "../testing/changes.js";
import { moveElsewhere } from "../testing/webAdmin.js";

const MEAL = {
	type: "delivery",
	customerPhone: "07700 900123",
	items: [{ ...BURGER, modifiers: ["No onion", "Extra pickles"], note: "One cut in half" }, SALAD],
	adjustments: [
		{ kind: "tax", label: "VAT", amount: 192 },
		{ kind: "tip", amount: 300 },
	],
};

/** Opens a new restaurant where #1 is accepted, #2 is new and two things are sold out. */
async function openRestaurant({ demo, signIn, see }) {
	const restaurant = await demo.server.addRestaurant();
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(MEAL), "accepted");
	await restaurant.placeOrder({ items: [BURGER, SALAD, COLA] });
	await sellOut(restaurant, "Salad");
	await sellOut(restaurant, "Slow-roasted shoulder of lamb for two, with all the trimmings", null);
	await signIn(restaurant.logins.staff);
	await see("2 off");
	return { restaurant, order };
}

const afterTaps =
	(...buttons) =>
	async (stage) => {
		const scene = await openRestaurant(stage);
		for (const button of buttons) await stage.tap(button);
		return scene;
	};

const inEditor = (...buttons) => afterTaps("#1", "More", "Change order", ...buttons);

export const CHANGE_SCENES = {
	"change-more": afterTaps("#1", "More"),
	"change-editor": inEditor("Remove Salad"),
	"change-add-dish": inEditor("Add a dish"),
	"change-new-dish": inEditor("Add a dish", "New dish"),
	async "change-updated-elsewhere"(stage) {
		const { restaurant, order } = await inEditor("Increase Burger")(stage);
		await changeElsewhere(restaurant, order, { items: [...MEAL.items, COLA] });
		await stage.see("Updated elsewhere");
	},
	async "change-online"(stage) {
		const { restaurant, order } = await openRestaurant(stage);
		await changeOnline(restaurant, order, { items: [MEAL.items[0], COLA], allergyNote: "Sesame" });
		await stage.see("was changed");
	},
	async "change-online-detail"(stage) {
		await CHANGE_SCENES["change-online"](stage);
		await stage.tap("Open: Order #1");
	},
	async "change-part-ready"(stage) {
		const { restaurant, order } = await openRestaurant(stage);
		await moveElsewhere(restaurant, order, "preparing", "ready");
		await changeElsewhere(restaurant, order, { items: [...MEAL.items, COLA] });
		await stage.see("Part ready");
	},
	async "change-part-ready-detail"(stage) {
		await CHANGE_SCENES["change-part-ready"](stage);
		await stage.tap("#1");
	},

	"sold-out-line": afterTaps("#1", "Burger", "Sold out today: Burger"),
	"sold-out-dishes": afterTaps("Dishes"),
	async "sold-out-search"(stage) {
		await afterTaps("Dishes")(stage);
		await stage.fill("Search or type", "l");
	},
	async "sold-out-offline"(stage) {
		await afterTaps("Dishes")(stage);
		await stage.goOffline();
	},
	async "sold-out-reject"(stage) {
		await afterTaps("#2", "Reject")(stage);
		await stage.tap("Item sold out", "radio");
	},
};

// What demo customers ask for, as the storefront would send it. The stand-in page loads this file
// in the browser, so it imports no package.
import { DEMO_TABLES } from "./restaurants.js";

const FIRST_NAMES =
	"Priya Tom Zoë Marek Ana Sam Lee Noor Oliver Amara Jonas Mei Callum Inês Yusuf Freya".split(" ");
const LAST_NAMES =
	"Shah Whitlock Laurent Nowak Silva Okafor Chen Haddad Byrne Sato Moreau Lindqvist".split(" ");
const ORDER_TYPE_MIX = ["delivery", "delivery", "delivery", "pickup", "pickup", "dinein"];
const ORDER_NOTES = ["No cutlery, thanks", "Extra napkins, please", "It's a birthday"];
const ITEM_NOTES = ["For a child, so mild please", "Pack this one separately"];
const ALLERGIES = ["Severe nut allergy", "Coeliac: no gluten", "Allergic to sesame"];
// A menu lists its best sellers first.
const FAVOURITES_BIAS = 0.5;

export function someName(chance) {
	return `${chance.oneOf(FIRST_NAMES)} ${chance.oneOf(LAST_NAMES)}`;
}

export function somePhone(restaurant, chance) {
	return restaurant.phonePrefix + chance.between(10, 99);
}

export function someOrder(restaurant, chance, type = chance.oneOf(ORDER_TYPE_MIX)) {
	const items = someItems(restaurant.menu, chance);
	return {
		type,
		reference: `WEB-${chance.between(10000, 99999)}`,
		customerName: someName(chance),
		customerPhone: somePhone(restaurant, chance),
		items,
		adjustments: someAdjustments(restaurant, chance, { type, items }),
		paymentStatus: "paid",
		note: chance.oneIn(6) ? chance.oneOf(ORDER_NOTES) : null,
		allergyNote: chance.oneIn(12) ? chance.oneOf(ALLERGIES) : null,
		...(type === "dinein" && { tableLabel: chance.oneOf(DEMO_TABLES).label }),
		...(type === "delivery" && {
			address: `${chance.between(1, 140)} ${chance.oneOf(restaurant.streets)}`,
			deliveryFee: chance.oneOf(restaurant.zones.filter((zone) => zone.active)).fee,
		}),
	};
}

export function someDraft(restaurant, chance, type = "dinein") {
	const { paymentStatus, ...basket } = someOrder(restaurant, chance, type);
	return { ...basket, label: basket.tableLabel ?? "Counter" };
}

/** Long names and 40 items, to try screens and tickets with. */
export function anAwkwardOrder(restaurant, chance) {
	const dishes = [...restaurant.menu.mains, ...restaurant.menu.extras];
	const items = Array.from({ length: 40 }, (_, index) => {
		const dish = dishes[index % dishes.length];
		const name = `${dish.name}, sharing size, with everything that comes on the chef's own plate`;
		return index % 5 === 0 ? { ...dish, name, qty: 12, note: "1½ portions" } : { ...dish, qty: 1 };
	});
	return {
		...someOrder(restaurant, chance, "delivery"),
		customerName: "Wolfeschlegelsteinhausen-Bergerdorff María de los Ángeles",
		address: "Flat 27b, The Old Biscuit Factory, 100 Upper Marshland Crescent, behind the gasworks",
		note: "Bell is broken ←important. <b>Call</b> from the gate & ask for Борис 🙏",
		allergyNote: "Peanuts, tree nuts, sesame and shellfish. One guest carries an adrenaline pen.",
		paymentStatus: "unpaid",
		items,
		adjustments: someAdjustments(restaurant, chance, { type: "delivery", items }),
	};
}

function someAdjustments({ tax, tipsOneIn }, chance, { type, items }) {
	const subtotal = items.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0);
	const tenth = Math.round(subtotal / 10);
	const discount = chance.oneIn(6) ? tenth : 0;
	const taxShare = tax.percent / (tax.kind === "included_tax" ? 100 + tax.percent : 100);
	return [
		discount > 0 && { kind: "discount", label: "WELCOME10", amount: discount },
		type === "dinein" && { kind: "fee", label: "Service charge", amount: tenth },
		{ kind: tax.kind, label: tax.label, amount: Math.round((subtotal - discount) * taxShare) },
		chance.oneIn(tipsOneIn) && { kind: "tip", amount: tenth },
	].filter(Boolean);
}

function someItems({ mains, extras }, chance) {
	const dishes = [
		...chance.some(mains, chance.between(1, 2), FAVOURITES_BIAS),
		...chance.some(extras, chance.between(0, 2), FAVOURITES_BIAS),
	];
	return dishes.map((dish) => ({
		...dish,
		qty: chance.oneIn(4) ? 2 : 1,
		modifiers: chance.some(dish.modifiers, chance.between(0, 1)),
		note: chance.oneIn(15) ? chance.oneOf(ITEM_NOTES) : null,
	}));
}

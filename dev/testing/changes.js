// Dishes to change orders with, and the changes that are made away from a tablet.
export const BURGER = { name: "Burger", qty: 2, unitPrice: 900, category: "Grill" };
export const SALAD = { name: "Salad", qty: 1, unitPrice: 600, category: "Grill" };
export const COLA = { name: "Cola", qty: 1, unitPrice: 450, category: "Drinks" };

export const KITCHEN_AND_BAR = [
	{ categories: ["Grill"] },
	{ remotePrinterId: "bar", categories: ["Drinks"] },
];

export function changeElsewhere({ webAdmin }, { id }, change) {
	return changeLatest(webAdmin, `/orders/${id}`, change);
}

export function changeOnline({ storefront }, { id }, change) {
	return changeLatest(storefront, `/storefront/orders/${id}`, change);
}

export function sellOut({ webAdmin }, name, until = "day_end") {
	return webAdmin.post("/sold-out", { name, until });
}

export async function savedSoldOut({ webAdmin }) {
	return (await webAdmin.get("/sold-out")).data.soldOut;
}

async function changeLatest(client, url, change) {
	const { version } = (await client.get(url)).data;
	return (await client.post(`${url}/change`, { version, ...change })).data;
}

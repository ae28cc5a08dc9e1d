import { PALETTES } from "../../constants/theme.js";
import { connect } from "./api.js";
import { openCheckout } from "./checkout.js";
import { byId } from "./dom.js";
import { createDraftList } from "./draftList.js";
import { createLastBooking } from "./lastBooking.js";
import { createOrderList } from "./orderList.js";
import { createSettingsEditors } from "./settings.js";
import { createShopWindow } from "./shopWindow.js";
import { createSoldOutList } from "./soldOutList.js";

const POLL_INTERVAL = 1000;

applyPalette(PALETTES.dark);
openPage().catch(showTrouble);

async function openPage() {
	const demo = await (await fetch("demo.json")).json();
	const restaurant = chooseRestaurant(demo.restaurants);
	const platform = { restaurant, ...(await connect(demo, restaurant)) };

	const shopWindow = createShopWindow(platform);
	const drafts = createDraftList(platform, shopWindow.follow);
	const lastBooking = createLastBooking(platform);
	const soldOut = createSoldOutList(platform);
	openCheckout(platform, {
		menuInStock: soldOut.menuInStock,
		onOrder: shopWindow.follow,
		onBooking: lastBooking.follow,
	});
	byId("web-admin").append(...(await createSettingsEditors(platform)));
	await keepFresh([shopWindow, soldOut, drafts, lastBooking, createOrderList(platform)]);
	document.querySelector("main").inert = false;
}

async function keepFresh(panels) {
	try {
		for (const panel of panels) await panel.refresh();
		byId("trouble").hidden = true;
	} catch (error) {
		showTrouble(error);
	}
	setTimeout(keepFresh, POLL_INTERVAL, panels);
}

/** Choosing another restaurant reloads the page, so nothing of the last one is left. */
function chooseRestaurant(restaurants) {
	const chosenId = new URLSearchParams(window.location.search).get("restaurant");
	const chosen = restaurants.find(({ id }) => id === chosenId) ?? restaurants[0];
	const select = byId("restaurant");
	select.append(...restaurants.map(({ id, name }) => new Option(name, id)));
	select.value = chosen.id;
	select.onchange = () => window.location.assign(`?restaurant=${select.value}`);
	return chosen;
}

function applyPalette({ colors, tints }) {
	const { style } = document.documentElement;
	for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
	for (const [name, tint] of Object.entries(tints)) style.setProperty(`--${name}-tint`, tint);
}

function showTrouble(error) {
	const textContent = `Not up to date (${error.message}). Check that the server runs, then reload.`;
	Object.assign(byId("trouble"), { hidden: false, textContent });
}

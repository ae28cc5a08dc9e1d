// Finding an order.

const BOX = "Number, reference, name, phone or street";

async function openSearch({ open, tap, see }) {
	await open();
	await tap("Search");
	await see("Completed");
}

export const SEARCH_SCENES = {
	search: openSearch,

	async "search-found"(stage) {
		await openSearch(stage);
		await stage.fill(BOX, "07700");
		await stage.page().getByLabel("Orders found").waitFor();
	},

	async "search-finished-order"(stage) {
		await openSearch(stage);
		await stage.tap("Completed");
	},

	async "search-no-match"(stage) {
		await openSearch(stage);
		await stage.fill(BOX, "nobody");
		await stage.see("No order matches");
	},

	async "search-offline"(stage) {
		await openSearch(stage);
		await stage.goOffline();
		await stage.fill(BOX, "nobody");
		await stage.see("No open order matches");
	},
};

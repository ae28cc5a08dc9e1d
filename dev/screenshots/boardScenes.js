// The board at its fullest. None of these changes the demo restaurant.
import { DAY, toIso } from "@passbell/domain/time.js";
import { sellOut } from "../testing/changes.js";
import { fillEveryLane } from "../testing/fullBoard.js";
import { moveElsewhere } from "../testing/webAdmin.js";

async function openFullBoard({ demo, signIn, see }) {
	const restaurant = await demo.server.addRestaurant();
	await fillEveryLane(restaurant);
	await signIn(restaurant.logins.admin);
	await see("Out/Collected");
	return restaurant;
}

export const BOARD_SCENES = {
	"board-full": openFullBoard,

	async "board-full-toolbar"(stage) {
		const restaurant = await openFullBoard(stage);
		const requestedFor = toIso((await stage.demo.server.clock.now()) + DAY);
		await moveElsewhere(restaurant, await restaurant.placeOrder({ requestedFor }), "accepted");
		await sellOut(restaurant, "Fig tart");
		await restaurant.webAdmin.post("/busy", { extraMinutes: 10, minutes: 240 });
		await stage.tap("Mark ready order");
		await stage.see("Undo #");
	},

	async "board-many-banners"(stage) {
		const { webAdmin } = await openFullBoard(stage);
		await webAdmin.post("/pause", { minutes: 15 });
		await webAdmin.put("/opening-hours", { days: [] });
		await stage.openTabs("Settings", "Alerts");
		await stage.tap("Sound", "switch");
		await stage.openTabs("Orders");
		await stage.see("Closed on every day");
		await stage.goOffline();
	},

	"board-filter-dialog": ({ openFilter }) => openFilter(),
	"board-filtered": ({ openFiltered }) => openFiltered("Delivery"),

	async "busy-change"(stage) {
		const { webAdmin } = await openFullBoard(stage);
		await webAdmin.post("/busy", { extraMinutes: 10, minutes: 240 });
		await stage.tap("Busy, +10 min");
	},
};

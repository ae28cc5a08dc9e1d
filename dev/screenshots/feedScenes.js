// What the board shows when the server's orders are not what the tablet expects.
import { openDatabase } from "../../server/database/pool.js";
import { takeBackup } from "../testing/databaseBackup.js";
import { moveElsewhere, TO_COMPLETED } from "../testing/webAdmin.js";

async function withDatabase({ databaseUrl }, work) {
	const db = openDatabase(databaseUrl);
	await work(db).finally(db.close);
}

async function openNewRestaurant({ demo: { server }, signIn, see }) {
	const restaurant = await server.addRestaurant();
	await signIn(restaurant.logins.admin);
	await see("No orders yet today");
	return restaurant;
}

async function rewound(stage) {
	const restaurant = await openNewRestaurant(stage);
	const [completed, cooking] = [await restaurant.placeOrder(), await restaurant.placeOrder()];
	await withDatabase(stage.demo.server, async (db) => {
		const rewind = await takeBackup(db);
		await moveElsewhere(restaurant, completed, ...TO_COMPLETED);
		await moveElsewhere(restaurant, cooking, "accepted", "preparing");
		await restaurant.placeOrder({ allergyNote: "No sesame" });
		await stage.see("Allergy");
		await rewind();
	});
	await stage.see("The server went back");
}

export const FEED_SCENES = {
	"rewind-board": rewound,

	async "rewind-review"(stage) {
		await rewound(stage);
		await stage.tap("Review");
	},

	async "rewind-lost-order"(stage) {
		await rewound(stage);
		await stage.tap("1 more");
		await stage.tap("Open: The server lost");
	},

	// The orders come first: once the tablet is signed in, they would arrive by the socket.
	async "unreadable-order"({ demo, openSignIn, enterLogin, page, see }) {
		const restaurant = await demo.server.addRestaurant();
		await restaurant.placeOrder({ type: "delivery" });
		await restaurant.placeOrder({ type: "pickup" });
		await openSignIn();
		await page().route(/\/orders(\?|$)/, async (route) => {
			const response = await route.fetch();
			const body = (await response.text()).replace('"delivery"', '"drive_through"');
			await route.fulfill({ response, body });
		});
		await enterLogin(restaurant.logins.admin);
		await see("Update Passbell");
	},
};

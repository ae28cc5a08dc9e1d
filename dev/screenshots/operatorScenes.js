// What someone sees who looks after several restaurants.
import { withConnection } from "../../server/database/connection.js";
import { times } from "../testing/apiChecks.js";

const NAMES = [
	"The Old Bakehouse Kitchen & Wine Rooms",
	"Zia’s Kitchen",
	"Harbour Fish Bar",
	"Green Fork",
	"Pizza Roma",
	"Pizza Roma",
];

// The other scenes share the server's clock, so the past is written into the database.
const IGNORE_ORDERS = `
	UPDATE orders SET created_at = created_at - interval '40 minutes',
		failed_tickets = (number = 1)::integer, missed_at = CASE WHEN number > 3 THEN created_at END
	WHERE tenant_id = $1`;
const LOSE_TABLET =
	"UPDATE tenants SET watched_at = watched_at - interval '25 minutes' WHERE id = $1";

async function openPicker({ demo: { server }, signIn, see }) {
	const restaurants = await Promise.all(
		NAMES.map((name) => server.addRestaurant({ name, workflow: {} })),
	);
	const [ignoring, paused, unwatched, closed] = restaurants;
	await Promise.all([
		...restaurants.map(({ webAdmin }) => webAdmin.get("/orders")),
		...times(5, () => ignoring.placeOrder()),
		unwatched.placeOrder(),
		paused.webAdmin.post("/pause", { minutes: null }),
		closed.webAdmin.put("/opening-hours", { days: [] }),
	]);
	await withConnection(server.databaseUrl, async (client) => {
		await client.query(IGNORE_ORDERS, [ignoring.id]);
		for (const { id } of [unwatched, closed]) await client.query(LOSE_TABLET, [id]);
	});

	await signIn(await server.addOperator(restaurants));
	await see("3 need attention");
	return { ignoring, unwatched };
}

export const OPERATOR_SCENES = {
	"tenant-picker": openPicker,

	async "tenant-picker-offline"(stage) {
		await openPicker(stage);
		await stage.page().context().setOffline(true);
		await stage.see("Try again");
	},

	async "tenant-lost"(stage) {
		const { ignoring } = await openPicker(stage);
		await stage.tap(ignoring.name);
		await stage.demo.server.ask("setAdminLogin", ignoring.id, false);
		await stage.see("2 need attention");
	},

	async "operator-looking"(stage) {
		await stage.tap((await openPicker(stage)).ignoring.name);
		await stage.see("#1");
	},

	async "operator-nobody-watching"(stage) {
		await stage.tap((await openPicker(stage)).unwatched.name);
		await stage.see("Nobody is watching");
	},

	async "operator-taking-orders"(stage) {
		await stage.tap((await openPicker(stage)).ignoring.name);
		await stage.tap("Take orders on this tablet");
		await stage.openTabs("Settings", "Account");
	},

	async "operator-stop-taking-orders"(stage) {
		await OPERATOR_SCENES["operator-taking-orders"](stage);
		await stage.tap("Only look");
	},

	async "change-api-url"({ openSignIn, tap }) {
		await openSignIn();
		await tap("Change API URL");
	},
};

// Writes that get no reply, and the notice strip.

/** Every write fails from now on. With `canSettle`, the tablet learns at once that it was not done. */
function loseWrites(page, { canSettle }) {
	return page.route("**/*", (route) => {
		const request = route.request();
		const passes =
			request.method() === "GET" || (canSettle && request.url().includes("settle-write"));
		return passes ? route.continue() : route.abort();
	});
}

async function saveABooking({ open, tap, fill, page }, fault) {
	await open("Reservations");
	await tap("Add booking");
	await fill("Time", "23:30");
	await fill("Name", "Cleo Marsh");
	await loseWrites(page(), fault);
	await tap("Save booking");
}

export const WRITE_SCENES = {
	async "write-not-done-on-the-board"({ open, tap, see, page }) {
		await open();
		await loseWrites(page(), { canSettle: true });
		await tap("Accept order");
		await see("Not done");
	},

	async "write-notices-listed"({ open, tap, see, page }) {
		await open();
		await loseWrites(page(), { canSettle: true });
		await tap("Accept order");
		await see("Not done");
		await tap("Mark ready order");
		await see("1 more");
		await loseWrites(page(), { canSettle: false });
		await tap("Start preparing order");
		await tap("2 more");
	},

	async "write-not-confirmed-in-an-order"({ demo, open, tap, see, page }) {
		const { orders } = (await demo.restaurant.webAdmin.get("/orders")).data;
		await open();
		await tap(`#${orders.find(({ status }) => status === "new").number}`);
		await loseWrites(page(), { canSettle: false });
		await page().getByRole("dialog").getByRole("button", { name: "Accept order" }).click();
		await see("Not confirmed");
	},

	"write-not-done-in-a-form": (stage) => saveABooking(stage, { canSettle: true }),

	async "write-not-confirmed-in-a-form"(stage) {
		await saveABooking(stage, { canSettle: false });
		await stage.tap("Go back");
	},

	async "write-not-done-for-a-draft"({ open, tap, see, page }) {
		await open("Awaiting Payment");
		await tap(/×/);
		await page().getByRole("combobox").selectOption("cash");
		await loseWrites(page(), { canSettle: true });
		await tap("Mark paid");
		await see("was not recorded");
	},
};

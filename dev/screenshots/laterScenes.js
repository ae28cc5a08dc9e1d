// Orders for later, special days and late hours. It is Friday evening.
import { FRIDAY, on, onDate, SATURDAY } from "../testing/hoursFixtures.js";
import { changeHours, setSpecialDays } from "../testing/webAdmin.js";

const TOMORROW_EVENING = "2027-01-09T19:00:00Z";

async function openWithOrderForTomorrow({ demo: { server }, signIn, see }) {
	const restaurant = await server.addRestaurant();
	await changeHours(
		restaurant,
		on(FRIDAY, "18:00–24:00"),
		on(SATURDAY, "00:00–02:00", "12:00–23:00"),
	);
	await setSpecialDays(restaurant, onDate("2027-02-14", "17:00–23:00"), onDate("2027-03-29"));
	await restaurant.placeOrder({ requestedFor: TOMORROW_EVENING, customerPhone: "07700 900123" });
	await restaurant.placeBooking({ time: TOMORROW_EVENING, phone: "07700 900456" });
	await signIn(restaurant.logins.admin);
	await see("Tomorrow 19:00");
}

async function openHours(stage) {
	await openWithOrderForTomorrow(stage);
	await stage.openTabs("Settings", "Opening hours");
}

export const LATER_SCENES = {
	"later-new": openWithOrderForTomorrow,

	async "later-list"({ open, tap }) {
		await open();
		await tap("Later · ");
	},

	async "later-detail"({ open, tap, page }) {
		await open();
		await tap("Later · ");
		await tap("Tomorrow");
		await page().getByRole("button", { name: "More", exact: true }).waitFor();
	},

	async "later-start-now"(stage) {
		await LATER_SCENES["later-detail"](stage);
		await stage.tap("Start now");
		await stage.see("straight away");
	},

	async "hours-special-days"(stage) {
		await openHours(stage);
		await stage.page().getByText("Monday 29 March").scrollIntoViewIfNeeded();
	},

	async "hours-closing-a-day"(stage) {
		await openHours(stage);
		await stage.tap("Add special day");
		await stage.see("1 order and 1 booking");
	},

	async "hours-special-night"(stage) {
		await openHours(stage);
		await stage.tap("Add special day");
		await stage.tap("Other hours", "radio");
		await stage.fill("Special day closes", "3");
		await stage.page().keyboard.press("Tab");
		await stage.see("Split at midnight");
	},
};

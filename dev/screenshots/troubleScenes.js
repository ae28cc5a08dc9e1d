// Empty, loading, error and offline states, and awkward content.
import { MINUTE } from "@passbell/domain/time.js";
import { anAwkwardOrder } from "../demo/customers.js";
import { seededChance } from "../demo/seededChance.js";
import { moveElsewhere, TO_READY } from "../testing/webAdmin.js";
import { TICKET_SCENES } from "./ticketScenes.js";

const empty =
	(...tabs) =>
	({ openEmpty }) =>
		openEmpty(...tabs);

const offline =
	(...tabs) =>
	async ({ open, goOffline }) => {
		await open(...tabs);
		await goOffline();
	};

const salesAnsweredBy =
	(handler) =>
	async ({ open, openTabs, page }) => {
		await open();
		await page().route("**/sales?*", handler);
		await openTabs("Sales");
	};

export const TROUBLE_SCENES = {
	"empty-board": empty(),
	"empty-drafts": empty("Awaiting Payment"),
	"empty-reservations": empty("Reservations"),
	"empty-sales": empty("Sales"),
	"empty-zones": empty("Zones"),
	"empty-print-rules": empty("Settings", "Printers"),

	"offline-board": offline(),
	"offline-reservations": offline("Reservations"),
	"offline-workflow": offline("Settings", "Workflow"),

	async "offline-order"({ open, tap, goOffline }) {
		await open();
		await tap("Allergy");
		await goOffline();
	},

	loading: salesAnsweredBy(() => {}),
	"loading-failed": salesAnsweredBy((route) => route.fulfill({ status: 502 })),

	"tablet-required": ({ openAs }) => openAs(),

	async crashed({ openAs, page, see }) {
		await openAs();
		await page().addInitScript(() => {
			Storage.prototype.getItem = () => {
				throw new Error("Broken on purpose");
			};
		});
		await page().reload();
		await see("Something went wrong");
	},

	async "sign-in-refused"({ signIn, see }) {
		await signIn({ email: "staff@example.test", password: "a wrong password" });
		await see("Invalid credentials");
	},

	async "signed-out-by-server"({ demo: { server }, signIn, see }) {
		const { logins } = await server.addRestaurant();
		await signIn(logins.admin);
		await see("No orders yet today");
		await server.ask("removeUser", logins.admin);
		await see("This tablet was signed out");
	},

	async "board-sound-off"({ open, openTabs, tap }) {
		await open("Settings", "Alerts");
		await tap("Sound", "switch");
		await openTabs("Orders");
	},

	async "alerts-do-not-disturb"({ open, tap, see, page }) {
		await open("Settings", "Alerts");
		await page().keyboard.press("Alt+H");
		await tap("Do Not Disturb", "checkbox");
		await tap("Open Passbell");
		await see("Open Do Not Disturb");
	},

	async locked({ open, lock }) {
		await open();
		await lock();
	},

	async "booking-with-errors"({ open, tap, fill }) {
		await open("Reservations");
		await tap("Add booking");
		await fill("Time", "25:00");
		await tap("Save booking");
	},

	async "hours-overnight"({ open, tap, fill }) {
		await open("Settings", "Opening hours");
		await fill("Monday opens", "18:00");
		await fill("Monday closes", "02:00");
		await tap("Save hours");
	},

	async "ringing-out-of-sight"({ openFiltered, see }) {
		await openFiltered("Dine-in");
		await see("New #");
	},

	async "board-closed"({ demo, signIn, see }) {
		const { logins, webAdmin } = await demo.server.addRestaurant();
		const days = [{ day: 6, intervals: [{ open: "12:00", close: "22:00" }] }];
		await webAdmin.put("/opening-hours", { days });
		await signIn(logins.staff);
		await see("Closed until 12:00");
	},

	// These change the demo restaurant, so they come last.

	async "order-complete-unpaid"({ demo: { restaurant }, open, tap }) {
		const order = await restaurant.placeOrder({ paymentStatus: "unpaid" });
		await moveElsewhere(restaurant, order, ...TO_READY, "collected");
		await open();
		await tap(`Complete order ${order.number}`);
	},

	async "order-accepted-elsewhere"({ demo: { restaurant }, open, tap, see }) {
		const order = await restaurant.placeOrder();
		await open();
		await tap(`#${order.number}`);
		await tap("Reject");
		await moveElsewhere(restaurant, order, "accepted");
		await see("Updated elsewhere");
	},

	async "order-of-40-items"({ demo: { restaurant }, open, tap }) {
		const order = await restaurant.placeOrder(anAwkwardOrder(restaurant, seededChance(1)));
		await open();
		await tap(`#${order.number}`);
	},

	...TICKET_SCENES,

	async "board-cancellation"({ demo: { restaurant }, open, see }) {
		await open();
		const { id } = await restaurant.placeOrder();
		await restaurant.storefront.post(`/storefront/orders/${id}/cancel`, {
			reason: "Ordered twice",
		});
		await see("was cancelled");
	},

	async "board-paused-busy-and-filtered"({ demo: { restaurant }, openFiltered }) {
		await restaurant.webAdmin.post("/busy", { extraMinutes: 10, minutes: 60 });
		await restaurant.webAdmin.post("/pause", { minutes: 15 });
		await openFiltered("Delivery");
	},

	async "board-missed-orders"({ demo: { server }, signIn, see }) {
		const { logins, placeOrder } = await server.addRestaurant({ workflow: { answerMinutes: 5 } });
		await placeOrder({ paymentStatus: "paid" });
		await placeOrder({ paymentStatus: "unpaid" });
		await server.clock.advance(3 * MINUTE);
		await placeOrder();
		await server.clock.advance(3 * MINUTE);
		await signIn(logins.staff);
		await see("2 orders were missed");
	},
};

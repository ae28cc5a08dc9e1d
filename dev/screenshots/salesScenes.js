// The day report, a late day's end, and Sales in a right-to-left locale.
import { DAY, HOUR } from "@passbell/domain/time.js";
import { changeWorkflow, sell } from "../testing/webAdmin.js";

const DISHES = ["مچبوس دجاج", "مطبق زبيدي", "Karak tea"];

/** A new restaurant in Kuwait with a week of sales, whose day ends at 04:00. */
async function openRightToLeft({ demo: { server }, signIn, openTabs }, view) {
	const details = { timezone: "Asia/Kuwait", currency: "KWD", locale: "ar-KW" };
	const restaurant = await server.addRestaurant(details);
	await changeWorkflow(restaurant, { dayEndsAt: 4 });
	const now = await server.clock.now();
	for (let daysAgo = 6; daysAgo >= 0; daysAgo--) {
		for (const [hoursAgo, name] of DISHES.entries()) {
			await server.clock.set(now - daysAgo * DAY - hoursAgo * HOUR);
			await sell(restaurant, 0, {
				items: [{ name, qty: 12 - daysAgo - hoursAgo, unitPrice: 4250 }],
				adjustments: [{ kind: "discount", amount: 1500 }],
			});
		}
	}
	await server.clock.set(now);
	await signIn(restaurant.logins.admin);
	await openTabs("Sales", view);
}

export const SALES_SCENES = {
	"sales-report": ({ open }) => open("Sales", "Day report"),
	async "sales-report-yesterday"({ open, tap }) {
		await open("Sales", "Day report");
		await tap("Previous day");
	},
	async "sales-report-print"({ open, tap }) {
		await open("Sales", "Day report");
		await tap("Print day report");
	},
	async "sales-report-offline"({ open, see, goOffline }) {
		await open("Sales", "Day report");
		await see("Cashing up");
		await goOffline();
	},
	"sales-report-empty": ({ openEmpty }) => openEmpty("Sales", "Day report"),
	"sales-right-to-left-today": (stage) => openRightToLeft(stage, "Today"),
	"sales-right-to-left-7-days": (stage) => openRightToLeft(stage, "7 days"),
	"sales-right-to-left-report": (stage) => openRightToLeft(stage, "Day report"),
	async "hours-day-end-offer"({ openEmpty, fill, tap, see }) {
		await openEmpty("Settings", "Opening hours");
		await fill("Friday closes", "2");
		await fill("Friday opens", "18");
		await fill("Saturday opens", "12");
		await tap("Split at midnight");
		await tap("Save hours");
		await see("End the day at 02:00?");
	},
};

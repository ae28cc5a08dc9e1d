// Payments, refunds, receipts and an earlier day's orders. None changes the demo restaurant.
import { DAY } from "@passbell/domain/time.js";
import { someDraft, someOrder } from "../demo/customers.js";
import { seededChance } from "../demo/seededChance.js";
import { moveElsewhere, TO_READY } from "../testing/webAdmin.js";

const LEFT_OVER = [
	["paid", ["accepted"]],
	["unpaid", [...TO_READY, "collected"]],
	["paid", TO_READY],
	["paid", []],
	["unpaid", TO_READY],
];

/** Opens a new restaurant that has yesterday's orders on its board, and a draft. */
async function openWithLeftOvers({ demo, signIn, see }, details) {
	const { clock } = demo.server;
	const restaurant = await demo.server.addRestaurant(details);
	const chance = seededChance("left over");
	const now = await clock.now();
	await clock.set(now - DAY);
	for (const [paymentStatus, statuses] of LEFT_OVER) {
		const request = { ...someOrder(demo.restaurant, chance, "pickup"), paymentStatus };
		await moveElsewhere(restaurant, await restaurant.placeOrder(request), ...statuses);
	}
	await clock.set(now);
	await restaurant.placeDraft(someDraft(demo.restaurant, chance));
	await signIn(restaurant.logins.staff);
	await see("from an earlier day");
}

export const MONEY_SCENES = {
	async "money-collected-unpaid"({ open, tap }) {
		await open();
		await tap("Collected order");
	},
	async "money-refund-due"({ open, tap }) {
		await open("Awaiting Payment");
		await tap("Refund due");
	},
	async "money-mark-refunded"(stage) {
		await MONEY_SCENES["money-refund-due"](stage);
		await stage.tap("Mark refunded");
	},
	"money-receipt-settings": ({ open }) => open("Settings", "Receipt"),
	"money-left-over": (stage) => openWithLeftOvers(stage),
	async "money-finish-together"(stage) {
		await openWithLeftOvers(stage);
		await stage.tap("Finish…");
	},
	async "money-right-to-left"(stage) {
		await openWithLeftOvers(stage, { currency: "KWD", locale: "ar-KW" });
		await stage.tap("#5");
	},
};

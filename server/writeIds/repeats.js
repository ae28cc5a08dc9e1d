import { Refusal } from "@passbell/domain/refusal.js";
import { withdrawn } from "@passbell/domain/writes.js";
import { dishHandlers } from "../dishes/handlers.js";
import { orderHandlers } from "../orders/handlers.js";
import { changingReservation, reservationHandlers } from "../reservations/handlers.js";
import { sha256 } from "../secrets.js";
import { settingsHandlers } from "../settings/handlers.js";

/** By what a call `changes`, a handler that gives that call's reply and changes nothing. */
const PRESENT_STATE = {
	order: orderHandlers.getOrder,
	orders: async ({ body }, { stored }) => {
		const orders = [];
		for (const { id } of body.orders) orders.push(await stored.orders.find(id));
		return { orders };
	},
	draft: ({ id }, { stored }) => stored.drafts.find(id),
	reservation: changingReservation((unchanged) => unchanged),
	unseenBookings: reservationHandlers.listUnseenBookings,
	tenant: (_request, { tenant }) => tenant,
	hours: settingsHandlers.getHours,
	specialDays: settingsHandlers.getSpecialDays,
	workflow: settingsHandlers.getWorkflow,
	zones: settingsHandlers.getZones,
	tables: settingsHandlers.getTables,
	printRules: settingsHandlers.getPrintRules,
	receipt: settingsHandlers.getReceipt,
	soldOut: dishHandlers.getSoldOut,
};

/** All that is stored of a write that has an id. */
export function recordOf(call, { writeId, id = "" }) {
	// The path's id is still unchecked, and may hold what PostgreSQL can't store.
	return { keyHash: sha256(writeId), subject: `${call.changes}/${encodeURIComponent(id)}` };
}

/** Answers a write whose id was recorded already. */
export async function answerRepeat(call, request, context) {
	const { keyHash, subject } = recordOf(call, request);
	const firstSubject = await context.stored.writeIds.settle(keyHash, context.now);
	if (firstSubject === null) throw withdrawn();
	// A creating call's true repeat has its first Idempotency-Key, and so never gets this far.
	if (firstSubject !== subject || call.creates) {
		throw new Refusal("key_reused", "This writeId was used for another write");
	}
	return PRESENT_STATE[call.changes](request, context);
}

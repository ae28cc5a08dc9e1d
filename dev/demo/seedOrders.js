import { randomUUID } from "node:crypto";
import { changeOrder } from "@passbell/domain/changes/changing.js";
import { markSoldOut, UNTIL_DAY_ENDS } from "@passbell/domain/dishes/soldOut.js";
import { TIMER } from "@passbell/domain/deadlines.js";
import { openDraft } from "@passbell/domain/drafts.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { missOrder } from "@passbell/domain/orders/answering.js";
import {
	cancelOrder,
	markOrderPaid,
	markOrderRefunded,
	moveOrder,
} from "@passbell/domain/orders/lifecycle.js";
import { placeOrder } from "@passbell/domain/orders/placing.js";
import { newDraftSchema, newOrderSchema } from "@passbell/domain/orders/schemas.js";
import { recordOutcome } from "@passbell/domain/orders/tickets.js";
import { DAY, MINUTE } from "@passbell/domain/time.js";
import { parse } from "@passbell/domain/validation.js";
import { someDraft } from "./customers.js";
import { finishedStories, liveStories, LONGEST_STORY } from "./orderStories.js";
import { DEMO_LOGINS, PATIENT_WORKFLOW } from "./restaurants.js";
import { seededChance } from "./seededChance.js";

const HISTORY_LENGTH = 30 * DAY;
const PRINTED = { deviceId: "demo", state: "printed", reprint: true, papers: [] };
// It is on no menu, so that no made-up order is refused.
const SOLD_OUT = { name: "Soup of the day", until: UNTIL_DAY_ENDS };
const DRAFTS = [
	{ minutesAgo: 12, type: "dinein" },
	{ minutesAgo: 3, type: "pickup" },
];

/** Fills the time since the restaurant's last order, and its board if that has long been empty. */
export async function seedOrders(restaurant, context) {
	const { tx, stored, tenant, now } = context;
	const [{ latest, hasOpenOrders }] = await tx.query(
		`SELECT max(created_at) AS latest, bool_or(is_open) AS "hasOpenOrders"
		FROM orders WHERE tenant_id = $1`,
		[tenant.id],
	);
	const gap = { start: Math.max(latest ?? 0, now - HISTORY_LENGTH), end: now - LONGEST_STORY };
	if (gap.start >= gap.end) return;

	const add = (story) => stored.orders.save(orderFrom(story, stored.orders.nextNumber(), context));
	for (const story of finishedStories(restaurant, gap)) await add(story);
	if (!hasOpenOrders) for (const story of liveStories(restaurant, now)) await add(story);
	await seedDrafts(restaurant, context);
	await stored.settings.save("soldOut", markSoldOut(context.soldOut, SOLD_OUT, context));
}

function orderFrom({ request, placedAt, moves, settledBy, isChanged }, number, { tenant, rules }) {
	const contextAt = (minutes) => ({
		// Stories follow the demo's first workflow, whatever the restaurant has been set to since.
		tenant: { ...tenant, workflow: { ...DEFAULT_WORKFLOW, ...PATIENT_WORKFLOW } },
		rules,
		who: DEMO_LOGINS.staff.email,
		now: placedAt + minutes * MINUTE,
	});
	const parsed = { ...parse(newOrderSchema, request), id: randomUUID(), number };
	let order = withTicketsPrinted(placeOrder(parsed, contextAt(0)));
	for (const [status, minutes] of moves) {
		order = withTicketsPrinted(movedTo(status, order, contextAt(minutes)));
	}
	const atTheEnd = () => contextAt(moves.at(-1)[1]);
	if (isChanged) order = withTicketsPrinted(withOneMore(order, atTheEnd()));
	if (!settledBy || order.amountDue === 0) return order;
	const settle = order.refundDue ? markOrderRefunded : markOrderPaid;
	return settle(order, { version: order.version, method: settledBy }, atTheEnd());
}

function movedTo(status, order, context) {
	if (status === "missed") return missOrder(order, { ...context, who: TIMER });
	const { version } = order;
	return status === "cancelled"
		? cancelOrder(order, { version, reason: "Customer asked to cancel" }, context)
		: moveOrder(order, { version, status, rejectReason: "Item sold out" }, context);
}

function withOneMore(order, context) {
	const [first, ...rest] = order.items;
	const items = [{ ...first, qty: first.qty + 1 }, ...rest];
	return changeOrder(order, { version: order.version, items }, context);
}

function withTicketsPrinted(order) {
	const now = Date.parse(order.updatedAt);
	return order.tickets.reduce((soFar, { id }) => recordOutcome(soFar, id, PRINTED, now), order);
}

async function seedDrafts(restaurant, { stored, tenant, now }) {
	if ((await stored.drafts.awaitingPayment()).length > 0) return;
	const chance = seededChance(`${restaurant.name} drafts`);
	for (const { minutesAgo, type } of DRAFTS) {
		const request = parse(newDraftSchema, someDraft(restaurant, chance, type));
		const context = { tenant, now: now - minutesAgo * MINUTE };
		await stored.drafts.save(openDraft({ ...request, id: randomUUID() }, context));
	}
}

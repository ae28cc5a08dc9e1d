import { ONLINE } from "../money.js";
import { toIso } from "../time.js";
import { settled, withBalance } from "./balance.js";
import { pricedBasket } from "./basket.js";
import { accepted, scheduled } from "./scheduling.js";

/** The two names in a timeline that are not a member of staff. */
export const STOREFRONT = "storefront";
export const AUTO_ACCEPT = "auto-accept";

/**
 * A storefront's order, accepted at once if the workflow says so.
 * @param request a parsed newOrderSchema, with the `id` and `number` that storage gives it
 * @param {{ tenant: object, rules: object[], now: number }} context
 */
export function placeOrder(request, context) {
	if (context.tenant.workflow.autoAccept) {
		return placeAcceptedOrder(request, { ...context, who: AUTO_ACCEPT });
	}
	return scheduled(newOrder(request, context), context);
}

/** An order that never waits in New, because `context.who` accepts it as it arrives. */
export function placeAcceptedOrder(request, context) {
	return accepted(newOrder(request, context), null, context);
}

function newOrder(request, { tenant, now }) {
	const createdAt = toIso(now);
	const order = withBalance({
		id: request.id,
		number: request.number,
		tenantId: tenant.id,
		status: "new",
		...pricedBasket(request),
		payments: [],
		draftId: request.draftId,
		createdAt,
		requestedFor: request.requestedFor ?? null,
		heldUntil: null,
		answerBy: null,
		missed: false,
		acceptedAt: null,
		prepMinutes: null,
		promisedAt: null,
		readyAt: null,
		rejectReason: null,
		cancelReason: null,
		cancelledAt: null,
		timeline: [{ what: "placed", when: createdAt, who: STOREFRONT }],
		tickets: [],
		papers: [],
		version: 1,
		updatedAt: createdAt,
	});
	const { paymentStatus, paidMethod = ONLINE } = request;
	return paymentStatus === "paid" ? settled(order, paidMethod, now) : order;
}

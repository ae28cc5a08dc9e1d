import { businessDayAt } from "@passbell/domain/businessDay.js";
import {
	claimTicket,
	orderIdOfTicket,
	recordOutcome,
	recordPapers,
	withOldSlipsWithdrawn,
} from "@passbell/domain/orders/tickets.js";
import { saveIfChanged } from "../api/saveIfChanged.js";

export const ticketHandlers = {
	async claimTicket({ id, body }, { stored, tenant, now }) {
		const order = await stored.orders.find(orderIdOfTicket(id));
		const current = withOldSlipsWithdrawn(order, businessDayAt(now, tenant).start);
		const claim = claimTicket(current, id, body, now);
		// The ticket may have printed in the history that was lost, unseen by this tablet.
		const mayBeForgotten = claim.claimed && (await stored.rewinds.wasRewound(order));
		return {
			claimed: claim.claimed,
			possibleDuplicate: claim.possibleDuplicate || mayBeForgotten,
			order: await saveIfChanged(stored.orders, order, claim.order),
		};
	},

	async reportOutcome({ id, body }, { stored, now }) {
		const order = await stored.orders.find(orderIdOfTicket(id));
		const settled = recordOutcome(order, id, body, now);
		return { order: await saveIfChanged(stored.orders, order, settled) };
	},

	async reportPapers({ id, body }, { stored, now }) {
		const order = await stored.orders.find(id);
		return { order: await saveIfChanged(stored.orders, order, recordPapers(order, body, now)) };
	},
};

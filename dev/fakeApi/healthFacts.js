// server/tenantHealth/queries.js, in memory.
import { missedAt } from "@passbell/domain/orders/answering.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { failedTicketCount } from "@passbell/domain/tenantHealth.js";
import sumBy from "lodash/sumBy.js";

export function healthFactsIn({ settings: { days, specialDays }, orders }) {
	const all = [...orders.values()];
	return {
		hours: { days, specialDays },
		unanswered: all.filter(({ status }) => status === "new"),
		missedTimes: all.filter(({ missed }) => missed).map((order) => Date.parse(missedAt(order))),
		failedTickets: sumBy(all.filter(isOpen), failedTicketCount),
	};
}

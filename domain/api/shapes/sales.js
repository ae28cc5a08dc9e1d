import * as v from "valibot";
import { REFUND_METHODS } from "../../money.js";
import { ORDER_TYPES } from "../../orders/status.js";
import { calendarDate, countAndAmount, described, instant, integer, minorUnits } from "./parts.js";

const totals = { gross: minorUnits, count: integer };

export const salesShape = v.object({
	from: calendarDate,
	to: calendarDate,
	...totals,
	byType: v.object(v.entriesFromList(ORDER_TYPES, v.object(totals))),
	daily: v.pipe(v.array(v.object({ date: calendarDate, ...totals })), v.nonEmpty()),
	hourly: v.optional(
		described(
			v.array(v.object({ start: instant, ...totals })),
			"For `today` only: each of the day's hours, so 23 or 25 when the clocks change",
		),
	),
});

export const dayReportShape = v.object({
	date: calendarDate,
	start: instant,
	end: instant,
	...totals,
	subtotal: described(minorUnits, "The items alone"),
	discounts: minorUnits,
	deliveryFees: minorUnits,
	fees: described(minorUnits, "Adjustments of the kind `fee`"),
	addedTax: described(minorUnits, "The part of `taxes` that came on top of the prices"),
	taxes: described(
		v.array(v.object({ label: v.string(), amount: minorUnits })),
		"All the tax within `gross`, added or included",
	),
	tips: minorUnits,
	bestSellers: described(
		v.array(v.object({ name: v.string(), qty: integer, amount: minorUnits })),
		"Up to ten dishes, by quantity",
	),
	taken: described(minorUnits, "The sum of `byMethod`"),
	byMethod: v.object(v.entriesFromList(REFUND_METHODS, minorUnits)),
	refunded: described(minorUnits, "Already taken off `byMethod`"),
	unpaid: described(countAndAmount, "Still to collect for the day's sales"),
	toRefund: described(countAndAmount, "Still to give back for the day's orders"),
	paidUnanswered: described(minorUnits, "Paid for the day's orders that are still new"),
	paidOnOtherDays: described(minorUnits, "Recorded on other days for this day's orders"),
	paidForOtherDays: described(minorUnits, "Recorded on this day for other days' orders"),
	rejected: described(v.object(totals), "Without the missed ones"),
	missed: v.object(totals),
	cancelled: v.object(totals),
	unanswered: described(v.object(totals), "Still new"),
});

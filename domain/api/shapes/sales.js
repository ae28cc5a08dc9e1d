import * as v from "valibot";
import { ORDER_TYPES } from "../../orders/status.js";
import { calendarDate, described, instant, integer, minorUnits } from "./parts.js";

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

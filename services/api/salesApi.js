import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import * as v from "valibot";

const date = v.pipe(v.string(), v.isoDate());
const totals = { gross: v.number(), count: v.number() };

export const salesShape = v.object({
	from: date,
	to: date,
	...totals,
	byType: v.object(v.entriesFromList(ORDER_TYPES, v.object(totals))),
	daily: v.pipe(v.array(v.object({ date, ...totals })), v.nonEmpty()),
});

export function createSalesApi(request) {
	return {
		/** @param {"today" | "7d" | "30d"} range */
		fetchSummary: (range) => request({ url: "/sales", params: { range }, shape: salesShape }),
	};
}

import { dayReportShape, salesShape } from "@passbell/domain/api/shapes.js";
import * as v from "valibot";
import { SALES_RANGES } from "../constants/salesRanges.js";

/** Lists of `{summary, updatedAt}`. The server sums them on request, so only while they are shown. */
export function createSalesLists({ request, lists, serverClock, appState }) {
	function summed(name, call, query) {
		return lists.define({
			key: ["sales", name],
			// The end of the day changes the figures without changing any order.
			follows: ["orders", "minute"],
			fetch: async () => ({
				updatedAt: serverClock.now(),
				summary: await request(call, { query }),
			}),
			enabled: () => appState.currentState !== "background",
			staleTime: 0,
		});
	}

	function shownOffline(list, summaryShape) {
		const shape = v.object({
			summary: v.nullable(summaryShape),
			updatedAt: v.nullable(v.number()),
		});
		lists.hold(() => [{ ...list.query, enabled: false }]);
		lists.keepCopy(list.key, { shape, toSaved: list.read, restore: list.restore });
		return list;
	}

	const salesIn = (range) => shownOffline(summed(range, "getSales", { range }), salesShape);
	const todaysReport = shownOffline(summed("dayReport", "getDayReport"), dayReportShape);

	return {
		salesByRange: Object.fromEntries(SALES_RANGES.map(({ value }) => [value, salesIn(value)])),
		/** @param {?string} date null for today */
		dayReportOn: (date) => (date ? summed(date, "getDayReport", { date }) : todaysReport),
	};
}

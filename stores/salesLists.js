import { salesShape } from "@passbell/domain/api/shapes.js";
import * as v from "valibot";
import { SALES_RANGES } from "../constants/salesRanges.js";

const savedShape = v.object({ summary: v.nullable(salesShape), updatedAt: v.nullable(v.number()) });

/** By range, a list of `{summary, updatedAt}`. The server sums them on request, so only if shown. */
export function createSalesLists({ request, lists, serverClock, appState }) {
	function salesIn(range) {
		const key = ["sales", range];
		const list = lists.define({
			key,
			// Midnight changes the figures without changing any order.
			follows: ["orders", "minute"],
			fetch: async () => ({
				updatedAt: serverClock.now(),
				summary: await request("getSales", { query: { range } }),
			}),
			enabled: () => appState.currentState !== "background",
			staleTime: 0,
		});
		// Held only so that the last figures are there to show offline.
		lists.hold(() => [{ ...list.query, enabled: false }]);
		lists.keepCopy(key, { shape: savedShape, toSaved: list.read, restore: list.restore });
		return list;
	}

	return Object.fromEntries(SALES_RANGES.map(({ value }) => [value, salesIn(value)]));
}

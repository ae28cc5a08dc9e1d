import { isDeepStrictEqual } from "node:util";
import { orderView } from "@passbell/domain/api/storefrontViews.js";
import groupBy from "lodash/groupBy.js";
import maxBy from "lodash/maxBy.js";
import uniqBy from "lodash/uniqBy.js";
import { setbacksOf } from "./rewinds.js";

export function checkWebhooks({ orders, receiver: { events, turnedAway }, rewinds }) {
	const eventsByOrder = groupBy(events, "data.id");
	// As docs/api.md tells a receiver to do.
	const latestOf = (some) => maxBy(some, "timestamp");

	function wasUndone({ timestamp, data }) {
		return setbacksOf(data, rewinds).some(
			({ at, after }) => Date.parse(timestamp) <= at && data.version > after.version,
		);
	}

	function problemsWith(order) {
		const heard = latestOf(eventsByOrder[order.id]?.filter((event) => !wasUndone(event)))?.data;
		if (!heard) return [`The receiver never heard of #${order.number}`];
		// An answer limit that a rewind lifts makes no event.
		const view = orderView({ ...order, answerBy: order.answerBy ?? heard.answerBy });
		if (isDeepStrictEqual(heard, view)) return [];
		return [`#${order.number} is at version ${order.version}, unlike the ${heard.version} heard`];
	}

	const distinct = uniqBy(events, ({ timestamp, data }) => `${data.id} ${timestamp}`);
	const latest = orders.flatMap(({ id }) => latestOf(eventsByOrder[id]) ?? []);
	return {
		promise: "The webhook's receiver hears of each order's last state",
		problems: orders.flatMap(problemsWith),
		met: {
			events: distinct.length,
			"calls refused": turnedAway.refused,
			"calls left hanging": turnedAway.hung,
		},
		counts: {
			repeats: events.length - distinct.length,
			"excused: last word undone by a rewind": latest.filter(wasUndone).length,
		},
	};
}

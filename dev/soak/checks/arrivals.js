import { SECOND } from "@passbell/domain/time.js";
import max from "lodash/max.js";
import sortBy from "lodash/sortBy.js";

export const SHOW_WITHIN = 5 * SECOND;

export function checkArrivals({ orders, tablets, outages, endedAt }) {
	function arrivalsAt({ name, path, firstShownAt }) {
		const onPath = outages.filter(({ part }) => path.includes(part));
		return orders.map(({ id, number, createdAt }) => {
			const wait = { from: Date.parse(createdAt), to: firstShownAt.get(id) ?? endedAt };
			const breaks = onPath.filter(({ from, to }) => from < wait.to && wait.from < to);
			return { name, number, metOutage: breaks.length > 0, delay: longestUnbroken(wait, breaks) };
		});
	}

	const arrivals = tablets.flatMap(arrivalsAt);
	return {
		promise: "An order shows within 5 s whenever a path exists",
		problems: arrivals
			.filter(({ delay }) => delay > SHOW_WITHIN)
			.map(({ name, number, delay }) => `${name} had a path for ${delay} ms without #${number}`),
		counts: {
			"arrivals on a tablet": arrivals.length,
			"held up by an outage": arrivals.filter(({ metOutage }) => metOutage).length,
			"ms for the slowest, given a path": max(arrivals.map(({ delay }) => delay)),
		},
	};
}

/** The longest part of `wait` that none of `breaks` touches. They may overlap each other. */
function longestUnbroken(wait, breaks) {
	let longest = 0;
	let wholeSince = wait.from;
	for (const { from, to } of sortBy(breaks, "from")) {
		longest = Math.max(longest, from - wholeSince);
		wholeSince = Math.max(wholeSince, to);
	}
	return Math.max(longest, wait.to - wholeSince);
}

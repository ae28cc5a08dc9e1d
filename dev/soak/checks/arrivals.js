import { SECOND } from "@passbell/domain/time.js";
import max from "lodash/max.js";
import partition from "lodash/partition.js";
import sortBy from "lodash/sortBy.js";
import sumBy from "lodash/sumBy.js";

export const SHOW_WITHIN = 5 * SECOND;

export function checkArrivals({ orders, tablets, outages, standstills = [], endedAt }) {
	const stoodStillIn = (stretch) =>
		sumBy(standstills, (standstill) => overlap(standstill, stretch));

	function arrivalsAt({ name, path, firstShownAt }) {
		const onPath = outages.filter(({ part }) => path.includes(part));
		return orders.map(({ id, number, createdAt }) => {
			const wait = { from: Date.parse(createdAt), to: firstShownAt.get(id) ?? endedAt };
			const breaks = onPath.filter(({ from, to }) => from < wait.to && wait.from < to);
			const stretches = unbrokenParts(wait, breaks);
			const byClock = max(stretches.map(lengthOf));
			const delay = max(stretches.map((stretch) => lengthOf(stretch) - stoodStillIn(stretch)));
			return { name, number, metOutage: breaks.length > 0, byClock, delay };
		});
	}

	const arrivals = tablets.flatMap(arrivalsAt);
	const [late, excused] = partition(
		arrivals.filter(({ byClock }) => byClock > SHOW_WITHIN),
		({ delay }) => delay > SHOW_WITHIN,
	);
	return {
		promise: "An order shows within 5 s whenever a path exists",
		problems: late.map(
			({ name, number, delay }) => `${name} had a path for ${delay} ms without #${number}`,
		),
		met: {
			"arrivals on a tablet": arrivals.length,
			"held up by an outage": arrivals.filter(({ metOutage }) => metOutage).length,
		},
		counts: {
			"ms for the slowest, given a path": max(arrivals.map(({ byClock }) => byClock)),
			"excused: late only as the relays stood still": excused.length,
		},
	};
}

/** The parts of `wait` that none of `breaks` touches. Those may overlap each other. */
function unbrokenParts(wait, breaks) {
	const parts = [];
	let wholeSince = wait.from;
	for (const { from, to } of sortBy(breaks, "from")) {
		parts.push({ from: wholeSince, to: from });
		wholeSince = Math.max(wholeSince, to);
	}
	return [...parts, { from: wholeSince, to: wait.to }];
}

function lengthOf({ from, to }) {
	return Math.max(0, to - from);
}

function overlap(a, b) {
	return lengthOf({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) });
}

import { NOW } from "../dev/testing/ruleFixtures.js";
import { concernsOf, neediestFirst } from "./tenantHealth.js";
import { MINUTE, toIso } from "./time.js";

const minutesAgo = (minutes) => toIso(NOW - minutes * MINUTE);
const waitingFor = (minutes) => ({ waiting: 1, oldestWaitingAt: minutesAgo(minutes) });

const ALL_WELL = {
	reason: null,
	lastSeenAt: minutesAgo(0.5),
	waiting: 0,
	oldestWaitingAt: null,
	missedToday: 0,
	failedTickets: 0,
};

test.each([
	["all is well", {}],
	["an order has just come", waitingFor(2)],
	["it is closed, with its tablet off", { reason: "closed", lastSeenAt: minutesAgo(600) }],
	["its tablet has lost Wi-Fi for a minute", { lastSeenAt: minutesAgo(1.5) }],
])("a restaurant needs no attention when %s", (_when, health) => {
	expect(concernsOf({ ...ALL_WELL, ...health }, NOW)).toEqual([]);
});

test.each([
	["an order has waited 3 minutes", waitingFor(3), "ignoredOrders"],
	["it has closed with an order waiting", { ...waitingFor(9), reason: "closed" }, "ignoredOrders"],
	["a ticket has failed", { failedTickets: 1 }, "failedTickets"],
	[
		"ordering has stopped for want of a tablet",
		{ reason: "unwatched", lastSeenAt: minutesAgo(6) },
		"noTablet",
	],
	["it takes orders with its tablet off", { lastSeenAt: minutesAgo(2) }, "noTablet"],
	["it takes orders and has never had a tablet", { lastSeenAt: null }, "noTablet"],
	["it has missed an order", { missedToday: 1 }, "missedOrders"],
	["it is paused", { reason: "paused" }, "paused"],
])("a restaurant needs attention when %s", (_when, health, concern) => {
	expect(concernsOf({ ...ALL_WELL, ...health }, NOW)).toEqual([concern]);
});

test("the longest wait comes first, then the other concerns, then the rest as they were", () => {
	const rows = Object.entries({
		closed: { reason: "closed" },
		paused: { reason: "paused" },
		"waiting 5": waitingFor(5),
		well: {},
		"no tablet": { lastSeenAt: null },
		"paused and waiting 40": { reason: "paused", ...waitingFor(40) },
	}).map(([name, facts]) => {
		const health = { ...ALL_WELL, ...facts };
		return { name, health, concerns: concernsOf(health, NOW) };
	});

	expect(neediestFirst(rows).map(({ name }) => name)).toEqual([
		"paused and waiting 40",
		"waiting 5",
		"no tablet",
		"paused",
		"closed",
		"well",
	]);
});

// A story is an order's request, when it was placed, and its moves as [status, minutes after that].
// With `settledBy`, what is due at its end is then paid, or refunded, by that method.
// With `isChanged`, staff then add one more of its first dish.
import { DEFAULT_ANSWER_MINUTES, MISSED_NEWS_FOR } from "@passbell/domain/orders/answering.js";
import { nextStatus } from "@passbell/domain/orders/status.js";
import {
	addDays,
	HOUR,
	instantAt,
	localDate,
	MINUTE,
	toIso,
	weekday,
} from "@passbell/domain/time.js";
import { someOrder } from "./customers.js";
import { seededChance } from "./seededChance.js";

/** No story runs longer than this, and none on the live board began earlier. */
export const LONGEST_STORY = 60 * MINUTE;

/** How busy each day is, Sunday first. */
const WEEKDAY_TRADE = [1.1, 0.6, 0.7, 0.85, 1, 1.45, 1.55];

/** An hour is listed once for each share of the day's orders that it brings. */
const ORDERING_HOURS = [11, 12, 12, 12, 13, 13, 14, 16, 17, 18, 18, 18, 19, 19, 19, 19, 20, 20, 21];

const TILL_METHODS = ["cash", "card_terminal"];
const MOVES_TO_REJECTED = [["rejected", 2]];
const MOVES_TO_MISSED = [["missed", DEFAULT_ANSWER_MINUTES]];
const MOVES_TO_CANCELLED = [
	["accepted", 1],
	["cancelled", 6],
];

const LIVE_BOARD = [
	{ minutesAgo: 55, type: "delivery", status: "accepted", hoursAhead: 24 },
	{ minutesAgo: 51, type: "pickup", status: "accepted", hoursAhead: 2 },
	{ minutesAgo: 47, type: "pickup", status: "rejected" },
	{ minutesAgo: 38, type: "delivery", status: "out_for_delivery", paymentStatus: "unpaid" },
	{ minutesAgo: 27, type: "delivery", status: "ready" },
	{ minutesAgo: 25, type: "delivery", status: "preparing" },
	{ minutesAgo: 19, type: "pickup", status: "ready", paymentStatus: "unpaid" },
	{ minutesAgo: 13, type: "dinein", status: "preparing", isChanged: true },
	{ minutesAgo: 9, type: "pickup", status: "preparing" },
	{ minutesAgo: 6, type: "dinein", status: "accepted" },
	{ minutesAgo: 3, type: "pickup", status: "accepted" },
	{ minutesAgo: 1.5, type: "delivery", status: "new", allergyNote: "Severe nut allergy" },
	{ minutesAgo: 0.1, type: "pickup", status: "new", paymentStatus: "unpaid" },
];

/**
 * The finished orders placed after `start` and up to `end`, oldest first. They are made a day at a
 * time, because a transaction that waits for a whole month of them can time out.
 */
export function* finishedStories(restaurant, { start, end }) {
	const dateOf = (instant) => localDate(instant, restaurant.timezone);
	for (let date = dateOf(start); date <= dateOf(end); date = addDays(date, 1)) {
		// A later missed order would sound on every tablet that opens the demo.
		const canMiss = date < dateOf(end - MISSED_NEWS_FOR);
		yield* storiesOfDay(restaurant, date, { canMiss })
			.filter(({ placedAt }) => start < placedAt && placedAt <= end)
			.sort((first, second) => first.placedAt - second.placedAt);
	}
}

/** A service in full swing: something in every lane and in Later, a late order, an allergy and a refund. */
export function liveStories(restaurant, now) {
	const chance = seededChance(`${restaurant.name} board`);
	return LIVE_BOARD.map(({ minutesAgo, type, status, hoursAhead, isChanged, ...details }) => {
		const requestedFor = hoursAhead && toIso(now - (now % HOUR) + hoursAhead * HOUR);
		const moves = status === "rejected" ? MOVES_TO_REJECTED : movesToCompleted(type, 16);
		return {
			request: {
				...someOrder(restaurant, chance, type),
				allergyNote: null,
				requestedFor,
				...details,
			},
			placedAt: now - minutesAgo * MINUTE,
			isChanged,
			moves: moves.slice(0, moves.findIndex(([reached]) => reached === status) + 1),
		};
	});
}

function storiesOfDay(restaurant, date, { canMiss }) {
	const chance = seededChance(`${restaurant.name} ${date}`);
	const noon = instantAt(date, "12:00", restaurant.timezone);
	const trade = (WEEKDAY_TRADE[weekday(date)] * chance.between(85, 115)) / 100;
	const unsold = [MOVES_TO_REJECTED, MOVES_TO_CANCELLED, ...(canMiss ? [MOVES_TO_MISSED] : [])];

	return Array.from({ length: Math.round(restaurant.ordersADay * trade) }, () => {
		const request = someOrder(restaurant, chance);
		const minutesAfterNoon = (chance.oneOf(ORDERING_HOURS) - 12) * 60 + chance.between(0, 59);
		const placedAt = noon + minutesAfterNoon * MINUTE;
		if (chance.oneIn(25)) {
			return { request, placedAt, moves: chance.oneOf(unsold), settledBy: "online" };
		}
		return {
			request: { ...request, paymentStatus: chance.oneIn(3) ? "unpaid" : "paid" },
			placedAt,
			moves: movesToCompleted(request.type, chance.between(11, 23)),
			settledBy: chance.oneOf(TILL_METHODS),
		};
	});
}

function movesToCompleted(type, minutesToReady) {
	return [
		["accepted", 1],
		["preparing", 4],
		["ready", minutesToReady],
		[nextStatus({ type, status: "ready" }, {}), minutesToReady + 5],
		["completed", minutesToReady + 25],
	];
}

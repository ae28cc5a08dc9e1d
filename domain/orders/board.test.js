import { aPlacedOrder, movedThrough, NOW } from "../../dev/testing/ruleFixtures.js";
import { HOUR, MINUTE, toIso } from "../time.js";
import {
	averagePrepMinutes,
	hasNote,
	isWorthKeeping,
	itemCount,
	itemsToCook,
	NO_FILTERS,
	oldestFirst,
	passesFilters,
	turnIn,
} from "./board.js";

const dish = (name, qty) => ({ name, qty, unitPrice: 100 });

const cookedIn = (minutes) => ({
	...aPlacedOrder(),
	acceptedAt: toIso(NOW),
	readyAt: toIso(NOW + minutes * MINUTE),
});

const anOrderOf = (items, statuses) => movedThrough(aPlacedOrder({ items }), statuses);

test("order 9 comes before order 10", () => {
	const orders = [{ number: "10" }, { number: "9" }];

	expect(orders.sort(oldestFirst)).toEqual([{ number: "9" }, { number: "10" }]);
});

describe("a lane's turn", () => {
	const dueIn = (minutes, number) => ({ number, promisedAt: toIso(NOW + minutes * MINUTE) });
	const numbersIn = (lane, orders) => orders.sort(turnIn(lane)).map(({ number }) => number);

	test.each(["accepted", "preparing"])("in %s is by due time, then by age", (lane) => {
		const orders = [dueIn(45, "1"), dueIn(20, "3"), dueIn(20, "2")];

		expect(numbersIn(lane, orders)).toEqual(["2", "3", "1"]);
	});

	test("in ready is by age", () => {
		expect(numbersIn("ready", [dueIn(20, "2"), dueIn(45, "1")])).toEqual(["1", "2"]);
	});

	test("puts last an order whose Accept is still on its way", () => {
		const orders = [{ number: "1", promisedAt: null }, dueIn(20, "2")];

		expect(numbersIn("accepted", orders)).toEqual(["2", "1"]);
	});
});

test("a note on one item counts as the order's note", () => {
	expect(hasNote({ note: null, items: [{ note: null }, { note: "Cut in half" }] })).toBe(true);
	expect(hasNote({ note: null, items: [{ note: null }] })).toBe(false);
});

test("the last two hours include an order of exactly that age, and none older", () => {
	const filters = { ...NO_FILTERS, period: "lastTwoHours" };

	expect(passesFilters(aPlacedOrder(), filters, NOW + 2 * HOUR)).toBe(true);
	expect(passesFilters(aPlacedOrder(), filters, NOW + 2 * HOUR + 1)).toBe(false);
});

test("average prep is the mean time from accepted to ready", () => {
	expect(averagePrepMinutes([cookedIn(10), cookedIn(22), aPlacedOrder()], NOW)).toBe(16);
});

test("average prep leaves out an earlier day's orders", () => {
	expect(averagePrepMinutes([cookedIn(10)], NOW + 1)).toBeNull();
});

test("an earlier day's order is let go an hour after it ends", () => {
	const completed = { ...aPlacedOrder(), status: "completed" };

	expect(isWorthKeeping(completed, NOW + 1, NOW + 59 * MINUTE)).toBe(true);
	expect(isWorthKeeping(completed, NOW + 1, NOW + HOUR)).toBe(false);
});

test("an open order is kept however old it is", () => {
	expect(isWorthKeeping(aPlacedOrder(), NOW + 100 * HOUR, NOW + 101 * HOUR)).toBe(true);
});

test("the item count adds up quantities", () => {
	expect(itemCount({ items: [dish("Soup", 2), dish("Bread", 3)] })).toBe(5);
});

test("one dish is counted across orders however it is cased, the most wanted first", () => {
	const orders = [
		anOrderOf([dish("Fig tart", 2), dish("Soup", 1)], ["accepted"]),
		anOrderOf([dish("SOUP", 2)], ["accepted", "preparing"]),
	];

	expect(itemsToCook(orders)).toEqual([
		{ name: "Soup", qty: 3 },
		{ name: "Fig tart", qty: 2 },
	]);
});

test("nothing is to cook in an order that is new or ready", () => {
	const orders = [
		anOrderOf([dish("Soup", 1)], []),
		anOrderOf([dish("Soup", 1)], ["accepted", "preparing", "ready"]),
	];

	expect(itemsToCook(orders)).toEqual([]);
});

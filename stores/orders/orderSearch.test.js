import { createOrderSearch } from "./orderSearch.js";

const order = (number, status, customerName = "Zoë") => ({
	id: `order ${number}`,
	number: String(number),
	status,
	customerName,
});

function resultsOf({ q = "zoe", held = [], pages = [] }) {
	const found = createOrderSearch({}).results({ q, held, pages });
	return found.map(({ number, status }) => `${number} ${status}`);
}

test("open orders come first, and each kind runs from the highest number down", () => {
	const held = [order(9, "ready"), order(10, "new"), order(11, "rejected")];
	const pages = [{ orders: [order(2, "completed")], next: null }];

	expect(resultsOf({ held, pages })).toEqual(["10 new", "9 ready", "11 rejected", "2 completed"]);
});

test("another customer's order is left out", () => {
	expect(resultsOf({ held: [order(1, "new", "Marek")] })).toEqual([]);
});

test("an order that both the tablet and the server have is listed once", () => {
	const pages = [{ orders: [order(1, "completed")], next: null }];

	expect(resultsOf({ held: [order(1, "completed")], pages })).toEqual(["1 completed"]);
});

test("with no search text, only finished orders are listed", () => {
	const held = [order(1, "completed"), order(2, "new")];

	expect(resultsOf({ q: "", held })).toEqual(["1 completed"]);
});

test("a finished order waits for its page, and an open one doesn't", () => {
	const held = [order(1, "ready"), order(2, "completed")];
	const pages = [{ orders: [order(10, "completed")], next: "10" }];

	expect(resultsOf({ held, pages })).toEqual(["1 ready", "10 completed"]);
});

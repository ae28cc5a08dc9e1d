import { aPlacedOrder, changed, edited, movedThrough } from "../../dev/testing/ruleFixtures.js";
import { DEFAULT_WORKFLOW } from "../ordering.js";
import { cancelOrder, markOrderPaid } from "./lifecycle.js";
import { movesToCatchUp, progressOf } from "./setbacks.js";

describe("catching up an order that is in New again", () => {
	const placed = aPlacedOrder({ type: "pickup", paymentStatus: "unpaid" });
	const preparing = movedThrough(placed, ["accepted", "preparing"]);
	const ready = movedThrough(preparing, ["ready"]);
	const movesTo = (seen, workflow = DEFAULT_WORKFLOW) =>
		movesToCatchUp(placed, progressOf(seen), workflow);

	test("goes as far as it had come", () => {
		expect(movesTo(ready)).toEqual(["accepted", "preparing", "ready"]);
	});

	test("leaves out a step that the restaurant doesn't use", () => {
		expect(movesTo(ready, { usePreparing: false })).toEqual(["accepted", "ready"]);
	});

	test.each([
		["a cancellation", changed(preparing, cancelOrder, { reason: "No driver" })],
		["a payment", changed(preparing, markOrderPaid, { method: "cash" })],
		["a change", edited(preparing, { allergyNote: "Nuts" })],
	])("is left to a person if %s was lost", (_loss, seen) => {
		expect(movesTo(seen)).toEqual([]);
	});
});

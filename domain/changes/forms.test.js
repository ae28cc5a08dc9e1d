import { aPlacedOrder, NOW, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { ALWAYS_OPEN } from "../settings/hours.js";
import { changeFrom, NOTHING_ENTERED } from "./forms.js";

const hours = { days: ALWAYS_OPEN, specialDays: [] };
const restaurant = { hours, timezone: "Europe/London", today: "2026-06-05", now: NOW };
const forNow = aPlacedOrder({ note: "Knock" });
const forBreakfast = aPlacedOrder({ requestedFor: "2026-06-06T09:30:00.000Z" });

const sent = (order, entered) => changeFrom({ ...NOTHING_ENTERED, ...entered }, order, restaurant);

test("only what was entered is sent", () => {
	expect(sent(forNow, { allergyNote: "Nuts" })).toEqual({ allergyNote: "Nuts" });
});

test("another day keeps the order's time", () => {
	expect(sent(forBreakfast, { date: "2026-06-07" }).requestedFor).toBe("2026-06-07T09:30:00.000Z");
});

test("an emptied time means as soon as possible", () => {
	expect(sent(forBreakfast, { time: "" })).toEqual({ requestedFor: null });
});

test.each([
	["a day with no time", { date: "2026-06-07" }],
	["a time that may be am or pm", { date: "2026-06-07", time: "7:30" }],
])("%s is asked about", (_what, entered) => {
	expect(refusalOf(() => sent(forNow, entered)).fields).toHaveProperty("time");
});

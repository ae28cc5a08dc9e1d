import { addDays } from "@passbell/domain/time.js";
import { dataOf, outcomeOf, responseTo, times } from "../../dev/testing/apiChecks.js";
import { FRIDAY, on, onDate, SATURDAY } from "../../dev/testing/hoursFixtures.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { savedSpecialDays, setSpecialDays } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();

const TODAY = "2026-06-05";
const CHRISTMAS = onDate("2026-12-25");
const CHRISTMAS_EVE = onDate("2026-12-24", "11:00–15:00");

let restaurant;

beforeEach(async () => {
	await server.clock.set(NOW);
	restaurant = await server.addRestaurant();
});

const change = (...days) => restaurant.webAdmin.patch("/special-days", { days });

test("special days read back in order of date", async () => {
	await setSpecialDays(restaurant, CHRISTMAS, CHRISTMAS_EVE);

	expect(await savedSpecialDays(restaurant)).toEqual([CHRISTMAS_EVE, CHRISTMAS]);
});

test("a date that is sent without intervals is closed", async () => {
	await setSpecialDays(restaurant, { date: CHRISTMAS.date });

	expect(await savedSpecialDays(restaurant)).toEqual([CHRISTMAS]);
});

test("on a closed date the storefront is closed, and takes no order", async () => {
	await setSpecialDays(restaurant, onDate(TODAY));

	const status = await dataOf(restaurant.storefront.get("/storefront/status"));

	expect(status).toMatchObject({ accepting: false, reason: "closed" });
	expect(await outcomeOf(restaurant.placeOrder())).toBe("422 closed");
});

test.each([
	[[onDate("25/12/2026")], "days[0].date", "Date must be written YYYY-MM-DD"],
	[[onDate("2026-02-30")], "days[0].date", "Date must be written YYYY-MM-DD"],
	[[CHRISTMAS, CHRISTMAS], "days[1].date", "This date is listed twice"],
	[[onDate(TODAY, "18:00–02:00")], "days[0].intervals[0].close", "Close must be after open"],
	[[{ date: TODAY, hours: [] }], "days[0].hours", 'There is no field named "hours"'],
])("%j is refused at %s", async (days, field, message) => {
	const { data } = await responseTo(setSpecialDays(restaurant, ...days));

	expect(data.error.fields).toEqual({ [field]: message });
});

test("a closed Friday doesn't open after midnight when Fridays get late hours", async () => {
	await setSpecialDays(restaurant, CHRISTMAS);

	await restaurant.webAdmin.patch("/opening-hours", {
		days: [on(FRIDAY, "18:00–24:00"), on(SATURDAY, "00:00–02:00", "12:00–23:00")],
	});

	expect(await savedSpecialDays(restaurant)).toEqual([
		CHRISTMAS,
		onDate("2026-12-26", "12:00–23:00"),
	]);
});

describe("a change to one date", () => {
	test("keeps the others", async () => {
		await setSpecialDays(restaurant, CHRISTMAS);

		await change(CHRISTMAS_EVE);

		expect(await savedSpecialDays(restaurant)).toEqual([CHRISTMAS_EVE, CHRISTMAS]);
	});

	test("with null intervals gives it the usual hours again", async () => {
		await setSpecialDays(restaurant, CHRISTMAS);

		await change({ ...CHRISTMAS, intervals: null });

		expect(await savedSpecialDays(restaurant)).toEqual([]);
	});

	test("drops those that have passed", async () => {
		await setSpecialDays(restaurant, onDate("2026-05-01"), onDate(TODAY));

		await change(CHRISTMAS);

		expect(await savedSpecialDays(restaurant)).toEqual([onDate(TODAY), CHRISTMAS]);
	});

	test("is refused when there is no room for it", async () => {
		await setSpecialDays(restaurant, ...times(366, (ahead) => onDate(addDays(TODAY, ahead))));

		const { data } = await responseTo(change(onDate("2030-01-01")));

		expect(data.error.message).toBe("There can be at most 366 special days");
	});
});

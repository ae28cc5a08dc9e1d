import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { dataOf, responseTo } from "../../dev/testing/apiChecks.js";
import { aPrintRule } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

const WORKFLOW = {
	autoAccept: true,
	defaultPrepMinutes: 35,
	usePreparing: false,
	pauseWhenUnwatched: false,
	answerMinutes: 30,
	dayEndsAt: 4,
};
const EVENINGS = ALWAYS_OPEN.map(({ day }) => ({
	day,
	intervals: [{ open: "18:00", close: "23:00" }],
}));

let restaurant;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
});

const get = (url) => dataOf(restaurant.webAdmin.get(url));
const put = (url, body) => dataOf(restaurant.webAdmin.put(url, body));

test("a new restaurant is open all day", async () => {
	expect(await get("/opening-hours")).toEqual({ days: ALWAYS_OPEN });
});

test("a new restaurant has a 15-minute answer limit, and pauses when unwatched", async () => {
	restaurant = await server.addRestaurant({ workflow: {} });

	expect(await get("/workflow")).toMatchObject({ answerMinutes: 15, pauseWhenUnwatched: true });
});

test.each([-1, 2.5, 7, "4", null])("a day's end of %p is refused", async (dayEndsAt) => {
	const { data } = await responseTo(restaurant.webAdmin.put("/workflow", { dayEndsAt }));

	expect(Object.keys(data.error.fields)).toEqual(["dayEndsAt"]);
});

test.each([0, 4, 121, "15"])("an answer limit of %p is refused", async (answerMinutes) => {
	const { data } = await responseTo(restaurant.webAdmin.put("/workflow", { answerMinutes }));

	expect(data.error.message).toBe("Answer limit must be a whole number from 5 to 120");
});

test.each([
	["/workflow", WORKFLOW],
	["/opening-hours", { days: EVENINGS }],
	["/zones", { zones: [{ id: "z", name: "Centre", fee: 250, minOrder: 1500, active: false }] }],
	["/tables", { tables: [{ id: "t", label: "T1", seats: 4 }] }],
	["/auto-print-rules", { rules: [aPrintRule({ id: "r" })] }],
])("%s reads back as it was saved", async (url, body) => {
	await put(url, body);

	expect(await get(url)).toEqual(body);
});

test("a new entry is given an id, which it keeps", async () => {
	const saved = await put("/tables", { tables: [{ label: "T1", seats: 4 }] });

	expect(saved.tables[0].id).toEqual(expect.any(String));
	expect(await put("/tables", saved)).toEqual(saved);
});

test("two tables can't have labels that differ only in case", async () => {
	const tables = ["T1", "t1"].map((label) => ({ label, seats: 4 }));

	const { data } = await responseTo(restaurant.webAdmin.put("/tables", { tables }));

	expect(data.error.fields).toEqual({ "tables[1].label": "Another table has this label" });
});

test("a printer ID typed in another case stays the same station", async () => {
	await put("/auto-print-rules", { rules: [aPrintRule({ remotePrinterId: "Kitchen" })] });

	const { rules } = await put("/auto-print-rules", {
		rules: [aPrintRule({ remotePrinterId: " kitchen " })],
	});

	expect(rules[0].remotePrinterId).toBe("Kitchen");
});

test("the next order follows a changed workflow", async () => {
	await put("/workflow", WORKFLOW);

	expect(await restaurant.placeOrder()).toMatchObject({ status: "accepted", prepMinutes: 35 });
});

test("a workflow field that is left out keeps its stored value", async () => {
	await put("/workflow", WORKFLOW);

	await put("/workflow", { defaultPrepMinutes: 10 });

	expect(await get("/workflow")).toMatchObject({ ...WORKFLOW, defaultPrepMinutes: 10 });
});

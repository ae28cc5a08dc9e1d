import { dataOf } from "../../dev/testing/apiChecks.js";
import { aBookingRequest, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

const FRIDAY = "2026-06-05";
const SATURDAY = "2026-06-06";
const WALK_IN = { kind: "walkin", partySize: 4, tableLabel: "t2" };

let tablet;

beforeEach(async () => {
	await server.clock.set(`${FRIDAY}T12:00+01:00`);
	tablet = (await server.addRestaurant()).webAdmin;
	await tablet.put("/tables", { tables: [{ label: "T2", seats: 4 }] });
});

const create = (body, key) => dataOf(tablet.post("/reservations", body, withKey(key)));
const book = (date, time, tableLabel) =>
	create(aBookingRequest({ time: `${date}T${time}+01:00`, tableLabel }));
const change = ({ reservation }, fields) =>
	dataOf(tablet.post(`/reservations/${reservation.id}`, fields));
const day = async (date) =>
	(await dataOf(tablet.get("/reservations", { params: { date } }))).reservations;

test("a walk-in appears today, seated at the listed table", async () => {
	await create(WALK_IN);

	expect(await day(FRIDAY)).toMatchObject([{ kind: "walkin", state: "seated", tableLabel: "T2" }]);
});

test("a walk-in sent twice under one key is seated once", async () => {
	await create(WALK_IN, "form-1");
	await create(WALK_IN, "form-1");

	expect(await day(FRIDAY)).toHaveLength(1);
});

test("a booking for Saturday 00:30 is on Saturday's view only", async () => {
	const { reservation } = await book(SATURDAY, "00:30");

	expect([await day(FRIDAY), await day(SATURDAY)]).toEqual([[], [reservation]]);
});

test("a booking moved to another day leaves the first", async () => {
	const { reservation } = await change(await book(FRIDAY, "19:00"), {
		time: `${SATURDAY}T19:00+01:00`,
	});

	expect([await day(FRIDAY), await day(SATURDAY)]).toEqual([[], [reservation]]);
});

test("T2 at 19:00 and then t2 at 19:30 gives a warning, and is saved", async () => {
	await book(FRIDAY, "19:00", "T2");

	const { warnings } = await book(FRIDAY, "19:30", "t2");

	expect(warnings).toMatchObject([{ code: "double_booked" }]);
	expect(await day(FRIDAY)).toHaveLength(2);
});

test("there is no warning once the first booking is cancelled", async () => {
	await change(await book(FRIDAY, "19:00", "T2"), { state: "cancelled" });

	expect((await book(FRIDAY, "19:30", "t2")).warnings).toEqual([]);
});

test("giving a booking a table warns of a hold from before midnight", async () => {
	await book(FRIDAY, "23:30", "T2");

	const { warnings } = await change(await book(SATURDAY, "00:30"), { tableLabel: "T2" });

	expect(warnings).toMatchObject([{ message: "T2 is also held for Ben Okafor at 23:30" }]);
});

import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "@passbell/domain/time.js";
import { createManualClock } from "../../dev/standIns/manualClock.js";
import { inTurn, outcomeOf, outcomesOf, times } from "../../dev/testing/apiChecks.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { openDatabase } from "../database/pool.js";
import { createSignInLimit } from "./signIns.js";

const server = setUpTestServer();

afterEach(() => server.ask("query", "TRUNCATE failed_sign_ins, known_addresses"));

describe("through the API", () => {
	const signIn = (login) => apiClient(server).post("/sign-in", login);
	const guess = (email) => signIn({ email, password: "a wrong guess" });

	test("only 30 guesses with different emails are judged, even if the last come all at once", async () => {
		await inTurn(27, (number) => outcomeOf(guess(`early-${number}@example.test`)));

		const outcomes = await outcomesOf(times(8, (number) => guess(`${number}@example.test`)));

		expect(outcomes).toEqual([
			...times(3, () => "401 invalid_credentials"),
			...times(5, () => "429 rate_limited"),
		]);
	});

	test("after ten wrong passwords, one from set-password works", async () => {
		const { email } = (await server.addRestaurant()).logins.staff;
		const login = { email, password: "a new password" };
		await outcomesOf(times(10, () => guess(email)));

		await server.ask("setPassword", login);

		expect(await outcomeOf(signIn(login))).toBe("ok");
	});

	test("someone who tried ten times before add-user can sign in after it", async () => {
		const { id } = await server.addRestaurant();
		const login = { email: "early@example.test", password: "a new password" };
		await outcomesOf(times(10, () => signIn(login)));

		await server.ask("addUser", { ...login, role: "staff", tenantIds: [id] });

		expect(await outcomeOf(signIn(login))).toBe("ok");
	});
});

describe("the limit", () => {
	const USER = { id: "ana" };
	const ANA = { email: "ana@example.test", address: "127.0.0.2" };
	const ANA_ELSEWHERE = { ...ANA, address: "127.0.0.3" };
	const LOCKED_OUT = { code: "rate_limited" };
	let db;
	let clock;
	let attempt;

	beforeEach(() => {
		db = openDatabase(server.databaseUrl);
		clock = createManualClock(Date.now());
		attempt = createSignInLimit({ db, clock });
	});

	afterEach(() => db.close());

	const succeed = (who) => attempt(who, async () => USER);
	const fail = (who) => attempt(who, async () => null);
	const failTenTimes = (who) => Promise.all(times(10, () => fail({ ...ANA, ...who })));
	const failWithManyEmails = () =>
		inTurn(30, (number) => fail({ ...ANA, email: `${number}@example.test` }));

	test("checks no more passwords for an address that has failed with many emails", async () => {
		const checkPassword = jest.fn();
		await failWithManyEmails();

		await expect(attempt(ANA, checkPassword)).rejects.toMatchObject(LOCKED_OUT);
		expect(checkPassword).not.toHaveBeenCalled();
	});

	test("spares an email that has signed in from that address before", async () => {
		await succeed(ANA);
		await failWithManyEmails();

		expect(await succeed(ANA)).toBe(USER);
	});

	test("doesn't spare an email that has only signed in elsewhere", async () => {
		await succeed(ANA_ELSEWHERE);
		await failWithManyEmails();

		await expect(succeed(ANA)).rejects.toMatchObject(LOCKED_OUT);
	});

	test("allows an email only ten guesses, even from an address it has signed in from", async () => {
		await succeed(ANA);
		await failTenTimes();

		await expect(succeed(ANA)).rejects.toMatchObject(LOCKED_OUT);
	});

	test.each([
		["that email", failTenTimes],
		["many emails", failWithManyEmails],
	])("lets nobody lock out another address by failing with %s", async (_emails, failOften) => {
		await failOften();

		expect(await succeed(ANA_ELSEWHERE)).toBe(USER);
	});

	test.each([
		["2001:db8:1:2::a", "2001:db8:1:2:ffff::b"],
		["127.0.0.2", "::ffff:127.0.0.2"],
	])("counts %s and %s as one address", async (first, second) => {
		await failTenTimes({ address: first });

		await expect(succeed({ ...ANA, address: second })).rejects.toMatchObject(LOCKED_OUT);
	});

	test.each([
		["2001:db8:1:2::a", "2001:db8:1:3::a"],
		["::ffff:127.0.0.2", "::ffff:127.0.0.3"],
	])("counts %s and %s apart", async (first, second) => {
		await failTenTimes({ address: first });

		expect(await succeed({ ...ANA, address: second })).toBe(USER);
	});

	test("holds on another process", async () => {
		await failTenTimes();

		attempt = createSignInLimit({ db, clock });

		await expect(succeed(ANA)).rejects.toMatchObject(LOCKED_OUT);
	});

	test("says how long to wait, which refused tries don't lengthen", async () => {
		await failTenTimes();
		await clock.advance(14 * MINUTE);
		await Promise.allSettled(times(10, () => fail(ANA)));

		await expect(succeed(ANA)).rejects.toMatchObject({ retryAfter: 60 });
		await clock.advance(MINUTE);
		expect(await succeed(ANA)).toBe(USER);
	});

	test("checks one password at a time, which leaves threads for gzip", async () => {
		const steps = [];
		async function checkPassword() {
			steps.push("start");
			await sleep(20);
			steps.push("end");
		}

		await Promise.all([attempt(ANA, checkPassword), attempt(ANA_ELSEWHERE, checkPassword)]);

		expect(steps).toEqual(["start", "end", "start", "end"]);
	});
});

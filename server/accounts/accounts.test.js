import { DAY, HOUR } from "@passbell/domain/time.js";
import {
	dataOf,
	outcomeOf,
	outcomesOf,
	responseTo,
	signedIn,
	times,
} from "../../dev/testing/apiChecks.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;
let login;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	login = restaurant.logins.staff;
});

const signIn = (overrides) => apiClient(server).post("/sign-in", { ...login, ...overrides });
const guess = () => signIn({ password: "a wrong guess" });

describe("signing in", () => {
	test("gives a token, the role and the user's tenants", async () => {
		expect(await dataOf(signIn())).toMatchObject({
			token: expect.any(String),
			userId: expect.any(String),
			role: "staff",
			tenants: [{ id: restaurant.id, name: "The Copper Pot", currency: "GBP", paused: false }],
		});
	});

	test("ignores the email's case and padding", async () => {
		expect(await outcomeOf(signIn({ email: ` ${login.email.toUpperCase()} ` }))).toBe("ok");
	});

	test.each([{ password: "a wrong guess" }, { email: "nobody@example.test" }])(
		"with %j says only 'Invalid credentials'",
		async (mistake) => {
			expect(await responseTo(signIn(mistake))).toMatchObject({
				status: 401,
				data: { error: { code: "invalid_credentials", message: "Invalid credentials" } },
			});
		},
	);

	test("says that admin login is off only after a right password", async () => {
		await server.ask("setAdminLogin", restaurant.id, false);

		expect(await outcomeOf(guess())).toBe("401 invalid_credentials");
		expect(await outcomeOf(signIn())).toBe("403 admin_login_disabled");
	});

	test("judges only 10 guesses, even if they come all at once", async () => {
		const outcomes = await outcomesOf(times(12, guess));

		expect(outcomes.slice(9)).toEqual([
			"401 invalid_credentials",
			"429 rate_limited",
			"429 rate_limited",
		]);
	});

	test("after 10 failures refuses that email's right password, but not other emails", async () => {
		await outcomesOf(times(10, guess));

		expect(await outcomeOf(signIn())).toBe("429 rate_limited");
		expect(await outcomeOf(signIn(restaurant.logins.admin))).toBe("ok");
	});

	test("isn't locked by a burst of right passwords", async () => {
		await outcomesOf(times(25, () => signIn()));

		expect(await outcomeOf(signIn())).toBe("ok");
	});
});

describe("a login", () => {
	let tablet;

	beforeEach(async () => {
		tablet = await signedIn(server, restaurant);
	});

	const poll = () => outcomeOf(tablet.get("/orders"));

	test("lasts while it is used", async () => {
		await server.clock.advance(29 * DAY);
		await poll();
		await server.clock.advance(29 * DAY);

		expect(await poll()).toBe("ok");
	});

	test("is not written to by a day's polling", async () => {
		const expiries = () => server.ask("query", "SELECT expires_at FROM logins ORDER BY token_hash");
		const before = await expiries();

		await server.clock.advance(23 * HOUR);
		await poll();

		expect(await expiries()).toEqual(before);
	});

	test.each([
		["30 days without use", () => server.clock.advance(30 * DAY)],
		["signing out", () => tablet.post("/sign-out")],
		[
			"a password change",
			() => server.ask("setPassword", { ...login, password: "a new password" }),
		],
		["removing the user", () => server.ask("removeUser", login)],
		["turning admin login off", () => server.ask("setAdminLogin", restaurant.id, false)],
	])("is ended by %s", async (_cause, end) => {
		await end();

		expect(await poll()).toBe("401 unauthenticated");
	});

	test("goes on when the same user signs out on another tablet", async () => {
		const otherTablet = await signedIn(server, restaurant);

		await otherTablet.post("/sign-out");

		expect(await poll()).toBe("ok");
	});
});

test("an operator loses only the tenant whose admin login is turned off", async () => {
	const other = await server.addRestaurant();
	const operator = await signedIn(
		server,
		restaurant,
		await server.addOperator([restaurant, other]),
	);

	await server.ask("setAdminLogin", restaurant.id, false);

	expect(await outcomeOf(operator.get("/orders"))).toBe("403 admin_login_disabled");
	expect(await dataOf(operator.get("/tenants"))).toMatchObject({ tenants: [{ id: other.id }] });
});

test("passwords, tokens and storefront keys are stored only as hashes", async () => {
	const { token } = await dataOf(signIn());

	const [stored] = await server.ask(
		"query",
		`SELECT password_hash FROM users JOIN logins ON user_id = users.id, tenants
		WHERE token_hash = sha256($1) AND storefront_key_hash = sha256($2)`,
		[token, restaurant.storefrontKey],
	);

	expect(stored.password_hash).toMatch(/^\$argon2id\$/);
});

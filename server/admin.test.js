import { spawnSync } from "node:child_process";
import { createThrowAwayDatabase } from "../dev/database.js";
import { dataOf, outcomeOf } from "../dev/testing/apiChecks.js";
import { apiClient } from "../dev/testing/serverNetwork.js";
import { tokenFor } from "../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../dev/testing/testServer.js";

const server = setUpTestServer();

const ADD_TENANT = "add-tenant --name Léon --timezone europe/paris --currency eur --locale fr_fr";

let restaurant;
let login;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	login = restaurant.logins.staff;
});

function admin(commandLine, { input, databaseUrl = server.databaseUrl } = {}) {
	const args = [require.resolve("./admin.js"), ...commandLine.split(" ")];
	const env = { ...process.env, DATABASE_URL: databaseUrl };
	return spawnSync(process.execPath, args, { env, input, encoding: "utf8" });
}

const listedTenant = () =>
	JSON.parse(admin("list-tenants").stdout).find(({ id }) => id === restaurant.id);
const signIn = (credentials) => apiClient(server).post("/sign-in", credentials);
const tryKey = (token) => outcomeOf(apiClient(server, { token }).get("/storefront/status"));
const tryToken = (token, { id: tenantId }, url = "/orders") =>
	outcomeOf(apiClient(server, { token, tenantId }).get(url));

test("add-tenant works on an empty database, and prints only JSON", async () => {
	const database = await createThrowAwayDatabase();

	const { stdout } = admin(ADD_TENANT, { databaseUrl: database.url });
	await database.drop();

	expect(JSON.parse(stdout)).toEqual({ id: expect.any(String), storefrontKey: expect.any(String) });
});

test("add-user lets someone sign in to a new tenant, however loosely it was all typed", async () => {
	const { id } = JSON.parse(admin(ADD_TENANT).stdout);

	admin(`add-user --email Ana@Example.test --role admin --tenant ${id}`, {
		input: "open sesame\r\n",
	});

	expect(
		await dataOf(signIn({ email: "ana@example.test", password: "open sesame" })),
	).toMatchObject({
		role: "admin",
		tenants: [{ name: "Léon", timezone: "Europe/Paris", currency: "EUR", locale: "fr-FR" }],
	});
});

test("add-user with one unknown tenant adds nobody", async () => {
	const newcomer = { email: "ben@example.test", password: "open sesame" };
	const command = `add-user --email ${newcomer.email} --role operator --tenant ${restaurant.id} --tenant 7`;

	const result = admin(command, { input: newcomer.password });

	expect(result).toMatchObject({
		status: 1,
		stdout: "",
		stderr: "There is no tenant with the id 7\n",
	});
	expect(await outcomeOf(signIn(newcomer))).toBe("401 invalid_credentials");
});

test("grant gives a user another tenant", async () => {
	const other = await server.addRestaurant();

	admin(`grant --email ${login.email} --tenant ${other.id}`);

	expect((await dataOf(signIn(login))).tenants).toHaveLength(2);
});

test("revoke takes one tenant away, and leaves the user signed in to the other", async () => {
	const other = await server.addRestaurant();
	const operator = await server.addOperator([restaurant, other]);
	const token = await tokenFor(server, operator);

	admin(`revoke --email ${operator.email} --tenant ${restaurant.id}`);

	expect(await tryToken(token, restaurant)).toBe("403 forbidden");
	expect(await tryToken(token, other)).toBe("ok");
});

test("revoke signs out a user who has no tenant left", async () => {
	const token = await tokenFor(server, login);

	admin(`revoke --email ${login.email} --tenant ${restaurant.id}`);

	expect(await tryToken(token, restaurant)).toBe("401 unauthenticated");
});

test("set-role applies to a user who is signed in", async () => {
	const token = await tokenFor(server, login);

	admin(`set-role --email ${login.email} --role admin`);

	expect(await tryToken(token, restaurant, "/sales?range=today")).toBe("ok");
});

test("list-users gives a tenant's users, by email", async () => {
	await server.addRestaurant();

	const users = JSON.parse(admin(`list-users --tenant ${restaurant.id}`).stdout);

	expect(users).toEqual(
		["admin", "staff"].map((role) => ({
			id: expect.any(String),
			email: restaurant.logins[role].email,
			role,
			tenantIds: [restaurant.id],
		})),
	);
});

test("list-users without a tenant also gives a user who has none", async () => {
	await server.ask("revokeTenants", { ...login, tenantIds: [restaurant.id] });

	const users = JSON.parse(admin("list-users").stdout);

	expect(users).toContainEqual(expect.objectContaining({ email: login.email, tenantIds: [] }));
});

test("list-tenants gives each tenant's details", () => {
	const { id, name, timezone, currency, locale } = restaurant;

	expect(listedTenant()).toEqual({
		id,
		name,
		timezone,
		currency,
		locale,
		adminLogin: true,
		webhook: null,
	});
});

test("edit-tenant changes only what it is given, and the next poll has it", async () => {
	admin(`edit-tenant --tenant ${restaurant.id} --name Léon --timezone europe/paris`);

	const { tenant } = await dataOf(restaurant.webAdmin.get("/orders"));
	expect(tenant).toMatchObject({ name: "Léon", timezone: "Europe/Paris", locale: "en-GB" });
});

test("edit-tenant with nothing to change says so", () => {
	expect(admin(`edit-tenant --tenant ${restaurant.id}`)).toMatchObject({
		status: 1,
		stderr: "Give a name, a time zone or a locale to change\n",
	});
});

test("set-password replaces the password", async () => {
	admin(`set-password --email ${login.email}`, { input: "a new password" });

	expect(await outcomeOf(signIn(login))).toBe("401 invalid_credentials");
	expect(await outcomeOf(signIn({ ...login, password: "a new password" }))).toBe("ok");
});

test("remove-user stops them signing in", async () => {
	admin(`remove-user --email ${login.email}`);

	expect(await outcomeOf(signIn(login))).toBe("401 invalid_credentials");
});

test("rotate-key replaces the storefront key at once", async () => {
	const { storefrontKey } = JSON.parse(admin(`rotate-key --tenant ${restaurant.id}`).stdout);

	expect(await tryKey(restaurant.storefrontKey)).toBe("401 unauthenticated");
	expect(await tryKey(storefrontKey)).toBe("ok");
});

test("admin-login turns signing in off and on", async () => {
	admin(`admin-login --tenant ${restaurant.id} off`);
	expect(await outcomeOf(signIn(login))).toBe("403 admin_login_disabled");

	admin(`admin-login --tenant ${restaurant.id} on`);
	expect(await outcomeOf(signIn(login))).toBe("ok");
});

test("set-webhook prints a secret, and list-tenants the address", () => {
	const { stdout } = admin(`set-webhook --tenant ${restaurant.id} --url HTTPS://LocalHost/Hook`);

	expect(JSON.parse(stdout)).toEqual({ secret: expect.stringMatching(/^whsec_.{44}$/) });
	expect(listedTenant().webhook).toMatchObject({ url: "https://localhost/Hook", failing: false });
});

test("set-webhook --off removes the address", () => {
	admin(`set-webhook --tenant ${restaurant.id} --url https://localhost/hook`);

	admin(`set-webhook --tenant ${restaurant.id} --off`);

	expect(listedTenant().webhook).toBeNull();
});

test.each([
	["--url http://localhost/hook", "HTTPS required"],
	["--url https://", "URL must look like https://example.com/passbell"],
	["--url https://localhost/hook --off", "Give either --url or --off"],
])("set-webhook %s is refused", (options, message) => {
	expect(admin(`set-webhook --tenant ${restaurant.id} ${options}`).stderr).toBe(`${message}\n`);
});

test("erase-customer prints what it changed", async () => {
	await restaurant.placeBooking({ phone: "07700 900123" });

	const { stdout } = admin(`erase-customer --tenant ${restaurant.id} --phone +447700900123`);

	expect(JSON.parse(stdout)).toEqual({ orders: 0, drafts: 0, reservations: 1 });
});

test("erase-customer without a tenant asks for one", () => {
	expect(admin("erase-customer --phone +447700900123").stderr).toBe("Tenant is required\n");
});

test("an unknown command fails with the usage", () => {
	expect(admin("add-restaurant")).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("add-tenant --name"),
	});
});

test.each([
	[{ timezone: "Paris" }, '"Paris" is not a time zone'],
	[{ currency: "euro" }, '"euro" is not a currency code'],
	[{ locale: "fr FR" }, '"fr FR" is not a locale'],
	[{ locale: "french" }, '"french" is not a locale'],
])("a tenant with %j is refused", async (details, message) => {
	await expect(server.addRestaurant(details)).rejects.toThrow(message);
});

test.each([
	[{}, "There is already a user"],
	[{ email: "ana" }, "Email must look like"],
	[{ password: "short" }, "Password needs at least 8 characters"],
	[{ role: "owner" }, "Role must be one of: staff, admin, operator"],
])("a copy of a user, changed by %j, is refused", async (changes, message) => {
	const user = { ...login, role: "staff", tenantIds: [restaurant.id], ...changes };

	await expect(server.ask("addUser", user)).rejects.toThrow(message);
});

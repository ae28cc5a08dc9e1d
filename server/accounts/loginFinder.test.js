import { NOW } from "../../dev/testing/ruleFixtures.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { openDatabase } from "../database/pool.js";
import { sha256 } from "../secrets.js";
import { createLoginFinder } from "./loginFinder.js";

const server = setUpTestServer();

let db;
let ours;
let theirs;

beforeAll(async () => {
	db = openDatabase(server.databaseUrl);
	[ours, theirs] = await Promise.all([credentialsOf("staff"), credentialsOf("admin")]);
});

afterAll(() => db.close());

async function credentialsOf(role) {
	const { id, logins } = await server.addRestaurant();
	const { data } = await apiClient(server).post("/sign-in", logins[role]);
	return { tokenHash: sha256(data.token), tenantId: id };
}

test("calls that arrive together each get their own login and restaurant", async () => {
	const findLogin = createLoginFinder(db);
	const unknownToken = { ...ours, tokenHash: sha256("unknown") };
	const visitor = { ...ours, tenantId: theirs.tenantId };
	const callers = [theirs, unknownToken, visitor, ours, theirs];

	const logins = await Promise.all(callers.map((caller) => findLogin(caller, NOW)));

	expect(logins).toMatchObject([
		{ user: { role: "admin" }, restaurant: { tenant: { id: theirs.tenantId } } },
		null,
		{ user: { role: "staff" }, restaurant: null },
		{ user: { role: "staff" }, restaurant: { tenant: { id: ours.tenantId } } },
		{ user: { role: "admin" }, restaurant: { tenant: { id: theirs.tenantId } } },
	]);
});

test("a missing or malformed tenant spoils no other call's answer", async () => {
	const findLogin = createLoginFinder(db);
	const callers = [{ ...ours, tenantId: null }, { ...ours, tenantId: '"}' }, ours];

	const logins = await Promise.all(callers.map((caller) => findLogin(caller, NOW)));

	expect(logins.map(({ restaurant }) => restaurant && restaurant.tenant.id)).toEqual([
		null,
		null,
		ours.tenantId,
	]);
});

test("calls that arrive together share one statement", async () => {
	const query = jest.fn(db.query);
	const findLogin = createLoginFinder({ query });

	await Promise.all([findLogin(ours, NOW), findLogin(theirs, NOW)]);

	expect(query).toHaveBeenCalledTimes(1);
});

test("a login that has ended is not remembered from the call before", async () => {
	const findLogin = createLoginFinder(db);
	const credentials = await credentialsOf("staff");
	await findLogin(credentials, NOW);

	await db.query("DELETE FROM logins WHERE token_hash = $1", [credentials.tokenHash]);

	expect(await findLogin(credentials, NOW)).toBeNull();
});

import { startUpgradedServer } from "./upgradedServer.js";

let server;

beforeAll(async () => {
	server = await startUpgradedServer();
});

afterAll(() => server.stop());

test("the catalogue has every dish and modifier that 1.0.0 stored", async () => {
	const rows = await server.query("SELECT document FROM orders");
	const items = rows.flatMap(({ document }) => document.items);
	const namesOf = (entries) => new Set(entries.map(({ name }) => name));

	const { reply } = await server.send({ caller: "staff", method: "GET", url: "/dishes" });

	expect(namesOf(reply.dishes)).toEqual(namesOf(items));
	expect(namesOf(reply.modifiers)).toEqual(new Set(items.flatMap((item) => item.modifiers)));
});

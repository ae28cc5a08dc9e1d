import { startUpgradedServer } from "./upgradedServer.js";

let server;

const get = async (url) => (await server.send({ caller: "admin", method: "GET", url })).reply;

beforeAll(async () => {
	server = await startUpgradedServer();
});

afterAll(() => server.stop());

test("a restaurant from 1.0.0 ends its day at midnight", async () => {
	expect((await get("/workflow")).dayEndsAt).toBe(0);
});

test("what 1.0.0 sold is in the day report, line by line", async () => {
	const { subtotal, deliveryFees, gross } = await get("/day-report");

	expect(subtotal).toBeGreaterThan(0);
	expect(subtotal + deliveryFees).toBe(gross);
});

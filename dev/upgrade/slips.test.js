import { startUpgradedServer } from "./upgradedServer.js";

let server;

beforeEach(async () => {
	server = await startUpgradedServer();
});

afterEach(() => server.stop());

const send = async (request) => (await server.send({ caller: "staff", ...request })).reply;

test("an order that printed before the upgrade gets a slip when it is changed", async () => {
	const { orders } = await send({ method: "GET", url: "/orders" });
	const { id, version } = orders.find(({ status }) => status === "preparing");

	const body = { version, allergyNote: "Lupin" };
	const { tickets } = await send({ method: "POST", url: `/orders/${id}/change`, body });

	expect(tickets.at(-1)).toMatchObject({ kind: "change", state: "due" });
});

test("an order that printed before the upgrade gets its slip after it, where it printed", async () => {
	const { orders } = await send({ method: "GET", url: "/orders" });
	const { id, version } = orders.find(({ number }) => number === "7");

	const body = { version, reason: "Oven broke" };
	const { tickets } = await send({ method: "POST", url: `/orders/${id}/cancel`, body });

	expect(tickets).toMatchObject([
		{ remotePrinterId: "packing", state: "withdrawn" },
		{ remotePrinterId: "kitchen", state: "printed" },
		{ remotePrinterId: "kitchen", state: "due", kind: "cancellation" },
	]);
});

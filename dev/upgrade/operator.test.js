import { MINUTE } from "@passbell/domain/time.js";
import { installUpdatedTablet } from "./updatedTablet.js";
import { startUpgradedServer } from "./upgradedServer.js";

let server;

beforeAll(async () => {
	server = await startUpgradedServer({ sqlBefore: "UPDATE public.users SET role = 'operator'" });
});

afterAll(() => server.stop());

async function health() {
	const { reply } = await server.send({ caller: "staff", method: "GET", url: "/tenant-health" });
	return reply.tenants[0];
}

test("a ticket that failed before the upgrade counts in its restaurant's health", async () => {
	expect(await health()).toMatchObject({ failedTickets: 1 });
});

test("an operator's tablet that ran a restaurant on 1.0.0 goes on watching it", async () => {
	const rig = await installUpdatedTablet({ server, clock: server.clock }, { role: "operator" });
	await server.clock.advance(MINUTE);

	await rig.tablet.start();
	await rig.workspace.started;
	await rig.workspace.watch.check();

	expect(Date.parse((await health()).lastSeenAt)).toBe(server.clock.now());
});

import { MINUTE } from "@passbell/domain/time.js";
import { ticketsOn } from "../printer/paper.js";
import { eventually } from "../testing/apiChecks.js";
import saved from "./format1/tablet.json";
import { installUpdatedTablet } from "./updatedTablet.js";
import { startUpgradedServer } from "./upgradedServer.js";

const { tenantId } = saved.storage.connection;
const [waitingJob] = saved.storage[`tenant/${tenantId}/printJobs`].jobs;
const newOrder = saved.storage[`cache/${tenantId}/orders`].find(({ status }) => status === "new");

let server;
let rig;

const numbersPrinted = () => ticketsOn(rig.device.printerAt("kitchen")).map(({ number }) => number);

function waitingJobIsReported() {
	const request = { caller: "staff", method: "GET", url: `/orders/${waitingJob.orderId}` };
	return eventually(async () => {
		const { reply } = await server.send(request);
		expect(reply.tickets).toMatchObject([{ state: "printed" }]);
		return reply.tickets[0];
	});
}

beforeEach(async () => {
	server = await startUpgradedServer();
	rig = await installUpdatedTablet({ server, clock: server.clock });
	await rig.tablet.start();
	await rig.workspace.started;
	await rig.workspace.watch.check();
});

afterEach(async () => {
	rig.switchOff();
	await server.stop();
});

describe("a tablet that is updated from 1.0.0", () => {
	test("is still signed in, and loads its board", () => {
		expect(rig.tablet.session.getState()).toMatchObject({ email: "admin@example.test", tenantId });
		expect(rig.workspace.orders.getState().source).toBe("server");
	});

	test("takes none of its records for damaged", () => {
		expect(rig.device.log.warn).not.toHaveBeenCalled();
	});

	test("keeps its preferences", () => {
		expect(rig.tablet.preferences.getState()).toMatchObject(saved.storage.preferences);
	});

	test("keeps its printers and their mappings", () => {
		expect(rig.workspace.printing.setup.getState()).toMatchObject({
			printers: saved.storage.printers,
			mappings: saved.storage[`tenant/${tenantId}/printerMappings`],
		});
	});

	test("prints the job that was waiting, once and unmarked", async () => {
		await waitingJobIsReported();
		await rig.clock.advance(3 * MINUTE);
		await rig.workspace.watch.check();

		expect(ticketsOn(rig.device.printerAt("kitchen"))).toMatchObject([
			{ number: waitingJob.orderNumber, marks: [] },
		]);
	});

	test("is the same device to the server", async () => {
		const ticket = await waitingJobIsReported();

		expect(ticket.claimedBy).toEqual([saved.storage.deviceId]);
	});

	test("prints the next order on its mapped printer", async () => {
		const body = { status: "accepted", version: newOrder.version };

		await server.send({ caller: "staff", method: "PATCH", url: `/orders/${newOrder.id}`, body });
		await rig.workspace.watch.check();

		await eventually(() => expect(numbersPrinted()).toContain(newOrder.number));
	});
});

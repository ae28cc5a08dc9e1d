import { MINUTE } from "@passbell/domain/time.js";
import { ticketsOn } from "../printer/paper.js";
import { eventually } from "../testing/apiChecks.js";
import saved from "./format1/tablet.json";
import { installUpdatedTablet } from "./updatedTablet.js";
import { startUpgradedServer } from "./upgradedServer.js";

const { tenantId } = saved.storage.connection;
const jobsKey = `tenant/${tenantId}/printJobs`;
const [waitingJob] = saved.storage[jobsKey].jobs;
const newOrder = saved.storage[`cache/${tenantId}/orders`].find(({ status }) => status === "new");

let server;
let rig;

const printed = () => ticketsOn(rig.device.printerAt("kitchen"));

function waitingJobIsReported() {
	const request = { caller: "staff", method: "GET", url: `/orders/${waitingJob.orderId}` };
	return eventually(async () => {
		const { reply } = await server.send(request);
		expect(reply.tickets).toMatchObject([{ state: "printed" }]);
		return reply.tickets[0];
	});
}

async function startTablet() {
	await rig.tablet.start();
	await rig.workspace.started;
	await rig.workspace.watch.check();
}

beforeEach(async () => {
	server = await startUpgradedServer();
	rig = await installUpdatedTablet({ server, clock: server.clock });
});

afterEach(async () => {
	rig.switchOff();
	await server.stop();
});

describe("a tablet that is updated from 1.0.0", () => {
	beforeEach(startTablet);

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

		expect(printed()).toMatchObject([{ number: waitingJob.orderNumber, marks: [] }]);
	});

	test("is the same device to the server", async () => {
		const ticket = await waitingJobIsReported();

		expect(ticket.claimedBy).toEqual([saved.storage.deviceId]);
	});

	test("prints the next order on its mapped printer", async () => {
		const body = { status: "accepted", version: newOrder.version };

		await server.send({ caller: "staff", method: "PATCH", url: `/orders/${newOrder.id}`, body });
		await rig.workspace.watch.check();

		await eventually(() =>
			expect(printed().map(({ number }) => number)).toContain(newOrder.number),
		);
	});
});

test("a waiting job that 1.0.0 may have half printed keeps its mark", async () => {
	const jobs = [{ ...waitingJob, mayHavePrinted: true }];
	await rig.device.storage.setItem(jobsKey, JSON.stringify({ ...saved.storage[jobsKey], jobs }));

	await startTablet();
	await waitingJobIsReported();

	expect(printed()).toMatchObject([{ marks: ["POSSIBLE DUPLICATE"] }]);
});

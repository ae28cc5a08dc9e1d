import { DAY } from "@passbell/domain/time.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { settle } from "../../dev/testing/rig.js";
import { createPrintMemoryStore } from "./printMemoryStore.js";

async function aMemory({ storage = createMemoryStorage(), now = 0 } = {}) {
	const serverClock = { now: () => now };
	const device = { storage, log: console };
	const memory = createPrintMemoryStore({ device, tenantId: "t", serverClock });
	await memory.restore();
	return { ...memory, storage };
}

async function restarted({ storage }, now) {
	await settle();
	return aMemory({ storage, now });
}

function anOrderWith(ticket) {
	const dueAt = "2026-06-05T18:00:00.000Z";
	return { tickets: [{ id: "a_1", remotePrinterId: "kitchen", dueAt, ...ticket }] };
}

test("the first of a day's 5,000 tickets is known a day later, after a restart", async () => {
	const memory = await aMemory();
	memory.noteSent(["first"]);
	memory.noteSent(Array.from({ length: 5000 }, (_, index) => `ticket ${index}`));

	const next = await restarted(memory, DAY);
	next.noteSent(["last"]);

	expect(next.wasSent("first")).toBe(true);
});

test("a ticket is forgotten after two days", async () => {
	const memory = await aMemory();
	memory.noteSent(["first"]);

	const next = await restarted(memory, 2 * DAY);
	next.noteSent(["last"]);

	expect(next.wasSent("first")).toBe(false);
});

test.each([
	["another tablet", "theirs", true],
	["this tablet", "mine", false],
])("whether a ticket may be out once %s has claimed it", async (_who, holder, mayBeOut) => {
	const memory = await aMemory();

	memory.learnFrom([anOrderWith({ state: "claimed", claimedBy: [holder] })], "mine");

	expect(memory.wasSent("a_1")).toBe(mayBeOut);
});

test("what 1.0.0 kept among its print jobs is taken over", async () => {
	const storage = createMemoryStorage();
	const record = { sent: [{ ticketId: "a_1", printerId: "p" }], stationsElsewhere: ["bar"] };
	await storage.setItem("tenant/t/printJobs", JSON.stringify(record));
	const memory = await aMemory({ storage });
	await storage.setItem("tenant/t/printJobs", "{}");

	const next = await restarted(memory);

	expect(next.wasSent("a_1")).toBe(true);
	expect(next.getState().servedElsewhere.has("bar")).toBe(true);
});

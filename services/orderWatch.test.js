import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import { createManualClock } from "../dev/standIns/manualClock.js";
import { settle } from "../dev/testing/testTablet.js";
import { NoReply } from "./api/client.js";
import { createOrderWatch } from "./orderWatch.js";

/** A started watch, each of whose `polls` waits for the test to answer it. */
function aWatch({ unfinishedIds = [], fetchOrder } = {}) {
	const clock = createManualClock(0);
	const socket = { hangUp: jest.fn() };
	const polls = [];
	const fetchFeed = (since, onProgress) =>
		new Promise((resolve, reject) => {
			polls.push({
				since,
				onProgress,
				async answer(page) {
					resolve({ orders: [], cursor: "1", hasMore: false, ...page });
					await settle();
				},
				async fail(error = new NoReply()) {
					reject(error);
					await settle();
				},
			});
		});
	const watch = createOrderWatch({
		api: { fetchFeed, fetchEvenIfUnreadable: fetchOrder },
		listen: (listeners) => Object.assign(socket, listeners).hangUp,
		unfinishedIds: () => unfinishedIds,
		clock,
	});
	const updates = [];
	const failures = [];
	const pushed = [];
	watch.on("update", (update) => updates.push(update));
	watch.on("pushed", ({ orders }) => pushed.push(...orders));
	watch.on("failure", (error) => failures.push(error));
	watch.start();
	return { watch, clock, socket, polls, updates, pushed, failures };
}

/** A watch that has loaded up to cursor "1". */
async function aLoadedWatch() {
	const rig = aWatch();
	await rig.polls.pop().answer();
	rig.updates.pop();
	return rig;
}

test("every three seconds it asks for what has changed since its cursor", async () => {
	const { clock, polls } = await aLoadedWatch();

	await clock.advance(3 * SECOND);

	expect(polls).toMatchObject([{ since: "1" }]);
});

test("a nudge polls without waiting for the timer", async () => {
	const { socket, polls } = await aLoadedWatch();

	socket.onNudge();

	expect(polls).toHaveLength(1);
});

test("nudges during a poll cost one more poll, sent after its reply", async () => {
	const { socket, polls } = await aLoadedWatch();
	socket.onNudge();
	socket.onNudge();
	socket.onNudge();

	await polls[0].answer({ cursor: "2" });

	expect(polls).toMatchObject([{ since: "1" }, { since: "2" }]);
});

test("a whole list is announced once, after its last page", async () => {
	const { polls, updates } = aWatch();

	await polls[0].answer({ orders: [{ id: "a" }], hasMore: true });
	await polls[1].answer({ orders: [{ id: "b" }] });

	expect(updates).toEqual([{ isWholeList: true, orders: [{ id: "a" }, { id: "b" }], lostIds: [] }]);
});

test("a stalled poll does not hold back the next", async () => {
	const { clock, polls, updates } = await aLoadedWatch();

	await clock.advance(6 * SECOND);
	await polls[1].answer({ orders: [{ id: "a" }] });

	expect(updates).toMatchObject([{ orders: [{ id: "a" }] }]);
});

test("a page that is still arriving is not asked for again", async () => {
	const { clock, polls } = aWatch();

	await clock.advance(2 * SECOND);
	polls[0].onProgress();
	await clock.advance(SECOND);

	expect(polls).toHaveLength(1);
});

test("a page that has stopped arriving is asked for again", async () => {
	const { clock, polls } = aWatch();

	await clock.advance(2 * SECOND);
	polls[0].onProgress();
	await clock.advance(4 * SECOND);

	expect(polls).toHaveLength(2);
});

test("a poll that a later one overtook does not count as a failure", async () => {
	const { clock, polls, failures } = await aLoadedWatch();
	await clock.advance(6 * SECOND);
	await polls[1].answer();

	await polls[0].fail();

	expect(failures).toEqual([]);
});

test("after a failure it loads afresh", async () => {
	const { clock, polls } = await aLoadedWatch();
	await clock.advance(3 * SECOND);
	await polls[0].fail();

	await clock.advance(3 * SECOND);

	expect(polls[1].since).toBeUndefined();
});

test("when its socket reconnects it asks from its cursor, without waiting for a stalled poll", async () => {
	const { socket, polls } = await aLoadedWatch();
	socket.onNudge();

	socket.onReconnect();

	expect(polls).toMatchObject([{ since: "1" }, { since: "1" }]);
});

test("a cursor that the server refuses is dropped without going offline", async () => {
	const { socket, polls, failures } = await aLoadedWatch();
	socket.onNudge();

	await polls[0].fail(new Refusal("invalid", "Unknown cursor"));

	expect(polls[1].since).toBeUndefined();
	expect(failures).toEqual([]);
});

test("an open order that the whole list leaves out is fetched by itself", async () => {
	const fetchOrder = async (id) => ({ id, status: "cancelled" });
	const { polls, updates } = aWatch({ unfinishedIds: ["a"], fetchOrder });

	await polls[0].answer();

	expect(updates[0].orders).toEqual([{ id: "a", status: "cancelled" }]);
});

test("an open order that the server no longer has is named as lost", async () => {
	const fetchOrder = () => Promise.reject(new Refusal("not_found", "No such order"));
	const { polls, updates } = aWatch({ unfinishedIds: ["a"], fetchOrder });

	await polls[0].answer();

	expect(updates).toEqual([{ isWholeList: true, orders: [], lostIds: ["a"] }]);
});

test("asking again keeps the pages so far, and repeats the one under way", async () => {
	const { watch, polls, updates } = aWatch();
	await polls[0].answer({ orders: [{ id: "a" }], hasMore: true });

	watch.askAgain();
	await polls[2].answer({ orders: [{ id: "b" }] });

	expect(polls[2].since).toBe(polls[1].since);
	expect(updates).toEqual([{ isWholeList: true, orders: [{ id: "a" }, { id: "b" }], lostIds: [] }]);
});

test("after asking again, the tenant of an earlier poll is never announced", async () => {
	const { watch, socket, polls, updates } = await aLoadedWatch();
	socket.onNudge();
	watch.askAgain();

	await polls[0].answer({ tenant: { paused: false } });
	await polls[1].answer({ tenant: { paused: true } });

	expect(updates).toMatchObject([{ tenant: { paused: true } }]);
});

test("a reply that arrives after the watch has stopped is discarded", async () => {
	const { watch, polls, updates } = aWatch();
	watch.stop();

	await polls[0].answer();

	expect(updates).toEqual([]);
});

test("a stopped watch hangs up and polls no more", async () => {
	const { watch, clock, socket, polls } = await aLoadedWatch();

	watch.stop();
	await clock.advance(10 * SECOND);

	expect(socket.hangUp).toHaveBeenCalled();
	expect(polls).toEqual([]);
});

describe("a change that comes with a nudge", () => {
	const aChange = (since, cursor) => ({ since, cursor, orders: [{ id: cursor }] });

	test("is taken without a poll if it continues from the cursor", async () => {
		const { socket, polls, pushed } = await aLoadedWatch();

		socket.onNudge(aChange("1", "2"));
		socket.onNudge(aChange("2", "3"));

		expect(pushed).toEqual([{ id: "2" }, { id: "3" }]);
		expect(polls).toEqual([]);
	});

	test("is left to a poll if one before it was missed", async () => {
		const { socket, polls, pushed } = await aLoadedWatch();

		socket.onNudge(aChange("2", "3"));

		expect(pushed).toEqual([]);
		expect(polls).toMatchObject([{ since: "1" }]);
	});

	test.each([
		["is left to a poll if the tablet is only just done with the one before", 0, 1],
		["is taken once the tablet has rested for as long as the one before took", 50, 0],
	])("%s", async (_title, rest, pollCount) => {
		const { watch, clock, socket, polls } = await aLoadedWatch();
		watch.on("pushed", () => clock.set(clock.now() + 50));
		socket.onNudge(aChange("1", "2"));
		await clock.advance(rest);

		socket.onNudge(aChange("2", "3"));

		expect(polls).toHaveLength(pollCount);
	});

	test("is taken again once a poll has closed the gap", async () => {
		const { socket, polls, pushed } = await aLoadedWatch();
		socket.onNudge(aChange("2", "3"));
		await polls[0].answer({ cursor: "3" });

		socket.onNudge(aChange("3", "4"));

		expect(pushed).toEqual([{ id: "4" }]);
	});

	test("is left to a poll while the board is being loaded afresh", async () => {
		const { watch, socket, pushed } = await aLoadedWatch();
		socket.onNudge(aChange("1", "2"));
		watch.reload();

		socket.onNudge(aChange("2", "3"));

		expect(pushed).toEqual([{ id: "2" }]);
	});

	test("is discarded after the watch has stopped", async () => {
		const { watch, socket, pushed } = await aLoadedWatch();
		watch.stop();

		socket.onNudge(aChange("1", "2"));

		expect(pushed).toEqual([]);
	});

	test("is asked for by the next poll all the same", async () => {
		const { clock, socket, polls } = await aLoadedWatch();
		socket.onNudge(aChange("1", "2"));

		await clock.advance(3 * SECOND);

		expect(polls).toMatchObject([{ since: "1" }]);
	});

	test("does not count as an answer from the server", async () => {
		const { socket, updates } = await aLoadedWatch();

		socket.onNudge(aChange("1", "2"));

		expect(updates).toEqual([]);
	});
});

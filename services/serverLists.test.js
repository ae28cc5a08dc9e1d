import { SECOND } from "@passbell/domain/time.js";
import { showList } from "../dev/testing/lists.js";
import { aVenue, reconnect, settle, signedInTablet } from "../dev/testing/testTablet.js";
import { POLL_INTERVAL } from "./orderWatch.js";

const isDraftsRequest = ({ url }) => url === "/drafts";
const timesAsked = ({ network }) => network.requests.filter(isDraftsRequest).length;
const labels = ({ workspace }) => workspace.drafts.read()?.map((draft) => draft.label);
const savedKeys = ({ device }) =>
	[...device.storage.items.keys()].filter((key) => key.startsWith("cache/"));

async function aTablet() {
	const rig = await signedInTablet(await aVenue());
	await settle();
	return rig;
}

async function placeDrafts({ restaurant }, ...draftLabels) {
	for (const label of draftLabels) {
		await restaurant.placeDraft({ label });
		await settle();
	}
}

/** The tablet has heard of a draft, and the list that holds it is on its way. */
async function withListUnderWay(rig, label) {
	const reply = rig.network.holdNextReply(isDraftsRequest);
	await placeDrafts(rig, label);
	await reply.held;
	return async function deliver() {
		reply.release();
		await settle();
	};
}

async function restartedOffline(lastRun) {
	await lastRun.clock.advance(SECOND);
	const rig = lastRun.reboot();
	rig.network.cut();
	await rig.tablet.start();
	await rig.workspace.started;
	return rig;
}

test("a list is fetched once, however many polls and other changes follow", async () => {
	const rig = await aTablet();

	await rig.restaurant.placeOrder();
	await rig.clock.advance(90 * SECOND);

	expect(timesAsked(rig)).toBe(1);
});

test("a list follows its revision with no screen showing it", async () => {
	const rig = await aTablet();

	await placeDrafts(rig, "A");

	expect(labels(rig)).toEqual(["A"]);
});

test("a reload fetches a list again, as a restored database can repeat a revision", async () => {
	const rig = await aTablet();

	await reconnect(rig);
	await settle();

	expect(timesAsked(rig)).toBe(2);
});

test("a failed fetch is tried again after the next poll", async () => {
	const rig = await aTablet();
	rig.network.once(isDraftsRequest, () => Promise.reject(new Error("Network Error")));
	await placeDrafts(rig, "A");
	expect(labels(rig)).toEqual([]);

	await rig.clock.advance(POLL_INTERVAL);

	expect(labels(rig)).toEqual(["A"]);
});

describe("on a slow link", () => {
	test("a burst of changes costs one more fetch, which has them all", async () => {
		const rig = await aTablet();
		const deliver = await withListUnderWay(rig, "A");
		const askedBefore = timesAsked(rig);

		await placeDrafts(rig, "B", "C", "D");
		await deliver();

		expect(timesAsked(rig)).toBe(askedBefore + 1);
		expect(labels(rig).sort()).toEqual(["A", "B", "C", "D"]);
	});

	test("a reply shows although more has changed since it was asked for", async () => {
		const rig = await aTablet();
		const deliver = await withListUnderWay(rig, "A");
		rig.network.holdNextReply(isDraftsRequest);

		await placeDrafts(rig, "B");
		await deliver();

		expect(labels(rig)).toEqual(["A"]);
	});

	test("a reply from before this tablet's own write does not undo it", async () => {
		const rig = await aTablet();
		await placeDrafts(rig, "A");
		const deliver = await withListUnderWay(rig, "B");
		rig.network.dropNudges();

		await rig.workspace.drafts.void(rig.workspace.drafts.read()[0]);
		await deliver();

		expect(labels(rig)).toEqual(["B"]);
	});

	test("a list that hangs holds up no other", async () => {
		const rig = await aTablet();
		rig.network.holdNextReply(({ url }) => url === "/zones");

		for (const label of ["T1", "T2"]) {
			await rig.restaurant.webAdmin.put("/tables", { tables: [{ label, seats: 2 }] });
			await settle();
		}

		expect(rig.workspace.tables.read()).toMatchObject([{ label: "T2" }]);
	});
});

describe("the offline copy", () => {
	test("shows after a restart, and stays when the fetch fails", async () => {
		const lastRun = await aTablet();
		await placeDrafts(lastRun, "A");
		const { tablet, workspace } = await restartedOffline(lastRun);

		const shown = showList(tablet, workspace.drafts);
		await shown.refetch();

		expect(shown.getCurrentResult()).toMatchObject({ data: [{ label: "A" }], isError: true });
	});

	test("of a long list is bounded", async () => {
		const lastRun = await aTablet();
		const items = Array(50).fill({ name: "x".repeat(80), qty: 1, unitPrice: 1 });
		for (let count = 0; count < 40; count++) await lastRun.restaurant.placeDraft({ items });
		await settle();

		const { length } = labels(await restartedOffline(lastRun));

		expect(length).toBeGreaterThan(20);
		expect(length).toBeLessThan(40);
	});

	test("is erased on sign-out, and a late reply does not bring it back", async () => {
		const rig = await aTablet();
		await rig.clock.advance(SECOND);
		const deliver = await withListUnderWay(rig, "A");
		expect(savedKeys(rig)).not.toEqual([]);

		await rig.tablet.session.signOut();
		await deliver();
		await rig.clock.advance(POLL_INTERVAL);

		expect(savedKeys(rig)).toEqual([]);
	});
});

test("signing out leaves none of a restaurant's lists in the cache", async () => {
	const { tablet, signOut } = await aTablet();

	await signOut();

	expect(tablet.queryClient.getQueriesData({})).toEqual([[["tenants"], { tenants: [] }]]);
});

test("a closed workspace stops listening to the cache, which would keep it in memory", async () => {
	const { tablet, signOut } = await aTablet();

	await signOut();

	expect(tablet.queryClient.getQueryCache().hasListeners()).toBe(false);
});

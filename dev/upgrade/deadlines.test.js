import { DAY, MINUTE } from "@passbell/domain/time.js";
import { eventually } from "../testing/apiChecks.js";
import { startUpgradedServer } from "./upgradedServer.js";

const ABANDONED_ID = "00000000-0000-4000-8000-000000000000";
const A_YEAR_OF_USE = `
	UPDATE tenants SET watched_at = '2025-06-05', workflow = workflow || '{"pauseWhenUnwatched": false}';
	INSERT INTO drafts
	SELECT '${ABANDONED_ID}', tenant_id, '2025-06-05', state,
		(document::jsonb || '{"id": "${ABANDONED_ID}"}')::json
	FROM drafts WHERE state = 'awaiting_payment' LIMIT 1`;

let server;

beforeEach(async () => {
	server = await startUpgradedServer({ sqlBefore: A_YEAR_OF_USE });
});

afterEach(() => server.stop());

const get = async (url, caller = "staff") => (await server.send({ caller, url })).reply;
const reasonToRefuse = async () => (await get("/storefront/status", "storefront")).reason;

test("an existing restaurant gets the answer limit and Pause when unwatched", async () => {
	expect(await get("/workflow")).toMatchObject({ answerMinutes: 15, pauseWhenUnwatched: true });
});

test("its storefront stays open until a tablet has come and gone", async () => {
	expect(await reasonToRefuse()).toBeNull();

	await get("/orders");
	await server.clock.advance(5 * MINUTE);

	expect(await reasonToRefuse()).toBe("unwatched");
});

test("a draft abandoned long ago has expired", async () => {
	const url = `/drafts/${ABANDONED_ID}/mark-paid`;

	const { reply } = await server.send({
		caller: "staff",
		method: "POST",
		url,
		body: { method: "cash" },
	});

	expect(reply.error.message).toBe("This draft has expired");
});

test("a day later the stored drafts have expired, and a stored order still waits", async () => {
	await server.clock.advance(DAY);

	await eventually(async () => expect((await get("/drafts")).drafts).toEqual([]));

	const { orders } = await get("/orders");
	expect(orders).toContainEqual(expect.objectContaining({ status: "new", answerBy: null }));
	expect((await get("/missed-orders")).orders).toEqual([]);
});

import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { showList } from "../dev/testing/lists.js";
import { aVenue, settle, signedInTablet } from "../dev/testing/testTablet.js";
import { sell } from "../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../services/orderWatch.js";

const isSalesRequest = ({ url }) => url === "/sales";

async function followToday(venueOptions) {
	const rig = await signedInTablet(await aVenue(venueOptions));
	const sales = showList(rig.tablet, rig.workspace.salesByRange.today);
	await settle();
	return {
		...rig,
		sales,
		summary: () => sales.getCurrentResult().data.summary,
		timesAsked: () => rig.network.requests.filter(isSalesRequest).length,
	};
}

test("polls that bring nothing cost no sales query", async () => {
	const { clock, timesAsked } = await followToday();

	await clock.advance(30 * SECOND);

	expect(timesAsked()).toBe(1);
});

test("orders that come during a query cost one more, which counts them all", async () => {
	const { restaurant, network, sales, summary, timesAsked } = await followToday();
	const reply = network.holdNextReply(isSalesRequest);
	sales.refetch();
	await reply.held;
	const askedBefore = timesAsked();

	for (const total of [10_00, 20_00, 30_00]) await sell(restaurant, total);
	await settle();
	reply.release();
	await settle();

	expect(timesAsked()).toBe(askedBefore + 1);
	expect(summary().gross).toBe(60_00);
});

test("today starts again at the restaurant's midnight", async () => {
	const { restaurant, clock, summary } = await followToday({
		now: Date.parse("2026-06-05T23:59:30+01:00"),
	});
	await sell(restaurant, 10_00);

	await clock.advance(MINUTE);

	expect(summary()).toMatchObject({ to: "2026-06-06", gross: 0 });
});

test("a failed query is tried again after the next poll", async () => {
	const { network, clock, sales } = await followToday();
	network.once(isSalesRequest, () => Promise.reject(new Error("Network Error")));
	await sales.refetch();

	await clock.advance(POLL_INTERVAL);

	expect(sales.getCurrentResult().error).toBeNull();
});

test("orders cost no sales query while the app is in the background", async () => {
	const { restaurant, device, clock, timesAsked } = await followToday();
	device.appState.moveTo("background");

	await sell(restaurant, 10_00);
	await clock.advance(MINUTE);

	expect(timesAsked()).toBe(1);
});

test("what was sold meanwhile is counted when the app comes back", async () => {
	const { restaurant, device, clock, summary } = await followToday();
	device.appState.moveTo("background");
	await sell(restaurant, 10_00);
	await settle();

	device.appState.moveTo("active");
	await clock.advance(POLL_INTERVAL);

	expect(summary().gross).toBe(10_00);
});

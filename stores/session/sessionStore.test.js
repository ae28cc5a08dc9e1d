import { SECOND } from "@passbell/domain/time.js";
import { aVenue, installTablet, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { createApiClient } from "../../services/api/client.js";

const storedText = (storage) => [...storage.items.values()].join();

test("a login survives a restart", async () => {
	const rig = await signedInTablet(await aVenue());

	expect((await rig.restart()).workspace.tenantId).toBe(rig.restaurant.id);
});

test("the token is kept in the secure store and nowhere else", async () => {
	const { tablet, device } = await signedInTablet(await aVenue());
	const { token } = tablet.session.getState();

	expect(storedText(device.secrets)).toContain(token);
	expect(storedText(device.storage)).not.toContain(token);
});

test("a token left in the keychain by an earlier install is not used", async () => {
	const rig = await signedInTablet(await aVenue());
	rig.device.storage.items.clear();

	expect((await rig.restart()).tablet.session.getState().token).toBeNull();
});

test("signing out erases the customers' details from the tablet", async () => {
	const { tablet, device, restaurant, clock } = await signedInTablet(await aVenue());
	await restaurant.placeOrder({ customerName: "Priya Nair" });
	await clock.advance(5 * SECOND);
	expect(storedText(device.storage)).toContain("Priya");

	await tablet.session.signOut();
	await clock.advance(5 * SECOND);

	expect(storedText(device.storage)).not.toContain("Priya");
});

test("an order that arrived just before signing out is not cached afterwards", async () => {
	const { tablet, device, restaurant, clock } = await signedInTablet(await aVenue());
	await restaurant.placeOrder({ customerName: "Priya Nair" });
	await settle();

	await tablet.session.signOut();
	await clock.advance(5 * SECOND);

	expect(storedText(device.storage)).not.toContain("Priya");
});

test("signing out ends the login on the server too", async () => {
	const { tablet, network } = await signedInTablet(await aVenue());

	await tablet.session.signOut();
	await settle();

	expect(network.requests.at(-1)).toMatchObject({ method: "post", url: "/sign-out" });
});

test("signing out works while the server is out of reach", async () => {
	const { tablet, network } = await signedInTablet(await aVenue());
	network.stall();

	await tablet.session.signOut();

	expect(tablet.session.getState().token).toBeNull();
});

describe("after signing out offline", () => {
	async function signedOutOffline() {
		const rig = await signedInTablet();
		const { apiUrl, token } = rig.tablet.session.getState();
		const request = createApiClient({
			device: { ...rig.server.network, clock: rig.clock },
			apiUrl,
			token,
		});
		rig.network.cut();
		await rig.signOut();
		await request("listTenants");
		return { ...rig, token, useToken: () => request("listTenants") };
	}

	test("the login ends once the tablet reconnects", async () => {
		const rig = await signedOutOffline();

		rig.network.restore();
		await rig.pass(3 * SECOND);

		await expect(rig.useToken()).rejects.toMatchObject({ code: "unauthenticated" });
	});

	test("the login ends even if the app restarts first", async () => {
		const rig = await signedOutOffline();

		await rig.restart();

		await expect(rig.useToken()).rejects.toMatchObject({ code: "unauthenticated" });
	});

	test("the token leaves the tablet once its login has ended", async () => {
		const { network, pass, device, token } = await signedOutOffline();

		network.restore();
		await pass(3 * SECOND);

		expect(storedText(device.secrets)).not.toContain(token);
	});
});

test("changing the API URL signs out, so the token never goes to the new address", async () => {
	const { tablet, network, clock } = await signedInTablet(await aVenue());

	await tablet.session.changeApiUrl("https://other.example.test");
	await clock.advance(10 * SECOND);

	expect(tablet.session.getState().token).toBeNull();
	expect(network.requests.map(({ baseURL }) => baseURL)).not.toContain(
		"https://other.example.test",
	);
});

test("a sign-in that is answered after the API URL has changed is dropped", async () => {
	const { tablet, network, server, restaurant } = installTablet(await aVenue());
	await tablet.start();
	await tablet.session.changeApiUrl(server.apiUrl);
	const reply = network.holdNextWrite();
	const signingIn = tablet.session.signIn(restaurant.logins.staff);

	await tablet.session.changeApiUrl("https://other.example.test");
	reply.release();
	await signingIn;

	expect(tablet.session.getState().token).toBeNull();
});

import { SECOND } from "@passbell/domain/time.js";
import { render, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { sell } from "../../dev/testing/webAdmin.js";
import { fill, killApp, openSettings, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { createApp } from "../App.jsx";

const server = setUpTestServer();

const LONDON = { name: "The Copper Pot" };
const PARIS = {
	name: "Crêperie Hélène",
	timezone: "Europe/Paris",
	currency: "EUR",
	locale: "en-IE",
};
const TRACE_OF_LONDON = /Copper Pot|Alice|£/;

/** Alice has spent £40 in London, and Bruno €12 in Paris. With no `server`, on the fake API. */
async function signedInOperator(venueOptions) {
	const venue = await aVenue({ ...venueOptions, ...LONDON });
	const paris = await venue.server.addRestaurant(PARIS);
	await sell(venue.restaurant, 40_00, { customerName: "Alice" });
	await sell(paris, 12_00, { customerName: "Bruno" });
	const login = await venue.server.addOperator([venue.restaurant, paris]);
	return { rig: await signedInTablet(venue, { login }), london: venue.restaurant, paris };
}

async function openLondon(venueOptions) {
	const operator = await signedInOperator(venueOptions);
	showApp(operator.rig);
	await chooseLondon();
	return operator;
}

async function chooseLondon() {
	await tap(LONDON.name);
	await screen.findByText(/Alice/);
}

const openPicker = () => tap(/^Switch restaurant/);

async function switchToParis() {
	await openPicker();
	await tap(PARIS.name);
	await screen.findByText(/Bruno/);
}

const tracesOfLondon = () =>
	screen.queryAllByText(TRACE_OF_LONDON, { includeHiddenElements: true }).length;

describe("switching, against the real server", () => {
	test("after a switch of tenant, the board and sales show only the second tenant's data", async () => {
		await openLondon({ server });
		await openTab("Sales");
		await screen.findByLabelText("Gross: £40.00");

		await switchToParis();
		expect(screen.getByText(/Bruno/)).toBeVisible();
		await openTab("Sales");

		expect(await screen.findByLabelText("Gross: €12.00")).toBeVisible();
		expect(tracesOfLondon()).toBe(0);
	});

	test("nothing of the first tenant is drawn after the switch, even for a frame", async () => {
		const { rig, paris } = await signedInOperator({ server });
		const App = createApp(rig.tablet);
		const tracesByFrame = [];
		function inspectFrame() {
			// A late reply can draw one more frame while the test is being cleared away.
			if (screen.isDetached) return;
			if (rig.tablet.session.getState().tenantId === paris.id) tracesByFrame.push(tracesOfLondon());
		}
		render(
			<Profiler id="app" onRender={inspectFrame}>
				<App />
			</Profiler>,
		);
		await chooseLondon();

		await switchToParis();

		expect(new Set(tracesByFrame)).toEqual(new Set([0]));
	});

	test.each(["/orders", "/sales"])(
		"the first tenant's late reply to %s is discarded",
		async (path) => {
			const { rig, london } = await openLondon({ server });
			const reply = rig.network.holdNextReply(({ url }) => url === path);
			await sell(london, 5_00, { customerName: "Alice" });
			// An order that comes by the socket causes no poll.
			rig.workspace.watch.check();
			await openTab("Sales");
			await reply.held;
			await switchToParis();
			await openTab("Sales");
			await screen.findByLabelText("Gross: €12.00");

			reply.release();
			await settle();

			expect(tracesOfLondon()).toBe(0);
		},
	);

	test("the second tenant's orders arrive by its own socket", async () => {
		const { london, paris } = await openLondon({ server });
		await switchToParis();

		await london.placeOrder({ customerName: "Alice" });
		await paris.placeOrder({ customerName: "Chloé" });

		expect(await screen.findByText(/Chloé/)).toBeVisible();
		expect(tracesOfLondon()).toBe(0);
	});
});

describe("the picker", () => {
	async function openPickerAfterSignIn() {
		showApp((await signedInOperator()).rig);
		await screen.findByText("2 restaurants");
	}

	async function openPickerOfBranches(count) {
		const venue = await aVenue();
		const addBranch = (_, index) =>
			venue.server.ask("addTenant", { ...PARIS, name: `Branch ${index + 1}` });
		const branches = await Promise.all(Array.from({ length: count }, addBranch));
		showApp(await signedInTablet(venue, { login: await venue.server.addOperator(branches) }));
		await screen.findByText(`${count} restaurants`);
	}

	test("a search ignores case and accents", async () => {
		await openPickerAfterSignIn();

		await fill("Search restaurants", "HELENE");

		expect(await screen.findByText("1 restaurant")).toBeVisible();
		expect(screen.getByText(PARIS.name)).toBeVisible();
	});

	test("a search without a match says so", async () => {
		await openPickerAfterSignIn();

		await fill("Search restaurants", "sushi");

		expect(await screen.findByText("No restaurant matches")).toBeVisible();
	});

	test("of 1,000 restaurants, only a screenful is drawn", async () => {
		await openPickerOfBranches(1000);

		expect(screen.getAllByText(/^Branch/).length).toBeLessThan(50);
	});

	test("after sign-in, the way out is Sign out", async () => {
		await openPickerAfterSignIn();

		await tap("Sign out");

		expect(await screen.findByRole("heading", { name: "Sign in" })).toBeVisible();
	});

	test.each(["Go back", `${LONDON.name}, current`])(
		"from the header, %j returns to the same board",
		async (button) => {
			await openLondon();
			await openPicker();

			await tap(button);

			expect(await screen.findByText(/Alice/)).toBeVisible();
		},
	);

	test("after a restart, the other restaurants are fetched again", async () => {
		const { rig } = await openLondon();
		showApp(killApp(rig));

		await openPicker();

		expect(await screen.findByRole("button", { name: PARIS.name })).toBeEnabled();
	});

	test("a save that is answered after a switch names its restaurant", async () => {
		const { rig } = await openLondon();
		await openSettings("Opening hours");
		await fill("Monday opens", "09:00");
		const reply = rig.network.holdNextWrite();
		await tap("Save hours");
		await switchToParis();

		reply.release();

		expect(await screen.findByText("The Copper Pot · Opening hours saved")).toBeOnTheScreen();
	});

	test("switching waits for the connection to come back", async () => {
		const { rig } = await openLondon();
		const parisRow = () => screen.getByRole("button", { name: PARIS.name });
		rig.network.cut();
		await rig.clock.advance(3 * SECOND);
		await openPicker();
		await waitFor(() => expect(parisRow()).toBeDisabled());

		rig.network.restore();
		await rig.clock.advance(3 * SECOND);

		await waitFor(() => expect(parisRow()).toBeEnabled());
	});

	test("an admin of one restaurant is offered no switch", async () => {
		showApp(await signedInTablet(await aVenue(LONDON)));

		await screen.findByText(LONDON.name);

		expect(screen.queryByRole("button", { name: /^Switch restaurant/ })).toBeNull();
	});
});

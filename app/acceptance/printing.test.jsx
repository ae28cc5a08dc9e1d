import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { ticketsOn } from "../../dev/printer/paper.js";
import { lane, openApp, tap } from "../../dev/testing/testApp.jsx";
import { addPrinter, aVirtualPrinter, REAL_TCP, setRules } from "../../dev/testing/testPrinting.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, signedInTablet, until } from "../../dev/testing/testTablet.js";

const server = setUpTestServer();

function mapToKitchen(rig, { host, port }) {
	return addPrinter(rig, { name: "Kitchen", station: "kitchen", host, port });
}

/** The board with one new order, and a printer on a real socket mapped to an on_accept rule. */
async function openKitchen(conditions) {
	const venue = await aVenue({ server });
	await setRules(venue.restaurant);
	const printer = await aVirtualPrinter(conditions);
	const rig = await openApp({ venue, orders: [{}], parts: REAL_TCP });
	await mapToKitchen(rig, printer);
	return { venue, rig, printer };
}

async function waitOutRetries({ workspace, clock }) {
	const untilAttempt = (count) =>
		until(workspace.printing.jobs, ({ jobs }) => jobs[0]?.attempts === count);
	for (const [retry, seconds] of [5, 15, 45].entries()) {
		await untilAttempt(retry + 1);
		await clock.advance(seconds * SECOND);
	}
	await untilAttempt(4);
}

test("with an on-accept rule, Accept prints one ticket and Reprint prints it again", async () => {
	const { printer } = await openKitchen();

	await tap("Accept order 1");
	await tap(/#1/);
	await screen.findByText("Printed");
	await tap("Reprint");
	await tap("Print on Kitchen");
	await until(printer, ({ papers }) => papers.length === 2);

	expect(ticketsOn(printer)).toMatchObject([
		{ number: "1", marks: [] },
		{ number: "1", marks: ["REPRINT"] },
	]);
});

test("a ticket for an unplugged printer fails after three retries, and offers Reprint", async () => {
	const { rig } = await openKitchen({ isUnplugged: true });

	await tap("Accept order 1");
	await waitOutRetries(rig);

	expect(await lane("Accepted").findByText("Print failed")).toBeVisible();
	expect(screen.getByRole("button", { name: "Reprint" })).toBeVisible();
});

test("two tablets that map the same printer print one ticket", async () => {
	const { venue, rig, printer } = await openKitchen();
	const other = await signedInTablet(venue, { parts: REAL_TCP });
	await mapToKitchen(other, printer);

	await tap("Accept order 1");
	for (const { workspace } of [rig, other]) {
		await until(workspace.orders, ({ open }) => open[0].tickets[0]?.state === "printed");
	}

	expect(ticketsOn(printer)).toHaveLength(1);
});

test("a printer that takes the bytes but has no paper shows Out of paper on the board", async () => {
	await openKitchen({ isAboutToRunOut: true });

	await tap("Accept order 1");

	expect(await lane("Accepted").findByText("Out of paper")).toBeVisible();
});

import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import {
	isInScrollingPart,
	killApp,
	openApp,
	openTab,
	pick,
	showApp,
	tap,
} from "../../dev/testing/testApp.jsx";
import { comeBackOnline } from "../../dev/testing/writes.js";

async function openListWithDraft(options) {
	const rig = await openApp(options);
	const draft = await rig.restaurant.placeDraft({ label: "T4" });
	await openTab("Awaiting Payment");
	return { ...rig, draft };
}

async function openDraft(options) {
	const rig = await openListWithDraft(options);
	await tap(/T4/);
	await screen.findByText("Extra basil");
	return rig;
}

const markPaidButton = () => screen.getByRole("button", { name: "Mark paid" });

test("the tab counts the drafts as they arrive", async () => {
	const { restaurant } = await openApp();

	await restaurant.placeDraft();
	await restaurant.placeDraft();

	expect(await screen.findByRole("tab", { name: "Awaiting Payment, 2" })).toBeVisible();
});

test("a draft shows its label, age and total", async () => {
	const { clock } = await openListWithDraft();

	clock.set(clock.now() + 6 * MINUTE);
	await clock.advance(SECOND);

	expect(await screen.findByRole("button", { name: /6 min/ })).toHaveTextContent(/T4.*£19\.00/);
});

test("Mark paid waits for a method", async () => {
	await openDraft();

	expect(markPaidButton()).toBeDisabled();
});

test("staff are not offered Void", async () => {
	await openDraft({ role: "staff" });

	expect(screen.queryByRole("button", { name: "Void" })).toBeNull();
});

test("an admin voids a draft, after a question", async () => {
	await openDraft({ role: "admin" });

	await tap("Void");
	await tap("Void draft");

	expect(await screen.findByText("Nothing is awaiting payment")).toBeVisible();
});

test("an open draft that the customer pays online warns staff not to take the money", async () => {
	const { restaurant, draft } = await openDraft();
	await pick("Payment method", "Cash");

	await restaurant.placeOrder({ draftId: draft.id });

	expect(isInScrollingPart(await screen.findByText(/Don’t take money for it/))).toBe(false);
	expect(markPaidButton()).toBeDisabled();
});

describe("a payment that is cut off", () => {
	async function payAsTheLinkDrops(fault) {
		const rig = await openDraft();
		await pick("Payment method", "Cash");
		rig.network[fault]();
		rig.network.cut();
		await tap("Mark paid");
		return rig;
	}

	test("is still told of when the draft is reopened, which takes no second one", async () => {
		await payAsTheLinkDrops("dropNextWrite");
		await tap("Close");

		await tap(/T4.*Not confirmed|^Not confirmed$/);

		expect(await screen.findByText(/payment \(Cash\) is not confirmed yet/)).toBeVisible();
		expect(markPaidButton()).toBeDisabled();
	});

	test("is not taken for someone else's when the draft leaves the list", async () => {
		const { network, workspace } = await payAsTheLinkDrops("loseNextWriteReply");

		network.restore();
		await workspace.watch.check();
		await screen.findByText("Nothing is awaiting payment", { includeHiddenElements: true });

		expect(screen.queryByText(/Don’t take money/)).toBeNull();
	});

	test("can be made by another method once it is known to have failed", async () => {
		await comeBackOnline(await payAsTheLinkDrops("dropNextWrite"));
		await screen.findByText(/payment \(Cash\) was not recorded/);

		await pick("Payment method", "Card terminal");
		await tap("Mark paid");

		expect(await screen.findByText(/T4 is paid/)).toBeOnTheScreen();
		expect(screen.queryByText(/^Not done/)).toBeNull();
	});

	test("is to be given back if the customer paid online meanwhile", async () => {
		const rig = await payAsTheLinkDrops("dropNextWrite");
		await tap("Close");
		await rig.restaurant.placeOrder({ draftId: rig.draft.id });

		await comeBackOnline(rig);

		expect(await screen.findByText(/^Not done: Mark T4 paid.*Give back/)).toBeVisible();
	});
});

test("the question about voiding gives way when the customer pays online", async () => {
	const { restaurant, draft } = await openDraft({ role: "admin" });
	await tap("Void");

	await restaurant.placeOrder({ draftId: draft.id });

	expect(await screen.findByText(/no longer awaiting payment/)).toBeVisible();
});

test("after a restart offline, a draft can be read but not marked paid", async () => {
	const rig = await openListWithDraft();
	await rig.clock.advance(SECOND);
	const restarted = killApp(rig);
	restarted.network.cut();

	showApp(restarted);
	await openTab("Awaiting Payment");
	await tap(/T4/);
	await pick("Payment method", "Cash");

	expect(markPaidButton()).toBeDisabled();
});

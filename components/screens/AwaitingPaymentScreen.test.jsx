import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { killApp, openApp, openTab, pick, showApp, tap } from "../../dev/testing/testApp.jsx";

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

	expect(await screen.findByText(/Don’t take money for it/)).toBeVisible();
	expect(markPaidButton()).toBeDisabled();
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

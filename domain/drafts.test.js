import { aDraftRequest, anOrderRequest } from "../dev/testing/requests.js";
import { aContext, refusalOf } from "../dev/testing/ruleFixtures.js";
import { checkOutDraft, expireDraft, openDraft, payDraft, voidDraft } from "./drafts.js";
import { newDraftSchema, newOrderSchema } from "./orders/schemas.js";
import { parse } from "./validation.js";

const aDraft = (overrides) =>
	openDraft({ ...parse(newDraftSchema, aDraftRequest(overrides)), id: "draft-1" }, aContext());
const pay = (draft, method = "cash", tillId = "front") =>
	payDraft(draft, { method, tillId, orderId: "order-1", orderNumber: "41" }, aContext());

function checkOut(draft, fields) {
	const request = parse(newOrderSchema, anOrderRequest({ draftId: draft.id, ...fields }));
	return checkOutDraft(draft, { ...request, id: "order-1" }, aContext());
}

const aReplacedDraft = () => checkOut(aDraft(), { paymentStatus: "unpaid" }).draft;

test("a draft with no type is dine-in at its label", () => {
	expect(aDraft({ label: "T4" })).toMatchObject({ type: "dinein", tableLabel: "T4" });
});

test("a paid draft hands its order everything the kitchen needs", () => {
	const details = {
		type: "delivery",
		customerName: "Ana Silva",
		address: "12 Mill Lane",
		allergyNote: "Nuts",
		deliveryFee: 250,
	};

	expect(pay(aDraft(details)).order).toMatchObject({ ...details, tableLabel: null, total: 2150 });
});

test("the order is accepted by whoever took the payment", () => {
	expect(pay(aDraft()).order.timeline.at(-1)).toMatchObject({
		what: "accepted",
		who: "sam@example.test",
	});
});

test("an order with no customer name goes by the draft's label", () => {
	expect(pay(aDraft({ label: "T4" })).order.customerName).toBe("T4");
});

test("a pickup with no customer name keeps its whole label", () => {
	expect(pay(aDraft({ type: "pickup", label: "Buzzer 12" })).order.tableLabel).toBe("Buzzer 12");
});

test("an online order keeps the allergy and the table that only its draft gave", () => {
	const { order } = checkOut(aDraft({ allergyNote: "Peanuts" }), { type: "dinein" });

	expect(order).toMatchObject({ allergyNote: "Peanuts", tableLabel: "T4" });
});

test("an unpaid order leaves its draft replaced, and not paid", () => {
	expect(aReplacedDraft()).toMatchObject({ state: "replaced", orderId: "order-1", paidAt: null });
});

test("an online order that names an expired draft is still taken", () => {
	const { draft, order } = checkOut(expireDraft(aDraft()), { paymentStatus: "paid" });

	expect([order.status, draft.state]).toEqual(["new", "paid"]);
});

test.each([
	["paying an expired draft at the till", () => pay(expireDraft(aDraft()))],
	["paying a replaced draft at the till", () => pay(aReplacedDraft())],
	["a second order for a replaced draft", () => checkOut(aReplacedDraft())],
	["paying a paid draft at another till", () => pay(pay(aDraft()).draft, "cash", "bar")],
	["paying a paid draft another way", () => pay(pay(aDraft()).draft, "card_terminal")],
	["paying a void draft", () => pay(voidDraft(aDraft()))],
	["voiding a paid draft", () => voidDraft(pay(aDraft()).draft)],
])("%s is refused", (_action, action) => {
	expect(refusalOf(action).code).toBe("not_allowed");
});

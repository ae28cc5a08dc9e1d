import { papersOf } from "../dev/testing/papers.js";
import { aPlacedOrder, aTenant } from "../dev/testing/ruleFixtures.js";
import { belongsTo, withoutCustomer, withoutMentionsOf } from "./erasure.js";
import { LAYOUTS } from "./printing/layouts.js";
import { ticketDocument } from "./printing/ticket.js";

const PHONE = "+44 7700 900123";

test.each([
	"07700 900123",
	"+44 (0)7700 900-123",
	"0044 7700.900.123",
	"07700/900123",
	"０７７００ ９００１２３",
	"07700 900123 ext. 2",
	"020 7946 0000 or 07700 900123",
	"020 7946 0000 - 07700 900123",
	"+44 20 7946 0000 +44 7700 900123",
	"07700 900123 #2",
])("an order with the phone %j is the customer's", (customerPhone) => {
	expect(belongsTo(PHONE, { customerPhone })).toBe(true);
});

test.each(["07700 900124", "01632 900123", "+91 77009 00123", "none", null])(
	"an order with the phone %j is somebody else's",
	(customerPhone) => {
		expect(belongsTo(PHONE, { customerPhone })).toBe(false);
	},
);

test("a phone that lost its leading 0 is the customer's, even with no country given", () => {
	expect(belongsTo("07700 900123", { customerPhone: "7700900123" })).toBe(true);
});

test("a short number doesn't claim the longer ones that end in it", () => {
	expect(belongsTo("900123", { customerPhone: "07700 900123" })).toBe(false);
});

test("a note that names the phone doesn't make an order the customer's", () => {
	expect(belongsTo(PHONE, { customerPhone: null, note: `Ring ${PHONE}` })).toBe(false);
});

test.each([
	["Ring 07700 900123 at the gate", "Ring Erased at the gate"],
	["Flat 2 (07700) 900-123", "Flat 2 (Erased"],
	["٧٧٠٠٩٠٠١٢٣", "Erased"],
	["Code 900123", "Code 900123"],
	["Voucher 77009001234", "Voucher 77009001234"],
])("somebody else's note %j becomes %j", (note, kept) => {
	expect(withoutMentionsOf(PHONE, { note })).toEqual({ note: kept });
});

test("an id that happens to hold the digits is left alone", () => {
	const order = { id: "9b1deb4d-3b7d-4bad-9bdd-a7700900123f" };

	expect(withoutMentionsOf(PHONE, order)).toEqual(order);
});

test("an order keeps all but its customer's details", () => {
	const order = aPlacedOrder();
	const personal = {
		...order,
		customerPhone: PHONE,
		address: "12 Mill Lane",
		note: "Ring twice",
		allergyNote: "Peanuts",
		items: order.items.map((item) => ({ ...item, note: "For Ana" })),
	};

	expect(withoutCustomer(personal)).toEqual({ ...order, customerName: "Erased" });
});

test.each([
	["Ana de Souza", "Ana de Souza’s cake", "Erased’s cake"],
	["Ana de Souza", "For mrs SOUZA", "For mrs Erased"],
	["Ana de Souza", "Banana dulce de leche", "Banana dulce de leche"],
	["王明", "写上王明生日快乐", "写上Erased生日快乐"],
	["Li (Na)", "For Li Na", "For Erased"],
	["(:", "No onion", "No onion"],
])("for %s, the modifier %j becomes %j", (name, modifier, kept) => {
	expect(withoutCustomer({ modifiers: [modifier] }, [name])).toEqual({ modifiers: [kept] });
});

test("a recorded change loses the table label, which may have been a name", () => {
	const changedFrom = (tableLabel) => ({ timeline: [{ change: { before: { tableLabel } } }] });

	expect(withoutCustomer(changedFrom("Ana"))).toEqual(changedFrom(null));
});

test("a booking keeps its table", () => {
	const booking = { name: "Ana", partySize: 2, tableLabel: "T1", phone: PHONE };

	expect(withoutCustomer(booking)).toEqual({ ...booking, name: "Erased", phone: null });
});

test.each(LAYOUTS)("an erased delivery still prints in the %s layout", async (layout) => {
	const order = withoutCustomer({ ...aPlacedOrder(), type: "delivery", address: "12 Mill Lane" });

	const papers = await papersOf(ticketDocument({ order, tenant: aTenant(), layout }));

	expect(JSON.stringify(papers)).toContain("Margherita");
});

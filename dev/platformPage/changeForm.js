import { withOffset } from "./display.js";
import { button, element, showOutcome } from "./dom.js";
import {
	choiceField,
	dateAndTimeField,
	moneyField,
	numberField,
	textField,
	tickField,
} from "./fields.js";

const DETAILS = {
	note: "Note",
	allergyNote: "Allergy",
	address: "Address",
	tableLabel: "Table",
	customerPhone: "Phone",
};

/** Lets the customer change an order, in a dialog. */
export function openChangeForm({ restaurant, storefront }, order) {
	const parts = [itemsPart, detailsPart, timePart, adjustmentsPart].map((part) =>
		part(order, restaurant),
	);
	const outcome = element("p", { role: "status" });
	const form = element(
		"form",
		{},
		element("h3", {}, `Change #${order.number}`),
		...parts.map(({ fields }) =>
			element("div", { className: "pair" }, ...fields.map(({ node }) => node)),
		),
		outcome,
		element(
			"div",
			{ className: "pair" },
			button("Go back", () => dialog.close()),
			element("button", { className: "primary" }, "Send the change"),
		),
	);
	const dialog = element("dialog", { className: "card", onclose: () => dialog.remove() }, form);

	async function send() {
		const change = Object.assign({ version: order.version }, ...parts.map(({ read }) => read()));
		await storefront.post(`/storefront/orders/${order.id}/change`, change);
		dialog.close();
	}

	form.onsubmit = (event) => {
		event.preventDefault();
		showOutcome(outcome, send);
	};
	document.body.append(dialog);
	dialog.showModal();
}

function itemsPart({ items }, { menu }) {
	const dishes = [...menu.mains, ...menu.extras];
	const names = Object.fromEntries(dishes.map(({ name }) => [name, name]));
	const quantities = items.map(({ name, qty }) => numberField(name)(qty));
	const extra = choiceField("Add a dish", { "": "None", ...names })("");

	function read() {
		const kept = items.map((item, position) => ({ ...item, qty: quantities[position].read() }));
		const added = dishes
			.filter(({ name }) => name === extra.read())
			.map((dish) => ({ ...dish, qty: 1, modifiers: [] }));
		return { items: [...kept, ...added].filter(({ qty }) => qty !== 0) };
	}

	return { fields: [...quantities, extra], read };
}

function detailsPart(order) {
	const fields = Object.entries(DETAILS).map(([name, label]) => ({
		name,
		...textField(label)(order[name] ?? ""),
	}));
	return { fields, read: () => Object.fromEntries(fields.map(({ name, read }) => [name, read()])) };
}

function timePart(_order, restaurant) {
	const time = dateAndTimeField("Another time")("");
	const isForNow = tickField("As soon as possible")(false);

	function read() {
		if (isForNow.read()) return { requestedFor: null };
		return time.read() ? { requestedFor: withOffset(time.read(), restaurant) } : {};
	}

	return { fields: [time, isForNow], read };
}

function adjustmentsPart({ adjustments }, restaurant) {
	const amounts = adjustments.map(({ kind, label, amount }) =>
		moneyField(label ?? kind, restaurant)(amount),
	);
	const areSent = tickField("Send these amounts")(false);
	const typed = () =>
		adjustments.map((adjustment, position) => ({
			...adjustment,
			amount: amounts[position].read(),
		}));

	return {
		fields: amounts.length > 0 ? [...amounts, areSent] : [],
		read: () => (areSent.read() ? { adjustments: typed() } : {}),
	};
}

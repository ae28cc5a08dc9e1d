import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { createChance } from "../demo/chance.js";
import { anAwkwardOrder, someDraft, someOrder } from "../demo/customers.js";
import { clockTime, withOffset } from "./display.js";
import { byId, showOutcome } from "./dom.js";

const RUSH_SIZE = 12;
const BOOKING_SLOT = 15 * 60 * 1000;

/** The storefront's form. The basket, and a name that is left blank, are made up. */
export function openCheckout({ restaurant, storefront }, { menuInStock, onOrder, onBooking }) {
	const form = byId("checkout");
	const { customerName, type, note, allergyNote, later, isPaid } = form.elements;
	const chance = createChance(Math.random);
	const shop = () => ({ ...restaurant, menu: menuInStock() });

	function withTypedText(makeUp) {
		const basket = makeUp(shop(), chance, type.value);
		return {
			...basket,
			customerName: customerName.value.trim() || basket.customerName,
			note: note.value,
			allergyNote: allergyNote.value,
		};
	}

	async function place(request) {
		const order = await storefront.post("/storefront/orders", request);
		onOrder(order);
		return `Placed order #${order.number}`;
	}

	const actions = {
		order: () =>
			place({
				...withTypedText(someOrder),
				paymentStatus: isPaid.checked ? "paid" : "unpaid",
				requestedFor: later.value && withOffset(later.value, restaurant),
			}),

		awkward: () => place(anAwkwardOrder(shop(), chance)),

		async rush() {
			for (let placed = 0; placed < RUSH_SIZE; placed++) await place(someOrder(shop(), chance));
			return `Placed ${RUSH_SIZE} orders`;
		},

		async draft() {
			const { label } = await storefront.post("/storefront/drafts", withTypedText(someDraft));
			return `${label} is awaiting payment`;
		},

		async booking() {
			const { customerName: name, customerPhone: phone } = withTypedText(someOrder);
			const slot = Math.ceil(Date.now() / BOOKING_SLOT) + chance.between(1, 6);
			const time = new Date(slot * BOOKING_SLOT);
			const partySize = chance.between(2, 6);
			const { reservation } = await storefront.post("/storefront/bookings", {
				name,
				phone,
				partySize,
				time,
				note: note.value,
			});
			onBooking(reservation);
			return `Booked ${name}, party of ${partySize}, at ${clockTime(time, restaurant)}`;
		},
	};

	type.append(...Object.entries(TYPE_LOOKS).map(([value, { label }]) => new Option(label, value)));
	form.onsubmit = (event) => {
		event.preventDefault();
		showOutcome(byId("checkout-outcome"), actions[event.submitter.value]);
	};
}

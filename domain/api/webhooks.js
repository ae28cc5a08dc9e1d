import {
	bookingView,
	orderView,
	storefrontBookingShape,
	storefrontOrderShape,
} from "./storefrontViews.js";

/** Every webhook, by its `type`. `view` makes an event's `data`, which has the `shape`. */
export const WEBHOOKS = {
	"order.changed": {
		summary: "An order was placed or changed",
		description:
			"By the storefront, by staff or by a deadline. Printing is not a change. `data` is what `GET /storefront/orders/{id}` gave just after it.",
		shape: storefrontOrderShape,
		view: orderView,
	},
	"booking.changed": {
		summary: "A booking was made or changed",
		description:
			"By the storefront or by staff. A walk-in is not a booking. `data` is what `GET /storefront/bookings/{id}` gave just after it.",
		shape: storefrontBookingShape,
		view: bookingView,
	},
};

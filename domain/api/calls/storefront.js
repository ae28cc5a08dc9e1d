import * as v from "valibot";
import {
	newDraftSchema,
	newOrderSchema,
	reasonSchema,
	storefrontFeedQuerySchema,
	versionSchema,
} from "../../orders/schemas.js";
import { storefrontBookingSchema } from "../../reservations/schemas.js";
import {
	hoursShape,
	instant,
	integer,
	refusingReasonShape,
	soldOutShape,
	specialDaysShape,
	zonesShape,
} from "../shapes.js";
import {
	storefrontBookingShape,
	storefrontDraftShape,
	storefrontOrderShape,
} from "../storefrontViews.js";

export const storefrontCalls = {
	getStorefrontStatus: {
		method: "GET",
		path: "/storefront/status",
		access: "storefront",
		summary: "Ask whether the restaurant is taking orders, when and where, and what is sold out",
		description:
			"While `reason` is set, drafts and orders for now are refused, `unwatched` with the code " +
			"`paused`.",
		reply: v.object({
			accepting: v.boolean(),
			reason: refusingReasonShape,
			pausedUntil: v.nullable(instant),
			prepMinutes: integer,
			...soldOutShape.entries,
			openingHours: hoursShape.entries.days,
			specialDays: specialDaysShape.entries.days,
			...zonesShape.entries,
		}),
	},
	placeOrder: {
		method: "POST",
		path: "/storefront/orders",
		access: "storefront",
		summary: "Place an order",
		description:
			"A delivery needs an `address`. `draftId` names a draft that the order replaces. " +
			"`requestedFor` may be up to 30 days ahead, and must fall in the opening hours. Such an " +
			"order is taken while the restaurant is closed or unwatched, but not while it is paused. A " +
			"time too soon to cook for, or up to 30 minutes past, makes an order for now. An item's " +
			"`unitPrice` includes its modifiers. The total is items + `deliveryFee` + fees + tips + " +
			"taxes − discounts; an `included_tax` is shown, and not added. A `total` that differs, or " +
			"one below zero, is `invalid`, and an order that comes to zero is paid. Notes, phone, " +
			"table and reference that the order leaves out come from its draft.",
		creates: true,
		body: newOrderSchema,
		reply: storefrontOrderShape,
		refusals: ["paused", "closed", "sold_out", "not_found", "not_allowed"],
	},
	getStorefrontFeed: {
		method: "GET",
		path: "/storefront/orders",
		access: "storefront",
		summary: "Follow the orders",
		description:
			"As `GET /orders`, but it never counts as a tablet watching. An order may come again " +
			"with the same `version`, as after printing.",
		query: storefrontFeedQuerySchema,
		reply: v.object({
			orders: v.array(storefrontOrderShape),
			cursor: v.string(),
			hasMore: v.boolean(),
		}),
	},
	getStorefrontOrder: {
		method: "GET",
		path: "/storefront/orders/:id",
		access: "storefront",
		summary: "Get an order",
		description:
			"One that is still new at its `answerBy` is rejected within seconds. Go by the status and " +
			"not by the time: an Accept that reaches the server first still stands.",
		reply: storefrontOrderShape,
	},
	cancelStorefrontOrder: {
		method: "POST",
		path: "/storefront/orders/:id/cancel",
		access: "storefront",
		summary: "Cancel an order that is not final; a repeat changes nothing",
		body: reasonSchema,
		reply: storefrontOrderShape,
		refusals: ["not_allowed"],
	},
	reportPayment: {
		method: "POST",
		path: "/storefront/orders/:id/mark-paid",
		access: "storefront",
		summary: "Report that what an order has due was paid online",
		description:
			"After `stale_version`, read the order again: the till, or your own lost call, may have " +
			"settled it.",
		body: versionSchema,
		reply: storefrontOrderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	reportRefund: {
		method: "POST",
		path: "/storefront/orders/:id/mark-refunded",
		access: "storefront",
		summary: "Report that the refund which an order has due was made online",
		description: "If the order was paid partly at the till, only the online part is recorded.",
		body: versionSchema,
		reply: storefrontOrderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	placeDraft: {
		method: "POST",
		path: "/storefront/drafts",
		access: "storefront",
		summary: "Leave a draft to be paid at the till",
		description: "With no `type`, it is dine-in at `label`. A delivery needs an `address`.",
		creates: true,
		body: newDraftSchema,
		reply: storefrontDraftShape,
		refusals: ["paused", "closed", "sold_out"],
	},
	getStorefrontDraft: {
		method: "GET",
		path: "/storefront/drafts/:id",
		access: "storefront",
		summary: "Get a draft",
		description:
			"A paid order leaves its draft `paid`, and an unpaid one leaves it `replaced`. After 24 " +
			"hours it is `expired`: staff can't take payment, but an order that names it is still taken.",
		reply: storefrontDraftShape,
	},
	placeBooking: {
		method: "POST",
		path: "/storefront/bookings",
		access: "storefront",
		summary: "Book a table",
		description:
			"It is `closed` outside the opening hours, and `full` if at any moment of its 90 minutes " +
			"the guests would outnumber the seats. With no tables listed there is no cap. " +
			"A pause doesn't stop it.",
		creates: true,
		body: storefrontBookingSchema,
		reply: storefrontBookingShape,
		refusals: ["closed", "full"],
	},
	getStorefrontBooking: {
		method: "GET",
		path: "/storefront/bookings/:id",
		access: "storefront",
		summary: "Get a booking",
		reply: storefrontBookingShape,
	},
	cancelStorefrontBooking: {
		method: "POST",
		path: "/storefront/bookings/:id/cancel",
		access: "storefront",
		summary: "Cancel a booking that is still expected; a repeat changes nothing",
		reply: storefrontBookingShape,
		refusals: ["not_allowed"],
	},
};

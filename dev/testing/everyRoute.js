import { CALLS } from "@passbell/domain/api/calls.js";
import { DAY, toIso } from "@passbell/domain/time.js";
import omit from "lodash/omit.js";
import { walk } from "./apiChecks.js";
import {
	aBookingRequest,
	aPaperRequest,
	aDraftRequest,
	anOrderRequest,
	aPrintRule,
	withKey,
} from "./requests.js";

const ADMINS = ["admin", "operator"];
const STAFF = ["staff", ...ADMINS];
const STOREFRONT = ["storefront"];
export const CALLERS = ["nobody", ...STOREFRONT, ...STAFF];

const CALLERS_WITH = {
	anyone: CALLERS,
	signedIn: STAFF,
	staff: STAFF,
	admins: ADMINS,
	storefront: STOREFRONT,
};

// The version of the orders that `stock` leaves.
const version = 3;
const extras = {
	address: "12 Mill Lane",
	tableLabel: "T1",
	deliveryFee: 0,
	adjustments: [{ kind: "tip", label: "For the driver", amount: 100 }],
	total: 2000,
	reference: "WEB-7",
	customerPhone: "07700 900123",
	note: "Ring twice",
	allergyNote: "Nuts",
};
const aChange = {
	version,
	items: anOrderRequest().items,
	requestedFor: null,
	...omit(extras, ["deliveryFee", "total", "reference"]),
};
const workflow = {
	autoAccept: false,
	defaultPrepMinutes: 20,
	usePreparing: true,
	pauseWhenUnwatched: false,
};

/** A valid body or query for each call that takes one. */
const INPUTS = {
	signIn: { email: "sam@example.test", password: "a test password" },
	getFeed: { since: "0" },
	searchOrders: { q: "ana", before: "open-10", finishedOnly: false },
	searchHistory: { q: "ana", before: "10" },
	moveOrder: { version, status: "ready", prepMinutes: 10, rejectReason: "No" },
	markOrderPaid: { version, method: "cash" },
	markOrderRefunded: { version, method: "online" },
	listOutstanding: { before: "10" },
	finishOrders: { orders: [] },
	startOrder: { version: 2 },
	delayOrder: { version, minutes: 5 },
	cancelOrder: { version, reason: "Oven broke" },
	undoMove: { version },
	changeOrder: aChange,
	changeStorefrontOrder: aChange,
	markChangesSeen: { version },
	markSoldOut: { name: "Margherita", until: "day_end" },
	bringBack: { name: "Margherita" },
	claimTicket: { deviceId: "A" },
	reportOutcome: { deviceId: "A", state: "printed", reprint: true },
	reportPapers: { deviceId: "A", papers: [aPaperRequest()] },
	payDraft: { method: "cash" },
	listReservations: { date: "2026-06-05" },
	addReservation: aBookingRequest({ kind: "booking", tableLabel: "T1" }),
	changeReservation: aBookingRequest({ state: "booked", tableLabel: "T1" }),
	undoReservationMove: { state: "seated" },
	markBookingsSeen: { reservations: [{ id: "a booking", state: "booked" }] },
	searchReservations: { q: "ana" },
	pause: { minutes: 15 },
	setBusy: { extraMinutes: 10, minutes: 30 },
	getSales: { range: "7d" },
	getDayReport: { date: "2026-06-05" },
	saveHours: { days: [{ day: 1, intervals: [{ open: "11:00", close: "22:00" }] }] },
	changeHours: { days: [{ day: 1, intervals: [{ open: "11:00", close: "22:00" }] }] },
	saveSpecialDays: {
		days: [{ date: "2099-12-24", intervals: [{ open: "11:00", close: "15:00" }] }],
	},
	changeSpecialDays: { days: [{ date: "2099-12-25", intervals: null }] },
	saveWorkflow: workflow,
	saveZones: { zones: [{ id: "z", name: "Centre", fee: 0, minOrder: 0, active: true }] },
	saveTables: { tables: [{ id: "t", label: "T1", seats: 4 }] },
	savePrintRules: { rules: [aPrintRule({ id: "r" })] },
	settleWrite: { writeId: "a lost write" },
	saveReceipt: { header: "4 High Street", footer: "Thank you" },
	placeOrder: anOrderRequest({ ...extras, draftId: null, requestedFor: null }),
	getStorefrontFeed: { since: "0" },
	cancelStorefrontOrder: { reason: "Changed my mind" },
	reportPayment: { version },
	reportRefund: { version },
	placeDraft: aDraftRequest({ ...extras, type: "dinein" }),
	placeBooking: aBookingRequest({ phone: "07700 900123", note: "Window" }),
};

/** The calls that need another of `stock`'s orders than the usual one. */
const OTHER_ORDERS = {
	markOrderRefunded: "orderToRefund",
	reportRefund: "orderToRefund",
	startOrder: "heldOrder",
};

/** Each call of the API, as a route such as "GET /orders", with who may call it and a valid input. */
export const EVERY_ROUTE = Object.entries(CALLS).map(([name, { method, path, access }]) => ({
	name,
	route: `${method} ${path}`,
	callers: CALLERS_WITH[access],
	input: INPUTS[name],
}));

/** Gives a restaurant one of everything that has an id. Returns the ids by the word before `:id`. */
export async function stock(restaurant) {
	const { webAdmin } = restaurant;
	await webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] });
	const placed = await restaurant.placeOrder({ paymentStatus: "unpaid" });
	const order = await walk(webAdmin, placed, "accepted", "preparing");
	const paid = await walk(webAdmin, await restaurant.placeOrder(), "accepted");
	await webAdmin.post(`/orders/${paid.id}/cancel`, { version: paid.version, reason: "Oven broke" });
	const requestedFor = toIso(Date.parse(order.createdAt) + DAY);
	const held = await walk(webAdmin, await restaurant.placeOrder({ requestedFor }), "accepted");
	return {
		orders: order.id,
		heldOrder: held.id,
		orderToRefund: paid.id,
		tickets: order.tickets[0].id,
		drafts: (await restaurant.placeDraft()).id,
		reservations: (await restaurant.placeBooking()).id,
		bookings: (await restaurant.placeBooking()).id,
	};
}

/** The restaurant's web admin or its storefront, whichever may make the call. */
export function allowedClient({ callers }, { webAdmin, storefront }) {
	return callers.includes("admin") ? webAdmin : storefront;
}

/** An input that is a Buffer is sent as it is. */
export function callRoute(client, { name, route, input }, ids) {
	const [method, pattern] = route.split(" ");
	const idOf = (subject) => ids[OTHER_ORDERS[name] ?? subject];
	const url = pattern.replace(/(\w+)\/:id/, (_, subject) => `${subject}/${idOf(subject)}`);
	if (method === "GET") return client.get(url, { params: input });
	const data = Buffer.isBuffer(input) ? input : JSON.stringify(input);
	return client.request({ method, url, data, ...withKey() });
}

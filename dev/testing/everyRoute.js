import { walk } from "./apiChecks.js";
import { aBookingRequest, aDraftRequest, anOrderRequest, aPrintRule, withKey } from "./requests.js";

const ADMINS = ["admin", "operator"];
const STAFF = ["staff", ...ADMINS];
const STOREFRONT = ["storefront"];
export const CALLERS = ["nobody", ...STOREFRONT, ...STAFF];

// The version of the order that `stock` leaves in Preparing.
const version = 3;
const extras = {
	address: "12 Mill Lane",
	tableLabel: "T1",
	deliveryFee: 0,
	customerPhone: "07700 900123",
	note: "Ring twice",
	allergyNote: "Nuts",
};
const workflow = {
	autoAccept: false,
	defaultPrepMinutes: 20,
	usePreparing: true,
	pauseWhenUnwatched: false,
};

/** Each route of the API, who may call it, and a valid body or query. */
export const EVERY_ROUTE = [
	["GET /health", CALLERS],
	["POST /sign-in", CALLERS, { email: "sam@example.test", password: "a test password" }],
	["POST /sign-out", STAFF],
	["GET /tenants", STAFF],
	["GET /orders", STAFF, { since: "0" }],
	["GET /orders/:id", STAFF],
	["PATCH /orders/:id", STAFF, { version, status: "ready", prepMinutes: 10, rejectReason: "No" }],
	["POST /orders/:id/mark-paid", STAFF, { version, method: "cash" }],
	["POST /orders/:id/delay", STAFF, { version, minutes: 5 }],
	["POST /orders/:id/cancel", STAFF, { version, reason: "Oven broke" }],
	["POST /orders/:id/undo", STAFF, { version }],
	["GET /order-history", STAFF, { q: "ana", before: "10" }],
	["POST /tickets/:id/claim", STAFF, { deviceId: "A" }],
	["POST /tickets/:id/outcome", STAFF, { deviceId: "A", state: "printed", reprint: true }],
	["GET /drafts", STAFF],
	["POST /drafts/:id/mark-paid", STAFF, { method: "cash" }],
	["POST /drafts/:id/void", ADMINS],
	["GET /reservations", STAFF, { date: "2026-06-05" }],
	["POST /reservations", STAFF, aBookingRequest({ kind: "booking", tableLabel: "T1" })],
	["POST /reservations/:id", STAFF, aBookingRequest({ state: "seated", tableLabel: "T1" })],
	["POST /pause", STAFF, { minutes: 15 }],
	["POST /resume", STAFF],
	["POST /busy", STAFF, { extraMinutes: 10, minutes: 30 }],
	["GET /sales", ADMINS, { range: "7d" }],
	["GET /opening-hours", STAFF],
	[
		"PUT /opening-hours",
		ADMINS,
		{ days: [{ day: 1, intervals: [{ open: "11:00", close: "22:00" }] }] },
	],
	["GET /workflow", STAFF],
	["PUT /workflow", ADMINS, workflow],
	["GET /zones", ADMINS],
	[
		"PUT /zones",
		ADMINS,
		{ zones: [{ id: "z", name: "Centre", fee: 0, minOrder: 0, active: true }] },
	],
	["GET /tables", STAFF],
	["PUT /tables", ADMINS, { tables: [{ id: "t", label: "T1", seats: 4 }] }],
	["GET /auto-print-rules", STAFF],
	["PUT /auto-print-rules", ADMINS, { rules: [aPrintRule({ id: "r" })] }],
	["GET /storefront/status", STOREFRONT],
	["POST /storefront/orders", STOREFRONT, anOrderRequest({ ...extras, draftId: null })],
	["GET /storefront/orders/:id", STOREFRONT],
	["POST /storefront/orders/:id/cancel", STOREFRONT, { reason: "Changed my mind" }],
	["POST /storefront/drafts", STOREFRONT, aDraftRequest({ ...extras, type: "dinein" })],
	[
		"POST /storefront/bookings",
		STOREFRONT,
		aBookingRequest({ phone: "07700 900123", note: "Window" }),
	],
].map(([route, callers, input]) => ({ route, callers, input }));

/** Gives a restaurant one of everything that has an id. Returns the ids by the word before `:id`. */
export async function stock(restaurant) {
	const { webAdmin } = restaurant;
	await webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] });
	const placed = await restaurant.placeOrder({ paymentStatus: "unpaid" });
	const order = await walk(webAdmin, placed, "accepted", "preparing");
	return {
		orders: order.id,
		tickets: order.tickets[0].id,
		drafts: (await restaurant.placeDraft()).id,
		reservations: (await restaurant.placeBooking()).id,
	};
}

/** An input that is a Buffer is sent as it is. */
export function callRoute(client, { route, input }, ids) {
	const [method, pattern] = route.split(" ");
	const url = pattern.replace(/(\w+)\/:id/, (_, subject) => `${subject}/${ids[subject]}`);
	if (method === "GET") return client.get(url, { params: input });
	const data = Buffer.isBuffer(input) ? input : JSON.stringify(input);
	return client.request({ method, url, data, ...withKey() });
}

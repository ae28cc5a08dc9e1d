// Valid request bodies, for tests to vary.
import { randomUUID } from "node:crypto";

const ITEMS = [{ name: "Margherita", qty: 2, unitPrice: 950, modifiers: ["Extra basil"] }];

export function anOrderRequest(overrides = {}) {
	return {
		type: "pickup",
		customerName: "Ana Silva",
		items: ITEMS,
		paymentStatus: "paid",
		...(overrides.type === "delivery" && { address: "12 Mill Lane" }),
		...overrides,
	};
}

export function aDraftRequest(overrides) {
	return { label: "T4", items: ITEMS, ...overrides };
}

export function aBookingRequest(overrides) {
	return { name: "Ben Okafor", partySize: 2, time: "2099-06-05T18:00:00.000Z", ...overrides };
}

export function aPaperRequest({ host = "kitchen", ...overrides } = {}) {
	return {
		id: randomUUID(),
		kind: "order",
		ticketId: null,
		printer: { id: host, address: `${host}:9100`, name: host },
		isOnBackup: false,
		version: 1,
		when: "2026-06-05T18:00:00.000Z",
		...overrides,
	};
}

export function aPrintRule(overrides) {
	return {
		remotePrinterId: "kitchen",
		trigger: "on_accept",
		orderTypes: ["delivery", "pickup", "dinein"],
		copies: 1,
		...overrides,
	};
}

/** axios options for a creating call. */
export function withKey(key = randomUUID()) {
	return { headers: { "Idempotency-Key": key } };
}

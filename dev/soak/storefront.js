import { setTimeout as sleep } from "node:timers/promises";
import { ONLINE } from "@passbell/domain/money.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { MINUTE, SECOND, toIso } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { someOrder } from "../demo/customers.js";
import { DEMO_RESTAURANTS } from "../demo/restaurants.js";
import { withKey } from "../testing/requests.js";
import { apiClient, networkTrusting } from "../testing/serverNetwork.js";
import { withAnExtra } from "./changes.js";
import { paymentFor } from "./payments.js";

const CHECKOUTS_AT_ONCE = 30;
const REPLY_TIMEOUT = 3 * SECOND;
const RETRY_DELAY = SECOND / 2;
const MOST_TRIES = 100;
const FOR_LATER_ONE_IN = 6;
const UNPAID_ONE_IN = 3;
const CHANGED_ONE_IN = 9;
const CANCELLED_ONE_IN = 25;
const SETTLED_ONLINE_ONE_IN = 2;
const PREP_TIME = DEFAULT_WORKFLOW.defaultPrepMinutes * MINUTE;

/**
 * Places orders at a steady pace, and resolves to a receipt for each. An order carries its
 * `reference` as its note, which is how a doubled one is recognised.
 */
export async function runStorefront({ lines, key, ca, orderCount, runLength, chance }) {
	const network = networkTrusting(ca);
	const clients = lines.map(({ link: { apiUrl } }) =>
		apiClient({ apiUrl, network }, { token: key }),
	);

	/** Each retry goes to the other server. */
	async function place(position, basket) {
		const reference = `Checkout ${position}`;
		const body = { ...basket, note: reference };
		for (let retries = 0; retries < MOST_TRIES; retries++) {
			const sentAt = Date.now();
			const client = clients[(position + retries) % clients.length];
			const order = await tryToPlace(client, body);
			if (order) {
				const payment = await followUp(client, order, position);
				const wasPlacedAlready = Date.parse(order.createdAt) < sentAt;
				return { reference, orderId: order.id, retries, wasPlacedAlready, payment };
			}
			await sleep(RETRY_DELAY);
		}
		throw new Error(`No server took "${reference}" in ${MOST_TRIES} tries`);
	}

	/** Now and then, a time that makes the order due to start within 20 seconds. */
	function someRequestedTime() {
		if (!chance.oneIn(FOR_LATER_ONE_IN)) return null;
		return toIso(Date.now() + PREP_TIME + chance.between(0, 20) * SECOND);
	}

	const inTurn = pLimit(CHECKOUTS_AT_ONCE);
	const receipts = [];
	const startedAt = Date.now();
	for (let position = 1; position <= orderCount; position++) {
		const basket = {
			...someOrder(DEMO_RESTAURANTS[0], chance),
			requestedFor: someRequestedTime(),
			paymentStatus: chance.oneIn(UNPAID_ONE_IN) ? "unpaid" : "paid",
		};
		receipts.push(inTurn(place, position, basket));
		await sleep(Math.max(0, startedAt + (position * runLength) / orderCount - Date.now()));
	}
	return Promise.all(receipts);
}

/** The order, or null after no reply or a 503. No fault excuses any other refusal. */
async function tryToPlace(client, body) {
	const options = { ...withKey(body.note), signal: AbortSignal.timeout(REPLY_TIMEOUT) };
	try {
		return (await client.post("/storefront/orders", body, options)).data;
	} catch (error) {
		const status = error.response?.status;
		if (status >= 400 && status !== 503) throw new Error(`"${body.note}" was answered ${status}`);
		return null;
	}
}

/**
 * At once, so that it meets an on_new ticket in mid-print. Resolves to the payment or the refund
 * that the server confirmed, or null.
 */
async function followUp(client, placed, position) {
	let order = placed;
	if (position % CANCELLED_ONE_IN === 0) {
		order = await tryTo("cancel", client, order, { reason: "Ordered twice" });
	} else if (position % CHANGED_ONE_IN === 0) {
		order = await tryTo("change", client, order, { version: order.version, ...withAnExtra(order) });
	}
	if (!order?.amountDue || position % SETTLED_ONLINE_ONE_IN !== 0) return null;
	const mark = order.refundDue ? "mark-refunded" : "mark-paid";
	const settled = await tryTo(mark, client, order, { version: order.version });
	return settled && paymentFor(order, ONLINE);
}

/** The order, or null if staff or a fault got there first. */
async function tryTo(action, client, order, body) {
	const url = `/storefront/orders/${order.id}/${action}`;
	try {
		return (await client.post(url, body, { signal: AbortSignal.timeout(REPLY_TIMEOUT) })).data;
	} catch (error) {
		const status = error.response?.status;
		// A cancellation sends no version, so it learns from a 422 that the order has ended.
		const overtaken = action === "cancel" ? 422 : 409;
		if (status >= 400 && ![404, overtaken, 503].includes(status)) throw error;
		return null;
	}
}

import { setTimeout as sleep } from "node:timers/promises";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { MINUTE, SECOND, toIso } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { someOrder } from "../demo/customers.js";
import { DEMO_RESTAURANTS } from "../demo/restaurants.js";
import { withKey } from "../testing/requests.js";
import { apiClient, networkTrusting } from "../testing/serverNetwork.js";
import { withAnExtra } from "./changes.js";

const CHECKOUTS_AT_ONCE = 30;
const REPLY_TIMEOUT = 3 * SECOND;
const RETRY_DELAY = SECOND / 2;
const MOST_TRIES = 100;
const FOR_LATER_ONE_IN = 6;
const CHANGED_ONE_IN = 9;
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
				if (position % CHANGED_ONE_IN === 0) await tryToChange(client, order);
				const wasPlacedAlready = Date.parse(order.createdAt) < sentAt;
				return { reference, orderId: order.id, retries, wasPlacedAlready };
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
	for (let position = 1; position <= orderCount; position++) {
		const basket = { ...someOrder(DEMO_RESTAURANTS[0], chance), requestedFor: someRequestedTime() };
		receipts.push(inTurn(place, position, basket));
		await sleep(runLength / orderCount);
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

/** At once, so that it meets an on_new ticket in mid-print. Staff or a fault may get there first. */
async function tryToChange(client, order) {
	const url = `/storefront/orders/${order.id}/change`;
	const body = { version: order.version, ...withAnExtra(order) };
	try {
		await client.post(url, body, { signal: AbortSignal.timeout(REPLY_TIMEOUT) });
	} catch (error) {
		const status = error.response?.status;
		if (status >= 400 && ![404, 409, 503].includes(status)) throw error;
	}
}

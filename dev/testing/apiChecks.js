import { setTimeout as sleep } from "node:timers/promises";
import { apiClient } from "./serverNetwork.js";
import { tokenFor } from "./testRestaurant.js";

const RETRY_DELAY = 25;
const PATIENCE = 20_000;

/** An axios instance that is signed in and works in one restaurant. */
export async function signedIn(server, restaurant, login = restaurant.logins.staff) {
	return apiClient(server, { token: await tokenFor(server, login), tenantId: restaurant.id });
}

export async function dataOf(call) {
	return (await call).data;
}

/** A call's response, whatever its status. */
export function responseTo(call) {
	return call.catch((error) => error.response ?? Promise.reject(error));
}

/** "ok", or the status and code of the refusal, such as "409 stale_version". */
export async function outcomeOf(call) {
	const { status, data } = await responseTo(call);
	return status < 300 ? "ok" : `${status} ${data.error.code}`;
}

/** The outcomes of calls that race each other, refusals first. */
export async function outcomesOf(calls) {
	return (await Promise.all(calls.map(outcomeOf))).sort();
}

export function times(count, action) {
	return Array.from({ length: count }, (_, index) => action(index));
}

/** For a set-up of many calls: sent at once, on a slow machine the last would be turned away. */
export async function inTurn(count, action) {
	const results = [];
	while (results.length < count) results.push(await action(results.length));
	return results;
}

/** Moves an order through statuses, and returns it as it then is. */
export async function walk(client, placed, ...statuses) {
	let order = placed;
	for (const status of statuses) {
		const move = { status, version: order.version, rejectReason: "Out of stock" };
		order = await dataOf(client.patch(`/orders/${order.id}`, move));
	}
	return order;
}

/** Repeats a check until it passes, for what the server does in its own time. */
export async function eventually(check) {
	const deadline = Date.now() + PATIENCE;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (Date.now() > deadline) throw error;
			await sleep(RETRY_DELAY);
		}
	}
}

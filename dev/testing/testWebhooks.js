import { eventually } from "./apiChecks.js";
import { openReceivers } from "./webhookReceivers.js";

/** `openReceivers`, for a test file. Call it at the top, before `setUpTestServer`. */
export function setUpReceivers() {
	const receivers = {};
	beforeAll(async () => Object.assign(receivers, await openReceivers()));
	afterAll(() => receivers.close());
	return receivers;
}

/** The restaurant's `webhook` in `list-tenants`. */
export async function webhookOf(server, restaurant) {
	const tenants = await server.ask("listTenants");
	return tenants.find(({ id }) => id === restaurant.id).webhook;
}

export function untilWebhook(server, restaurant, state) {
	return eventually(async () => expect(await webhookOf(server, restaurant)).toMatchObject(state));
}

export function untilDelivered(server, restaurant) {
	return untilWebhook(server, restaurant, { undelivered: 0 });
}

export function untilCalled(receiver, count = 1) {
	return eventually(() => expect(receiver.calls.length).toBeGreaterThanOrEqual(count));
}

import { storedIn } from "../../dev/fakeApi/tenantData.js";
import { onlyOnce } from "./onlyOnce.js";

const BODY = { note: null, deliveryFee: undefined, items: [{ name: "Soup", qty: 1 }] };

/** The reply to `body`, sent with the key that `BODY` has used. */
async function replyToRetry(body) {
	const context = { stored: storedIn({ idempotencyKeys: new Map() }), now: 0 };
	const call = { key: "cart-7", path: "/storefront/orders" };
	await onlyOnce({ ...call, body: BODY }, async () => "first reply")(context);
	return onlyOnce({ ...call, body }, async () => "second reply")(context);
}

test("a retry gets its first reply after the schema has gained fields with defaults", async () => {
	const items = [{ name: "Soup", category: null, qty: 1 }];

	expect(await replyToRetry({ adjustments: [], ...BODY, items })).toBe("first reply");
});

test.each([
	["another quantity", { items: [{ name: "Soup", qty: 2 }] }],
	["a note that was null", { note: "No salt" }],
	["a fee that was left out", { deliveryFee: 250 }],
])("a body with %s is no retry", async (_difference, fields) => {
	await expect(replyToRetry({ ...BODY, ...fields })).rejects.toMatchObject({ code: "key_reused" });
});

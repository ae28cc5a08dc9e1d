import { times } from "../../dev/testing/apiChecks.js";
import { createApi } from "../api/createApi.js";
import { createStorefrontLimit } from "./storefront.js";

let api;

beforeEach(() => {
	const storage = { accounts: { restaurantWithKey: async () => ({}) } };
	api = createApi({
		storage,
		limits: { countStorefrontCall: createStorefrontLimit() },
		clock: Date,
	});
});

const admit = (name, key = "a-key") => api.admit(name, { authorization: `Bearer ${key}` });
const repeat = (count, name) => Promise.all(times(count, () => admit(name)));

test.each([
	[12_000, "getStorefrontOrder"],
	[6000, "placeOrder"],
])("a key may make %d calls a minute like %s, and no more", async (limit, name) => {
	await repeat(limit, name);

	await expect(admit(name)).rejects.toMatchObject({
		code: "rate_limited",
		retryAfter: expect.any(Number),
	});
});

test.each(["placeOrder", "cancelStorefrontOrder"])(
	"a key that has used up its reads on following orders can still call %s",
	async (name) => {
		await repeat(12_000, "getStorefrontOrder");

		expect(await admit(name)).toHaveProperty("restaurant");
	},
);

test("one key's calls don't count against another", async () => {
	await repeat(6000, "placeOrder");

	expect(await admit("placeOrder", "another-key")).toHaveProperty("restaurant");
});

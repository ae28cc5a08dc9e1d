import { CALLS } from "@passbell/domain/api/calls.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { createSavedWrites } from "./savedWrites.js";

// Staff know these by their customer, and an order by its number.
const NAMED_AFTER_CUSTOMER = Object.keys(CALLS).filter((call) =>
	["draft", "reservation"].includes(CALLS[call].changes),
);

async function storedWhenSignedOut(write) {
	const storage = createMemoryStorage();
	const options = { device: { storage }, getWrites: () => [write], isSignedIn: () => false };
	await createSavedWrites(options).save();
	return storage.items.get("writes");
}

test.each(NAMED_AFTER_CUSTOMER)(
	"a signed-out tablet stores %s under no customer's name",
	async (call) => {
		expect(await storedWhenSignedOut({ call, name: "Seat Cleo", body: {} })).not.toContain("Cleo");
	},
);

test("a signed-out tablet stores none of the details in a change to an order", async () => {
	const change = { call: "changeOrder", name: "Change #41", body: { address: "12 Mill Lane" } };

	expect(await storedWhenSignedOut(change)).not.toContain("Mill Lane");
});

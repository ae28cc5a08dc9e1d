import { createManualClock } from "../../dev/standIns/manualClock.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { createApiClient, NoReply } from "./client.js";

const TABLE = { id: "t", label: "T1", seats: 4 };

function clientAnswered(data) {
	const httpAdapter = async (config) => ({ config, status: 200, headers: {}, data });
	return createApiClient({
		device: { httpAdapter, clock: createManualClock(NOW) },
		apiUrl: "https://api.example.test",
	});
}

test("a reply may have fields that a later server has added", async () => {
	const reply = { tables: [{ ...TABLE, area: "Terrace" }], floors: 2 };

	expect(await clientAnswered(reply)("getTables")).toMatchObject({ tables: [TABLE] });
});

test("a reply that lacks a declared field counts as no reply", async () => {
	const request = clientAnswered({ tables: [{ id: "t" }] });

	await expect(request("getTables")).rejects.toThrow(NoReply);
});

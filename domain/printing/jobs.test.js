import { NOW } from "../../dev/testing/ruleFixtures.js";
import { newJob, reviewed } from "./jobs.js";

describe("a CANCELLED slip that waits for its printer", () => {
	const slip = { id: "a_1", kind: "cancellation", remotePrinterId: "packing", state: "claimed" };
	const rejected = { id: "a", number: "41", status: "rejected", tickets: [slip] };
	const job = newJob({ id: "job", order: rejected, ticket: slip, printerId: "bar", now: NOW });

	test("is kept while the server has its ticket", () => {
		expect(reviewed(job, rejected, NOW)).toBe(job);
	});

	test("is dropped when a restored backup has the order open, without it", () => {
		expect(reviewed(job, { ...rejected, status: "new", tickets: [] }, NOW)).toBeNull();
	});

	test("is dropped when its id has gone to another station's ticket", () => {
		const ticket = { ...slip, kind: "order", remotePrinterId: "kitchen", state: "due" };

		expect(reviewed(job, { ...rejected, status: "accepted", tickets: [ticket] }, NOW)).toBeNull();
	});
});

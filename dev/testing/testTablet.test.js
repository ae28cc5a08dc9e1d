import { createStore } from "zustand/vanilla";
import { until } from "./testTablet.js";

test("a wait that runs out says what it waited for", async () => {
	const printer = createStore(() => ({ papers: [] }));

	const waiting = until(printer, ({ papers }) => papers.length === 2, 1);

	await expect(waiting).rejects.toThrow("papers.length === 2");
});

import { printingProblem } from "./readiness.js";

const aRule = (station) => ({ remotePrinterId: station });

function problemWith({ stations = ["kitchen"], status = "ready", ...facts }) {
	return printingProblem(
		stations.map(aRule),
		{ main: status },
		{
			printers: [{ id: "main", name: "Main" }],
			mappings: [{ remotePrinterId: "kitchen", printerIds: ["main"], since: 0 }],
			servedElsewhere: new Map(),
			...facts,
		},
	);
}

test("a working printer for every rule is no problem", () => {
	expect(problemWith({})).toBeNull();
});

test("an unplugged printer is named", () => {
	expect(problemWith({ status: "unreachable" })).toBe("Main: Printer offline");
});

test("one rule without a printer is a problem, though another has one", () => {
	expect(problemWith({ stations: ["kitchen", "bar"] })).toBe("No printer is chosen for “bar”");
});

test("a rule that another tablet serves needs no printer here", () => {
	const servedElsewhere = new Map([["bar", 0]]);

	expect(problemWith({ stations: ["kitchen", "bar"], servedElsewhere })).toBeNull();
});

test("deleting the only printer is a problem", () => {
	expect(problemWith({ printers: [] })).toBe("The printer for “kitchen” was deleted");
});

test("a restaurant that doesn't print has no problem", () => {
	expect(problemWith({ stations: [], printers: [], mappings: [] })).toBeNull();
});

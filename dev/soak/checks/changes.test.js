import { checkChanges } from "./changes.js";

const order = {
	id: "a",
	number: "1",
	status: "accepted",
	timeline: [2, 3].map((version) => ({
		change: { version, lines: [{ name: `Extra-${version}` }] },
	})),
	tickets: [2, 3].map((version) => ({
		id: `a_${version}`,
		kind: "change",
		remotePrinterId: "kitchen",
		change: { version },
	})),
};

const usual = { number: "1", station: "kitchen", printer: "kitchen", isCut: true };
const ticket = (text = "") => ({ ...usual, kind: "order", text, marks: [] });
const slip = (version, ...marks) => ({ ...usual, kind: "change", text: `Extra-${version}`, marks });

function problemsWith(papers, failedTicketIds = []) {
	return checkChanges({ orders: [order], papers, tablets: [{ failedTicketIds }] }).problems;
}

test.each([
	["a slip for each change", [ticket(), slip(2), slip(3)]],
	["a ticket that has the first change", [ticket("Extra-2"), slip(3)]],
	["a marked second copy", [ticket(), slip(2), slip(3), slip(2, "REPRINT")]],
	[
		"a reprint whose first copy went to another printer",
		[ticket(), { ...slip(2, "REPRINT"), printer: "bar" }, slip(3), slip(2, "REPRINT")],
	],
])("%s passes", (_title, papers) => {
	expect(problemsWith(papers)).toEqual([]);
});

test("a slip that shows as failed passes", () => {
	expect(problemsWith([ticket()], ["a_2"])).toEqual([]);
});

test("a failed slip does not excuse the one before it", () => {
	expect(problemsWith([ticket()], ["a_3"])).toEqual(["#1 at kitchen: no slip for version 2"]);
});

test.each([
	["no slip for version 3", [ticket(), slip(2)]],
	["a second slip for version 2 has no mark", [ticket(), slip(2), slip(2), slip(3)]],
	["version 2 came after a later one", [ticket(), slip(3), slip(2, "REPRINT")]],
])("it finds: %s", (problem, papers) => {
	expect(problemsWith(papers)).toEqual([`#1 at kitchen: ${problem}`]);
});

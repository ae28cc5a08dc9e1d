import { faultsOnForm, refusalOf } from "../../dev/testing/ruleFixtures.js";
import {
	networkAddress,
	newPrinter,
	PRINTER_FORM_SCHEMAS,
	withoutPrinter,
	withPrinter,
} from "./printers.js";

const KITCHEN = newPrinter({ id: "1", name: "Kitchen", host: "kitchen.test", port: 9100 });
const BAR = newPrinter({ id: "2", name: "Bar", host: "bar.test", port: 9100 });

const faultsInForm = (typed) =>
	faultsOnForm(PRINTER_FORM_SCHEMAS.tcp, { ...KITCHEN, port: "9100", ...typed });

test.each([
	["192.168.1.50", "", "192.168.1.50", 9100],
	["192.168.1.50:9101", "9100", "192.168.1.50", 9101],
	["192.168.001.050", "515", "192.168.1.50", 515],
	[" Kitchen.Local ", "9100", "kitchen.local", 9100],
	["http://192.168.1.50/", "9100", "192.168.1.50", 9100],
	["[fd00::50]:9101", "", "fd00::50", 9101],
])("the host %j with the port %j means %s, port %i", (typedHost, typedPort, host, port) => {
	expect(networkAddress({ host: typedHost, port: typedPort })).toEqual({ host, port });
});

test.each(["", "192.168.1", "192.168.1.256", "192,168,1,50", "the kitchen", "kitchen:70000"])(
	"the host %j is refused",
	(host) => {
		expect(faultsInForm({ host })).toEqual({ host: expect.stringContaining("Enter an address") });
	},
);

test.each(["0", "65536", "91 00", "1e3"])("the port %j is refused", (port) => {
	expect(faultsInForm({ port })).toEqual({ port: expect.stringContaining("1 to 65535") });
});

test("two different ports are refused, and neither is guessed", () => {
	const refusal = refusalOf(() => networkAddress({ host: "kitchen.test:9101", port: "9102" }));

	expect(refusal.fields.port).toContain("port 9101");
});

test("one printer cannot be added twice", () => {
	expect(() => withPrinter([KITCHEN], { ...BAR, host: KITCHEN.host })).toThrow("as Kitchen");
});

test("two printers cannot share a name", () => {
	expect(() => withPrinter([KITCHEN], { ...BAR, name: "kitchen" })).toThrow("has this name");
});

test("a printer at a new address is no longer expected to answer", () => {
	const known = { ...KITCHEN, answersStatus: true };

	const [moved] = withPrinter([known], { ...known, host: "new.test" });

	expect(moved.answersStatus).toBeNull();
});

test("other paper brings back the usual columns", () => {
	const measured = { ...KITCHEN, widthMm: 80, columns: 42 };

	const [narrowed] = withPrinter([measured], { ...measured, widthMm: 58 });

	expect(narrowed.columns).toBeNull();
});

test("a deleted printer is nobody's backup", () => {
	expect(withoutPrinter([{ ...KITCHEN, backupId: BAR.id }, BAR], BAR.id)).toEqual([KITCHEN]);
});

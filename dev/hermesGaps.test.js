import { readFileSync } from "node:fs";
import path from "node:path";
import { Linter } from "eslint";
import { PROJECT_FOLDER } from "./folders.js";
import { HERMES_RULES, HERMES_VERSION } from "./hermesGaps.js";

const faultsIn = (code) => new Linter().verify(code, { rules: HERMES_RULES });

test("the list was made for the Hermes that React Native ships", () => {
	const file = path.join(PROJECT_FOLDER, "node_modules/react-native/sdks/.hermesv1version");

	expect(readFileSync(file, "utf8").trim()).toBe(HERMES_VERSION);
});

test.each([
	"orders.toSorted()",
	"Object.groupBy(orders, statusOf)",
	"new Intl.PluralRules()",
	"crypto.randomUUID()",
	"byId.values().filter(isOpen)",
	"text.matchAll(/a/g).toArray()",
	"/a/v",
])("%s is refused", (code) => {
	expect(faultsIn(code)).toMatchObject([{ message: expect.stringContaining("Hermes") }]);
});

test.each([
	"orders.toReversed()",
	"Object.values(byId).filter(isOpen)",
	"[...byId.values()].filter(isOpen)",
	"structuredClone(order)",
])("%s is allowed", (code) => {
	expect(faultsIn(code)).toEqual([]);
});

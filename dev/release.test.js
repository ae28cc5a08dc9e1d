import { readFileSync } from "node:fs";
import { openApiDocument } from "../server/service/openApi.js";

const read = (file) => readFileSync(new URL(`../${file}`, import.meta.url), "utf8");
const { version, workspaces } = JSON.parse(read("package.json"));

test.each(workspaces)("the %s package has the release's version", (folder) => {
	expect(JSON.parse(read(`${folder}/package.json`)).version).toBe(version);
});

test("the tablet app has the release's version", () => {
	expect(JSON.parse(read("app.json")).expo.version).toBe(version);
});

test("the OpenAPI document has the release's version", () => {
	expect(openApiDocument().info.version).toBe(version);
});

test("the changelog has a section for the release", () => {
	expect(read("CHANGELOG.md")).toContain(`\n## ${version}\n`);
});

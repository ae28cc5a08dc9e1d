import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { HERMES_RULES } from "./dev/hermesGaps.js";

const TESTS = ["**/*.test.{js,jsx}"];

/** A layer may import only from the layers after it. */
const LAYERS = ["app", "components", "hooks", "stores", "services", "domain"];

const importZones = [
	...LAYERS.map((layer, position) => ({
		target: layer,
		from: [...LAYERS.slice(0, position), "device", "server", "dev"],
	})),
	{ target: "server", from: [...LAYERS.slice(0, -1), "constants", "device", "dev"] },
	{ target: "device", from: ["app", "components", "hooks", "stores", "server", "dev"] },
	{ target: ["index.js", "constants", "plugins"], from: ["server", "dev"] },
];

export default defineConfig([
	globalIgnores(["android", "ios", "**/dist", "**/.expo", "dev/.cache"]),
	expo,
	{
		rules: {
			"no-empty": "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"prefer-const": "error",
			// Node runs the services, stores and server without a bundler, and it needs extensions.
			"import/extensions": ["error", "ignorePackages"],
			// npm puts every workspace's packages in one folder, which hides one that isn't declared.
			"import/no-extraneous-dependencies": [
				"error",
				{ devDependencies: [...TESTS, "*.config.js"] },
			],
			"import/no-named-as-default-member": "off",
			"import/no-restricted-paths": ["error", { zones: importZones }],
		},
	},
	{
		files: ["{domain,services,stores,server}/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{
					patterns: [
						{ regex: "^(react|expo|@expo|@react)", message: "This code runs without UI." },
					],
				},
			],
		},
	},
	{
		files: ["index.js", `{${[...LAYERS, "constants", "device"]}}/**`],
		ignores: TESTS,
		rules: HERMES_RULES,
	},
	{
		files: ["{server,dev,plugins}/**", "*.config.{js,cjs}", ...TESTS],
		languageOptions: { globals: globals.node },
	},
	{
		// dev/ runs the app, so it shares the app's packages.
		files: ["dev/**"],
		rules: { "import/no-extraneous-dependencies": ["error", { packageDir: [".", "dev"] }] },
	},
	{
		files: [...TESTS, "dev/testing/**"],
		languageOptions: { globals: globals.jest },
		rules: { "import/no-restricted-paths": "off" },
	},
]);

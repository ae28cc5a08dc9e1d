import { availableParallelism } from "node:os";

// A test's file name picks where it runs:
//   *.test.js          Node
//   *.test.jsx         jest-expo's Android preset and, in app/ and device/, its iOS preset too
//   *.browser.test.js  Node, driving Chromium

/** Packages that Jest cannot load as they are published. */
const UNTRANSPILED = [
	"(jest-)?react-native",
	"@react-native",
	"@react-navigation",
	"@point-of-sale",
	"@expo",
	"expo",
	"any-ascii",
	"cookie",
	"node-pg-migrate",
	"react-error-boundary",
];

const common = {
	transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join("|")}))`],
	modulePathIgnorePatterns: ["<rootDir>/dev/.cache"],
};

const node = {
	...common,
	displayName: "node",
	testMatch: ["**/*.test.js"],
	transform: {
		"\\.m?js$": [
			"babel-jest",
			{
				configFile: false,
				plugins: ["@babel/plugin-transform-modules-commonjs", "babel-plugin-transform-import-meta"],
			},
		],
	},
};

const tablet = (platform, folders) => ({
	...common,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: [`<rootDir>/${folders}/**/*.test.jsx`],
	// Metro takes this from source, as its worklets need; Jest would take the compiled copy.
	moduleNameMapper: {
		"^react-native-gesture-handler/ReanimatedSwipeable$":
			"react-native-gesture-handler/src/components/ReanimatedSwipeable",
	},
	// React uses these all the time, and looking up a global is slow in Jest's sandbox.
	sandboxInjectedGlobals: ["Object", "Array", "Math", "Symbol", "Error", "Map", "Set"],
	setupFilesAfterEnv: ["<rootDir>/dev/testing/screenSetup.js"],
});

export default {
	// Jest would leave one core free, but much of a test's time is spent waiting. A worker with two
	// servers can take over 20 of PostgreSQL's 100 connections.
	maxWorkers: Math.min(availableParallelism(), 4),
	testTimeout: 30_000,
	// Only device/ asks which platform it is on, and app/ has the acceptance checks.
	projects: [node, tablet("android", "*"), tablet("ios", "{app,device}")],
};

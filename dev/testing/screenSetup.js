import { configure } from "@testing-library/react-native";
import { View } from "react-native";
import "react-native-gesture-handler/jestSetup.js";
import { resizeScreen } from "./screenSize.js";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock.js"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock.tsx").default,
);

// Jest lays nothing out, so every view fills the screen.
View.prototype.getBoundingClientRect = () => ({ top: 0, left: 0, bottom: 800, right: 1280 });

configure({ asyncUtilTimeout: 10_000 });

// React notes a stack for each element, and Jest makes every stack 100 frames deep.
Error.stackTraceLimit = 10;

beforeEach(() => {
	// The order watch updates the screen from outside React, so no act() can wrap it.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	resizeScreen({ width: 1280, height: 800 });
});

// Import this first to run device/ itself: it replaces only the libraries that need a tablet.
import { AppRegistry, AppState } from "react-native";
import { createAppState } from "../../standIns/alerts/appState.js";
import { system as serviceSystem } from "./backgroundActions.js";
import { system as audioSystem } from "./expoAudio.js";
import { system as notificationSystem } from "./expoNotifications.js";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock.js"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => require("./expoAudio.js"));
jest.mock("expo-constants", () => ({ expoConfig: require("../../../app.json").expo }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-notifications", () => require("./expoNotifications.js"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-ble-plx", () => ({}));
jest.mock("react-native-tcp-socket", () => ({}));

jest.mock("expo-secure-store", () => {
	const secrets = require("../../standIns/memoryStorage.js").createMemoryStorage();
	return {
		getItemAsync: secrets.getItem,
		setItemAsync: secrets.setItem,
		deleteItemAsync: secrets.removeItem,
	};
});

jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1 },
	registerTaskAsync: jest.fn(),
	unregisterTaskAsync: jest.fn(),
}));

jest.mock("react-native-background-actions", () => {
	require("react-native").NativeModules.RNBackgroundActions =
		require("./backgroundActions.js").nativeModule;
	return jest.requireActual("react-native-background-actions");
});

export { audioSystem, notificationSystem, serviceSystem };
export const appState = createAppState();

jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
AppState.addEventListener = appState.addEventListener;
Object.defineProperty(AppState, "currentState", { get: () => appState.currentState });

beforeEach(() => {
	audioSystem.reset();
	notificationSystem.reset();
	serviceSystem.reset();
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { deviceType, DeviceType } from "expo-device";
import { selectionAsync } from "expo-haptics";
import { BackHandler } from "react-native";
import { io } from "socket.io-client";
import { alertParts } from "./alerts/index.js";
import { clock } from "./clock.js";
import DatePicker from "./DatePicker.jsx";
import { setNavigationBarHidden } from "./navigationBar.js";
import { printingParts } from "./printing/index.js";
import { secrets } from "./secrets.js";

/**
 * Everything that the app needs from the tablet itself. The preview and the tests hand in their own.
 *
 * @typedef {object} Device
 * @property {string} appVersion
 * @property {boolean} isTablet by the system's word, whatever the window's size
 * @property {{now: Function, after: Function, every: Function}} clock the tablet's own, so perhaps wrong
 * @property {{warn: Function, error: Function}} log
 * @property {() => string} newId a random UUID
 * @property {object} storage `getItem`, `setItem`, `removeItem` and `getAllKeys`, as in AsyncStorage
 * @property {object} secrets the first three of those, in the keychain
 * @property {string | Function} httpAdapter for axios
 * @property {Function} openSocket as socket.io's `io`
 * @property {() => Promise<void>} hapticTick
 * @property {object} backButton as React Native's BackHandler
 * @property {(isHidden: boolean) => void} setNavigationBarHidden Android's
 * @property {Function} DatePicker a component
 * @property {object} appState as React Native's AppState
 * @property {object} backgroundWork keeps the app watching with no screen
 * @property {object} battery whether the system may put the app to sleep
 * @property {object} doNotDisturb whether the system silences the alarm
 * @property {object} biometrics
 * @property {(isOn: boolean) => Promise<void>} keepScreenAwake
 * @property {object} notifications
 * @property {object} speaker
 * @property {{tcp: object, bluetooth: object}} printerTransports
 * @property {Function} scanForPrinters by Bluetooth
 * @property {Function} drawText as dots, for what a printer has no characters for
 * @property {boolean} needsLocalNetworkPermission to reach a network printer
 * @property {() => Promise<void>} openAppSettings
 */

/** @type {Device} */
export const device = {
	appVersion: Constants.expoConfig.version,
	isTablet: deviceType === DeviceType.TABLET,
	clock,
	log: console,
	newId: randomUUID,
	storage: AsyncStorage,
	secrets,
	httpAdapter: "xhr",
	openSocket: io,
	hapticTick: selectionAsync,
	backButton: BackHandler,
	setNavigationBarHidden,
	DatePicker,
	...alertParts,
	...printingParts,
};

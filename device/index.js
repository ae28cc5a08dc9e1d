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
import { printingParts } from "./printing/index.js";
import { secrets } from "./secrets.js";

/** Everything that the app needs from the tablet itself. */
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
	DatePicker,
	...alertParts,
	...printingParts,
};

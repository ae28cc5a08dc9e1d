import { AppState } from "react-native";
import { backgroundWork } from "./backgroundWork.js";
import { biometrics } from "./biometrics.js";
import { keepScreenAwake } from "./keepScreenAwake.js";
import { notifications } from "./notifications.js";
import { speaker } from "./speaker.js";
import { battery, doNotDisturb } from "./systemSettings.js";

export const alertParts = {
	appState: AppState,
	backgroundWork,
	battery,
	biometrics,
	doNotDisturb,
	keepScreenAwake,
	notifications,
	speaker,
};

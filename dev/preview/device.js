import { clock } from "../../device/clock.js";
import { version } from "../../package.json";
import { createAlertStandIns } from "../standIns/alerts.js";
import DatePicker from "../standIns/DatePicker.jsx";
import { createPrintingStandIns } from "../standIns/printing.js";
import { createBrowserStorage } from "./browserStorage.js";
import { createEscapeKey } from "./escapeKey.js";
import { networkThrough } from "./relayNetwork.js";

// The relay also serves the preview.
const relayUrl = window.location.origin;

/** A browser's stand-in for each part of device/index.js. */
export const device = {
	appVersion: version,
	isTablet: true,
	clock,
	log: console,
	newId: () => crypto.randomUUID(),
	storage: createBrowserStorage("storage"),
	secrets: createBrowserStorage("secrets"),
	...networkThrough(relayUrl),
	async hapticTick() {},
	backButton: createEscapeKey(),
	setNavigationBarHidden() {},
	DatePicker,
	...createAlertStandIns(),
	...createPrintingStandIns({ relayUrl }),
};

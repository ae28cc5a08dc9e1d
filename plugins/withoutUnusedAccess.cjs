const {
	withAndroidManifest,
	withEntitlementsPlist,
	withInfoPlist,
	withPlugins,
} = require("expo/config-plugins");

const OLD_BLUETOOTH_PERMISSIONS = [
	"android.permission.ACCESS_COARSE_LOCATION",
	"android.permission.ACCESS_FINE_LOCATION",
	"android.permission.BLUETOOTH",
	"android.permission.BLUETOOTH_ADMIN",
];
const ANDROID_11 = "30";

/** expo-notifications asks for push, and all of Passbell's notifications are local. */
function withoutPush(config) {
	return withEntitlementsPlist(config, (mod) => {
		delete mod.modResults["aps-environment"];
		return mod;
	});
}

/** expo-task-manager asks for "fetch", and the backstop runs as "processing". */
function withoutBackgroundFetch(config) {
	return withInfoPlist(config, (mod) => {
		const modes = mod.modResults.UIBackgroundModes;
		mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
		return mod;
	});
}

/** The Bluetooth library asks for location on every Android, and only 11 and older need it to scan. */
function withoutLocationOnNewAndroid(config) {
	return withAndroidManifest(config, (mod) => {
		const { manifest } = mod.modResults;
		const others = manifest["uses-permission"].filter(
			({ $ }) => !OLD_BLUETOOTH_PERMISSIONS.includes($["android:name"]),
		);
		const limited = OLD_BLUETOOTH_PERMISSIONS.map((name) => ({
			$: { "android:name": name, "android:maxSdkVersion": ANDROID_11, "tools:node": "replace" },
		}));
		manifest["uses-permission"] = [...others, ...limited];
		return mod;
	});
}

/** List this plugin first in app.json: the first one listed makes the last change. */
module.exports = function withoutUnusedAccess(config) {
	return withPlugins(config, [withoutPush, withoutBackgroundFetch, withoutLocationOnNewAndroid]);
};

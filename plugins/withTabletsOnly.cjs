const { withAndroidManifest } = require("expo/config-plugins");

/** Keeps app stores from offering Passbell to Android phones. A 7-inch tablet counts as large. */
module.exports = function withTabletsOnly(config) {
	return withAndroidManifest(config, (mod) => {
		mod.modResults.manifest["supports-screens"] = [
			{
				$: {
					"android:smallScreens": "false",
					"android:normalScreens": "false",
					"android:largeScreens": "true",
					"android:xlargeScreens": "true",
				},
			},
		];
		return mod;
	});
};

const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

const SERVICE = {
	$: {
		"android:name": NAME,
		"android:exported": "false",
		"android:foregroundServiceType": "specialUse",
		"android:stopWithTask": "false",
	},
	property: [
		{
			$: {
				"android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
				"android:value":
					"Rings and prints a restaurant's incoming orders while staff are signed in",
			},
		},
	],
};

/** Declares the service of react-native-background-actions, which has no plugin of its own. */
module.exports = function withOrderWatchService(config) {
	return withAndroidManifest(config, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== NAME);
		application.service = [...others, SERVICE];
		return mod;
	});
};

const { withMainActivity } = require("expo/config-plugins");

const STATEMENT = "if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)";

/** Android pictures the app for its list of recent apps before the lock screen can cover it. */
module.exports = function withoutRecentsSnapshot(config) {
	return withMainActivity(config, (mod) => {
		const { contents } = mod.modResults;
		if (contents.includes(STATEMENT)) return mod;
		mod.modResults.contents = contents.replace(/super\.onCreate\(.*\)/, `$&\n    ${STATEMENT}`);
		return mod;
	});
};

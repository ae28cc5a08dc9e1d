const { withMainActivity } = require("expo/config-plugins");
const { addToOnCreate } = require("./onCreate.cjs");

const STATEMENT = "if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)";

/** Android pictures the app for its list of recent apps before the lock screen can cover it. */
module.exports = function withoutRecentsSnapshot(config) {
	return withMainActivity(config, (mod) => addToOnCreate(mod, STATEMENT));
};

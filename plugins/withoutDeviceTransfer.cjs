const { withApplicationXml } = require("./applicationXml.cjs");

const EXCLUDE_ALL = {
	exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({
		$: { domain, path: "." },
	})),
};

/**
 * From Android 12, `allowBackup: false` no longer stops a copy from one tablet to another. The copy
 * would hold customers' details and this tablet's id, and two tablets with one id print twice.
 */
module.exports = function withoutDeviceTransfer(config) {
	return withApplicationXml(config, {
		attribute: "android:dataExtractionRules",
		name: "data_extraction_rules",
		bySourceSet: {
			main: {
				"data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
			},
		},
	});
};

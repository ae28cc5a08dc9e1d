const path = require("node:path");
const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	XML,
} = require("expo/config-plugins");

/**
 * Writes an Android XML resource, and points an attribute of `<application>` at it.
 * @param resource.bySourceSet the document for `main`, and any that replaces it in a `debug` build
 */
exports.withApplicationXml = function withApplicationXml(config, { attribute, name, bySourceSet }) {
	const withFiles = withDangerousMod(config, [
		"android",
		async (mod) => {
			const sources = path.join(mod.modRequest.platformProjectRoot, "app/src");
			for (const [sourceSet, xml] of Object.entries(bySourceSet)) {
				await XML.writeXMLAsync({
					path: path.join(sources, sourceSet, `res/xml/${name}.xml`),
					xml,
				});
			}
			return mod;
		},
	]);

	return withAndroidManifest(withFiles, (mod) => {
		AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
		return mod;
	});
};

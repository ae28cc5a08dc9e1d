const fs = require("node:fs/promises");
const path = require("node:path");
const { default: plist } = require("@expo/plist");
const {
	withFinalizedMod,
	withInfoPlist,
	withPlugins,
	withXcodeProject,
} = require("expo/config-plugins");

const DEBUG_PLIST = "Info-Debug.plist";

function withStrictPlist(config) {
	return withInfoPlist(config, (mod) => {
		mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
		return mod;
	});
}

// A finalized mod runs last, so the copy has every other plugin's entries.
function withDebugPlist(config) {
	return withFinalizedMod(config, [
		"ios",
		async (mod) => {
			const folder = path.join(mod.modRequest.platformProjectRoot, mod.modRequest.projectName);
			const info = plist.parse(await fs.readFile(path.join(folder, "Info.plist"), "utf8"));
			info.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
			await fs.writeFile(path.join(folder, DEBUG_PLIST), plist.build(info));
			return mod;
		},
	]);
}

function withDebugPlistInUse(config) {
	return withXcodeProject(config, (mod) => {
		const { projectName } = mod.modRequest;
		const file = `"${projectName}/${DEBUG_PLIST}"`;
		mod.modResults.updateBuildProperty("INFOPLIST_FILE", file, "Debug", projectName);
		return mod;
	});
}

/** Expo allows HTTP on the local network in every build, for Metro. Only a debug build needs it. */
module.exports = function withIosHttpsOnly(config) {
	return withPlugins(config, [withStrictPlist, withDebugPlist, withDebugPlistInUse]);
};

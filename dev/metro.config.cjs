const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's own code lies one folder up.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;

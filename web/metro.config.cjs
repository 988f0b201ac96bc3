/** Expo's bundler settings, widened to see the whole repository from web/. */
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.dirname(__dirname)];

module.exports = config;

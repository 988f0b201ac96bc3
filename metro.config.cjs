/** Expo's bundler settings. Every production build passes through here. */
const { getDefaultConfig } = require("expo/metro-config");
const { readApiUrl } = require("./src/config/api.js");
const { readPrivacyUrl } = require("./src/config/privacy.js");

// A missing or insecure address stops the build, rather than the app on someone's phone.
readApiUrl();
readPrivacyUrl();

module.exports = getDefaultConfig(__dirname);

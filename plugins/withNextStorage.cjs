/**
 * Gives AsyncStorage its Room backend on Android, which starts from a copy of the default one's
 * database. The default one deletes that database, outbox and all, if it fails to open once.
 */
const { withGradleProperties } = require("expo/config-plugins");

const PROPERTIES = {
	AsyncStorage_useNextStorage: "true",
	// AsyncStorage's own choices are for Kotlin 1.9. This KSP is the one for React Native's Kotlin,
	// and it can't compile a Room older than 2.7.
	AsyncStorage_next_kspVersion: "2.1.20-2.0.1",
	AsyncStorage_next_roomVersion: "2.7.2",
};

module.exports = function withNextStorage(config) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults = [
			...gradle.modResults.filter(({ key }) => !(key in PROPERTIES)),
			...Object.entries(PROPERTIES).map(([key, value]) => ({ type: "property", key, value })),
		];
		return gradle;
	});
};

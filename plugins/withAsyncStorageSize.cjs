/** Raises AsyncStorage's 6 MB cap on Android, which a long spell of offline sales could fill. */
const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

module.exports = function withAsyncStorageSize(config, { megabytes }) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults = [
			...gradle.modResults.filter((entry) => entry.key !== KEY),
			{ type: "property", key: KEY, value: String(megabytes) },
		];
		return gradle;
	});
};

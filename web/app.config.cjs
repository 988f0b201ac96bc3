/** The app's own config, for a browser. */
const path = require("node:path");
const config = require("../app.config.cjs");

module.exports = {
	...config,
	platforms: ["web"],
	web: { favicon: path.join(__dirname, "../assets/images/favicon.png") },
};

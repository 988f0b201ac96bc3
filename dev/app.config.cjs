/** The app's own config, with the browser added as a place to run it. */
const path = require("node:path");
const config = require("../app.config.cjs");

module.exports = {
	...config,
	platforms: [...config.platforms, "web"],
	web: { favicon: path.join(__dirname, "../assets/images/favicon.png") },
};

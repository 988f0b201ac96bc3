/** Serves the browser app's build: its files, and its page at every screen's address. */
import { existsSync } from "node:fs";
import { join, relative } from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";
import { contentSecurityPolicy } from "helmet";

const SELF = "'self'";
const NONE = "'none'";
// What the user has picked or photographed.
const LOCAL_FILES = ["blob:", "data:"];

/** Sets the content security policy. The options are sources to allow besides. */
export const webAppPolicy = ({ connections = [], scripts = [] } = {}) =>
	contentSecurityPolicy({
		useDefaults: false,
		directives: {
			defaultSrc: [NONE],
			scriptSrc: [SELF, ...scripts],
			// React Native's styles, its fonts and a printed page are <style> elements made at run time.
			styleSrc: [SELF, "'unsafe-inline'"],
			connectSrc: [SELF, ...LOCAL_FILES, ...connections],
			imgSrc: [SELF, ...LOCAL_FILES],
			fontSrc: [SELF],
			mediaSrc: [SELF],
			manifestSrc: [SELF],
			baseUri: [NONE],
			formAction: [NONE],
			frameAncestors: [NONE],
		},
	});

const SCREENS = "/app{/*screen}";
const FILES = /^\/((_expo|assets|icons)\/|[^/]+\.(html|js|ico|webmanifest)$)/;
// A file in these folders has a hash of its contents in its name.
const NEVER_CHANGES = /^(_expo|assets)\b/;

/** Whether `folder` holds a finished build that can be served at that address. */
export function canServeWebApp(folder, { publicUrl, logger }) {
	if (!folder || !existsSync(join(folder, "sw.js"))) return false;
	if (!publicUrl || new URL(publicUrl).pathname === "/") return true;
	logger.warn("the browser app is not served, as it needs a PUBLIC_URL with no folder in it");
	return false;
}

export function serveWebApp(folder) {
	const policy = webAppPolicy();
	const setHeaders = (response, file) =>
		response.set(
			"Cache-Control",
			NEVER_CHANGES.test(relative(folder, file))
				? "public, max-age=31536000, immutable"
				: "no-cache",
		);
	const files = serveCompressed(folder, {
		enableBrotli: true,
		orderPreference: ["br"],
		index: false,
		serveStatic: { redirect: false, setHeaders },
	});
	return Router()
		.get("/", ({ url }, response) => response.redirect(`/app${url}`))
		.get(SCREENS, policy, (request, response) =>
			response.set("Cache-Control", "no-cache").sendFile("index.html", { root: folder }),
		)
		.get(FILES, policy, files);
}

/** What every page that the server writes shares: its head, its look and its security policy. */
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { BRAND, PALETTES } from "@awning/core/base/palettes.js";
import { html, unescaped } from "./html.js";

export const BRAND_FONT_PATH = "pages/fraunces.woff2";

/** A style or a script to put in a page. Inline, it costs a weak signal no second round trip. */
export const readInline = (url) => readFileSync(url, "utf8").replace(/^\s+|\r/gm, "");

const variables = (colours) =>
	Object.entries(colours)
		.map(([name, colour]) => `--${name}:${colour};`)
		.join("");

const SHARED_STYLE = [
	`:root{color-scheme:dark;${variables({ ...BRAND, ...PALETTES.dark })}}`,
	`@media (prefers-color-scheme:light){:root{color-scheme:light;${variables(PALETTES.light)}}}`,
	readInline(new URL("page.css", import.meta.url)),
].join("\n");

/** Addresses are relative, as a proxy may serve all of this from a folder. */
function brandFont({ path }) {
	const root = "../".repeat(path.split("/").length - 2);
	return `@font-face{font-family:Fraunces;font-weight:700;font-display:swap;src:url(${root}${BRAND_FONT_PATH})}`;
}

const hashSource = (code) => `'sha256-${createHash("sha256").update(code).digest("base64")}'`;

const policyFor = (style, script) =>
	[
		"default-src 'none'",
		`style-src ${hashSource(style)}`,
		`script-src ${script ? hashSource(script) : "'none'"}`,
		"img-src 'self' data:",
		"font-src 'self'",
		"connect-src 'self'",
		"base-uri 'none'",
		"form-action 'none'",
		"frame-ancestors 'none'",
	].join("; ");

/** `body` comes from the `html` tag, and any `style` or `script` from `readInline`. */
export function sendPage(response, { title, body, language = "en", style = "", script = "" }) {
	const wholeStyle = brandFont(response.req) + SHARED_STYLE + style;
	const page = html`<!doctype html>
		<html lang="${language}">
			<head>
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<meta name="robots" content="noindex" />
				<link rel="icon" href="data:," />
				<title>${title}</title>
				${unescaped(`<style>${wholeStyle}</style>`)}
			</head>
			<body>
				${body}${script && unescaped(`<script type="module">${script}</script>`)}
			</body>
		</html>`;
	response
		.set("Content-Security-Policy", policyFor(wholeStyle, script))
		.set("Content-Language", language)
		.vary("Accept-Language")
		.type("html")
		.send(String(page));
}

/** The one file that the server's own pages load. */
import { readFileSync } from "node:fs";
import { Router } from "express";
import { BRAND_FONT_PATH } from "../pages/shell.js";

const font = readFileSync(
	new URL(import.meta.resolve("@fontsource/fraunces/files/fraunces-latin-700-normal.woff2")),
);

export default () =>
	Router().get(`/${BRAND_FONT_PATH}`, (request, response) => {
		response.set("Cache-Control", "public, max-age=31536000").type("woff2").send(font);
	});

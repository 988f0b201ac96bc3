/** The customer's page, which anyone with its link may read, and the owner's say over it. */
import { Router } from "express";
import { id, parse } from "@awning/core/base/fields.js";
import { pageSwitchSchema, replacePageKey, switchPage } from "@awning/core/team/customerPage.js";
import { notFound } from "../middlewares/errors.js";
import { jsonBody } from "../middlewares/jsonBody.js";
import { limitOpenPages, limitRate } from "../middlewares/strangers.js";
import { busyPage, customerPage, gonePage, updateOf } from "../pages/customer/page.js";
import { readerFor } from "../pages/reader.js";
import { sendPage } from "../pages/shell.js";
import { HEARTBEAT } from "../services/customerPage/livePages.js";
import { streamPage } from "../services/customerPage/stream.js";
import { newPageKey } from "../services/secrets.js";
import { applyRule } from "../services/sync/changeBusiness.js";

/** A person reads this failure, so it is a page and not JSON. */
function sendBusyPage(error, request, response, _next) {
	const isRateLimit = error.code === "tooOften";
	if (!isRateLimit) response.err = error;
	sendPage(response.status(isRateLimit ? 429 : 503), busyPage(readerFor(request)));
}

export default (context, guards) => {
	const { livePages } = context;
	const pageRate = limitRate();
	const photoRate = limitRate();
	const pageAt = ({ key }) => (id.safeParse(key).success ? livePages.find(key) : undefined);

	async function showPage(request, response) {
		const { params, query } = request;
		const view = await (await pageAt(params))?.view();
		const reader = readerFor(request);
		if (!view) return sendPage(response.status(404), gonePage(reader));
		const options = { key: params.key, isWide: "wide" in query, heartbeat: HEARTBEAT };
		return sendPage(response, customerPage(view, reader, options));
	}

	// Strict, as a last slash would misdirect the page's relative addresses.
	return Router({ strict: true })
		.get("/s/:key", pageRate, showPage, sendBusyPage)
		.get("/s/:key/live", pageRate, limitOpenPages(), async (request, response) => {
			const reader = readerFor(request);
			await streamPage(response, await pageAt(request.params), (view) => updateOf(view, reader));
		})
		.get("/s/:key/photos/:id", photoRate, async ({ params }, response) => {
			const page = await pageAt(params);
			const isOnMenu = (await page?.view())?.photos.has(params.id);
			const jpeg = isOnMenu && (await livePages.readPhoto(page, params.id));
			if (!jpeg) notFound();
			response.set("Cache-Control", "private, max-age=604800").type("jpeg").send(jpeg);
		})
		.put(
			"/customer-pages/:id",
			guards.owner,
			jsonBody(),
			async ({ session, params, body }, response) => {
				const locationId = parse(id, params.id);
				const wanted = parse(pageSwitchSchema, body);
				await applyRule(context, session, (draft) =>
					switchPage(draft, locationId, wanted, newPageKey()),
				);
				response.json({});
			},
		)
		.post("/customer-pages/:id", guards.owner, async ({ session, params }, response) => {
			const locationId = parse(id, params.id);
			await applyRule(context, session, (draft) => replacePageKey(draft, locationId, newPageKey()));
			response.json({});
		});
};

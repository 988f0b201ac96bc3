/** History that is loading or has failed, and the screens that need a connection, without one. */
import { choose } from "../support/insights.js";
import { button, expectSynced, goTo, text } from "../support/screens.js";
import { holdCalls, slug } from "../support/tours.js";

const HISTORY = "**/history/**";
const SERVER_FAULT = {
	status: 500,
	json: { error: { code: "server", message: "Something went wrong. Try again." } },
};

export default async function tour(page, visit) {
	await expectSynced(page);
	const failHistory = await holdCalls(page, HISTORY);
	await goTo(page, "More", "Orders");
	await page.getByRole("searchbox", { name: "Search orders" }).fill("ramen");
	await page.getByLabel("Loading older records").waitFor();
	await visit("history-loading");
	failHistory();
	await text(page, "Older records need a connection.").waitFor();
	await visit("history-unreachable");
	await page.route(HISTORY, (route) => route.fulfill(SERVER_FAULT));
	await button(page, "Try again").click();
	await page.getByRole("alert").waitFor();
	await visit("history-failed");
	await page.unroute(HISTORY);

	await page.context().setOffline(true);
	await goTo(page, "Home");
	await visit("home");
	await goTo(page, "Stock", "Reports", /^Stock in and out/);
	await choose(page, "31 days");
	await visit("report");
	await choose(page, "Dates");
	await visit("dates");
	const paths = [["Staff"], ["Locations"], ["Plan"], ["Settings", "Scan a menu"]];
	for (const path of paths) {
		await goTo(page, "More", ...path);
		await visit(slug(path.at(-1)));
	}
}

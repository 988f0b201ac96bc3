/** The Dashboard and every part of Insights, full on the demo stall and empty on a new business. */
import { signUp } from "../../dev/harness/actors.js";
import { choose, section, showTab } from "../support/insights.js";
import { button, goTo, sheet } from "../support/screens.js";
import { scrollTo, slug } from "../support/tours.js";

const SECTIONS = {
	Overview: ["Sales by staff", "Low stock now"],
	Sales: ["Sales by variant", "Sales by hour"],
	Profit: ["Profit by product"],
	Compare: ["Locations side by side", "Best markets", "Event against event"],
	Advice: ["Transfers between locations"],
};

export default async function tour(page, visit, { server, openPhone }) {
	await goTo(page, "Home");
	await visit("home");
	await scrollTo(button(page, "See insights"));
	await visit("home-end");
	await button(page, "See insights").click();
	await choose(page, "31 days");
	for (const [tab, titles] of Object.entries(SECTIONS)) {
		await showTab(page, tab);
		await visit(slug(tab));
		for (const title of titles) {
			await scrollTo(section(page, title));
			await visit(slug(title));
		}
	}
	await showTab(page, "Sales");
	await button(section(page, "Sales by product"), /^See all/).click();
	await sheet(page, "Sales by product").waitFor();
	await visit("all-products");

	const fresh = await openPhone(await signUp(server));
	await goTo(fresh, "Home");
	await visit("first-steps", fresh);
	await goTo(fresh, "More", "Insights");
	await visit("empty", fresh);
	await showTab(fresh, "Sales");
	await visit("locked", fresh);
}

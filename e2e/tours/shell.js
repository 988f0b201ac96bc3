/** The header's sheets and screens, and More. */
import { badge, goTo } from "../support/screens.js";

export default async function tour(page, visit) {
	await goTo(page, "More");
	await visit("more");
	await badge(page).click();
	await visit("sync");
}

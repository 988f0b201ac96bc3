/** Dialogs, the sheets that pick from a list, and a form that shows its errors. */
import { button, closeSheet, field, goTo, sheet } from "../support/screens.js";
import { openItem } from "../support/stock.js";
import { visitSheet } from "../support/tours.js";

export default async function tour(page, visit) {
	await goTo(page, "More", "Insights");
	await visitSheet(visit, "location", button(page, /^Location: /));
	await openItem(page, "Takeaway box", "packaging");
	await visitSheet(visit, "used-in", button(page, /^See all \d/));

	await goTo(page, "Stock", "Purchases", "Record purchase", /^Add an item: /);
	await visit("items");
	await sheet(page, "Add an item").getByLabel("Search", { exact: true }).fill("Saffron");
	await visit("missing-item");
	await closeSheet(page, "Add an item");
	await closeSheet(page, "New purchase");

	await goTo(page, "More", "Menu", "Add product");
	await visitSheet(visit, "category", button(page, /^Category: /));
	await field(page, "Price").fill("free");
	await button(page, "Save").click();
	await visit("form-errors");
	await button(page, "Back").click();
	await visit("discard");
	await button(page, "Discard").click();

	await goTo(page, "More", "Locations", "Old Town", "Deactivate");
	await visit("deactivate");
	await button(page, "Cancel").click();
	await goTo(page, "More", "Settings", "Sign out other phones");
	await visit("sign-out-others");
}

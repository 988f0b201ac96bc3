/** Items, their sheets, the movement log, counts and the stock reports. */
import { DAY } from "@awning/core/base/days.js";
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { button, closeSheet, cutOffServer, field, goTo, row } from "../support/screens.js";
import { openItem, storeZeroCosts } from "../support/stock.js";
import { restart } from "../support/storage.js";
import { slug, visitSheet } from "../support/tours.js";

async function visitEdit(page, visit, title) {
	await button(page.getByRole("dialog"), "Edit").click();
	await visit(slug(title), page);
	await closeSheet(page, title);
}

async function tourNewStall(visit, { server, openPhone }) {
	const owner = await signUp(server, { plan: "multiStall" });
	const harbourId = await owner.addLocation("Harbour");
	const page = await openPhone(owner);
	await goTo(page, "Stock");
	await visit("empty", page);

	await addDemoMenu(owner);
	const lines = [{ itemId: "flour", qty: "25000", total: "38" }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	await openItem(page, "Flour");
	await visitSheet(visit, "transfer-stock", button(page, "Transfer"));
	await visitSheet(visit, "opening-stock", button(page, /^Opening stock/));
	await button(page, "Archive item").scrollIntoViewIfNeeded();
	await visit("cost-over-time", page);

	await goTo(page, "Stock", "Count");
	await field(page, "Black tea counted").fill("940");
	await field(page, "Chicken thigh counted").fill("9000");
	await visit("count", page);
	await visitSheet(visit, "flour", button(page, /^Flour/));
	await button(page, /^Save count/).click();
	await visit("past-count", page);
	await row(page, "Black tea").click();
	await field(page, "Counted").fill("490");
	await visit("correct-count", page);
	await button(page, "Save correction").click();
	await visit("count-corrected", page);
	await goTo(page, "Stock", "Reports", /^Past counts/);
	await visit("past-counts", page);
	await row(page, "Opening count").click();
	await button(page, "Remove count").click();
	await button(page, "Remove").click();
	await visit("count-removed", page);

	const way = { fromLocationId: owner.locationId, toLocationId: harbourId };
	await owner.send("stock.transfer", { itemId: "flour", qty: "500", ...way });
	await openItem(page, "Flour");
	await button(page, /^Transfer to Harbour/).click();
	await visit("transfer", page);
	await visitEdit(page, visit, "Edit transfer");
	await button(page, /^Opening stock/).click();
	await visitEdit(page, visit, "Edit adjustment");
}

async function tourUpgradedStall(visit, { server, openPhone }) {
	const owner = await signUp(server);
	await storeZeroCosts(server, owner, ["Rice", "Water"]);
	const page = await openPhone(owner);
	await goTo(page, "Stock");
	await visit("zero-costs", page);
	await button(page, "Review costs").click();
	await visit("review-costs", page);
	await closeSheet(page, "Which of these are free?");
	await goTo(page, "Stock", "Count");
	await field(page, "Rice counted").fill("3");
	await cutOffServer(page, server);
	await page.clock.setSystemTime(Date.now() + DAY);
	await restart(page);
	await goTo(page, "Stock", /^Count/);
	await visit("count-left-over", page);
}

export default async function tour(page, visit, others) {
	await goTo(page, "Stock");
	await visit("items");
	await visitSheet(visit, "new-item", button(page, "Add item"));
	await openItem(page, "Flour");
	await visit("item");
	await visitSheet(visit, "edit-item", button(page, "Edit"));
	await visitSheet(visit, "add-stock", button(page, "Add stock"));
	await visitSheet(visit, "take-out-stock", button(page, "Take out"));
	await openItem(page, "Steamed bun", "prepared");
	await visit("prepared-item");
	await goTo(page, "Stock", "Movements");
	await visit("movements");
	await goTo(page, "Stock", "Reports");
	await visit("reports");
	const reports = { low: /^Low stock/, value: /^Stock value/, period: /^Stock in and out/ };
	for (const [stop, name] of Object.entries(reports)) {
		await button(page, name).click();
		await visit(stop);
		await button(page, "Back").click();
	}
	await tourNewStall(visit, others);
	await tourUpgradedStall(visit, others);
}

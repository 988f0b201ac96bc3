/** Items, their sheets, the movement log, counts and the stock reports. */
import { signUp } from "../../dev/actors.js";
import { menuCommands } from "../../dev/demo/menu.js";
import { button, field, goTo, sheet } from "../support/screens.js";
import { openItem } from "../support/stock.js";

async function peek(page, visit, opener, title) {
	await button(page, opener).first().click();
	await visit(title.toLowerCase().replaceAll(" ", "-"), page);
	await button(sheet(page, title), "Close").click();
}

async function tourNewStall(visit, { server, openPhone }) {
	const owner = await signUp(server, { plan: "multiStall" });
	await owner.addLocation("Harbour");
	const page = await openPhone(owner);
	await goTo(page, "Stock");
	await visit("empty", page);

	await owner.apply(menuCommands(owner.locationId).map((command) => owner.command(...command)));
	const lines = [{ itemId: "flour", qty: "25000", total: "38" }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	await openItem(page, "Flour");
	await peek(page, visit, "Transfer", "Transfer stock");
	await peek(page, visit, /^Opening stock/, "Opening stock");
	await button(page, "Archive item").scrollIntoViewIfNeeded();
	await visit("cost-over-time", page);

	await goTo(page, "Stock", "Count");
	await field(page, "Black tea counted").fill("940");
	await field(page, "Chicken thigh counted").fill("9000");
	await visit("count", page);
	await peek(page, visit, /^Flour/, "Flour");
	await button(page, /^Save count/).click();
	await visit("past-count", page);
	await goTo(page, "Stock", "Reports", /^Past counts/);
	await visit("past-counts", page);
}

export default async function tour(page, visit, others) {
	await goTo(page, "Stock");
	await visit("items");
	await peek(page, visit, "Add item", "New item");
	await openItem(page, "Flour");
	await visit("item");
	await peek(page, visit, "Edit", "Edit item");
	await peek(page, visit, "Add stock", "Add stock");
	await peek(page, visit, "Take out", "Take out stock");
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
}

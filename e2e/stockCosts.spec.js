/** An item's cost through a change of unit, and the review of costs that were stored as 0. */
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { button, goTo, sheet } from "./support/screens.js";
import { findItem, openItem, select, stockItem, storeZeroCosts } from "./support/stock.js";
import { expectTexts, save } from "./support/supply.js";

test("old costs of 0 are reviewed, and a change from g to kg converts a sack", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const packs = [{ name: "sack", qty: "25000" }];
	await stockItem(owner, "Flour", 0, { unit: "g", unitCost: "0.046", packs });
	await storeZeroCosts(server, owner, ["Rice", "Water"]);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Review costs");
	await page.getByRole("checkbox", { name: "Water" }).click();
	await save(sheet(page, "Which of these are free?"));
	await expect(button(page, "Review costs")).toBeHidden();
	await expectTexts(await findItem(page, "Rice"), "No cost yet");
	await expectTexts(await findItem(page, "Water"), "$0.00 / pc");

	await openItem(page, "Flour");
	await button(page, "Edit").click();
	const form = sheet(page, "Edit item");
	await select(form, "Unit", "Kilogram");
	await expectTexts(form, "That is 25 kg.");
	await save(form);
	await expectTexts(page, "25 kg", "$1,150.00", "$46.00 / kg");
});

/** The short ways to a costed menu, with no signal. */
import { productCost } from "@awning/core/catalogue/costing.js";
import { onHand } from "@awning/core/stock/stock.js";
import { signUp } from "../dev/harness/actors.js";
import { addLatteBar } from "../dev/harness/latteBar.js";
import { expect, test } from "./support/fixtures.js";
import { openProduct, pick, toggle } from "./support/menu.js";
import { button, expectSynced, field, fillIn, goTo, row, sheet, text } from "./support/screens.js";
import { fillQuantity, findItem } from "./support/stock.js";
import { fillRun } from "./support/supply.js";

async function reconnect(page, owner) {
	await goTo(page, "More");
	await page.context().setOffline(false);
	await expectSynced(page);
	return owner.records();
}

async function saveProduct(page) {
	await button(page, "Save").click();
	await expect(button(page, "Add product")).toBeVisible();
}

test("offline, a can gets a plain cost, and scones are made ahead in cups", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "stallPro" });
	await owner.send("item.save", {
		id: "flour",
		name: "Flour",
		kind: "ingredient",
		unit: "g",
		unitCost: "0.02",
	});
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.context().setOffline(true);

	await goTo(page, "More", "Menu", "Add product");
	await fillIn(page, { Name: "Cola", Price: "2", "What you pay for one": "0.5" });
	await expect(text(page, /^75(\.0)?% margin$/)).toBeVisible();
	await saveProduct(page);

	await button(page, "Add product").click();
	await fillIn(page, { Name: "Scone", Price: "3" });
	await toggle(page, "I make this ahead").click();
	await button(page, "Save").click();
	await expect(text(page, "Add what goes into one batch.")).toBeVisible();
	await pick(page, "Add to the batch", "Flour");
	await fillQuantity(page, "Flour", "1 cup");
	await field(page, "One cup weighs").fill("120");
	await button(page, "Save weight").click();
	await page.getByRole("radio", { name: "½" }).click();
	await expect(field(page, "Flour")).toHaveValue("1½");
	await expect(text(page, "That is 180 g.")).toBeVisible();
	await field(page, "One batch makes").fill("12");
	await toggle(page, "I make this ahead").click();
	await expect(field(page, "Batch yield")).toHaveValue("12");
	await toggle(page, "I make this ahead").click();
	await expect(field(page, "Flour")).toHaveValue("180");
	await expect(text(page, /^90(\.0)?% margin$/)).toBeVisible();
	await saveProduct(page);

	await expect(await findItem(page, "Cola", "finished")).toContainText("Not counted");
	const run = await fillRun(page, "Scone", { made: "20" });
	await button(run, /^Set batches to 1\.66/).click();
	await expect(text(run, /^Should make 20 pc/)).toBeVisible();
	await button(run, "Save run").click();
	await expect(run).toBeHidden();

	const records = await reconnect(page, owner);
	const costs = records.all("product").map(({ id }) => productCost(records, { productId: id }));
	expect(costs.sort()).toEqual(["0.3", "0.5"]);
	expect(onHand(records, "flour", owner.locationId)).toBe("-300");
});

test("offline, a size is a multiple, and is copied with another syrup", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await addLatteBar(owner);
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.context().setOffline(true);

	await openProduct(page, "Vanilla latte");
	await row(page, "Large").click();
	const size = sheet(page, "Edit variant");
	await field(size, "Times the recipe").fill("2");
	await button(size, "Clear In place of Small cup").click();
	await pick(page, "In place of Small cup", "Large cup");
	await expect(text(size, "400 ml")).toBeVisible();
	await button(size, "Done").click();
	await saveProduct(page);

	await row(page, "Vanilla latte").click();
	await button(page, "Copy to other products").click();
	await page.getByRole("radio", { name: "Vanilla syrup" }).click();
	for (const name of ["Almond latte", "Autumn latte"])
		await page.getByRole("checkbox", { name }).click();
	await expect(button(page, "Almond latte takes: Almond syrup")).toBeVisible();
	await button(page, "Copy to 2 products").click();
	await expect(text(page, /^Choose what Autumn latte takes/)).toBeVisible();
	await pick(page, "Autumn latte takes", "Pumpkin syrup");
	await button(page, "Copy to 2 products").click();
	await expect(text(page, "Recipe copied to 2 products")).toBeVisible();

	const records = await reconnect(page, owner);
	expect(productCost(records, { productId: "drink8", variantId: "drink8-large" })).toBe("2.07");
});

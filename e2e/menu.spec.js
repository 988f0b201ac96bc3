/** Building and costing the menu. */
import { signUp } from "../dev/harness/actors.js";
import { menuCommands } from "../dev/demo/menu.js";
import { expectFigures } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import {
	addIngredients,
	addProduct,
	openProduct,
	openRecipe,
	pick,
	toggle,
} from "./support/menu.js";
import {
	button,
	expectSynced,
	field,
	fillIn,
	goTo,
	row,
	sheet,
	startBusiness,
	text,
} from "./support/screens.js";
import { fillQuantity, saveNewItem } from "./support/stock.js";

async function stockedOwner(server, details) {
	const owner = await signUp(server, details);
	await owner.apply(menuCommands(owner.locationId).map((pair) => owner.command(...pair)));
	return owner;
}

async function create(page, label, name) {
	await button(page, new RegExp(`^${label}: `)).click();
	await sheet(page, label).getByRole("searchbox").fill(name);
	await button(page, `Create “${name}”`).click();
}

async function save(page) {
	await button(page, "Save").click();
	await expect(button(page, "Save")).toBeHidden();
}

async function expectRow(page, name, ...parts) {
	for (const part of parts) await expect(text(row(page, name), part)).toBeVisible();
}

test("acceptance 1: 2 units at 0.50, sold for 3.00, cost 1.00 with a margin of 66.7%", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone();
	await startBusiness(page, server);
	await goTo(page, "More", "Menu", "Add product");
	await fillIn(page, { Name: "Omelette", Price: "3.00" });
	await toggle(page, "Recipe").click();
	await create(page, "Add an ingredient", "Egg");
	await saveNewItem(page, { cost: "0.50" });
	await expect(field(page, "Egg")).toBeFocused();
	await fillIn(page, { Egg: "2", "Batch yield": "1" });
	await expectFigures(page, {
		"Batch cost": "$1.00",
		"Per-item cost": "$1.00",
		"Selling price": "$3.00",
		Margin: "66.7%",
	});
	await expect(button(page, "Set the price to $3.34")).toBeVisible();
	await save(page);
	await expectRow(page, "Omelette", "$3.00", "Cost $1.00", "66.7% margin");
});

test("a product gains variants, options and local prices offline, then is copied and archived", async ({
	openPhone,
	server,
}) => {
	const owner = await stockedOwner(server, { plan: "multiStall" });
	const pierId = await owner.addLocation("Pier");
	const page = await openPhone(owner);
	await page.context().setOffline(true);

	await addProduct(page, { name: "Chai", price: "4" });
	await page.getByRole("searchbox", { name: "Search the menu" }).fill("chai");
	await expectRow(page, "Chai", "$4.00", "No cost yet");
	await row(page, "Chai").click();
	await create(page, "Category", "Hot");
	await toggle(page, "Recipe").click();
	// 10 g at 0.03, and 200 ml at 0.0013.
	await addIngredients(page, { "Black tea": "10", Milk: "0,1 carton" });
	await expectFigures(page, { "Per-item cost": "$0.56", Margin: "86%" });
	await expect(text(page, "$0.30 · 53.6% of the cost")).toBeVisible();

	await toggle(page, "Variants").click();
	await button(page, "Add a variant").click();
	const variant = sheet(page, "New variant");
	await fillIn(variant, { "Variant name": "regular", "Price difference": "5" });
	await variant.getByRole("radio", { name: "Lower price" }).click();
	await button(variant, "Done").click();
	await expect(text(variant, "regular would sell for less than 0.")).toBeVisible();
	await field(variant, "Price difference").fill("2");
	await button(variant, "Done").click();
	await expect(text(variant, "This product already has Regular.")).toBeVisible();
	await toggle(variant, "Its own recipe").click();
	await fillIn(variant, { "Variant name": "Small", Milk: "100" });
	await button(variant, "Done").click();
	await expectRow(page, "Small", "$2.00", "Cost $0.43", "78.5% margin");
	await expectRow(page, "Regular", "$4.00", "Cost $0.56");

	await toggle(page, "Options and add-ons").click();
	await button(page, "Add a group").click();
	const group = sheet(page, "New group");
	await fillIn(group, {
		"Group name": "Extras",
		"Minimum picks": "2",
		Option: "Pearls",
		"Extra price": "0.75",
	});
	await button(group, "Done").click();
	await expect(text(group, "There aren't that many options.")).toBeVisible();
	await field(group, "Minimum picks").fill("1");
	await expect(group.getByRole("alert").filter({ hasText: /minimum|many/ })).toHaveCount(0);
	await group.getByRole("checkbox", { name: "Uses stock" }).click();
	await pick(page, "Item", "Tapioca pearls", group);
	await fillQuantity(group, "Quantity", "0.05 kg");
	await button(group, "Add an option").click();
	await field(group, "Option").last().fill("Plain");
	await button(group, "Shared with: None").click();
	const copies = sheet(page, "Shared with");
	await copies.getByRole("radio", { name: "Drinks" }).click();
	await button(copies, "Tick all").click();
	await button(copies, "Done").click();
	await button(group, "Done").click();
	await expectRow(page, "Extras", "Choose 1: Pearls +$0.75, Plain");

	await toggle(page, "Only at some locations").click();
	await page.getByRole("checkbox", { name: "Main stall" }).click();
	await toggle(page, "Prices per location").click();
	await field(page, "Price at Pier").fill("4,50");
	await save(page);
	await expectRow(page, "Chai", "$2.00–$4.00", "Cost $0.43–$0.56", "78.5%–86% margin");

	await row(page, "Chai").click();
	await button(page, "Duplicate").click();
	await expect(field(page, "Name")).toHaveValue("Chai (copy)");
	await field(page, "Name").fill("chai");
	await button(page, "Save").click();
	await expect(text(page, "Hot already has Chai.")).toBeVisible();
	await field(page, "Name").fill("Iced chai");
	await save(page);
	await expectRow(page, "Iced chai", "Cost $0.43–$0.56");

	await row(page, "Iced chai").click();
	await button(page, "Archive").click();
	await button(page, "Rename Hot").click();
	await field(page, "Category name").fill("Teas");
	await button(page, "Save category").click();
	await expect(button(page, "Rename Teas")).toBeVisible();
	await expect(row(page, "Iced chai")).toBeHidden();
	await page.getByRole("radio", { name: "Archived" }).click();
	await button(page, "Restore Iced chai").click();
	await expect(page.getByRole("radio", { name: "All" })).toBeChecked();
	await expect(row(page, "Iced chai")).toBeVisible();

	await page.context().setOffline(false);
	await goTo(page, "More");
	await expectSynced(page);
	const products = (await owner.records()).all("product");
	const named = (name) => products.find((product) => product.name === name);
	const options = [
		{ price: "0.75", itemId: "pearls", qty: "50" },
		{ price: "0", itemId: null },
	];
	const extras = { name: "Extras", min: 1, max: 1, options };
	for (const name of ["Chai", "Iced chai"]) {
		expect(named(name)).toMatchObject({
			category: "Teas",
			archived: false,
			availableAt: [pierId],
			locationPrices: [{ locationId: pierId, price: "4.5" }],
			variants: [{ priceDelta: "0" }, { priceDelta: "-2" }],
			modifierGroups: [extras],
		});
	}
	expect(named("Limeade").modifierGroups).toMatchObject([extras]);
	expect(named("Milk tea").modifierGroups).toMatchObject([{ name: "Toppings" }, extras]);
});

test("a nested recipe reaches the margin, and a wrong one is stopped at its field", async ({
	openPhone,
	server,
}) => {
	const owner = await stockedOwner(server);
	await owner.send("item.save", {
		id: "six-pack",
		name: "Bun six-pack",
		kind: "finished",
		unit: "pc",
	});
	const page = await openPhone(owner);

	await openRecipe(page, "Bun six-pack", "finished");
	await addIngredients(page, { "Steamed bun": "-12", Lime: "1", "Takeaway box": "0" });
	await field(page, "Batch yield").fill("0");
	await button(page, "Save").click();
	await expect(text(page, "Must be more than 0.")).toHaveCount(3);
	await button(page, "Remove Lime").click();
	// 50 buns take 2,000 g at 0.0012 and 600 ml at 0.0013, so one is 0.0636. A box is 0.22.
	await fillIn(page, { "Steamed bun": "12", "Takeaway box": "2", "Batch yield": "2" });
	await expectFigures(page, { "Batch cost": "$1.20", "Cost per pc": "$0.6016" });
	await save(page);

	await button(page, /^Sell as a product/).click();
	await field(page, "Price").fill("5");
	await expect(text(page, "88% margin")).toBeVisible();
	await expect(button(page, /^Prices per location.*Unlock with Multi-Stall/)).toBeVisible();
	await save(page);

	await openRecipe(page, "Steamed bun");
	await addIngredients(page, { "Bun six-pack": "1" });
	await button(page, "Save").click();
	const cycle = "Steamed bun can't be made from itself: Steamed bun → Bun six-pack → Steamed bun.";
	await expect(text(page, cycle)).toBeVisible();
	await expectFigures(page, { "Batch cost": "–" });
	await button(page, "Remove Bun six-pack").click();
	await field(page, "Batch yield").fill("20");
	await save(page);

	// 6 × 3.18 ÷ 20 + 0.22 is 1.174.
	await openProduct(page, "Bun six-pack");
	await expect(text(page, "76.5% margin")).toBeVisible();
	await field(page, "Price").fill("6");
	await button(page, "Back").click();
	await button(page, "Discard").click();
	await expectRow(page, "Bun six-pack", "$5.00", "Cost $1.17");
});

/** The menu, the product editor with its sheets, and the recipe editor. */
import { signUp } from "../../dev/harness/actors.js";
import { openProduct, openRecipe, toggle } from "../support/menu.js";
import { button, closeSheet, goTo, row, text } from "../support/screens.js";
import { scrollTo } from "../support/tours.js";

export default async function tour(page, visit, { server, openPhone }) {
	await goTo(page, "More", "Menu");
	await visit("list");
	await button(page, "Rename Bao").click();
	await visit("category");
	await closeSheet(page, "Edit category");
	await button(page, "Arrange").click();
	await visit("arrange");
	await closeSheet(page, "Arrange the till");
	await button(page, "Allergens").click();
	await visit("allergen-chart");
	await closeSheet(page, "Allergen chart");

	await openProduct(page, "Milk tea");
	await visit("product");
	await scrollTo(text(page, "Add an ingredient"));
	await visit("product-cost");
	await scrollTo(toggle(page, "Variants"));
	await visit("product-choices");
	await scrollTo(toggle(page, "Ask the price"));
	await visit("product-till");
	await button(page, /^Its own allergens/).click();
	await visit("allergens");
	await closeSheet(page, "Its own allergens");
	await scrollTo(button(page, "Archive"));
	await visit("product-locations");
	await row(page, "Large").click();
	await visit("variant");
	await closeSheet(page, "Edit variant");
	await row(page, "Toppings").click();
	await visit("group");
	await button(page, "Shared with: None").click();
	await visit("copy-group");
	await closeSheet(page, "Shared with");
	await closeSheet(page, "Edit group");

	await openRecipe(page, "Steamed bun");
	await visit("recipe");

	const newcomer = await openPhone(await signUp(server));
	await goTo(newcomer, "More", "Menu");
	await visit("empty", newcomer);
	await button(newcomer, "Add product").click();
	await visit("new-product", newcomer);
}

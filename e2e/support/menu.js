/** Building the menu through its screens. */
import { expect } from "@playwright/test";
import { button, fillIn, goTo, row, sheet } from "./screens.js";
import { fillQuantity, findItem } from "./stock.js";

export const toggle = (scope, name) => scope.getByRole("switch", { name, exact: true });

/** Opens the field called `label` within `scope`, and picks the choice that starts with `name`. */
export async function pick(page, label, name, scope = page) {
	await button(scope, new RegExp(`^${label}: `)).click();
	await button(sheet(page, label), "Close").waitFor();
	// A short list has no search.
	const search = sheet(page, label).getByRole("searchbox");
	if (await search.isVisible()) await search.fill(name);
	await sheet(page, label).getByRole("radio", { name }).first().click();
}

/** Adds `{ [item's name]: quantity }` to the recipe that is open, such as "80" or "2 kg". */
export async function addIngredients(page, uses, scope = page) {
	for (const [name, qty] of Object.entries(uses)) {
		await pick(page, "Add an ingredient", name, scope);
		await fillQuantity(scope, name, qty);
	}
}

/** Adds a product, with a `recipe` of existing items if one is given, and ends on the Menu. */
export async function addProduct(page, { name, price, recipe }) {
	await goTo(page, "More", "Menu", "Add product");
	await fillIn(page, { Name: name, Price: price });
	if (recipe) {
		await toggle(page, "Recipe").click();
		await addIngredients(page, recipe);
	}
	await button(page, "Save").click();
	await expect(button(page, "Add product")).toBeVisible();
}

export async function openProduct(page, name) {
	await goTo(page, "More", "Menu");
	await page.getByRole("searchbox", { name: "Search the menu" }).fill(name);
	await row(page, name).click();
}

/** Opens the recipe of a prepared or finished item. */
export async function openRecipe(page, name, kind = "prepared") {
	await (await findItem(page, name, kind)).click();
	await button(page, /^(Add a recipe|Recipe)/).click();
}

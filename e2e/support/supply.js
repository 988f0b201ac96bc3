/** Recording production, purchases and expenses through the screens. */
import { expect } from "@playwright/test";
import { pick } from "./menu.js";
import { button, field, goTo, sheet, text } from "./screens.js";
import { fillQuantity, select } from "./stock.js";

export async function expectTexts(scope, ...texts) {
	for (const words of texts) await expect(text(scope, words).first()).toBeVisible();
}

/** Presses a sheet's save button, and waits for it to close. */
export async function save(form) {
	await button(form, /^Save/).click();
	await expect(form).toBeHidden();
}

/** Fills a new run's sheet and returns it, unsaved. */
export async function fillRun(page, name, { batches, made } = {}) {
	await goTo(page, "Stock", "Production", "Record production");
	const form = sheet(page, "New production run");
	await pick(page, "What you made", name);
	if (batches) await field(form, "Batches").fill(batches);
	if (made) await fillQuantity(form, "Quantity made", made);
	return form;
}

/** Fills a new purchase's sheet from `{ [item's name]: [quantity, total paid] }`, and returns it. */
export async function fillPurchase(page, lines, supplier = "") {
	await goTo(page, "Stock", "Purchases", "Record purchase");
	const form = sheet(page, "New purchase");
	await field(form, "Supplier").fill(supplier);
	for (const [name, [qty, total]] of Object.entries(lines)) {
		await pick(page, "Add an item", name);
		await fillQuantity(form, `Quantity of ${name}`, qty);
		await field(form, `Total paid for ${name}`).fill(total);
	}
	return form;
}

/** Fills a new expense's sheet and returns it, unsaved. */
export async function fillExpense(page, amount, category) {
	await goTo(page, "More", "Expenses", "Add expense");
	const form = sheet(page, "New expense");
	await field(form, "Amount").fill(amount);
	if (category) await select(form, "Category", category);
	return form;
}

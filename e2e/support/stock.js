/** Steps through the stock screens. */
import { expect } from "@playwright/test";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { UNITS } from "@awning/core/catalogue/units.js";
import { button, field, goTo, row, sheet } from "./screens.js";

export const select = (scope, name, label) =>
	scope.getByRole("combobox", { name, exact: true }).selectOption({ label });

/** Fills a quantity field with "80", or with "25 kg" or "2 sack" to choose the measure too. */
export async function fillQuantity(scope, name, quantity) {
	const [qty, ...measure] = String(quantity).split(" ");
	await field(scope, name).fill(qty);
	if (measure.length > 0) await select(scope, `${name} unit`, measure.join(" "));
}

/** Fills and saves the open "New item" sheet. `pack` is `{ name, holds }`; `kind` and `unit` are keys. */
export async function saveNewItem(page, { name, kind, unit, pack, cost, per, stock, lowAt }) {
	const form = sheet(page, "New item");
	if (name) await field(form, "Name").fill(name);
	if (kind) await select(form, "Kind", ITEM_KINDS[kind].name);
	if (unit) await select(form, "Unit", UNITS[unit].name);
	if (pack) {
		await button(form, /^Add a pack/).click();
		await field(form, "Pack name").fill(pack.name);
		await fillQuantity(form, "One pack holds", pack.holds);
	}
	if (cost) await field(form, "Cost").fill(cost);
	if (per) await fillQuantity(form, "Per", per);
	if (stock) await fillQuantity(form, "Opening stock", stock);
	if (lowAt) await fillQuantity(form, "Low-stock level", lowAt);
	await button(form, "Save item").click();
	await expect(form).toBeHidden();
}

export async function addItem(page, item) {
	await goTo(page, "Stock", "Add item");
	await saveNewItem(page, item);
}

/** Goes to the Stock tab, and returns an item's row there. */
export async function findItem(page, name, kind = "ingredient") {
	await goTo(page, "Stock");
	await page.getByRole("tab", { name: ITEM_KINDS[kind].plural }).click();
	return row(page, name);
}

/** `onHand` is as the row shows it, such as "8 pc". */
export async function expectStock(page, name, onHand, kind) {
	const item = await findItem(page, name, kind);
	await expect(item.getByText(onHand, { exact: true })).toBeVisible();
}

export async function openItem(page, name, kind) {
	await (await findItem(page, name, kind)).click();
}

/** Gives an actor's location an item, through the API. Its id is its name in lower case. */
export const stockItem = (actor, name, qty, details) =>
	actor.send("item.save", {
		id: name.toLowerCase(),
		name,
		kind: "ingredient",
		unit: "pc",
		opening: { locationId: actor.locationId, qty },
		...details,
	});

/** Adds items as 1.0.0 stored those whose cost was left blank. */
export async function storeZeroCosts(server, owner, names) {
	for (const name of names) await stockItem(owner, name, 0, { unitCost: 0 });
	await server.context.pool.query("UPDATE items SET is_free = NULL WHERE business_id = $1", [
		owner.account.businessId,
	]);
}

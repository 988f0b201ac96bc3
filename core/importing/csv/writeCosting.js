/** The rows of the ingredients and recipes exports, which their imports read back to the same figures. */
import { multiply } from "../../base/decimal.js";
import { ITEM_KINDS, onHand } from "../../stock/stock.js";
import { unmistakable } from "../../base/writtenNumbers.js";

// A price per gram has more decimals than a spreadsheet shows.
const PRICED_PER = { g: "1000", ml: "1000" };

export function* ingredientRows(item, { records }) {
	if (item.archived) return;
	const quantity = PRICED_PER[item.unit] ?? "1";
	const hasPrice = item.unitCost !== null && !records.get("recipe", item.id);
	for (const location of records.all("location").filter(({ active }) => active)) {
		yield {
			ingredient: item.name,
			"price paid": hasPrice ? unmistakable(multiply(item.unitCost, quantity)) : null,
			quantity,
			unit: item.unit,
			stock: unmistakable(onHand(records, item.id, location.id)),
			"low-stock level": unmistakable(item.lowStockLevel),
			"stock unit": item.unit,
			kind: ITEM_KINDS[item.kind].name,
			location: location.name,
		};
	}
}

function* linesOf(records, target, recipe, batch) {
	for (const { itemId, qty } of recipe.lines) {
		const item = records.get("item", itemId);
		yield {
			product: target.name,
			ingredient: item.name,
			quantity: unmistakable(qty),
			unit: item.unit,
			yield: batch,
			variant: target.variant,
			category: target.category,
			kind: target.kind,
			"ingredient kind": ITEM_KINDS[item.kind].name,
		};
	}
}

/** A product's finished item is written as one of its ingredients, so the file tells its whole cost. */
function* productRecipeRows(product, records) {
	const { name, category, itemId } = product;
	for (const variant of [null, ...product.variants]) {
		const own = records.get("recipe", (variant ?? product).id);
		if (variant && !own) continue;
		const { yield: batch = "1", lines = [] } = own ?? {};
		const recipe = { lines: itemId ? [{ itemId, qty: batch }, ...lines] : lines };
		const target = { name, category, variant: variant?.name, kind: "Product" };
		yield* linesOf(records, target, recipe, unmistakable(batch));
	}
}

/** Takes a product or an item. */
export function* recipeRows(record, { records }) {
	if (record.archived) return;
	if (record.variants) {
		yield* productRecipeRows(record, records);
		return;
	}
	const recipe = records.get("recipe", record.id);
	const target = { name: record.name, kind: ITEM_KINDS[record.kind].name };
	if (recipe)
		yield* linesOf(records, target, recipe, `${unmistakable(recipe.yield)} ${record.unit}`);
}

/** Telling what a recipe in a file is for: a product, one of its variants, or an item that is made. */
import { isSameName } from "../base/fold.js";
import { Refusal } from "../base/refusal.js";
import { unitPhrase } from "../catalogue/units.js";
import { phrase } from "../language/messages.js";
import { ITEM_KINDS } from "../stock/stock.js";
import { measureNamed } from "./csv/measures.js";
import { quoted } from "./csv/text.js";
import { indexSpellings, matchedTo } from "./preview.js";
import { indexProducts } from "./products.js";
import { variantNamed } from "./sizes.js";

/**
 * Returns a function from a row, and a line that uses what it makes, to `{ product, variant }` or
 * `{ item, isNew }`. That throws a `Refusal` if there is no such thing.
 */
export function* createTargetFinder(records, items, newId) {
	const menu = yield* indexProducts(records.all("product"), [0.1, 0.2]);
	const spelledAs = yield* indexSpellings(records.all("product"), [0.2, 0.3]);

	function onMenu(row) {
		const name = quoted(row.product);
		const namesakes = menu.named(row.product);
		if (namesakes.length === 0) {
			const choice = spelledAs(row);
			return choice && matchedTo(records, choice);
		}
		const exact = menu.exactly({ name: row.product, category: row.category });
		if (namesakes.length > 1 && !namesakes.includes(exact)) {
			throw new Refusal("invalid", phrase("importing.recipe.severalProducts", { name }));
		}
		const product = namesakes.length > 1 ? exact : namesakes[0];
		const variant = row.variant ? variantNamed(product, row.variant) : null;
		if (row.variant && !variant) {
			throw new Refusal(
				"invalid",
				phrase("importing.recipe.unknownVariant", { name, variant: quoted(row.variant) }),
			);
		}
		// A product that is made ahead has its recipe on its finished item.
		const item =
			product.itemId &&
			records.get("recipe", product.itemId) &&
			records.get("item", product.itemId);
		const isMadeAhead = !row.kind && !variant && item && isSameName(item.name, product.name);
		const usesItself = row.lines.some(({ ingredient }) => isSameName(ingredient, product.name));
		return isMadeAhead && !usesItself ? { item } : { product, variant };
	}

	function inStock(row, use) {
		const namesakes = items.named(row.product, row.kind);
		const item = namesakes.find(({ kind }) => ITEM_KINDS[kind].isMade);
		if (item) return { item };
		const kind = row.kind ?? namesakes[0]?.kind ?? (use && "prepared");
		if (!kind) return null;
		if (!ITEM_KINDS[kind].isMade) {
			throw new Refusal(
				"invalid",
				phrase("importing.recipe.boughtItem", { name: quoted(row.product) }),
			);
		}
		const yieldUnit = measureNamed(row.yieldUnit)?.unit;
		const unit = yieldUnit ?? measureNamed(use?.unit ?? "")?.unit ?? "pc";
		if (unit !== "pc" && row.yield === "1" && !yieldUnit) {
			throw new Refusal(
				"invalid",
				phrase("importing.recipe.needsYield", {
					name: quoted(row.product),
					unit: unitPhrase(unit),
				}),
			);
		}
		return { item: { id: newId(), name: row.product, kind, unit, packs: [] }, isNew: true };
	}

	return (row, use) => {
		const mayBeProduct = !row.kind || row.kind === "product";
		const target = (mayBeProduct && onMenu(row)) || (row.kind !== "product" && inStock(row, use));
		if (target) return target;
		throw new Refusal(
			"invalid",
			phrase("importing.recipe.unknownProduct", { name: quoted(row.product) }),
		);
	};
}

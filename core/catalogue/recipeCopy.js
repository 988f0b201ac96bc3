/** Copying one product's recipes to others, with one ingredient swapped in each. */
import { isSameName, nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { shared } from "../records/derived.js";
import { variantsOf } from "./choices.js";
import { boughtItemOf, madeItemOf, unitOf } from "./finishedItems.js";
import { draftMargin } from "./draftMargins.js";
import { recipeDraftOf, sizeDraftOf } from "./recipeDraft.js";
import { withSwaps } from "./scaledRecipes.js";
import { toItemUnit, UNITS } from "./units.js";

/** What there is to copy: a product's `recipe`, `batch` and `sizes`, and the `items` in them. */
export function recipesToCopy(records, product) {
	const made = madeItemOf(records, product);
	const batch = made?.unit === unitOf(product) ? recipeDraftOf(records, made.id) : null;
	const recipe = recipeDraftOf(records, product.id);
	const sizes = product.variants.map(({ id, name }) => ({
		name,
		recipe: sizeDraftOf(records, id),
	}));
	const lines = [batch, recipe, ...sizes.map((size) => size.recipe)].flatMap(
		(one) => one?.lines ?? [],
	);
	// Without the finished item, a copy would have only part of its cost.
	const itemIds = product.itemId && !batch ? [] : new Set(lines.map(({ itemId }) => itemId));
	return {
		product,
		batch,
		recipe,
		sizes,
		items: [...itemIds].map((id) => records.get("item", id)),
	};
}

/** A product that is sold from a made item keeps it, and a recipe by weight suits only that weight. */
export const takesCopy = (records, { product }, target) =>
	target.id !== product.id &&
	!target.archived &&
	unitOf(target) === unitOf(product) &&
	(!target.itemId || Boolean(boughtItemOf(records, target)));

/** 20 ml of one syrup can't become 20 pieces of another thing. */
export const canStandIn = (item, other) => UNITS[item.unit].measures === UNITS[other.unit].measures;

const wordsOf = ({ name }) =>
	nameKey(name)
		.split(/[^\p{L}\p{N}]+/u)
		.filter(Boolean);

/** A Map from each word to the `{ item, words }` whose names have it. */
const itemsByWord = shared((items) => {
	const mentions = items.flatMap((item) => {
		const words = wordsOf(item);
		return Array.from(new Set(words), (word) => ({ word, item, words }));
	});
	return groupBy(mentions, ({ word }) => word);
});

/**
 * The item that a target's name points to, or null unless one stands out. Where Vanilla latte takes
 * Vanilla syrup, Caramel latte takes Caramel syrup.
 */
export function likelySwap(records, { product }, swapped, target) {
	const telling = wordsOf(target).filter((word) => !wordsOf(product).includes(word));
	const wanted = [...telling, ...wordsOf(swapped)];
	const candidates = itemsByWord(records.all("item")).get(telling[0]) ?? [];
	const [best, next] = candidates
		.filter(({ item }) => !item.archived && item.kind === swapped.kind && canStandIn(item, swapped))
		.filter(({ words }) => telling.every((word) => words.includes(word)))
		.map(({ item, words }) => ({
			item,
			strays: words.filter((word) => !wanted.includes(word)).length,
		}))
		.sort((a, b) => a.strays - b.strays);
	return best && best.strays !== next?.strays ? best.item : null;
}

function swapIn(recipe, from, to) {
	if (!from || !to) return recipe;
	const measured = recipe.lines.map((line) =>
		line.itemId === from.id ? { ...line, qty: toItemUnit(to, line.qty, from.unit) } : line,
	);
	const follow = (swap) => (swap.from === from.id ? { ...swap, from: to.id } : swap);
	return {
		...recipe,
		lines: withSwaps(measured, [{ from: from.id, to: to.id }]),
		...(recipe.scale && { scale: { ...recipe.scale, swaps: recipe.scale.swaps.map(follow) } }),
	};
}

/** One of `recipe.copy`'s copies, with the item `from` swapped for `to`. Sizes are matched by name. */
export const copyFor = (source, target, { from, to } = {}) => ({
	productId: target.id,
	batch: source.batch && swapIn(source.batch, from, to),
	recipe: swapIn(source.recipe, from, to),
	sizes: target.variants.flatMap(({ id, name }) => {
		const size = source.sizes.find((one) => isSameName(one.name, name));
		return size ? { id, recipe: swapIn(size.recipe, from, to) } : [];
	}),
});

/** The `margins` that a copy would give its target, and the sizes that it has no recipe for. */
export function previewCopy(records, target, { batch, recipe, sizes }) {
	const { basePrice: price, taxRateId, weightUnit } = target;
	const base = { price, taxRateId, weightUnit, batch, recipe };
	const copiedTo = ({ id }) => sizes.find((size) => size.id === id)?.recipe;
	const sold = variantsOf(target).map((variant) => ({
		...variant,
		recipe: copiedTo(variant) ?? sizeDraftOf(records, variant.id),
	}));
	return {
		margins: (sold.length > 0 ? sold : [{}]).map((variant) => draftMargin(records, base, variant)),
		unmatched: target.variants.filter((variant) => !copiedTo(variant)),
	};
}

/** Whether a copy would take the place of a recipe or a plain cost. */
export const hasCosting = (records, product) =>
	Boolean(product.itemId) ||
	[product, ...product.variants].some(({ id }) => records.get("recipe", id));

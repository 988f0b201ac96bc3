/**
 * Rolls allergens up from items, through recipes and options, to each product's `contains`. The
 * product keeps the result, as a seller's phone may have neither items nor recipes.
 */
import { remember } from "../base/remember.js";
import { together, UNCHECKED } from "./allergens.js";
import { optionsOf } from "./products.js";
import { itemsUsedBy } from "./recipes.js";

const declared = (allergens) => (allergens ? { found: allergens, isChecked: true } : UNCHECKED);

/** What is made of other things is checked only when they all are. Its own list adds to theirs. */
const madeOf = (parts, own) =>
	parts.length === 0 ? declared(own) : together([...parts, declared(own ?? [])]);

/** Nobody is asked to check a cup, but a wafer cone that is kept as packaging can be. */
const isEaten = (item) => item?.kind !== "packaging" || item.allergens?.length > 0;

/** Returns a function from a product to what it and each of its parts contain, or null if unknown. */
function createRollUp(records) {
	const partsOf = (recipe) =>
		(recipe?.lines ?? [])
			.filter(({ itemId }) => isEaten(records.get("item", itemId)))
			.map(({ itemId }) => inItem(itemId));
	const inItem = remember((itemId) =>
		madeOf(partsOf(records.get("recipe", itemId)), records.get("item", itemId)?.allergens),
	);

	/** A product's own list speaks for a bought item that it sells, such as a can. */
	function inSoldItem({ itemId, allergens }) {
		if (!itemId) return [];
		const isVouchedFor = Boolean(allergens) && !records.get("recipe", itemId);
		return [isVouchedFor ? declared(inItem(itemId).found) : inItem(itemId)];
	}

	return (product) => {
		const inVariant = ({ id }) => {
			const recipe = records.get("recipe", id) ?? records.get("recipe", product.id);
			return [id, madeOf([...partsOf(recipe), ...inSoldItem(product)], product.allergens)];
		};
		const inOption = ({ id, itemId, allergens }) => [
			id,
			madeOf(itemId ? [inItem(itemId)] : [], allergens),
		];
		const known = [
			...[product, ...product.variants].map(inVariant),
			...optionsOf(product).map(inOption),
		].filter(([, { found, isChecked }]) => isChecked || found.length > 0);
		return known.length > 0 ? Object.fromEntries(known) : null;
	};
}

const differ = (a, b) => JSON.stringify(a ?? null) !== JSON.stringify(b ?? null);

const sourcesOf = (product) =>
	product &&
	[product, ...product.variants, ...optionsOf(product)].map(({ id, itemId, allergens }) => [
		id,
		itemId,
		allergens,
	]);

/**
 * An item, or an item's recipe, can be in any product. A product whose sources are as they were is
 * left alone, or a seller's phone would work it out again with no recipes.
 */
function productsTouched(draft, written) {
	const recipes = written
		.ids("recipe")
		.flatMap((id) => draft.get("recipe", id) ?? written.before("recipe", id) ?? []);
	function hasOtherAllergens(id) {
		const before = written.before("item", id);
		const item = draft.get("item", id);
		return (
			before && (differ(before.allergens, item?.allergens) || isEaten(before) !== isEaten(item))
		);
	}
	if (recipes.some(({ productId }) => !productId) || written.ids("item").some(hasOtherAllergens)) {
		return draft.all("product");
	}
	const changed = written
		.ids("product")
		.filter((id) =>
			differ(sourcesOf(written.before("product", id)), sourcesOf(draft.get("product", id))),
		);
	const ids = new Set([...changed, ...recipes.map(({ productId }) => productId)]);
	return [...ids].flatMap((id) => draft.get("product", id) ?? []);
}

/** Brings up to date each product that a change bears on, given `draft.watch`'s result. */
export function rollUpAllergens(draft, written) {
	const products = productsTouched(draft, written);
	if (products.length === 0) return;
	const rollUp = createRollUp(draft);
	for (const product of products) {
		const contains = rollUp(product);
		if (differ(contains, product.contains)) draft.put("product", { ...product, contains });
	}
}

/** The bought items that go into the menu, and whose allergens nobody has checked. */
export function uncheckedItems(records) {
	const unvouchedIn = (product) =>
		itemsUsedBy(records, product).filter(
			(id) => id !== product.itemId || !product.allergens || records.get("recipe", id),
		);
	const used = new Set(
		records
			.all("product")
			.filter(({ archived }) => !archived)
			.flatMap(unvouchedIn),
	);
	for (const id of used) records.get("recipe", id)?.lines.forEach(({ itemId }) => used.add(itemId));
	return [...used]
		.filter((id) => !records.get("recipe", id))
		.map((id) => records.get("item", id))
		.filter((item) => !item.allergens && isEaten(item));
}

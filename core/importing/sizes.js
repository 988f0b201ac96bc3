/** Telling which of a product's variants a file or a scan means. */
import { add } from "../base/decimal.js";
import { fold, nameKey } from "../base/fold.js";
import { anyOf } from "./words/index.js";

const SHORT_SIZES = new Map(
	Object.entries({
		small: "s sm sml",
		medium: "m med",
		large: "l lg lge lrg",
		regular: "r reg",
	}).flatMap(([size, shorts]) => shorts.split(" ").map((short) => [short, size])),
);
const UNNAMED_SIZE = new RegExp(`^${anyOf("columns", "size")} (\\d+)$`);

/** The 2 of "Size 2", in any language, which is what a scan calls a price that has no label. */
export const sizeNumberIn = (name) => UNNAMED_SIZE.exec(fold(name))?.[1];

/** The same text for "Latte (L)" and "latte - large", or for "12oz" and "12 oz". */
export const sizeKey = (text) =>
	fold(text)
		.replace(/(\d) (?=\p{L})/gu, "$1")
		.split(/[\s()[\]·:–-]+|\.(?!\d)|[,/] /)
		.filter(Boolean)
		.map((word) => SHORT_SIZES.get(word) ?? word)
		.join(" ");

export const variantNamed = ({ variants }, name) =>
	variants.find((variant) => nameKey(variant.name) === nameKey(name)) ??
	variants.find((variant) => sizeKey(variant.name) === sizeKey(name));

const cheapestFirst = (sizes) => [...sizes].sort((a, b) => a.price - b.price);

/**
 * Pairs a product's variants with the `listed` ones, each `{ name, price }`, as a Map by variant id.
 * Names come first. Sizes without names are known by their order, and one that was renamed since
 * by a price that is its alone.
 */
export function pairVariants(product, listed) {
	const own = product.variants.map(({ id, name, priceDelta }) => ({
		id,
		name,
		price: add(product.basePrice, priceDelta),
	}));
	const pairs = new Map();
	const unpaired = new Set(listed);
	const ownLeft = () => own.filter(({ id }) => !pairs.has(id));
	function pair(variant, size) {
		if (unpaired.delete(size)) pairs.set(variant.id, size);
	}
	function pairBy(keyOf, variants, sizes = [...unpaired]) {
		const byKey = new Map(sizes.map((size) => [keyOf(size), size]));
		for (const variant of variants) pair(variant, byKey.get(keyOf(variant)));
	}
	const isUnnamed = ({ name }) => Boolean(sizeNumberIn(name));
	const hasOwnPrice = (sizes) => (size) =>
		sizes.filter(({ price }) => price === size.price).length === 1;

	pairBy(({ name }) => nameKey(name), own);
	pairBy(({ name }) => sizeKey(name), ownLeft());
	const variants = cheapestFirst(ownLeft());
	const sizes = cheapestFirst(unpaired);
	if (variants.length === sizes.length && (sizes.every(isUnnamed) || variants.every(isUnnamed))) {
		variants.forEach((variant, index) => pair(variant, sizes[index]));
	}
	// A shorter list may be of additions, such as a new flavour at an old price.
	const mayBeRenamed = (size) => isUnnamed(size) || (listed.length >= own.length && own.length > 1);
	pairBy(
		({ price }) => price,
		ownLeft().filter(hasOwnPrice(own)),
		[...unpaired].filter(mayBeRenamed).filter(hasOwnPrice(listed)),
	);
	return pairs;
}

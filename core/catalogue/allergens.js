/**
 * Allergens. A list of them is null until someone has checked. What a thing contains in all is
 * `{ found, isChecked }`, and only one that `isChecked` may ever be said to have none.
 */
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { phrase, t, translated } from "../language/messages.js";

/** The fourteen of the EU and the UK, which take in the nine of the US. */
export const ALLERGEN_NAMES = {
	celery: phrase("allergens.celery"),
	crustaceans: phrase("allergens.crustaceans"),
	eggs: phrase("allergens.eggs"),
	fish: phrase("allergens.fish"),
	gluten: phrase("allergens.gluten"),
	lupin: phrase("allergens.lupin"),
	milk: phrase("allergens.milk"),
	molluscs: phrase("allergens.molluscs"),
	mustard: phrase("allergens.mustard"),
	peanuts: phrase("allergens.peanuts"),
	sesame: phrase("allergens.sesame"),
	soy: phrase("allergens.soy"),
	sulphites: phrase("allergens.sulphites"),
	treeNuts: phrase("allergens.treeNuts"),
};

export const ALLERGENS = translated({ ...ALLERGEN_NAMES });

const inOrder = (keys) => Object.keys(ALLERGENS).filter((key) => keys.includes(key));

export const allergenList = field
	.listOf(field.oneOf(ALLERGENS, fault("menu.allergens.unknown")))
	.transform(inOrder);

export const allergenNames = (keys) => keys.map((key) => ALLERGENS[key]).join(", ");

export const UNCHECKED = { found: [], isChecked: false };

export const together = (parts) => ({
	found: inOrder(parts.flatMap(({ found }) => found)),
	isChecked: parts.every(({ isChecked }) => isChecked),
});

/** What the plain product, or one of its variants or options, contains. */
export const allergensIn = (product, partId) =>
	product.contains?.[partId ?? product.id] ?? UNCHECKED;

export const allergensInChoice = (product, { variantId, optionIds }) =>
	together([variantId, ...optionIds].map((partId) => allergensIn(product, partId)));

/** Allergens stay out of sight until something on the menu has been checked. */
export const tracksAllergens = (products) =>
	products.some(({ contains, archived }) => contains && !archived);

export function describeAllergens({ found, isChecked }) {
	if (found.length === 0) {
		return t(isChecked ? "menu.allergens.noneOf14" : "menu.allergens.notAllChecked");
	}
	const allergens = found
		.map((allergen) => t("menu.allergens.inSentence", { allergen }))
		.join(", ");
	return t(isChecked ? "menu.allergens.contains" : "menu.allergens.containsAtLeast", { allergens });
}

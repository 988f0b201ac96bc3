/** A menu file's by-weight, open-price and allergen columns, in and out. */
import { ALLERGENS, allergenNames } from "../../catalogue/allergens.js";
import { WEIGHT_UNITS } from "../../catalogue/units.js";
import { headerKey } from "./headers.js";
import { isNo, isYes, quoted, tidy } from "./text.js";

const OTHER_NAMES = {
	crustaceans: "crustacean crustaceanshellfish shellfish",
	eggs: "egg",
	gluten: "wheat barley rye oats cerealscontaininggluten",
	milk: "dairy lactose",
	molluscs: "mollusc mollusk mollusks shellfish",
	peanuts: "peanut groundnuts nuts",
	sesame: "sesameseeds",
	soy: "soya soybean soybeans",
	sulphites: "sulfites sulphurdioxide sulfurdioxide",
	treeNuts: "treenut nuts",
};

const allergensCalled = (word) =>
	Object.keys(ALLERGENS).filter((key) =>
		[headerKey(key), ...(OTHER_NAMES[key]?.split(" ") ?? [])].includes(headerKey(word)),
	);

/** A blank says nothing. A word that isn't known leaves the list unchecked, as it would pass for complete. */
function readAllergens(text) {
	if (/^(none|no)$/i.test(text)) return { allergens: [] };
	const words = text
		.split(/[,;/|&]|\band\b/i)
		.map(tidy)
		.filter((word) => /\p{L}/u.test(word));
	if (words.length === 0) return {};
	const unknown = words.find((word) => allergensCalled(word).length === 0);
	if (unknown) return { allergens: null, unknownAllergen: unknown };
	return { allergens: [...new Set(words.flatMap(allergensCalled))].sort() };
}

/** Other tills say only that a product is weighed, and not in what. */
function readWeightUnit(text) {
	const unit = Object.keys(WEIGHT_UNITS).find((key) => key === text.toLowerCase());
	if (unit) return { weightUnit: unit };
	if (isYes(text)) return { isWeighed: true };
	if (isNo(text)) return { weightUnit: null };
	return text ? { fault: `${quoted(text)} isn't a unit of weight. Use kg, g, lb or oz.` } : {};
}

/** The traits that a row gives, or their `fault`. */
export function readSellingTraits(cells, extras) {
	const cell = (key) => tidy(cells[extras[key][0]]);
	const asks = cell("asksPrice");
	return {
		...readAllergens(cell("allergens")),
		...readWeightUnit(cell("byWeight")),
		...((isYes(asks) || isNo(asks)) && { asksPrice: isYes(asks) }),
	};
}

export const sellingCells = ({ weightUnit, asksPrice, allergens }) => ({
	"sold by weight": weightUnit === null ? "no" : weightUnit,
	"ask price": { true: "yes", false: "no" }[asksPrice],
	allergens: allergens ? allergenNames(allergens) || "none" : undefined,
});

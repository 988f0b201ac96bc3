/** A menu file's by-weight, open-price and allergen columns, in and out. */
import { ALLERGENS, allergenNames } from "../../catalogue/allergens.js";
import { WEIGHT_UNITS } from "../../catalogue/units.js";
import { t } from "../../language/messages.js";
import { anyOf, spellingsOf } from "../words/index.js";
import { headerKey } from "./headerKey.js";
import { unitNamed } from "./measures.js";
import { isNo, isNone, isYes, quoted, tidy } from "./text.js";

const SPELLINGS = Object.keys(ALLERGENS).map((allergen) => ({
	allergen,
	keys: spellingsOf("allergens", allergen).map(headerKey),
}));
const BETWEEN_ALLERGENS = new RegExp(`[,;/|&]| ${anyOf("links", "and")} `, "i");

function allergensCalled(word) {
	const key = headerKey(word);
	return SPELLINGS.filter(({ keys }) => keys.includes(key)).map(({ allergen }) => allergen);
}

/** A blank says nothing. A word that isn't known leaves the list unchecked, as it would pass for complete. */
function readAllergens(text) {
	// A lone "N" may be a menu's mark for nuts.
	if (isNone(text) || (isNo(text) && /\p{L}{2}/u.test(text))) return { allergens: [] };
	const words = text
		.split(BETWEEN_ALLERGENS)
		.map(tidy)
		.filter((word) => /\p{L}/u.test(word));
	if (words.length === 0) return {};
	const unknown = words.find((word) => allergensCalled(word).length === 0);
	if (unknown) return { allergens: null, unknownAllergen: unknown };
	return { allergens: [...new Set(words.flatMap(allergensCalled))].sort() };
}

/** Other tills say only that a product is weighed, and not in what. */
function readWeightUnit(text) {
	const unit = unitNamed(text);
	if (unit in WEIGHT_UNITS) return { weightUnit: unit };
	if (isYes(text)) return { isWeighed: true };
	if (isNo(text)) return { weightUnit: null };
	return text ? { fault: t("importing.cell.notAWeight", { text: quoted(text) }) } : {};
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

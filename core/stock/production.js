/** What making batches of an item takes and should give. */
import { unitCosts, valueOf } from "../catalogue/costing.js";
import { max, multiply, subtract } from "../base/decimal.js";
import { positiveQuantity } from "../base/fields.js";
import { ITEM_KINDS, onHand } from "./stock.js";

export const MADE_KINDS = Object.keys(ITEM_KINDS).filter((kind) => ITEM_KINDS[kind].isMade);

export const shortfallOf = ({ expectedQty, qtyMade = expectedQty }) =>
	max(subtract(expectedQty, qtyMade), 0);

/**
 * The `materials` (`{ [itemId]: qty }`), their `cost`, the `expectedQty`, and the value of any
 * shortfall as `waste`. An item with no recipe is expected to give just what was made.
 */
export function planProduction(records, { itemId, batches, qtyMade }, costOf = unitCosts(records)) {
	const recipe = records.get("recipe", itemId);
	if (!recipe) return { materials: {}, cost: "0", expectedQty: qtyMade ?? batches, waste: "0" };
	const materials = Object.fromEntries(
		recipe.lines.map((line) => [line.itemId, multiply(line.qty, batches)]),
	);
	const expectedQty = multiply(recipe.yield, batches);
	const waste = valueOf({ [itemId]: shortfallOf({ expectedQty, qtyMade }) }, costOf);
	return { materials, cost: valueOf(materials, costOf), expectedQty, waste };
}

/**
 * The plan of a run as it is typed, with its `shortfall` and its `needs`, each
 * `{ item, needed, held, short }`. It is null without a recipe or a usable batch count.
 */
export function previewProduction(records, { itemId, locationId, ...typed }) {
	const { data: batches } = positiveQuantity.safeParse(typed.batches);
	const { data: qtyMade } = positiveQuantity.safeParse(typed.qtyMade);
	if (!batches || !records.get("recipe", itemId)) return null;
	const plan = planProduction(records, { itemId, batches, qtyMade });
	const needs = Object.entries(plan.materials).map(([id, needed]) => {
		const held = onHand(records, id, locationId);
		const short = max(subtract(needed, max(held, 0)), 0);
		return { item: records.get("item", id), needed, held, short };
	});
	return { ...plan, needs, shortfall: shortfallOf({ ...plan, qtyMade }) };
}

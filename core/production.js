/** What making batches of an item takes and should give. */
import { unitCosts, valueOf } from "./costing.js";
import { max, multiply, subtract } from "./decimal.js";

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
	const shortfall = max(subtract(expectedQty, qtyMade ?? expectedQty), 0);
	const waste = valueOf({ [itemId]: shortfall }, costOf);
	return { materials, cost: valueOf(materials, costOf), expectedQty, waste };
}

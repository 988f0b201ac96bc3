/** What making batches of an item takes and should give. */
import { unitCosts, valueOf } from "../catalogue/costing.js";
import { divide, max, multiply, subtract } from "../base/decimal.js";
import { positiveQuantity, quantity } from "../base/fields.js";
import { withRecipesAt } from "../catalogue/recipeHistory.js";
import { sumFigures } from "../records/tally.js";
import { levelOf } from "./ledger.js";
import { ITEM_KINDS, onHand, roundQty } from "./stock.js";

export const MADE_KINDS = Object.keys(ITEM_KINDS).filter((kind) => ITEM_KINDS[kind].isMade);

export const shortfallOf = ({ expectedQty, qtyMade = expectedQty }) =>
	max(roundQty(subtract(expectedQty, qtyMade)), 0);

/** The recipe that a saved run was made by, or null if it had none. */
function recipeOfRun({ materials, expectedQty, batches }) {
	const lines = Object.entries(materials).map(([itemId, qty]) => ({
		itemId,
		qty: divide(qty, batches),
	}));
	return lines.length > 0 ? { yield: divide(expectedQty, batches), lines } : null;
}

/**
 * The recipe for a run that is dated `at` and was `enteredAt`. An edit keeps that of the `old` run,
 * whatever has happened to the recipe since.
 */
export const recipeForRun = (records, itemId, { at, enteredAt, old }) =>
	old?.itemId === itemId
		? recipeOfRun(old)
		: withRecipesAt(records, at, enteredAt).get("recipe", itemId);

/**
 * The `materials` (`{ [itemId]: qty }`), their `cost`, the `expectedQty`, and the value of any
 * shortfall as `waste`. An item with no recipe is expected to give just what was made.
 */
export function planProduction(records, { itemId, batches, qtyMade }, timing) {
	const recipe = recipeForRun(records, itemId, timing);
	if (!recipe) return { materials: {}, cost: "0", expectedQty: qtyMade, waste: "0" };
	const materials = Object.fromEntries(
		recipe.lines.map((line) => [line.itemId, multiply(line.qty, batches)]),
	);
	const { at, enteredAt } = timing;
	const cost = valueOf(materials, unitCosts(withRecipesAt(records, at, enteredAt), at));
	const expectedQty = roundQty(multiply(recipe.yield, batches));
	const lost = { [itemId]: shortfallOf({ expectedQty, qtyMade }) };
	return { materials, cost, expectedQty, waste: valueOf(lost, () => divide(cost, expectedQty)) };
}

/** By item, what a location's runs used since its last count, on a plan that left it in stock. */
export function undeductedMaterials(records, locationId) {
	const countedAt = (itemId) => levelOf(records, itemId, locationId).lastCount?.at ?? 0;
	const runs = records
		.all("production")
		.filter((run) => run.locationId === locationId && !run.deducted && !run.undone);
	return sumFigures(
		runs.map(({ materials, at }) =>
			Object.fromEntries(Object.entries(materials).filter(([itemId]) => at > countedAt(itemId))),
		),
	);
}

/** The batches that give a typed quantity with no waste, or null if it isn't one. */
export function batchesFor(recipe, typedQty) {
	const { data: qtyMade } = positiveQuantity.safeParse(typedQty);
	return recipe && qtyMade ? divide(qtyMade, recipe.yield) : null;
}

/**
 * The plan of a run as it is typed, with its `shortfall` and its `needs`, each
 * `{ item, needed, held, short }`. It is null without a recipe or a usable batch count.
 */
export function previewProduction(records, { itemId, locationId, ...typed }, timing) {
	const { data: batches } = positiveQuantity.safeParse(typed.batches);
	const { data: qtyMade } = quantity.safeParse(typed.qtyMade);
	if (!batches || !recipeForRun(records, itemId, timing)) return null;
	const plan = planProduction(records, { itemId, batches, qtyMade }, timing);
	const needs = Object.entries(plan.materials).map(([id, needed]) => {
		const held = onHand(records, id, locationId);
		const short = max(subtract(needed, max(held, 0)), 0);
		return { item: records.get("item", id), needed, held, short };
	});
	return { ...plan, needs, shortfall: shortfallOf({ ...plan, qtyMade }) };
}

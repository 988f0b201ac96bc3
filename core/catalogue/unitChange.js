/** Counting an item in another unit of the same kind, such as kg for g. */
import { divide, multiply } from "../base/decimal.js";
import { toItemUnit, UNITS } from "./units.js";

export const isConvertible = (from, to) =>
	from !== to && typeof to === "string" && UNITS[from].measures === UNITS[to]?.measures;

export const convertCost = (cost, from, to) =>
	cost && divide(multiply(cost, UNITS[to].size), UNITS[from].size);

/** The item with its cost, packs and low-stock level turned `from` one unit `to` another. */
export function convertFigures(item, from, to) {
	if (!isConvertible(from, to)) return item;
	const convert = (qty) => qty && toItemUnit({ unit: to, packs: [] }, qty, from);
	return {
		...item,
		unitCost: convertCost(item.unitCost, from, to),
		lowStockLevel: convert(item.lowStockLevel),
		packs: item.packs.map((pack) => ({ ...pack, qty: convert(pack.qty) })),
	};
}

/** Converts a stored item's cost history, and returns the item with its figures in `unit`. */
export function inAnotherUnit(draft, item, unit) {
	const changes = isConvertible(item.unit, unit) ? draft.since("costChange", 0) : [];
	for (const change of changes.filter(({ itemId }) => itemId === item.id)) {
		draft.put("costChange", {
			...change,
			previous: convertCost(change.previous, item.unit, unit),
			unitCost: convertCost(change.unitCost, item.unit, unit),
		});
	}
	return convertFigures(item, item.unit, unit);
}

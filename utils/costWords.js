/** A unit cost as people price things: flour by the kilo, though it is counted by the gram. */
import { BULK_UNITS, pricePer, shownUnit } from "@awning/core/catalogue/units.js";

/** "$46.00 / kg", or "$40.00 → $46.00 / kg" for two unit costs that read differently. */
export function costWords(format, item, ...unitCosts) {
	const measure = BULK_UNITS[item.unit] ?? item.unit;
	const prices = unitCosts.map((cost) => format.unitCost(pricePer(item, cost, measure)));
	return `${[...new Set(prices)].join(" → ")} / ${shownUnit(measure)}`;
}

/** How batches and bought costs are put into words. */
import { BULK_UNITS, pricePer } from "@awning/core/units.js";

export const UNDONE_LOOK = { label: "Undone", icon: "arrow-undo-outline" };

export const batchWords = (format, batches) =>
	`${format.number(batches)} ${batches === "1" ? "batch" : "batches"}`;

/** "$46.00 / kg", or "$40.00 → $46.00 / kg" for two unit costs that read differently. */
export function costWords(format, item, ...unitCosts) {
	const measure = BULK_UNITS[item.unit] ?? item.unit;
	const prices = unitCosts.map((cost) => format.unitCost(pricePer(item, cost, measure)));
	return `${[...new Set(prices)].join(" → ")} / ${measure}`;
}

/** What a purchase does to a unit cost. `unitCost` is missing while its line is being typed. */
export function costChangeWords(format, item, { previous, unitCost }) {
	const costs = [previous !== "0" && previous, unitCost].filter(Boolean);
	return costs.length > 0 ? `Unit cost ${costWords(format, item, ...costs)}` : "No cost yet";
}

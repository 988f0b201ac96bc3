/** How batches and bought costs are put into words. */
import { costWords } from "../../../utils/costWords.js";

export const UNDONE_LOOK = { label: "Undone", icon: "arrow-undo-outline" };

export const batchWords = (format, batches) =>
	`${format.number(batches)} ${batches === "1" ? "batch" : "batches"}`;

/** What a purchase does to a unit cost. `unitCost` is missing while its line is being typed. */
export function costChangeWords(format, item, { previous, unitCost }) {
	const costs = [previous !== "0" && previous, unitCost].filter(Boolean);
	return costs.length > 0 ? `Unit cost ${costWords(format, item, ...costs)}` : "No cost yet";
}

/** How batches and bought costs are put into words. */
import { costWords } from "../../../utils/costWords.js";

/** How a purchase or run that no longer counts is marked. */
export const undoneLook = ({ replacedById }) =>
	replacedById
		? { label: "Replaced by an edit", icon: "create-outline" }
		: { label: "Undone", icon: "arrow-undo-outline" };

export const batchWords = (format, batches) =>
	`${format.number(batches)} ${batches === "1" ? "batch" : "batches"}`;

/** What a purchase does to a unit cost. `unitCost` is missing while its line is being typed. */
export function costChangeWords(format, item, { previous, unitCost }) {
	const costs = [previous, unitCost].filter(Boolean);
	return costs.length > 0 ? `Unit cost ${costWords(format, item, ...costs)}` : "No cost yet";
}

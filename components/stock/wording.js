/** How stock figures and movements are put into words. */
import { compare, isPositive } from "@awning/core/base/decimal.js";
import { ADJUST_REASONS, amendmentOf, MOVEMENT_TYPES } from "@awning/core/stock/stock.js";
import { costWords } from "../../utils/costWords.js";

/** `text` is `change` already formatted, which gains a plus sign when stock went up. */
export const signed = (change, text) => (isPositive(change) ? `+${text}` : text);

export const varianceTone = (variance) => ["error", "text", "success"][compare(variance, 0) + 1];

/** Why a half-done count's line no longer shows the figure that was `entered`. */
export const describeMoved = (format, { unit }, entered, moved) =>
	`You counted ${format.qty(entered.counted, unit)} at ${format.time(entered.at)}, and stock has moved by ${signed(moved, format.qty(moved, unit))} since.`;

export const costEach = (format, unitCost, item) =>
	unitCost === null ? "No cost yet" : costWords(format, item, unitCost);

function nameOf({ type, reason }, place) {
	if (type === "transferIn") return `Transfer from ${place}`;
	if (type === "transferOut") return `Transfer to ${place}`;
	if (reason === "late") return "Count, updated for a late change";
	return (type === "adjust" ? ADJUST_REASONS[reason] : MOVEMENT_TYPES[type]).name;
}

/** What happened in a ledger entry. `otherEnd` is a transfer's other location, if it may be seen. */
export function describeEntry(entry, otherEnd) {
	const name = nameOf(entry, otherEnd?.name ?? "another location");
	const amendment = amendmentOf(entry);
	return amendment ? `${name}, ${amendment.toLowerCase()}` : name;
}

/** "12 counted, 2 off", for a `countResult`. */
export const describeResult = ({ lines, differing }) =>
	lines.length === 0 ? "Removed" : `${lines.length} counted, ${differing || "none"} off`;

/** How stock figures and movements are put into words. */
import { compare, isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { ADJUST_REASONS, amendmentKindOf, MOVEMENT_TYPES } from "@awning/core/stock/stock.js";
import { costWords } from "../../utils/costWords.js";

/** `text` is `change` already formatted, which gains a plus sign when stock went up. */
export const signed = (change, text) => (isPositive(change) ? `+${text}` : text);

export const varianceTone = (variance) => ["error", "text", "success"][compare(variance, 0) + 1];

/** Why a half-done count's line no longer shows the figure that was `entered`. */
export const describeMoved = (format, { unit }, entered, moved) =>
	t("count.line.movedSince", {
		counted: format.qty(entered.counted, unit),
		time: format.time(entered.at),
		moved: signed(moved, format.qty(moved, unit)),
	});

export const costEach = (format, unitCost, item) =>
	unitCost === null ? t("common.noCostYet") : costWords(format, item, unitCost);

function nameOf({ type, reason }, location) {
	if (type === "transferIn") {
		return location
			? t("stock.movement.transferFrom", { location })
			: t("stock.movement.transferFromElsewhere");
	}
	if (type === "transferOut") {
		return location
			? t("stock.movement.transferTo", { location })
			: t("stock.movement.transferToElsewhere");
	}
	if (reason === "late") return t("stock.movement.lateCount");
	return (type === "adjust" ? ADJUST_REASONS[reason] : MOVEMENT_TYPES[type]).name;
}

/** What happened in a ledger entry. `otherEnd` is a transfer's other location, if it may be seen. */
export function describeEntry(entry, otherEnd) {
	const name = nameOf(entry, otherEnd?.name);
	const amendment = amendmentKindOf(entry);
	return amendment ? t("stock.movement.amended", { name, amendment }) : name;
}

/** "12 counted, 2 off", for a `countResult`. */
export const describeResult = ({ lines, differing }) =>
	lines.length === 0
		? t("count.past.removed")
		: t("count.past.result", { counted: lines.length, differing });

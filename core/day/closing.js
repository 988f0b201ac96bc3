/** What Close starts from: the leftovers, and the market's fee. */
import { isPositive, isZero, max } from "../base/decimal.js";
import { phrase, translated } from "../language/messages.js";
import { organiserStatement } from "../reports/eventResult.js";
import { isPerishable } from "../stock/stock.js";
import { goodsAt } from "./daySteps.js";

/** All but "keep" are also reasons for a stock adjustment. */
export const LEFTOVER_FATES = translated({
	waste: phrase("common.waste"),
	keep: phrase("day.fate.keep"),
	giveaway: phrase("day.fate.giveaway"),
});

/**
 * `{ item, stock, left, fate }` for each good that may be left over. Below 0, a batch went unrecorded,
 * so some of it may be. What doesn't keep is waste.
 */
export const leftoverRows = (records, locationId) =>
	goodsAt(records, locationId)
		.filter(({ stock }) => !isZero(stock))
		.map((row) => ({
			...row,
			left: max(row.stock, 0),
			fate: isPerishable(records, row.item.id) ? "waste" : "keep",
		}));

/**
 * The lines of `day.close`. `entered` has, by item, any `qty` and `fate` that were chosen. What is
 * kept with no figure entered wasn't counted, so it has no line.
 */
export const closingLines = (rows, entered) =>
	rows.flatMap((row) => {
		const { qty, fate = row.fate } = entered[row.item.id] ?? {};
		return fate === "keep" && !qty ? [] : { itemId: row.item.id, qty: qty || row.left, fate };
	});

/**
 * The fee to propose at an event: what the organiser is still owed, or "" when that isn't known.
 * It is null once the fee is settled. `dayTotals` are null while some of the event's are missing.
 */
export function feeToAsk(records, event, dayTotals) {
	if (!dayTotals) return "";
	const { owed, paid } = organiserStatement(records, event, dayTotals);
	if (isPositive(owed)) return owed;
	return isPositive(paid) ? null : "";
}

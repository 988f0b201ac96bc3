/** What Close starts from: the leftovers, and the market's fee. */
import { isPositive } from "../base/decimal.js";
import { organiserStatement } from "../reports/eventResult.js";
import { isPerishable } from "../stock/stock.js";
import { goodsAt } from "./daySteps.js";

/** All but "keep" are also reasons for a stock adjustment. */
export const LEFTOVER_FATES = { waste: "Waste", keep: "Keep", giveaway: "Given away" };

/** `{ item, stock, fate }` for each prepared or finished item on hand. What doesn't keep is waste. */
export const leftoverRows = (records, locationId) =>
	goodsAt(records, locationId)
		.filter(({ stock }) => isPositive(stock))
		.map((row) => ({ ...row, fate: isPerishable(records, row.item.id) ? "waste" : "keep" }));

/**
 * The lines of `day.close`. `entered` has, by item, any `qty` and `fate` that were chosen. What is
 * kept with no figure entered wasn't counted, so it has no line.
 */
export const closingLines = (rows, entered) =>
	rows.flatMap((row) => {
		const { qty, fate = row.fate } = entered[row.item.id] ?? {};
		return fate === "keep" && !qty ? [] : { itemId: row.item.id, qty: qty || row.stock, fate };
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

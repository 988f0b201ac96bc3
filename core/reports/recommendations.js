/** What a business's own last month suggests that it does next. */
import { lastDays } from "../base/days.js";
import { fallenMargins, slowProducts, thinBestSellers } from "./menuAdvice.js";
import { repeatedWaste, runningOut } from "./stockAdvice.js";
import { withShortfalls } from "./stockPeriod.js";
import { unitsSold } from "../sales/unitsSold.js";

export const ADVICE_DAYS = 31;
const MOST_OF_A_KIND = 3;

/**
 * The strongest few findings of each kind, the most pressing kind first. A kind is null when there
 * is too little data to say. `needs` comes from `eventNeeds`.
 */
export function recommend(records, today, needs) {
	const { from } = lastDays(ADVICE_DAYS, today);
	const recent = (kind) => records.all(kind).filter(({ day }) => day >= from);
	const selling = recent("dayTotal").filter(({ figures }) => figures.orders || figures.imported);
	const sellingDays = [...new Set(selling.map(({ day }) => day))];
	const sold = unitsSold(recent("dayTotal"));
	const stockTotals = withShortfalls(recent("stockTotal"), recent("production"));
	const strongest = (findings) => findings?.slice(0, MOST_OF_A_KIND) ?? null;
	return {
		runningOut: runningOut(needs),
		fallenMargin: strongest(fallenMargins(records, recent("costChange"), MOST_OF_A_KIND)),
		thinMargin: strongest(thinBestSellers(records, sold)),
		waste: strongest(repeatedWaste(records, stockTotals)),
		slow: strongest(slowProducts(records, sold, sellingDays)),
	};
}

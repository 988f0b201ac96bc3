/** What a business's own last month suggests that it does next. */
import { lastDays } from "../base/days.js";
import { remember } from "../base/remember.js";
import { fallenMargins, slowProducts, thinBestSellers } from "./menuAdvice.js";
import { repeatedWaste, runningOut } from "./stockAdvice.js";
import { unitsSold } from "../sales/unitsSold.js";

export const ADVICE_DAYS = 31;
const MOST_OF_A_KIND = 3;

/**
 * For each kind, the most pressing first, a function that gives its strongest few findings, or null
 * when there is too little data to say. `needs` comes from `eventNeeds`.
 */
export function advisersFor(records, today, needs) {
	const { from } = lastDays(ADVICE_DAYS, today);
	const recent = (kind) => records.all(kind).filter(({ day }) => day >= from);
	const selling = recent("dayTotal").filter(({ figures }) => figures.orders || figures.imported);
	const sellingDays = new Set(selling.map(({ day }) => day)).size;
	const sold = remember(() => unitsSold(recent("dayTotal")));
	const strongest = (find) => remember(() => find()?.slice(0, MOST_OF_A_KIND) ?? null);
	return {
		runningOut: remember(() => runningOut(needs)),
		fallenMargin: strongest(() => fallenMargins(records, recent("costChange"), MOST_OF_A_KIND)),
		thinMargin: strongest(() => thinBestSellers(records, sold())),
		waste: strongest(() => repeatedWaste(records, recent("stockTotal"))),
		slow: strongest(() => slowProducts(records, sold(), sellingDays)),
	};
}

/** The findings by kind. The kinds after the one that brings them to `enough` are left out. */
export function recommend(advisers, enough = Infinity) {
	const findings = {};
	let count = 0;
	for (const kind in advisers) {
		findings[kind] = advisers[kind]();
		count += findings[kind]?.length ?? 0;
		if (count >= enough) break;
	}
	return findings;
}

/** The sales that an event needs to cover its costs. */
import { CURRENCIES } from "../base/currencies.js";
import {
	add,
	divide,
	isPositive,
	max,
	min,
	multiply,
	roundUp,
	subtract,
	sum,
} from "../base/decimal.js";
import { costOfUse, unitCosts } from "../catalogue/costing.js";
import { basePriceAt, netPriceOf } from "../catalogue/products.js";
import { costsOn, ownTotals } from "../events/marketCosts.js";
import { summarize } from "./summary.js";

/**
 * The sales at which the margin of `trade`, a summary, covers the event's terms, and the expenses
 * and waste that `dayTotals` hold for it. Null when that margin, less the commission, is nothing.
 */
export function breakEvenSales(records, event, dayTotals, { sales, profit, expenses }) {
	const { currency } = records.business;
	const margin = add(profit, expenses);
	const kept = subtract(margin, divide(multiply(sales, event.commissionPercent ?? 0), 100));
	if (!isPositive(sales) || !isPositive(kept)) return null;
	const soFar = summarize(ownTotals(records, event, dayTotals), currency);
	const { stallFee: paid = 0, wages = 0, ...others } = soFar.expensesByCategory;
	const { fee, commission, pay } = costsOn(event, soFar.sales, currency);
	const running = sum([max(wages, pay), soFar.waste, ...Object.values(others)]);
	const salesToCover = (costs, earned) => divide(multiply(costs, sales), earned);
	const forTerms = salesToCover(add(running, fee), kept);
	// The commission within what was paid is no fixed cost, as fewer sales would have owed less.
	const forPaid = min(
		salesToCover(add(running, paid), margin),
		salesToCover(add(running, subtract(paid, commission)), kept),
	);
	// The organiser gets the fee and the commission, or keeps what was paid if that is more.
	return roundUp(max(forTerms, forPaid), CURRENCIES[currency].digits);
}

/** One order of each of the `expected` products, as day totals, for a stall that has yet to sell. */
function oneOfEach(records, { locationId }, expected) {
	const costOf = unitCosts(records);
	return expected.map(({ product, ...use }) => {
		const { cost, costed } = costOfUse(use, costOf);
		const { business } = records;
		const sales = netPriceOf(product, basePriceAt(product, locationId, business), business);
		return {
			figures: { orders: 1, sales, cost, uncosted: costed ? 0 : sales },
		};
	});
}

/**
 * What a coming event must sell, as `{ sales, orders, uncostedPercent, isByMenu }`, or null when it
 * has no costs to cover. It goes by the days behind its `forecast` or, with none, by the menu.
 * `sales` is null when no amount would do, and `orders` when only imported days are known.
 */
export function breakEvenAhead(records, event, dayTotals, { estimate, expected }) {
	const { currency } = records.business;
	const { organiser, pay } = costsOn(event, 0, currency);
	const { expenses } = summarize(ownTotals(records, event, dayTotals), currency);
	const past = summarize(estimate.basis?.totals ?? [], currency);
	const isByMenu = !isPositive(past.sales);
	const trade = isByMenu ? summarize(oneOfEach(records, event, expected), currency) : past;
	if (!isPositive(sum([organiser, pay, expenses])) || !isPositive(trade.sales)) return null;
	const sales = breakEvenSales(records, event, dayTotals, trade);
	const rungUp = subtract(trade.sales, trade.imported);
	const orders =
		sales && isPositive(rungUp) ? roundUp(divide(multiply(sales, trade.orders), rungUp)) : null;
	return { sales, orders, uncostedPercent: trade.uncostedPercent, isByMenu };
}

/** Percentages of sales. Refunds of earlier days can leave a period with none that mean anything. */
import { compare, isNegative, isPositive, percentOf } from "../base/decimal.js";

/** An amount, such as a cost, against sales. */
export const percentOfSales = (amount, sales) =>
	isPositive(sales) ? percentOf(amount, sales) : null;

/** What is left of sales, which can't be more than all of them. */
export const marginOn = (sales, profit) =>
	compare(profit, sales) > 0 ? null : percentOfSales(profit, sales);

/** A part of sales, from none to all. */
export const shareOfSales = (part, sales) => (isNegative(part) ? null : marginOn(sales, part));

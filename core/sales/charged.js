/**
 * The totals that a sale was charged. They travel with it and are only checked to add up, never
 * worked out again, so a later pricing rule can't change what was paid.
 */
import { z } from "zod";
import { add, compare, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { roundMoney } from "../base/money.js";
import { fullPriceOf, priceOrder } from "./pricing.js";

// A figure that is added here must default to nothing, as sales in older outboxes lack it.
const optionalAmount = field.amount.default("0");

/** `lines` follow the sale's own. The figures mean what they do in `priceOrder`. */
export const chargedSchema = z.object({
	lines: field.listOf(
		z.object({
			discount: optionalAmount,
			total: field.amount,
			exempted: field.amount.optional(),
			paid: field.amount,
			tax: field.amount.optional(),
		}),
	),
	orderDiscount: optionalAmount,
	total: field.amount,
});

/** What today's rules charge for a sale's `lines`, `discount` and `currency`. */
export function chargeFor(sale) {
	const { lines, orderDiscount, total } = priceOrder(sale);
	return { lines, orderDiscount, total };
}

/** A sale that carries no totals is priced from what it does carry, and never from the menu. */
export const totalsOf = (sale) => sale.charged ?? chargeFor(sale);

/** Whether the totals that a sale carries, if any, are whole coins that agree with its prices. */
export function totalsAddUp({ charged, lines, currency }) {
	if (!charged) return true;
	const isWholeCoins = (amount) => amount === "0" || roundMoney(amount, currency) === amount;
	const beforeAddedTax = ({ paid, tax }, index) =>
		!tax || lines[index].taxRate?.included ? paid : subtract(paid, tax);
	function lineAddsUp(figures, index) {
		const { discount, total, paid, tax = "0", exempted = "0" } = figures;
		const { taxRate, deal } = lines[index];
		const dealOff = deal?.amountOff ?? "0";
		return (
			[discount, total, paid, tax, exempted, dealOff].every(isWholeCoins) &&
			add(total, discount) === fullPriceOf(lines[index], currency) &&
			compare(add(dealOff, exempted), discount) <= 0 &&
			compare(tax, taxRate ? paid : 0) <= 0 &&
			compare(beforeAddedTax(figures, index), total) <= 0
		);
	}
	const sumOf = (figure) => sum(charged.lines.map((line) => line[figure]));
	return (
		charged.lines.length === lines.length &&
		charged.lines.every(lineAddsUp) &&
		sumOf("total") === add(sum(charged.lines.map(beforeAddedTax)), charged.orderDiscount) &&
		sumOf("paid") === charged.total
	);
}

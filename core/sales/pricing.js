/** What an order comes to, and the change that is due. */
import { add, compare, divide, min, multiply, subtract, sum } from "../base/decimal.js";
import { roundMoney, spread } from "../base/money.js";
import { withoutTax } from "../catalogue/taxRates.js";
import { phrase, translated } from "../language/messages.js";
import { isExempt, rateCharged, spreadTax, usualRate } from "./tax.js";

export const KIND_PHRASES = {
	cash: phrase("payment.kind.cash"),
	wallet: phrase("payment.kind.wallet"),
	bank: phrase("payment.kind.bank"),
};

/** The three kinds of payment. Each method that an owner names is of one. */
export const PAY_METHODS = translated({ ...KIND_PHRASES });

/** A discount is `{ type: "percent" | "amount", value }` or null. It never exceeds the amount. */
function discountOn(amount, discount, currency) {
	if (!discount) return "0";
	const { type, value } = discount;
	const exact = type === "percent" ? divide(multiply(amount, value), 100) : value;
	return min(amount, roundMoney(exact, currency));
}

/** A line's price before any discount. */
export const fullPriceOf = ({ unitPrice, qty }, currency) =>
	multiply(roundMoney(unitPrice, currency), qty);

/** A deal comes off first, then the tax within an exempt price, and then the line's own discount. */
function discountLine(line, sale) {
	const { currency } = sale;
	const fullPrice = fullPriceOf(line, currency);
	const deal = line.deal && { type: "amount", value: line.deal.amountOff };
	const dealPrice = subtract(fullPrice, discountOn(fullPrice, deal, currency));
	const price = withoutTax(
		dealPrice,
		isExempt(line, sale) ? usualRate(line, sale) : null,
		currency,
	);
	const total = subtract(price, discountOn(price, line.discount, currency));
	return {
		discount: subtract(fullPrice, total),
		total,
		...(price !== dealPrice && { exempted: subtract(dealPrice, price) }),
	};
}

/**
 * Prices a sale's `lines` under its `discount`, `eatIn` and `currency`. Each line gets all that came
 * off it as `discount`, its `total` after that, and what was `paid` for it: that total less its
 * share of the order's discount, plus any tax on top. `tax` is the part of `paid` that is tax.
 */
export function priceOrder(sale) {
	const { discount, currency } = sale;
	const discounted = sale.lines.map((line) => discountLine(line, sale));
	const lineTotals = discounted.map((line) => line.total);
	const subtotal = sum(lineTotals);
	const orderDiscount = discountOn(subtotal, discount, currency);
	const taxable = spread(orderDiscount, lineTotals, currency).map((share, index) => ({
		amount: subtract(lineTotals[index], share),
		taxRate: rateCharged(sale.lines[index], sale),
	}));
	const lines = spreadTax(taxable, currency).map((tax, index) => {
		const { amount, taxRate } = taxable[index];
		if (!taxRate) return { ...discounted[index], paid: amount };
		return { ...discounted[index], paid: taxRate.included ? amount : add(amount, tax), tax };
	});
	return { lines, subtotal, orderDiscount, total: sum(lines.map((line) => line.paid)) };
}

/** The change from a cash tender, or null when the tender is short. */
export const changeFrom = (tendered, total) =>
	compare(tendered, total) < 0 ? null : subtract(tendered, total);

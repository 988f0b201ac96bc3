/** What an order comes to, and the change that is due. */
import { compare, divide, min, multiply, subtract, sum } from "../base/decimal.js";
import { roundMoney, spread } from "../base/money.js";

export const PAY_METHODS = { cash: "Cash", wallet: "Wallet", bank: "Bank" };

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

/**
 * Prices lines of `{ unitPrice, qty, discount }` under an order's `discount`. Each line gets its
 * `discount` as an amount, its `total` after that, and what was `paid` for it after its share of
 * the order's discount.
 */
export function priceOrder({ lines, discount, currency }) {
	const discounted = lines.map((line) => {
		const fullPrice = fullPriceOf(line, currency);
		const amountOff = discountOn(fullPrice, line.discount, currency);
		return { discount: amountOff, total: subtract(fullPrice, amountOff) };
	});
	const lineTotals = discounted.map((line) => line.total);
	const subtotal = sum(lineTotals);
	const orderDiscount = discountOn(subtotal, discount, currency);
	const shares = spread(orderDiscount, lineTotals, currency);
	return {
		lines: discounted.map((line, index) => ({
			...line,
			paid: subtract(line.total, shares[index]),
		})),
		subtotal,
		orderDiscount,
		total: subtract(subtotal, orderDiscount),
	};
}

/** The change from a cash tender, or null when the tender is short. */
export const changeFrom = (tendered, total) =>
	compare(tendered, total) < 0 ? null : subtract(tendered, total);

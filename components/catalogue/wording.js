/** Price, cost and margin in words, as a range when a product's variants differ. */
import { isNegative, isPositive, max, min } from "@awning/core/base/decimal.js";

export const marginTone = (margin) => (isPositive(margin) ? "success" : "error");

function range(values, print) {
	if (values.length === 0) return null;
	const ends = [min, max].map((pick) => print(values.reduce((a, b) => pick(a, b))));
	// With a negative end, a dash could be read as a minus sign, so the range says "to".
	return [...new Set(ends)].join(values.some(isNegative) ? " to " : "–");
}

/** `rows` are `{ price, cost, margin }`. `price` and `margin` come back null when unknown. */
export function marginWords(rows, format) {
	const [prices, costs, margins] = ["price", "cost", "margin"].map((key) =>
		rows.flatMap((row) => row[key] ?? []),
	);
	const uncosted = rows.length - costs.length;
	const rest = uncosted > 0 ? `, ${uncosted} with no cost yet` : "";
	return {
		price: range(prices, format.money),
		hasCost: costs.length > 0,
		cost: costs.length > 0 ? `Cost ${range(costs, format.money)}${rest}` : "No cost yet",
		margin: margins.length > 0 ? `${range(margins, format.percent)} margin` : null,
		tone: margins.every(isPositive) ? "success" : "error",
	};
}

/** "VAT 20%", or "VAT 0%, eat in 20%" */
export function rateWords({ name, percent, eatInPercent }, { number }) {
	const usual = `${name} ${number(percent)}%`;
	return eatInPercent === null ? usual : `${usual}, eat in ${number(eatInPercent)}%`;
}

/** Price, cost and margin in words, as a range when a product's variants differ. */
import { isNegative, isPositive, max, min } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";

export const marginTone = (margin) => (isPositive(margin) ? "success" : "error");

function range(values, print) {
	if (values.length === 0) return null;
	const [least, most] = [min, max].map((pick) => print(values.reduce((a, b) => pick(a, b))));
	if (least === most) return least;
	// With a negative end, a dash could be read as a minus sign, so the range says "to".
	return values.some(isNegative) ? t("menu.figures.range", { least, most }) : `${least}–${most}`;
}

/** `rows` are `{ price, cost, margin }`. `price` and `margin` come back null when unknown. */
export function marginWords(rows, format) {
	const [prices, costs, margins] = ["price", "cost", "margin"].map((key) =>
		rows.flatMap((row) => row[key] ?? []),
	);
	const uncosted = rows.length - costs.length;
	return {
		price: range(prices, format.money),
		hasCost: costs.length > 0,
		cost:
			costs.length > 0
				? t("menu.figures.cost", { cost: range(costs, format.money), uncosted })
				: t("common.noCostYet"),
		margin:
			margins.length > 0
				? t("menu.figures.margin", { percent: range(margins, format.percent) })
				: null,
		tone: margins.every(isPositive) ? "success" : "error",
	};
}

/** "VAT 20%", or "VAT 0%, eat in 20%" */
export function rateWords({ name, percent, eatInPercent }, { number }) {
	const usual = `${name} ${number(percent)}%`;
	return eatInPercent === null
		? usual
		: t("menu.tax.withEatIn", { rate: usual, percent: number(eatInPercent) });
}

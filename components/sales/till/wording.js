/** A cart's parts in words. */
import { countOf, priceCart } from "@awning/core/sales/cart.js";
import { plural } from "../../../utils/format.js";

/** A cart's `count` and `total`, and both as they are `spoken`. No cart reads as an empty one. */
export function cartWords(cart, currency, format) {
	const count = plural(countOf(cart?.lines ?? []), "item");
	const total = format.money(cart ? priceCart(cart, currency).total : "0");
	return { count, total, spoken: `Cart: ${count}, ${total}` };
}

export const linesText = (lines) =>
	lines.map(({ qty, name }) => (qty > 1 ? `${qty} × ${name}` : name)).join(", ");

export const discountText = ({ type, value }, format) =>
	`${type === "percent" ? `${format.number(value)}%` : format.money(value)} off`;

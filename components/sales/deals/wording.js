/** Deals and saved discounts in words. */
import { compare, max, min } from "@awning/core/base/decimal.js";
import { priceApart, productsOfPart } from "@awning/core/catalogue/deals.js";
import { dotted } from "../../../utils/format.js";

const MOST_NAMED = 3;

export function productsText(products) {
	const names = products.map(({ name }) => name);
	if (names.length <= MOST_NAMED) return names.join(" or ");
	return `${names.slice(0, MOST_NAMED - 1).join(", ")} or ${names.length - MOST_NAMED + 1} others`;
}

export const partsText = (records, { parts }) =>
	parts
		.map(
			(part) => `${part.qty} × ${productsText(productsOfPart(records, part)) || "nothing on sale"}`,
		)
		.join(" + ");

/** What a deal's parts cost without it, or null until they are chosen. */
export function apartText(records, parts, { money }) {
	const least = priceApart(records, parts, min);
	if (least === null) return null;
	const most = priceApart(records, parts, max);
	return compare(least, most) === 0
		? `On their own, these cost ${money(most)}.`
		: `On their own, these cost ${money(least)} to ${money(most)}.`;
}

const amountOffText = ({ type, value }, format) =>
	`${type === "percent" ? `${format.number(value)}%` : format.money(value)} off`;

/** A discount on a cart or a line, such as "Senior · 20% off · No tax". */
export const discountText = (discount, format) =>
	dotted([discount.name, amountOffText(discount, format), discount.taxExempt && "No tax"]);

export const termsText = (saved, format) =>
	dotted([
		amountOffText(saved, format),
		saved.taxExempt && "No tax",
		saved.asksId && "Asks for an ID",
		saved.staysOn && "Stays on until closing",
	]);

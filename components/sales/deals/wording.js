/** Deals and saved discounts in words. */
import { compare, max, min } from "@awning/core/base/decimal.js";
import { priceApart, productsOfPart } from "@awning/core/catalogue/deals.js";
import { t } from "@awning/core/language/messages.js";
import { dotted } from "../../../utils/format.js";

export function productsText(products) {
	const names = products.map(({ name }) => name);
	const [first = "", second, third] = names;
	if (names.length < 2) return first;
	if (names.length === 2) return t("deals.eitherOfTwo", { first, second });
	if (names.length === 3) return t("deals.anyOfThree", { first, second, third });
	return t("deals.anyOfMany", { first, second, count: names.length - 2 });
}

export const partsText = (records, { parts }) =>
	parts
		.map(
			(part) =>
				`${part.qty} × ${productsText(productsOfPart(records, part)) || t("deals.nothingOnSale")}`,
		)
		.join(" + ");

/** What a deal's parts cost without it, or null until they are chosen. */
export function apartText(records, parts, { money }) {
	const least = priceApart(records, parts, min);
	if (least === null) return null;
	const most = priceApart(records, parts, max);
	return compare(least, most) === 0
		? t("deals.priceApart", { price: money(most) })
		: t("deals.priceRangeApart", { least: money(least), most: money(most) });
}

const amountOffText = ({ type, value }, format) =>
	t("deals.off", { amount: type === "percent" ? `${format.number(value)}%` : format.money(value) });

/** A discount on a cart or a line, such as "Senior · 20% off · No tax". */
export const discountText = (discount, format) =>
	dotted([
		discount.name,
		amountOffText(discount, format),
		discount.taxExempt && t("deals.discount.noTax"),
	]);

export const termsText = (saved, format) =>
	dotted([
		amountOffText(saved, format),
		saved.taxExempt && t("deals.discount.noTax"),
		saved.asksId && t("deals.discount.asksId"),
		saved.staysOn && t("deals.discount.staysOn"),
	]);

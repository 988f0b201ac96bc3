/** A cart's parts in words. */
import { sum } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { countOf, priceCart } from "@awning/core/sales/cart.js";
import { dotted } from "../../../utils/format.js";

/** A cart's `count` and `total`, and both as they are `spoken`. No cart reads as an empty one. */
export function cartWords(cart, currency, format) {
	const count = countOf(cart?.lines ?? []);
	const total = format.money(cart ? priceCart(cart, currency).total : "0");
	return { count, total, spoken: t("till.cart.spoken", { count, total }) };
}

export const linesText = (lines) =>
	lines.map(({ qty, name }) => (qty > 1 ? `${qty} × ${name}` : name)).join(", ");

/** What a cart's deals save, such as "Lunch deal saves $1.50", or null if it has none. */
export function savingText({ deals }, format) {
	if (!deals) return null;
	const saving = format.money(sum(deals.map((deal) => deal.saving)));
	return deals.length === 1
		? t("till.deal.saves", { name: deals[0].name, saving })
		: t("till.deal.severalSave", { saving });
}

/** A line's share of each deal's saving, without which its price would look like a mistake. */
export const dealsText = (deals, line, { money }) =>
	dotted(
		deals.map(({ name, amountOff, qty }) =>
			qty < line.qty
				? t("till.deal.offSome", { name, amount: money(amountOff), qty })
				: t("till.deal.offAll", { name, amount: money(amountOff) }),
		),
	);

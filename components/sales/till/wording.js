/** A cart's parts in words. */
import { sum } from "@awning/core/base/decimal.js";
import { countOf, priceCart } from "@awning/core/sales/cart.js";
import { dotted, plural } from "../../../utils/format.js";

/** A cart's `count` and `total`, and both as they are `spoken`. No cart reads as an empty one. */
export function cartWords(cart, currency, format) {
	const count = plural(countOf(cart?.lines ?? []), "item");
	const total = format.money(cart ? priceCart(cart, currency).total : "0");
	return { count, total, spoken: `Cart: ${count}, ${total}` };
}

export const linesText = (lines) =>
	lines.map(({ qty, name }) => (qty > 1 ? `${qty} × ${name}` : name)).join(", ");

/** What a cart's deals save, such as "Lunch deal saves $1.50", or null if it has none. */
export function savingText({ deals }, format) {
	if (!deals) return null;
	const saving = format.money(sum(deals.map((deal) => deal.saving)));
	return deals.length === 1 ? `${deals[0].name} saves ${saving}` : `Deals save ${saving}`;
}

/** A line's share of each deal's saving, without which its price would look like a mistake. */
export const dealsText = (deals, line, { money }) =>
	dotted(
		deals.map(({ name, amountOff, qty }) =>
			qty < line.qty
				? `${name}: ${money(amountOff)} off ${qty} of these`
				: `${name}: ${money(amountOff)} off`,
		),
	);

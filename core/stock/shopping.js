/** Turns what is short into what to buy: whole packs, and what they should cost. */
import { unitCosts } from "../catalogue/costing.js";
import { compare, divide, isPositive, multiply, roundUp, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { UNITS } from "../catalogue/units.js";
import { t } from "../language/messages.js";

/** The pack that leaves least over, and the larger of two that tie. Pieces are bought whole. */
function roundUpToPacks(item, short) {
	const [best] = item.packs
		.map((pack) => {
			const packCount = roundUp(divide(short, pack.qty));
			return { pack, packCount, qty: multiply(packCount, pack.qty) };
		})
		.sort((a, b) => compare(a.qty, b.qty) || compare(b.pack.qty, a.pack.qty));
	const places = UNITS[item.unit].size === "1" ? 0 : 2;
	return best ?? { pack: null, packCount: null, qty: roundUp(short, places) };
}

/**
 * `shortfalls` are `{ itemId, qty }`. Returns `{ lines, total }`, with a line for each that is
 * above zero: `{ item, short, pack, packCount, qty, cost, toMake }`. An item with a recipe is
 * `toMake`, and adds nothing to the total.
 */
export function shoppingList(records, shortfalls) {
	const costOf = unitCosts(records);
	const lines = shortfalls
		.filter(({ qty }) => isPositive(qty))
		.map(({ itemId, qty: short }) => {
			const item = records.get("item", itemId);
			const toGet = roundUpToPacks(item, short);
			const cost = roundMoney(multiply(toGet.qty, costOf(itemId)), records.business.currency);
			return { item, short, ...toGet, cost, toMake: Boolean(records.get("recipe", itemId)) };
		});
	return { lines, total: sum(lines.filter((line) => !line.toMake).map((line) => line.cost)) };
}

/** The shortfall of a low item: what brings it to twice its low-stock level, and never nothing. */
export function restockOf({ item, qty }) {
	const short = subtract(multiply(item.lowStockLevel ?? 0, 2), qty);
	return { itemId: item.id, qty: isPositive(short) ? short : "1" };
}

/** "2 × sack (50,000 g)", or "40 pc" for an item with no packs. `format` has `qty` and `number`. */
export function amountToGet({ item, pack, packCount, qty }, format) {
	const amount = format.qty(qty, item.unit);
	return pack ? `${format.number(packCount)} × ${pack.name} (${amount})` : amount;
}

/** A shopping list as a message. `format` also has `money`. */
export function shoppingText({ lines, total }, { title, format }) {
	const section = (heading, chosen, ...foot) =>
		chosen.length > 0 &&
		[
			heading,
			...chosen.map((line) => `• ${line.item.name}: ${amountToGet(line, format)}`),
			...foot,
		].join("\n");
	const toBuy = lines.filter((line) => !line.toMake);
	const toMake = lines.filter((line) => line.toMake);
	return [
		title,
		section(
			t("stock.shopping.toBuy"),
			toBuy,
			t("stock.shopping.total", { amount: format.money(total) }),
		),
		section(t("stock.shopping.toMake"), toMake),
	]
		.filter(Boolean)
		.join("\n\n");
}

/** An order before it is paid. Its lines keep the names and prices that the seller was shown. */
import { add, compare, sum } from "../base/decimal.js";
import { LIMITS } from "../base/limits.js";
import { phrase } from "../language/messages.js";
import { dealsOn, piecesOfLines } from "./cartDeals.js";
import { chargeFor } from "./charged.js";
import { ownDiscountOn } from "./orders.js";
import { priceOrder } from "./pricing.js";
import { rateCharged, taxesOf } from "./tax.js";
import { isSoldOutAt } from "../catalogue/soldOut.js";
import { Refusal } from "../base/refusal.js";

/** The cart's id becomes its order's, which is how a paid cart is known after a restart. */
export const newCart = (id) => ({ id, lines: [], discount: null, customer: "", note: "" });

/** Lines that differ in nothing but quantity and amount off have the same key, and are one line. */
export const lineKey = ({ discount, ...line }) =>
	JSON.stringify([
		line.productId,
		line.name,
		line.variantId,
		line.options.map((option) => option.id),
		line.unitPrice,
		line.weight,
		line.note || null,
		line.taxRate,
		discount?.type === "percent" ? discount.value : discount?.type,
		discount?.name,
		discount?.idNumber,
	]);

export const countOf = (lines) => lines.reduce((count, line) => count + line.qty, 0);

export const countInCart = (cart, productId) =>
	cart ? countOf(cart.lines.filter((line) => line.productId === productId)) : 0;

/** The most that a line may be raised to. What is in the cart still sells once it is sold out. */
export function mostOf(line, product, place) {
	const partIds = [line.productId, line.variantId, ...line.options.map(({ id }) => id)];
	const hasRunOut = product && partIds.some((partId) => isSoldOutAt(product, place, partId));
	return hasRunOut ? line.qty : LIMITS.quantity;
}

/** A cart as the sale that it would be, with its deals on its lines. */
function asSale(cart, currency) {
	const { id: _orderId, deals, ...sale } = cart;
	return { ...sale, currency, lines: deals ? piecesOfLines(cart, currency).flat() : cart.lines };
}

export const priceCart = (cart, currency) => priceOrder(asSale(cart, currency));

export function taxesOfCart(cart, currency) {
	const sale = asSale(cart, currency);
	return taxesOf(
		priceOrder(sale).lines.map((priced, index) => ({
			...priced,
			taxRate: rateCharged(sale.lines[index], sale),
		})),
	);
}

/** Each line's `total` after its deals and its own discount, which took `amountOff`, and its `deals`. */
export const priceCartLines = (cart, currency) =>
	piecesOfLines(cart, currency).map((pieces) => {
		const { lines, subtotal } = priceOrder({ ...cart, lines: pieces, currency });
		return {
			total: subtotal,
			amountOff: sum(lines.map((priced, at) => ownDiscountOn({ ...pieces[at], ...priced }))),
			deals: pieces.flatMap(({ deal, qty }) =>
				deal ? { name: deal.name, amountOff: deal.amountOff, qty } : [],
			),
		};
	});

/** A line's `discount` as an amount, and its `total` after that. */
const priceLine = (line, currency) => priceOrder({ lines: [line], currency }).lines[0];

/** The `order.sell` payload for a cart, with the totals that the seller was shown. */
export function saleOfCart(cart, details) {
	const sale = { ...asSale(cart, details.currency), ...details };
	return { ...sale, charged: chargeFor(sale) };
}

const OVER_LIMIT = {
	quantity: phrase("till.limit.quantity", { most: LIMITS.quantity }),
	lines: phrase("till.limit.lines", { most: LIMITS.lines }),
	amount: phrase("till.limit.total", { most: LIMITS.amount }),
};

function refuseOver(figure, limit) {
	if (compare(figure, LIMITS[limit]) > 0) throw new Refusal("limit", OVER_LIMIT[limit]);
}

/** An amount off is for the whole line, so the amounts of two lines add up. */
function joinLines(first, second, currency) {
	const joined = { ...first, qty: first.qty + second.qty };
	if (first.discount?.type !== "amount") return joined;
	const amountOff = (line) => ownDiscountOn({ ...line, ...priceLine(line, currency) });
	const value = add(amountOff(first), amountOff(second));
	return { ...joined, discount: { ...first.discount, value } };
}

/** The deals were for the old lines, so they go. `withDeals` finds them again. */
function withLines({ deals: _deals, ...cart }, lines, currency) {
	const merged = new Map();
	for (const line of lines.filter(({ qty }) => qty > 0)) {
		const key = lineKey(line);
		const twin = merged.get(key);
		merged.set(key, twin ? joinLines(twin, line, currency) : line);
		refuseOver(merged.get(key).qty, "quantity");
	}
	const changed = { ...cart, lines: [...merged.values()] };
	refuseOver(merged.size, "lines");
	refuseOver(priceCart(changed, currency).subtotal, "amount");
	return changed;
}

export const addLine = (cart, line, currency) => withLines(cart, cart.lines.concat(line), currency);

/** Puts `line`, or a list of lines, in the place of `old`. A quantity of 0 removes it. */
export function replaceLine(cart, old, line, currency) {
	const key = lineKey(old);
	const lines = cart.lines.flatMap((other) => (lineKey(other) === key ? line : other));
	return withLines(cart, lines, currency);
}

/** The cart with the deals that save its customer the most. They stay until its lines change. */
export function withDeals({ deals: _deals, ...cart }, records, locationId) {
	const deals = dealsOn(cart.lines, records, locationId);
	if (deals.length === 0) return cart;
	const { lines } = asSale({ ...cart, deals }, records.business.currency);
	refuseOver(lines.length, "lines");
	return { ...cart, deals };
}

/** What `priceCartLines` would give for `line` in the place of `old`. A new line is priced alone. */
export function priceInPlaceOf(cart, old, line, { records, locationId }) {
	const { currency } = records.business;
	const index = old && cart ? cart.lines.map(lineKey).indexOf(lineKey(old)) : -1;
	if (index < 0) return priceCartLines({ lines: [line] }, currency)[0];
	const lines = cart.lines.map((other, at) => (at === index ? line : other));
	const deals = dealsOn(lines, records, locationId);
	return priceCartLines({ ...cart, lines, deals }, currency)[index];
}

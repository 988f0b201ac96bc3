/**
 * The deals on a cart. Each of `cart.deals` has its `id`, `name`, `times` and `saving`, and `takes`
 * units of the cart's lines, as `{ index, qty, amountOff }`.
 */
import { isPositive, min, multiply, subtract, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { coinsIn, roundMoney, spread } from "../base/money.js";
import { coveredPriceOf, dealsAt } from "../catalogue/deals.js";
import { bestDeals } from "./bestDeals.js";
import { fullPriceOf } from "./pricing.js";

const hasMenuPrice = ({ weight, askedPrice, offMenu }) => !weight && !askedPrice && !offMenu;

/** The deals that save the most on some lines, with each saving shared out in proportion to price. */
export function dealsOn(lines, records, locationId) {
	const offered = dealsAt(records.all("deal"), locationId);
	if (offered.length === 0) return [];
	const { currency } = records.business;
	const priced = (amount) => ({ amount, price: Number(coinsIn(amount, currency)) });
	const units = lines.flatMap((line, index) =>
		hasMenuPrice(line) ? { ...line, index, ...priced(coveredPriceOf(records, line)) } : [],
	);
	// In a set order, so that every phone settles a tie the same way.
	const deals = offered
		.map((deal) => ({ ...deal, ...priced(roundMoney(deal.price, currency)) }))
		.sort((a, b) => (a.id < b.id ? -1 : 1));

	return bestDeals(units, deals).flatMap(({ deal, times, takes }) => {
		const apart = takes.map(({ line, qty }) => multiply(line.amount, qty));
		const saving = subtract(sum(apart), multiply(deal.amount, times));
		if (!isPositive(saving)) return [];
		const shares = spread(saving, apart, currency);
		return {
			id: deal.id,
			name: deal.name,
			times,
			saving,
			takes: takes.map(({ line, qty }, at) => ({ index: line.index, qty, amountOff: shares[at] })),
		};
	});
}

/** An amount off is for the whole line, so its pieces share it. */
function shareDiscount({ discount }, pieces, currency) {
	if (discount?.type !== "amount") return pieces;
	const prices = pieces.map((piece) =>
		subtract(fullPriceOf(piece, currency), piece.deal?.amountOff ?? 0),
	);
	const shares = spread(min(roundMoney(discount.value, currency), sum(prices)), prices, currency);
	return pieces.map((piece, at) => ({ ...piece, discount: { ...discount, value: shares[at] } }));
}

/**
 * For each of a cart's lines, the lines that it is sold as: one for each deal that it is in, and one
 * for the rest. So every unit is refunded at the price that it sold for.
 */
export function piecesOfLines({ lines, deals = [] }, currency) {
	const takes = groupBy(
		deals.flatMap(({ id, name, takes }) => takes.map((take) => ({ id, name, ...take }))),
		(take) => take.index,
	);
	return lines.map((line, index) => {
		if (!takes.has(index)) return [line];
		const pieces = takes
			.get(index)
			.map(({ id, name, qty, amountOff }) => ({ ...line, qty, deal: { id, name, amountOff } }));
		const rest = pieces.reduce((left, { qty }) => left - qty, line.qty);
		return shareDiscount(line, rest > 0 ? [...pieces, { ...line, qty: rest }] : pieces, currency);
	});
}

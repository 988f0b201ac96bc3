/** An order's tax: worked out for each rate, rounded once and spread over that rate's lines. */
import { isPositive, subtract, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { spread } from "../base/money.js";
import { taxOn } from "../catalogue/taxRates.js";
import { t } from "../language/messages.js";
import { namedKey, readKey } from "./namedKeys.js";

const EXEMPT = "exempt";

/** A line's rate for the way that the order is served, before any exemption, or null. */
export function usualRate({ taxRate }, { eatIn }) {
	if (!taxRate) return null;
	const { name, percent, eatInPercent, included } = taxRate;
	return { name, percent: eatIn ? (eatInPercent ?? percent) : percent, included };
}

export const isExempt = (line, sale) =>
	Boolean(line.discount?.taxExempt || sale.discount?.taxExempt);

/** The rate that an order freezes on a line, or null. */
export function rateCharged(line, sale) {
	const rate = usualRate(line, sale);
	return rate && isExempt(line, sale) ? { ...rate, percent: "0", exempt: true } : rate;
}

export const taxKey = ({ name, percent, exempt }) => namedKey(exempt ? EXEMPT : percent, name);

/** "VAT 20%" */
export function taxLabel(key) {
	const { head, name } = readKey(key);
	return head === EXEMPT
		? t("sales.taxExempt", { name })
		: t("sales.taxAtRate", { name, percent: Number(head) });
}

const groupsByRate = (lines) => [
	...groupBy(
		lines.filter((line) => line.taxRate),
		({ taxRate }) => `${taxRate.included} ${taxKey(taxRate)}`,
	).values(),
];

/** The tax of each of some `{ taxRate, amount }`, or undefined for one with no rate. */
export function spreadTax(lines, currency) {
	const taxes = new Map();
	for (const group of groupsByRate(lines)) {
		const amounts = group.map((line) => line.amount);
		const shares = spread(taxOn(sum(amounts), group[0].taxRate, currency), amounts, currency);
		group.forEach((line, index) => taxes.set(line, shares[index]));
	}
	return lines.map((line) => taxes.get(line));
}

/** What a line, or a refunded part of one, counts for in sales. */
export const salesOf = ({ paid, tax }) => (tax ? subtract(paid, tax) : paid);

/** `{ label, included, exempt, isCharged, sales, tax }` for each rate on an order's lines. */
export const taxesOf = (lines) =>
	groupsByRate(lines).map((group) => ({
		label: taxLabel(taxKey(group[0].taxRate)),
		included: group[0].taxRate.included,
		exempt: Boolean(group[0].taxRate.exempt),
		isCharged: isPositive(group[0].taxRate.percent),
		sales: sum(group.map(salesOf)),
		tax: sum(group.map((line) => line.tax ?? 0)),
	}));

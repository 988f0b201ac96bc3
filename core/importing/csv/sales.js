/** Reads the rows of a sales file: another till's export, or a summary or log kept by hand. */
import { absolute, isZero, negate, subtract } from "../../base/decimal.js";
import { fold } from "../../base/fold.js";
import { Refusal } from "../../base/refusal.js";
import { DateColumn } from "./dateColumn.js";
import { dateReadings, datesIn } from "./dates.js";
import { headerKey } from "./headers.js";
import { costColumn, moneyColumn, quantityColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, isYes, nameFault, textsOf, tidy } from "./text.js";

const NO_TOTAL = "The total is missing.";
const EXPORTS_TO_USE =
	"Export your sales item by item, with their dates: “Receipts by item” in Loyverse, “Items Detail CSV” in Square, or “Item Details” in Toast.";
const CANCELLED = /^(?:cancel|void|fail|declin|delet|ann?ul|storn|(?:di)?batal|geannul)/;
const REFUND = /^(?:refund|return|reembols|devolu|rembours|rimbors|(?:ruck)?erstatt|pengembal)/;
// Toast's product mix repeats a dish's name on the rows of its modifiers.
const NO_SALE = /^(?:modifier|special ?request|gift ?card)$/;
const NO_CATEGORY = /^(?:none|no category|uncategori[sz]ed)$/i;

/** Loyverse's and Square's lists of receipts have a total for each, and none for its items. */
export function refuseReceiptList(headers) {
	const keys = headers.map(headerKey);
	if (keys.includes("totalcollected") && keys.includes("description") && !keys.includes("item")) {
		throw new Refusal("invalid", `This file has a row for each receipt. ${EXPORTS_TO_USE}`);
	}
}

/** A file without dates is one day's, which its name or title may give. */
function askForDay(titles) {
	const [first, second] = titles.map(datesIn).find((dates) => dates.length > 0) ?? [];
	if (second) {
		const message = `This file adds up the days from ${first} to ${second}, going by its name or title. ${EXPORTS_TO_USE}`;
		throw new Refusal("invalid", message);
	}
	const days = new Set(first ? Object.values(dateReadings(first)).filter(Boolean) : []);
	const suggestion = days.size === 1 ? [...days][0] : null;
	return { key: "day", message: "Which day are these sales from?", suggestion };
}

/** How many skipped rows lack nothing but a total, and so would be read with `totalsOptional`. */
export const countUntotalled = (skipped) =>
	skipped.filter(({ reason }) => reason === NO_TOTAL).length;

function entryOf({ line, cells }, { columns, extras }, day) {
	const cell = (index) => tidy(cells[index]);
	const says = (indexes, pattern) =>
		textsOf(cells, indexes).some((text) => pattern.test(fold(text)));
	const product = cell(columns.product);
	const category = cell(columns.category);
	return {
		line,
		product,
		isTotalsRow: isTotalLabel(cell(columns.date) || product),
		date: columns.date === null ? day : cell(columns.date),
		variant: cell(columns.variant),
		category: NO_CATEGORY.test(category) ? "" : category,
		qty: columns.qty === null ? "1" : cell(columns.qty),
		refundedQty: cell(extras.refundedQty[0]) || "0",
		total: cell(columns.total),
		cost: cell(extras.cost[0]),
		isNoSale: says(extras.type, NO_SALE),
		isRefund: says(extras.type, REFUND),
		isCancelled:
			says([...extras.status, ...extras.type], CANCELLED) ||
			textsOf(cells, extras.voided).some(isYes) ||
			/\(voided\)$/i.test(product),
	};
}

function productFault({ product, variant, category, isNoSale }) {
	if (isNoSale) return "This row is a modifier or a gift card, not a product.";
	// A day's subtotal has a date, and would count that day twice.
	if (isTotalLabel(product)) return "This looks like a totals row.";
	return (
		nameFault(product, "product") ??
		(variant ? nameFault(variant, "variant") : null) ??
		(category ? nameFault(category, "category") : null)
	);
}

/** Returns `{ qty, total, cost }`, with a refund's below zero however it was written, or `{ fault }`. */
function figuresOf(entry, { quantities, totals, costs, blankTotal, hasQuantities }) {
	const sold = quantities.read(entry.qty);
	const refunded = quantities.read(entry.refundedQty);
	const total = entry.total ? totals.read(entry.total) : blankTotal;
	const cost = entry.cost ? costs.read(entry.cost) : {};
	const fault = sold.fault ?? refunded.fault ?? cost.fault;
	if (fault) return { fault };
	if (isZero(sold.value) && isZero(refunded.value) && isZero(total.value ?? 0) && !cost.value) {
		return { fault: "The quantity is zero." };
	}
	if (total.fault) return total;
	const isRefund = entry.isRefund || (!hasQuantities && Number(total.value) < 0);
	const signed = (value) => (isRefund && value ? negate(absolute(value)) : value);
	return {
		qty: subtract(signed(sold.value), absolute(refunded.value)),
		total: signed(total.value),
		...(cost.value && { cost: cost.value }),
	};
}

/** Also returns the `cancelled` rows, without figures, as an earlier import may have counted them. */
export function* readSales(sheet, answers) {
	const { body, columns, titles } = sheet;
	if (columns.date === null && !answers.day) return { question: askForDay(titles) };
	const dates = new DateColumn();
	const quantities = quantityColumn("quantity", { signed: true });
	const totals = moneyColumn("total", answers, { signed: true });
	const costs = costColumn("cost", answers, { signed: true });

	const entries = [];
	yield* eachInSteps(body, [0.1, 0.6], (row) => {
		const entry = entryOf(row, sheet, answers.day);
		if (entry.isTotalsRow) return;
		dates.add(entry.date, row.line);
		quantities.add(entry.qty, row.line);
		quantities.add(entry.refundedQty, row.line);
		totals.add(entry.total, row.line);
		costs.add(entry.cost, row.line);
		entries.push(entry);
	});

	const question =
		dates.settle(answers.dateOrder) ??
		totals.settle(answers.decimalMark, quantities) ??
		quantities.settle(answers.decimalMark, totals) ??
		costs.settle(answers.decimalMark, totals);
	if (question) return { question };

	const usesMenuPrices = answers.totalsOptional || columns.total === null;
	const blankTotal = usesMenuPrices ? { value: null } : { fault: NO_TOTAL };
	const numbers = { quantities, totals, costs, blankTotal, hasQuantities: columns.qty !== null };
	const rows = [];
	const skipped = [];
	const cancelled = [];
	yield* eachInSteps(entries, [0.6, 1], (entry) => {
		const { line, product, variant, category } = entry;
		const date = dates.read(entry.date);
		const reason = date.fault ?? productFault(entry);
		if (reason) return skipped.push({ line, reason });
		const row = {
			line,
			date: date.value,
			product,
			...(variant && { variant }),
			...(category && { category }),
		};
		if (entry.isCancelled) {
			cancelled.push(row);
			return skipped.push({ line, reason: "This row was cancelled or voided." });
		}
		const { fault, ...figures } = figuresOf(entry, numbers);
		return fault ? skipped.push({ line, reason: fault }) : rows.push({ ...row, ...figures });
	});
	return { rows, skipped, cancelled, hasCategories: columns.category !== null };
}

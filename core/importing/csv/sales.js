/** Reads the rows of a sales file: another till's export, or a summary or log kept by hand. */
import { absolute, isZero, negate, subtract } from "../../base/decimal.js";
import { Refusal } from "../../base/refusal.js";
import { phrase, t } from "../../language/messages.js";
import { cellMeans, cellStarts } from "../words/index.js";
import { DateColumn } from "./dateColumn.js";
import { dateReadings, datesIn } from "./dates.js";
import { headerKey } from "./headerKey.js";
import { costColumn, moneyColumn, quantityColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, isYes, nameFault, textsOf, tidy } from "./text.js";

const EXPORTS_TO_USE = phrase("importing.file.exportsToUse");

const meansCancelled = cellStarts("cancelled");
const meansRefund = cellStarts("refund");
const meansNoSale = cellMeans("noSale");
const meansNoCategory = cellMeans("noCategory");

/** Loyverse's and Square's lists of receipts have a total for each, and none for its items. */
export function refuseReceiptList(headers) {
	const keys = headers.map(headerKey);
	if (keys.includes("totalcollected") && keys.includes("description") && !keys.includes("item")) {
		throw new Refusal(
			"invalid",
			phrase("importing.file.listsReceipts", { remedy: EXPORTS_TO_USE }),
		);
	}
}

/** A file without dates is one day's, which its name or title may give. */
function askForDay(titles) {
	const [first, second] = titles.map(datesIn).find((dates) => dates.length > 0) ?? [];
	if (second) {
		throw new Refusal(
			"invalid",
			phrase("importing.file.spansDays", { first, second, remedy: EXPORTS_TO_USE }),
		);
	}
	const days = new Set(first ? Object.values(dateReadings(first)).filter(Boolean) : []);
	const suggestion = days.size === 1 ? [...days][0] : null;
	return { key: "day", message: t("importing.ask.day"), suggestion };
}

function entryOf({ line, cells }, { columns, extras }, day) {
	const cell = (index) => tidy(cells[index]);
	const says = (indexes, means) => textsOf(cells, indexes).some(means);
	const product = cell(columns.product);
	const category = cell(columns.category);
	return {
		line,
		product,
		isTotalsRow: isTotalLabel(cell(columns.date) || product),
		date: columns.date === null ? day : cell(columns.date),
		variant: cell(columns.variant),
		category: meansNoCategory(category) ? "" : category,
		qty: columns.qty === null ? "1" : cell(columns.qty),
		refundedQty: cell(extras.refundedQty[0]) || "0",
		total: cell(columns.total),
		cost: cell(extras.cost[0]),
		isNoSale: says(extras.type, meansNoSale),
		isRefund: says(extras.type, meansRefund),
		isCancelled:
			says([...extras.status, ...extras.type], meansCancelled) ||
			textsOf(cells, extras.voided).some(isYes) ||
			/\(voided\)$/i.test(product),
	};
}

function productFault({ product, variant, category, isNoSale }) {
	if (isNoSale) return t("importing.row.noSale");
	// A day's subtotal has a date, and would count that day twice.
	if (isTotalLabel(product)) return t("importing.row.totals");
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
		return { fault: t("importing.cell.zeroQuantity") };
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

/**
 * Also returns the `cancelled` rows, without figures, as an earlier import may have counted them, and
 * how many are `untotalled`: skipped only for want of a total, which `totalsOptional` would let in.
 */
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
	const blankTotal = usesMenuPrices ? { value: null } : { ...totals.read(""), lacksTotal: true };
	const numbers = { quantities, totals, costs, blankTotal, hasQuantities: columns.qty !== null };
	const rows = [];
	const skipped = [];
	const cancelled = [];
	let untotalled = 0;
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
			return skipped.push({ line, reason: t("importing.row.cancelled") });
		}
		const { fault, lacksTotal, ...figures } = figuresOf(entry, numbers);
		if (lacksTotal) untotalled += 1;
		return fault ? skipped.push({ line, reason: fault }) : rows.push({ ...row, ...figures });
	});
	return { rows, skipped, cancelled, untotalled, hasCategories: columns.category !== null };
}

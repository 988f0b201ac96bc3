/** Reads the rows of a sales summary. */
import { isZero } from "../../base/decimal.js";
import { LIMITS } from "../../base/limits.js";
import { DateColumn } from "./dateColumn.js";
import { NumberColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, nameFault, tidy } from "./text.js";

const NO_TOTAL = "The total is missing.";

const isTotalsRow = ({ date, product }) => isTotalLabel(date || product);

// A day's subtotal has a date, and would count that day twice.
const productFault = (product) =>
	isTotalLabel(product) ? "This looks like a totals row." : nameFault(product, "product");

/** How many skipped rows lack nothing but a total, and so would be read with `totalsOptional`. */
export const countUntotalled = (skipped) =>
	skipped.filter(({ reason }) => reason === NO_TOTAL).length;

export function* readSales({ body, columns }, answers) {
	const dates = new DateColumn();
	const quantities = new NumberColumn({ label: "quantity", limit: LIMITS.quantity });
	const totals = new NumberColumn({
		label: "total",
		limit: LIMITS.amount,
		places: answers.currencyDigits,
	});

	const entries = [];
	yield* eachInSteps(body, [0.1, 0.6], ({ line, cells }) => {
		const entry = {
			line,
			date: tidy(cells[columns.date]),
			product: tidy(cells[columns.product]),
			qty: tidy(cells[columns.qty]),
			total: tidy(cells[columns.total]),
		};
		if (isTotalsRow(entry)) return;
		dates.add(entry.date, line);
		quantities.add(entry.qty, line);
		totals.add(entry.total, line);
		entries.push(entry);
	});

	const question =
		dates.settle(answers.dateOrder) ??
		totals.settle(answers.decimalMark, quantities) ??
		quantities.settle(answers.decimalMark, totals);
	if (question) return { question };

	const blankTotal = answers.totalsOptional ? { value: null } : { fault: NO_TOTAL };
	const rows = [];
	const skipped = [];
	yield* eachInSteps(entries, [0.6, 1], (entry) => {
		const { line, product } = entry;
		const date = dates.read(entry.date);
		const qty = quantities.read(entry.qty);
		const total = entry.total ? totals.read(entry.total) : blankTotal;
		const reason =
			date.fault ??
			productFault(product) ??
			qty.fault ??
			(isZero(qty.value) ? "The quantity is zero." : total.fault);
		if (reason) skipped.push({ line, reason });
		else rows.push({ line, date: date.value, product, qty: qty.value, total: total.value });
	});
	return { rows, skipped };
}

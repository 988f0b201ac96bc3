/** Sales from another till. They are kept by location, day and product, and reach day totals only. */
import { z } from "zod";
import { stockUsedBy, unitCosts, valueOf } from "../catalogue/costing.js";
import { eachInSteps, finish } from "./csv/steps.js";
import { addDays, momentOf } from "../base/days.js";
import { add, divide, min, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { tallyLines } from "../sales/orderTotals.js";
import { nameKey } from "../base/fold.js";
import { totalId } from "../records/kinds.js";
import { Refusal } from "../base/refusal.js";

/** `product` is the name in the file. A row without a `productId` asks for a new product. */
export const salesRowSchema = z.object({
	date: field.day,
	product: field.name,
	productId: field.blankable(field.id),
	qty: field.positiveQuantity,
	total: field.amount,
});

export const whyNotImportable = (day, today) =>
	day > today ? `The date ${day} is in the future.` : null;

/** Returns a Map from each key to its rows. */
export function* groupRows(rows, keyOf, span = [0, 1]) {
	const groups = new Map();
	yield* eachInSteps(rows, span, (row) => {
		const key = keyOf(row);
		if (groups.has(key)) groups.get(key).push(row);
		else groups.set(key, [row]);
	});
	return groups;
}

/** Returns a Map from each date to its rows, with those of one name and product added up. */
export function* sumByDay(rows) {
	const sums = new Map();
	yield* eachInSteps(rows, [0, 0.7], (row) => {
		const key = `${row.date} ${row.productId} ${row.product}`;
		const { qty, total } = sums.get(key) ?? {};
		sums.set(key, qty ? { ...row, qty: add(qty, row.qty), total: add(total, row.total) } : row);
	});
	return yield* groupRows([...sums.values()], (row) => row.date, [0.7, 1]);
}

/** The product that one name's rows would create, priced at what it last sold for. */
export function productFromSales(rows, currency) {
	const priced = rows.filter(({ total }) => Number(total) > 0);
	const last = priced.reduce((a, b) => (b.date < a.date ? a : b), priced[0]);
	const each = last ? min(divide(last.total, last.qty), LIMITS.amount) : 0;
	return { name: rows[0].product, category: "", price: roundMoney(each, currency), variants: [] };
}

function importedDay(draft, { locationId, day }) {
	const id = totalId(locationId, day);
	return draft.get("importedDay", id) ?? { id, locationId, day, lines: {} };
}

/** A day's total is one record, which every phone of the owner's must be able to keep. */
function checkDaySize(day, products) {
	if (products <= LIMITS.importedProductsADay) return;
	const most = LIMITS.importedProductsADay.toLocaleString("en");
	throw new Refusal("limit", `${day} would have sales of more than ${most} different products.`);
}

function tallyImported(draft, place, productId, line, sign) {
	tallyLines(draft, place, [{ ...line, productId }], sign);
	draft.tally("dayTotal", place, { imported: line.paid }, sign);
}

export function tallyImportedDay(draft, imported) {
	for (const [productId, line] of Object.entries(imported.lines)) {
		tallyImported(draft, imported, productId, line, 1);
	}
}

/**
 * Sets what each product in `rows` sold on one day, at that day's costs. A line remembers the
 * `names` that it had in the file, so matching them to another product moves it, never doubles it.
 */
export function importDay(draft, place, rows, today) {
	const reason = whyNotImportable(place.day, today);
	if (reason) throw new Refusal("invalid", reason);
	const { business } = draft;
	const before = importedDay(draft, place);
	const dayEnd = momentOf({ date: addDays(place.day, 1), time: business.dayStart }, business);
	const costOf = unitCosts(draft, dayEnd - 1);
	const namesIn = (some) => [...new Set(some.map((row) => nameKey(row.product)))].sort();

	const resent = new Set(namesIn(rows));
	const lines = Object.fromEntries(
		Object.entries(before.lines).filter(
			([, { names }]) => !names.every((name) => resent.has(name)),
		),
	);
	const byProduct = finish(groupRows(rows, (row) => row.productId));
	checkDaySize(place.day, new Set([...Object.keys(lines), ...byProduct.keys()]).size);
	for (const [productId, own] of byProduct) {
		const qty = sum(own.map((row) => row.qty));
		const paid = roundMoney(sum(own.map((row) => row.total)), business.currency);
		const earlier = before.lines[productId];
		if (earlier?.qty === qty && earlier.paid === paid) lines[productId] = earlier;
		else {
			const { uses, costed } = stockUsedBy(draft, { productId, qty });
			lines[productId] = { names: namesIn(own), qty, paid, cost: valueOf(uses, costOf), costed };
		}
	}
	replaceLines(draft, before, lines);
}

/** Takes a day's imported sales out again. */
export const removeImportedDay = (draft, place) =>
	replaceLines(draft, importedDay(draft, place), {});

function replaceLines(draft, before, lines) {
	const changed = Object.keys({ ...before.lines, ...lines }).filter(
		(productId) => before.lines[productId] !== lines[productId],
	);
	for (const productId of changed) {
		const was = before.lines[productId];
		const is = lines[productId];
		if (was) tallyImported(draft, before, productId, was, -1);
		if (is) tallyImported(draft, before, productId, is, 1);
	}
	if (changed.length > 0) draft.put("importedDay", { ...before, lines });
}

/**
 * Sales from another till, which reach day totals only. A location's day keeps a line for each name
 * in the files, so that a name replaces its own figure and no other.
 */
import { z } from "zod";
import { costOfUse, stockUsedBy, unitCosts } from "../catalogue/costing.js";
import { phrase } from "../language/messages.js";
import { eachInSteps, finish, groupRows } from "./csv/steps.js";
import { addDays, momentOf } from "../base/days.js";
import { add, divide, isPositive, isZero, min, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { tallyLines } from "../sales/orderTotals.js";
import { nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { totalId } from "../records/kinds.js";
import { Refusal } from "../base/refusal.js";
import { variantNamed } from "./sizes.js";

/**
 * `product`, `variant` and `category` are as the file has them. A row without a `productId` asks for
 * a new product. One that sold nothing for nothing takes out what its name brought in before.
 */
export const salesRowSchema = z.object({
	date: field.day,
	product: field.name,
	variant: field.shortText.optional(),
	category: field.shortText.optional(),
	productId: field.blankable(field.id),
	variantId: field.blankable(field.id),
	qty: field.signedQuantity,
	total: field.signedAmount,
	cost: field.signedAmount.optional(),
});

export const hasSales = ({ qty, total, cost = 0 }) => ![qty, total, cost].every(isZero);

export const whyNotImportable = (day, today) =>
	day > today ? phrase("importing.row.future", { day }) : null;

const lineKey = ({ product, category = "", variant = "", productId }) =>
	[nameKey(product), nameKey(category), nameKey(variant), productId].join("\n");

/** Returns a Map from each date to its rows, with those of one name and product added up. */
export function* sumByDay(rows, [from, to] = [0, 1]) {
	const sums = new Map();
	yield* eachInSteps(rows, [from, to], (row) => {
		const key = `${row.date} ${lineKey(row)}`;
		const { qty = 0, total = 0, cost, ...first } = sums.get(key) ?? {};
		sums.set(key, {
			...row,
			...first,
			qty: add(qty, row.qty),
			total: add(total, row.total),
			cost: row.cost ? add(cost ?? 0, row.cost) : cost,
		});
	});
	return yield* groupRows([...sums.values()], (row) => row.date, [to, to]);
}

function lastPrice(rows, currency) {
	const priced = rows.filter(({ qty, total }) => isPositive(qty) && isPositive(total ?? 0));
	const last = priced.reduce((a, b) => (b.date < a.date ? a : b), priced[0]);
	return roundMoney(last ? min(divide(last.total, last.qty), LIMITS.amount) : 0, currency);
}

/** The product that one name's rows would create, with each size priced at what it last sold for. */
export function productFromSales(rows, currency) {
	const [{ product: name, category = "" }] = rows;
	const bySize = groupBy(rows, ({ variant = "" }) => nameKey(variant));
	bySize.delete("");
	// Square calls the only size of a product "Regular".
	if (bySize.size === 1) bySize.delete("regular");
	const variants = [...bySize.values()]
		.slice(0, LIMITS.lines)
		.map((own) => ({ name: own[0].variant, price: lastPrice(own, currency) }))
		.filter(({ price }) => price !== "0");
	const prices = variants.map(({ price }) => price);
	const price = prices.length > 0 ? prices.reduce((a, b) => min(a, b)) : lastPrice(rows, currency);
	return { name, category, price, variants };
}

function importedDay(draft, { locationId, day }) {
	const id = totalId(locationId, day);
	return draft.get("importedDay", id) ?? { id, locationId, day, lines: {} };
}

/** A day's total is one record, which every phone of the owner's must be able to keep. */
function checkDaySize(day, lines) {
	const products = new Set(Object.entries(lines).map(([key, line]) => line.productId ?? key));
	if (products.size <= LIMITS.importedProductsADay) return;
	const most = LIMITS.importedProductsADay;
	throw new Refusal("limit", phrase("importing.sales.tooManyProducts", { day, most }));
}

/** Version 1.0.0 kept one line for all of a product's `names`, with the product's id as its key. */
function tallyImported(draft, place, key, line, sign) {
	tallyLines(draft, place, [{ productId: key, ...line }], sign);
	draft.tally("dayTotal", place, { imported: line.paid }, sign);
}

export function tallyImportedDay(draft, imported) {
	for (const [key, line] of Object.entries(imported.lines)) {
		tallyImported(draft, imported, key, line, 1);
	}
}

/**
 * Returns `isResent(name, line)`: whether `rows` hold a new figure for one of a line's names. A size or
 * category tells two of one name apart only when both have one, and a category only when it has led
 * to another product.
 */
function findResent(rows) {
	const ANY = null;
	const keysOf = (name, sizes, groups) =>
		sizes.flatMap((size) => groups.map((group) => JSON.stringify([name, size, group])));
	const resent = new Set(
		rows.flatMap(({ product, variant = "", category = "", productId }) =>
			keysOf(nameKey(product), [nameKey(variant), ANY], [nameKey(category), { productId }, ANY]),
		),
	);
	return (name, { variant, category, productId }) => {
		const sizes = variant ? [variant, ""] : [ANY];
		const groups = category ? [category, "", { productId }] : [ANY];
		return keysOf(nameKey(name), sizes, groups).some((key) => resent.has(key));
	};
}

/** The lines of a day that `rows` don't replace. */
function linesKept({ day, lines }, rows) {
	const isResent = findResent(rows);
	const kept = Object.entries(lines).filter(([, line]) => {
		const missing = line.names.filter((name) => !isResent(name, line));
		if (missing.length > 0 && missing.length < line.names.length) {
			const names = line.names.map((name) => `“${name}”`).join(", ");
			throw new Refusal("conflict", phrase("importing.sales.oneFigure", { day, names }));
		}
		return missing.length > 0;
	});
	return Object.fromEntries(kept);
}

const paidOn = (lines) => sum(Object.values(lines).map((line) => line.paid));

/** A day's imported sales `before` and `after` its rows from `sumByDay` are saved. */
export function previewDay(records, place, rows) {
	const imported = importedDay(records, place);
	const added = rows.map(({ total }) => roundMoney(total, records.business.currency));
	const after = sum([paidOn(linesKept(imported, rows)), ...added]);
	return { day: place.day, before: paidOn(imported.lines), after };
}

/** Sets what each name in `rows` sold on one day, at that day's costs. */
export function importDay(draft, place, rows, today) {
	const reason = whyNotImportable(place.day, today);
	if (reason) throw new Refusal("invalid", reason);
	const { business } = draft;
	const before = importedDay(draft, place);
	const dayEnd = momentOf({ date: addDays(place.day, 1), time: business.dayStart }, business);
	const costOf = unitCosts(draft, dayEnd - 1);

	function lineFor(row) {
		const { productId, qty, variant = "", category = "" } = row;
		const product = draft.need("product", productId);
		const size =
			product.variants.find(({ id }) => id === row.variantId) ?? variantNamed(product, variant);
		const variantId = size?.id ?? null;
		const paid = roundMoney(row.total, business.currency);
		const source = {
			names: [nameKey(row.product)],
			category: nameKey(category),
			variant: nameKey(variant),
		};
		const line = { ...source, productId, variantId, qty, paid };
		if (row.cost) return { ...line, cost: row.cost, costed: true };
		// The same figures keep their cost, whatever has happened to the recipe since.
		const earlier = before.lines[lineKey(row)] ?? before.lines[productId];
		if (
			earlier?.qty === qty &&
			earlier.paid === paid &&
			(earlier.variantId ?? null) === variantId
		) {
			return { ...line, cost: earlier.cost, costed: earlier.costed };
		}
		return { ...line, ...costOfUse(stockUsedBy(draft, { productId, variantId, qty }), costOf) };
	}

	const lines = linesKept(before, rows);
	const summed = [...finish(sumByDay(rows)).values()].flat();
	for (const row of summed.filter(hasSales)) lines[lineKey(row)] = lineFor(row);
	checkDaySize(place.day, lines);
	replaceLines(draft, before, lines);
}

/** Takes a day's imported sales out again. */
export const removeImportedDay = (draft, place) =>
	replaceLines(draft, importedDay(draft, place), {});

function replaceLines(draft, before, lines) {
	const changed = Object.keys({ ...before.lines, ...lines }).filter(
		(key) => JSON.stringify(before.lines[key]) !== JSON.stringify(lines[key]),
	);
	for (const key of changed) {
		if (before.lines[key]) tallyImported(draft, before, key, before.lines[key], -1);
		if (lines[key]) tallyImported(draft, before, key, lines[key], 1);
	}
	if (changed.length > 0) draft.put("importedDay", { ...before, lines });
}

/** Reads the rows of a cost sheet: what was paid for how much of each ingredient. */
import { divide, isZero, multiply } from "../../base/decimal.js";
import { fold, nameKey } from "../../base/fold.js";
import { toItemUnit, UNITS } from "../../catalogue/units.js";
import { ITEM_KINDS } from "../../stock/stock.js";
import { headerKey } from "./headers.js";
import { MeasureColumn, splitMeasure, unitInHeader, unitNamed } from "./measures.js";
import { costColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, nameFault, quoted, tidy } from "./text.js";

// Recipes take grams and millilitres, so what is bought in bulk is counted in those.
const COUNTED_IN = { kg: "g", l: "ml", lb: "oz" };
const MULTIPLES = [
	{ pattern: /^(?:dozens?|doz|dz|lusin)\.?$/, unit: "pc", size: "12" },
	{ pattern: /^cl$/, unit: "ml", size: "10" },
	{ pattern: /^dl$/, unit: "ml", size: "100" },
	{
		pattern:
			/^(?:(?:bag|bottle|box|bunch|can|carton|case|jar|loaf|pack|packet|roll|sachet|sheet|slice|tin|tray|tub)(?:e?s)?)?$/,
		unit: "pc",
		size: "1",
	},
];
const PRICE_OF_ONE = /^unit(?:cost|price)$|^(?:cost|price)per/;

/** What one of the written unit is, as `{ unit, size }`. A blank or a container is a piece. */
function measureNamed(text) {
	const unit = unitNamed(text);
	return unit ? { unit, size: "1" } : MULTIPLES.find(({ pattern }) => pattern.test(fold(text)));
}

export const itemKindNamed = (text) =>
	Object.keys(ITEM_KINDS).find((kind) => kind === nameKey(text)) ?? null;

function createEntryReader({ headers, columns, extras }) {
	const priceHeader = headers[columns.price];
	const pricedPer = unitInHeader(priceHeader);
	const isPriceOfOne = Boolean(pricedPer) || PRICE_OF_ONE.test(headerKey(priceHeader));
	return ({ line, cells }) => {
		const cell = (index) => tidy(cells[index]);
		const quantity = splitMeasure(cell(columns.qty));
		// A sheet with no quantities may have "500 g" as its unit.
		const pack = /^\d/.test(cell(columns.unit))
			? splitMeasure(cell(columns.unit))
			: { amount: "", unit: cell(columns.unit) };
		const unit = quantity.unit || pack.unit || unitInHeader(headers[columns.qty]) || pricedPer;
		const stockUnit = cell(extras.stockUnit[0]);
		const level = (index) => {
			const { amount, unit: own } = splitMeasure(cell(index));
			return { amount, unit: own || stockUnit || unitInHeader(headers[index]) || unit };
		};
		return {
			line,
			name: cell(columns.name),
			isHeading: ![columns.price, columns.qty, columns.unit, columns.stock].some(cell),
			kind: itemKindNamed(cell(extras.kind[0])),
			price: cell(columns.price),
			total: cell(extras.total[0]),
			bought: {
				amount: isPriceOfOne || columns.qty === null ? "1" : quantity.amount,
				unit: pricedPer || unit,
			},
			packSize: (!pricedPer && pack.amount) || "1",
			stockUnit,
			stock: level(columns.stock),
			lowStockLevel: level(extras.lowStockLevel[0]),
		};
	};
}

const isAbout = (rounded, exact) => Math.abs(rounded - exact) < exact / 100;

/** Returns the row with every figure in the unit that the item is counted in, or `{ fault }`. */
function rowOf(entry, prices, quantities) {
	const { line, name, kind } = entry;
	const boughtIn = measureNamed(entry.bought.unit)?.unit;
	const unit = unitNamed(entry.stockUnit) ?? COUNTED_IN[boughtIn] ?? boughtIn;
	function convert({ amount, unit: written }) {
		const measure = measureNamed(written);
		if (!measure) return { fault: `${quoted(written)} isn't a unit. Use g, kg, ml, l or pc.` };
		if (UNITS[measure.unit].measures !== UNITS[unit]?.measures) {
			return { fault: `${quoted(written)} can't be turned into ${unit}.` };
		}
		const { value, fault } = quantities.read(amount);
		if (fault) return { fault };
		return { value: toItemUnit({ unit, packs: [] }, multiply(value, measure.size), measure.unit) };
	}
	const level = (measure) => (measure.amount ? convert(measure) : { value: null });

	const price = entry.price ? prices.read(entry.price) : { value: null };
	// A total that is the price times the quantity shows the price to be that of one.
	const lineTotal = multiply(price.value ?? 0, quantities.read(entry.bought.amount).value ?? 0);
	const isPriceOfOne = !entry.price || isAbout(prices.read(entry.total).value, lineTotal);
	const bought = convert(isPriceOfOne ? { ...entry.bought, amount: "1" } : entry.bought);
	const packSize = quantities.read(entry.packSize);
	// Stock below zero is a count that was never made, and no way to start.
	const stock = entry.stock.amount.startsWith("-") ? { value: null } : level(entry.stock);
	const lowStockLevel = level(entry.lowStockLevel);
	const fault =
		nameFault(name, "name") ??
		[price, bought, packSize, stock, lowStockLevel].find((figure) => figure.fault)?.fault;
	if (fault) return { fault };
	const qty = multiply(bought.value, packSize.value);
	if (isZero(qty)) return { fault: "The quantity is zero." };
	const unitCost = price.value && divide(price.value, qty);
	return {
		line,
		name,
		kind,
		unit,
		unitCost,
		stock: stock.value,
		lowStockLevel: lowStockLevel.value,
	};
}

export function* readIngredients(sheet, answers) {
	const prices = costColumn("price", answers);
	const quantities = new MeasureColumn("quantity");
	const readEntry = createEntryReader(sheet);
	const entries = [];
	yield* eachInSteps(sheet.body, [0.1, 0.5], (row) => {
		const entry = readEntry(row);
		if (isTotalLabel(entry.name)) return;
		prices.add(entry.price, row.line);
		prices.add(entry.total, row.line);
		quantities.add(entry.packSize, row.line);
		for (const { amount } of [entry.bought, entry.stock, entry.lowStockLevel]) {
			quantities.add(amount, row.line);
		}
		entries.push(entry);
	});
	const question =
		prices.settle(answers.decimalMark, quantities) ??
		quantities.settle(answers.decimalMark, prices);
	if (question) return { question };

	const rows = new Map();
	const skipped = [];
	yield* eachInSteps(entries, [0.5, 1], (entry) => {
		const key = `${entry.kind} ${nameKey(entry.name)}`;
		const row = entry.isHeading
			? { fault: "This row has no price, unit or stock." }
			: rowOf(entry, prices, quantities);
		const reason = rows.has(key)
			? `${quoted(entry.name)} is already on line ${rows.get(key).line}.`
			: row.fault;
		if (reason) skipped.push({ line: entry.line, reason });
		else rows.set(key, row);
	});
	return { rows: [...rows.values()], skipped };
}

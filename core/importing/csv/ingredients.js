/** Reads the rows of a cost sheet: what was paid for how much of each ingredient. */
import { divide, isZero, multiply } from "../../base/decimal.js";
import { nameKey } from "../../base/fold.js";
import { toItemUnit, UNITS, shownUnit } from "../../catalogue/units.js";
import { t } from "../../language/messages.js";
import { anyOf, meaningIn } from "../words/index.js";
import { headerKey, headerKeysOf } from "./headerKey.js";
import { MeasureColumn, measureNamed, splitMeasure, unitInHeader, unitNamed } from "./measures.js";
import { costColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, nameFault, quoted, tidy } from "./text.js";

// Recipes take grams and millilitres, so what is bought in bulk is counted in those.
const COUNTED_IN = { kg: "g", l: "ml", lb: "oz" };
const PIECE = { unit: "pc", size: "1" };
const UNIT_PRICES = headerKeysOf("unitCost unitPrice pricePerUnit");
const PRICE_PER = new RegExp(
	`^(?:${headerKeysOf("price cost value").join("|")})${anyOf("links", "per")}`,
);

const isPack = meaningIn("packs");

/** As `measureNamed`, but a blank or a container is a piece. */
const boughtMeasure = (text) => measureNamed(text) ?? (!text || isPack(text) ? PIECE : null);

export const itemKindNamed = meaningIn("itemKinds");

function createEntryReader({ headers, columns, extras }) {
	const priceHeader = headers[columns.price];
	const pricedPer = unitInHeader(priceHeader);
	const priceKey = headerKey(priceHeader);
	const isPriceOfOne =
		Boolean(pricedPer) || UNIT_PRICES.includes(priceKey) || PRICE_PER.test(priceKey);
	const headerUnits = headers.map((header) => unitInHeader(header));
	return ({ line, cells }) => {
		const cell = (index) => tidy(cells[index]);
		const quantity = splitMeasure(cell(columns.qty));
		// A sheet with no quantities may have "500 g" as its unit.
		const pack = /^\d/.test(cell(columns.unit))
			? splitMeasure(cell(columns.unit))
			: { amount: "", unit: cell(columns.unit) };
		const unit = quantity.unit || pack.unit || headerUnits[columns.qty] || pricedPer;
		const stockUnit = cell(extras.stockUnit[0]);
		const level = (index) => {
			const { amount, unit: own } = splitMeasure(cell(index));
			return { amount, unit: own || stockUnit || headerUnits[index] || unit };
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
	const boughtIn = boughtMeasure(entry.bought.unit)?.unit;
	const unit = unitNamed(entry.stockUnit) ?? COUNTED_IN[boughtIn] ?? boughtIn;
	function convert({ amount, unit: written }) {
		const measure = boughtMeasure(written);
		if (!measure) return { fault: t("importing.cell.notAUnit", { text: quoted(written) }) };
		if (UNITS[measure.unit].measures !== UNITS[unit]?.measures) {
			return {
				fault: t("importing.cell.otherMeasure", { text: quoted(written), unit: shownUnit(unit) }),
			};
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
	if (isZero(qty)) return { fault: t("importing.cell.zeroQuantity") };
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
			? { fault: t("importing.row.noFigures") }
			: rowOf(entry, prices, quantities);
		const reason = rows.has(key)
			? t("importing.row.repeated", { name: quoted(entry.name), line: rows.get(key).line })
			: row.fault;
		if (reason) skipped.push({ line: entry.line, reason });
		else rows.set(key, row);
	});
	return { rows: [...rows.values()], skipped };
}

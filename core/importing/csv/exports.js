/** The files that an owner can export, and how a record becomes rows of each. */
import { unitCosts } from "../../catalogue/costing.js";
import { isCostOnly } from "../../catalogue/finishedItems.js";
import { soldName } from "../../catalogue/products.js";
import { wallClock } from "../../base/days.js";
import { round } from "../../base/decimal.js";
import { soonestFirst } from "../../events/events.js";
import { roundMoney } from "../../base/money.js";
import { inEnglish } from "../../language/messages.js";
import { worthOf } from "../../reports/stockValue.js";
import {
	ADJUST_REASONS,
	amendmentOf,
	ITEM_KINDS,
	MOVEMENT_TYPES,
	onHand,
} from "../../stock/stock.js";
import { eachInSteps } from "./steps.js";
import { writeCsv, writeRows } from "./write.js";
import { cashDays, cashUpRows } from "./writeCashUps.js";
import { ingredientRows, recipeRows } from "./writeCosting.js";
import { expenseDays, expenseRows } from "./writeExpenses.js";
import { menuRows } from "./writeItems.js";
import { eventRows, optionRows, purchaseRows, QUANTITY_PLACES } from "./writeLists.js";
import { earliestFirst, moneyMoves, paymentRows } from "./writePayments.js";
import { orderRows } from "./writeOrders.js";
import { debtRows, preOrderRows } from "./writeOwed.js";

function* salesRows({ day, locationId, figures }, { records, nameOf, money }) {
	for (const [productId, sold] of Object.entries(figures.products ?? {})) {
		yield {
			date: day,
			product: soldName(productId, records.get("product", productId)),
			qty: sold.qty ?? "0",
			total: sold.sales ?? "0",
			category: records.get("product", productId)?.category,
			"estimated cost": sold.cost && money(sold.cost),
			location: nameOf("location", locationId),
		};
	}
}

function* stockRows(item, { records, costOf }) {
	const unitCost = costOf.inFull(item.id);
	for (const location of records.all("location")) {
		const qty = onHand(records, item.id, location.id);
		if (qty === "0" && (item.archived || !location.active)) continue;
		yield {
			name: item.name,
			kind: ITEM_KINDS[item.kind].name,
			"on hand": isCostOnly(item) ? null : round(qty, QUANTITY_PLACES),
			unit: item.unit,
			"unit cost": unitCost && round(unitCost, QUANTITY_PLACES),
			value: unitCost && worthOf(qty, unitCost, records.business.currency),
			"low-stock level": item.lowStockLevel,
			location: location.name,
		};
	}
}

function* movementRows(entry, { records, nameOf, timeAt }) {
	const time = timeAt(entry.at);
	for (const [itemId, qtyDelta] of Object.entries(entry.lines)) {
		yield {
			date: entry.day,
			time,
			item: nameOf("item", itemId),
			change: round(qtyDelta, QUANTITY_PLACES),
			unit: records.get("item", itemId)?.unit,
			type: MOVEMENT_TYPES[entry.type].name,
			reason: amendmentOf(entry) ?? ADJUST_REASONS[entry.reason]?.name,
			note: entry.note,
			location: nameOf("location", entry.locationId),
			"recorded by": nameOf("member", entry.memberId),
		};
	}
}

/**
 * A row's keys are its file's headers. The records of `andKind` follow those of `kind`, and
 * `withLater` is history's filter. Before `rowsOf` gets them, `partsOf(record, period)` may split
 * each record, and `arrange` may sort or group them all. With `andCostedTotals`, the days' totals
 * from `withMarketCosts` follow too.
 */
export const EXPORTS = {
	sales: { kind: "dayTotal", rowsOf: salesRows },
	orders: { kind: "order", rowsOf: orderRows },
	owed: { kind: "order", rowsOf: debtRows },
	"pre-orders": { kind: "preOrder", rowsOf: preOrderRows },
	"open-pre-orders": { kind: "preOrder", rowsOf: preOrderRows },
	expenses: { kind: "expense", andCostedTotals: true, arrange: expenseDays, rowsOf: expenseRows },
	purchases: { kind: "purchase", rowsOf: purchaseRows },
	"cash-ups": { kind: "tillTotal", andKind: "cashEntry", arrange: cashDays, rowsOf: cashUpRows },
	payments: {
		kind: "order",
		andKind: "preOrder",
		withLater: true,
		partsOf: moneyMoves,
		arrange: earliestFirst,
		rowsOf: paymentRows,
	},
	menu: { kind: "product", rowsOf: menuRows },
	options: { kind: "product", rowsOf: optionRows },
	events: { kind: "event", arrange: (events) => events.sort(soonestFirst), rowsOf: eventRows },
	ingredients: { kind: "item", rowsOf: ingredientRows },
	recipes: { kind: "product", andKind: "item", rowsOf: recipeRows },
	stock: { kind: "item", rowsOf: stockRows },
	movements: { kind: "stockEntry", rowsOf: movementRows },
};

/**
 * Writes `list`, records of the export's kind, in steps. Returns the text, or null for no rows. It is
 * the same in every language, as formulas and other programs rely on its words.
 */
export function* writeExport(name, list, records, period = {}) {
	const { partsOf = (record) => [record], arrange = (all) => all, rowsOf } = EXPORTS[name];
	const sources = [];
	yield* eachInSteps(list, [0, 0.2], (record) =>
		sources.push(...inEnglish(() => partsOf(record, period))),
	);
	let headers;
	const { business } = records;
	const helpers = {
		records,
		costOf: unitCosts(records),
		nameOf: (kind, id) => records.get(kind, id)?.name,
		money: (amount) => roundMoney(amount, business.currency),
		timeAt: (at, timeZone) => wallClock(at, { timeZone: timeZone ?? business.timeZone }).time,
	};
	const parts = [];
	yield* eachInSteps(arrange(sources), [0.2, 1], (source) => {
		const rows = inEnglish(() => [...rowsOf(source, helpers)]);
		if (rows.length === 0) return;
		headers ??= Object.keys(rows[0]);
		parts.push((parts.length === 0 ? writeCsv : writeRows)(headers, rows));
	});
	return parts.join("") || null;
}

/** What an import would do, worked out in steps before anything is saved. */
import { eachInSteps } from "./csv/steps.js";
import { add, multiply, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { nameKey } from "../base/fold.js";
import { basePriceAt } from "../catalogue/products.js";
import { indexProducts, matchProducts, outcomeOf } from "./products.js";
import { groupRows, productFromSales, whyNotImportable } from "./sales.js";

/** What can be done with an unknown name, besides giving it a product's id. No id has a space. */
export const CREATE = "new product";
export const LEAVE_OUT = "left out";

/** Returns each row's `{ row, product, outcome }`, and the `counts` of each outcome. */
export function* previewItems(records, rows) {
	const matches = yield* matchProducts(records.all("product"), rows);
	const counts = { added: 0, restored: 0, updated: 0, unchanged: 0 };
	yield* eachInSteps(matches, [1, 1], (match) => {
		match.outcome = outcomeOf(match, records.business.currency);
		counts[match.outcome] += 1;
	});
	return { rows, matches, counts };
}

/**
 * Skips a sales file's future rows, and sorts its names into `known`, a Map to product ids, and
 * `unknown`. A name that several products share is unknown too, and is never guessed.
 */
export function* matchSales(records, file, today) {
	const rows = [];
	const skipped = [...file.skipped];
	for (const row of file.rows) {
		const reason = whyNotImportable(row.date, today);
		if (reason) skipped.push({ line: row.line, reason });
		else rows.push(row);
	}
	const menu = yield* indexProducts(records.all("product"), [0, 0.2]);
	const byName = yield* groupRows(rows, (row) => nameKey(row.product), [0.2, 0.8]);
	const known = new Map();
	const unknown = [];
	yield* eachInSteps([...byName], [0.8, 1], ([key, own]) => {
		const namesakes = menu.named(key);
		if (namesakes.length === 1) known.set(key, namesakes[0].id);
		else {
			const { name, price } = productFromSales(own, records.business.currency);
			unknown.push({ key, name, price, rowCount: own.length, isShared: namesakes.length > 1 });
		}
	});
	return { rows, skipped: skipped.sort((a, b) => a.line - b.line), known, unknown };
}

/** `choices` is a Map by key of what the owner picked. A name with no price starts left out. */
export const choiceFor = ({ key, isShared, price }, choices) =>
	choices.get(key) ?? (isShared || price === "0" ? LEAVE_OUT : CREATE);

/** The `rows` to save and their `days`, newest first. A row with no total takes the menu's price. */
export function* previewSales(records, { rows: all, known, unknown }, choices, locationId) {
	const { business } = records;
	const chosen = new Map(unknown.map((name) => [name.key, choiceFor(name, choices)]));
	const newPrices = new Map(unknown.map(({ key, price }) => [key, price]));
	const rows = [];
	const days = new Map();
	yield* eachInSteps(all, [0, 1], ({ date, product: name, qty, total: given }) => {
		const key = nameKey(name);
		const choice = known.get(key) ?? chosen.get(key);
		if (choice === LEAVE_OUT) return;
		const product = records.get("product", choice);
		const price = product ? basePriceAt(product, locationId, business) : newPrices.get(key);
		const total = given ?? roundMoney(multiply(price, qty), business.currency);
		rows.push({ date, product: name, productId: product?.id ?? null, qty, total });
		const day = days.get(date) ?? { qty: "0", total: "0" };
		days.set(date, { day: date, qty: add(day.qty, qty), total: add(day.total, total) });
	});
	return {
		rows,
		days: [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1)),
		total: sum([...days.values()].map((day) => day.total)),
		leftOut: all.length - rows.length,
		created: [...chosen.values()].filter((choice) => choice === CREATE).length,
	};
}

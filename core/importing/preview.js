/** What an import of items or sales would do, worked out in steps before anything is saved. */
import { say } from "../language/messages.js";
import { eachInSteps, groupRows } from "./csv/steps.js";
import { add, multiply, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { nameKey } from "../base/fold.js";
import { basePriceAt, netPriceOf } from "../catalogue/products.js";
import {
	indexProducts,
	keepsRecipeCost,
	matchProducts,
	outcomeOf,
	productKey,
} from "./products.js";
import { productFromSales, sumByDay, whyNotImportable } from "./sales.js";
import { sizeKey, variantNamed } from "./sizes.js";
import { needsNewRate, taxQuestion } from "./traits.js";

/** What can be done with an unknown name, besides matching it. No id has a space. */
export const CREATE = "new product";
export const LEAVE_OUT = "left out";

/** The choice that matches a name to a product, or to one of its variants. No id has a slash. */
export const choiceOf = (product, variant) =>
	variant ? `${product.id}/${variant.id}` : product.id;

export function matchedTo(records, choice) {
	const [productId, variantId] = choice.split("/");
	const product = records.get("product", productId);
	return { product, variant: product?.variants.find(({ id }) => id === variantId) };
}

/** Returns the `rows` to save, and each one's match with its `outcome`, or a `question` about tax. */
export function* previewItems(records, rows, { namesakes, taxIncluded } = {}) {
	const newlyTaxed = taxIncluded === undefined && rows.find((row) => needsNewRate(records, row));
	if (newlyTaxed) return { question: taxQuestion(newlyTaxed.tax) };
	const matches = yield* matchProducts(records.all("product"), rows, namesakes);
	yield* eachInSteps(matches, [1, 1], (match) => {
		match.outcome = outcomeOf(records, match);
		match.keepsRecipeCost = keepsRecipeCost(records, match);
	});
	return { rows, matches, skipped: [] };
}

const nameOf = ({ product, category = "" }) => ({ name: product, category });
const keyOfName = (row) => productKey(nameOf(row)).trimEnd();
const keyOfSize = (row) => `${productKey(nameOf(row))}\n${nameKey(row.variant ?? "")}`;

/** Finds what a name such as "Latte (L)" means, where only one product or variant is spelled so. */
export function* indexSpellings(products, span) {
	const choices = new Map();
	function offer(text, choice) {
		const key = sizeKey(text);
		choices.set(key, choices.has(key) ? null : choice);
	}
	yield* eachInSteps(products, span, (product) => {
		if (product.archived) return;
		offer(product.name, product.id);
		for (const variant of product.variants) {
			offer(`${product.name} - ${variant.name}`, choiceOf(product, variant));
		}
	});
	return ({ product, variant = "" }) => choices.get(sizeKey(`${product} - ${variant}`));
}

/**
 * Skips a sales file's future rows, and sorts its names into `known`, a Map to choices, and
 * `unknown`. A name that several products share is unknown unless its category settles it, and so is
 * a size that its product doesn't have.
 */
export function* matchSales(records, file, today) {
	const rows = [];
	const skipped = [...file.skipped];
	for (const row of file.rows) {
		const why = whyNotImportable(row.date, today);
		if (why) skipped.push({ line: row.line, reason: say(why) });
		else rows.push(row);
	}
	const menu = yield* indexProducts(records.all("product"), [0, 0.1]);
	const spelledAs = yield* indexSpellings(records.all("product"), [0.1, 0.2]);
	const bySize = yield* groupRows(rows, keyOfSize, [0.2, 0.7]);
	const namedInFull = new Set(
		[...bySize.values()].map(([row]) => row.category && menu.exactly(nameOf(row))),
	);
	function productOf(row) {
		const exact = menu.exactly(nameOf(row));
		const namesakes = menu.named(row.product);
		if (namesakes.includes(exact) && (row.category || file.hasCategories)) return exact;
		const isAnothers = row.category && namedInFull.has(namesakes[0]);
		return namesakes.length === 1 && !isAnothers ? namesakes[0] : null;
	}

	const known = new Map();
	const unknown = [];
	const strangers = [];
	yield* eachInSteps([...bySize], [0.7, 0.8], ([key, own]) => {
		const [row] = own;
		const product = productOf(row);
		const size = product && row.variant && variantNamed(product, row.variant);
		const isWhole = product && (size || !row.variant);
		const spelled = (product || menu.named(row.product).length === 0) && spelledAs(row);
		if (isWhole) known.set(key, choiceOf(product, size));
		else if (spelled) known.set(key, spelled);
		else if (!product) strangers.push(own);
		else if (product.variants.length === 0) known.set(key, product.id);
		else {
			const name = `${row.product} · ${row.variant}`;
			unknown.push({ key, name, rowCount: own.length, productId: product.id });
		}
	});
	const byName = yield* groupRows(strangers, ([row]) => keyOfName(row), [0.8, 0.9]);
	yield* eachInSteps([...byName], [0.9, 1], ([key, sizes]) => {
		const own = sizes.flat();
		const { name, category, price } = productFromSales(own, records.business.currency);
		const isShared = menu.named(name).length > 1;
		unknown.push({ key, name, category, price, rowCount: own.length, isShared });
	});
	const cancelled = (file.cancelled ?? []).filter(({ date }) => !whyNotImportable(date, today));
	return { rows, cancelled, skipped: skipped.sort((a, b) => a.line - b.line), known, unknown };
}

/** `choices` is a Map by key of what the owner picked. A name with no price starts left out. */
export function choiceFor({ key, name, productId, isShared, price }, choices) {
	const chosen = choices.get(key) ?? productId ?? choices.get(nameKey(name));
	return chosen ?? (isShared || price === "0" ? LEAVE_OUT : CREATE);
}

/**
 * The `rows` to save and their `days`, newest first. A row with no total takes the menu's price. What
 * is cancelled or left out is sent as nothing sold, which takes out what it brought in before.
 */
export function* previewSales(records, sales, choices, locationId) {
	const { business } = records;
	const unknown = new Map(sales.unknown.map((name) => [name.key, name]));
	const unsold = ({ date, product, variant, category }) => ({
		date,
		product,
		variant,
		category,
		qty: "0",
		total: "0",
	});
	const rows = sales.cancelled.map(unsold);
	let leftOut = 0;
	yield* eachInSteps(sales.rows, [0, 0.5], (row) => {
		const key = keyOfSize(row);
		const name = !sales.known.has(key) && (unknown.get(key) ?? unknown.get(keyOfName(row)));
		const choice = name ? choiceFor(name, choices) : sales.known.get(key);
		if (choice === LEAVE_OUT) {
			leftOut += 1;
			rows.push(unsold(row));
			return;
		}
		const { product, variant } = matchedTo(records, choice);
		const menuPrice = () =>
			product
				? add(basePriceAt(product, locationId, business), variant?.priceDelta ?? 0)
				: (name.price ?? 0);
		const { qty, cost } = row;
		const total =
			row.total ??
			netPriceOf(
				product ?? {},
				roundMoney(multiply(menuPrice(), qty), business.currency),
				business,
			);
		rows.push({ ...unsold(row), productId: product?.id, variantId: variant?.id, qty, total, cost });
	});
	const byDay = yield* sumByDay(rows, [0.5, 1]);
	const days = [...byDay].map(([day, own]) => ({
		day,
		qty: sum(own.map((row) => row.qty)),
		total: sum(own.map((row) => row.total)),
	}));
	return {
		rows: [...byDay.values()].flat(),
		days: days.sort((a, b) => (a.day < b.day ? 1 : -1)),
		total: sum(days.map((day) => day.total)),
		rowCount: sales.rows.length - leftOut,
		leftOut,
		created: sales.unknown.filter((name) => choiceFor(name, choices) === CREATE).length,
	};
}

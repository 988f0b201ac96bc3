/** Sales split by product, category, size, add-on, hour, method, staff or stall. */
import { add, isPositive, isZero, max, subtract, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { soldName } from "../catalogue/products.js";
import { t } from "../language/messages.js";
import { readKey } from "../sales/namedKeys.js";
import { sumFigures } from "../records/tally.js";
import { methodName, methodOfKey } from "../sales/payments.js";
import { taxLabel } from "../sales/tax.js";
import { seatHolders } from "../team/team.js";
import { shareOfSales } from "./percentages.js";
import { largestFirst } from "./ranking.js";
import { summarize } from "./summary.js";

/** Adds up the `keys` of `{ id, figures }` entries, into one row for each id. */
const sumById = (entries, keys) =>
	Array.from(
		groupBy(entries, (entry) => entry.id),
		([id, group]) => {
			const row = { id };
			for (const key of keys) row[key] = sum(group.map(({ figures }) => figures[key] ?? 0));
			return row;
		},
	);

/** Adds up one branch of the day totals, such as "staff", into a row for each id in it. */
function sumBranch(dayTotals, name, keys = ["orders", "sales"]) {
	const entries = dayTotals.flatMap(({ figures }) =>
		Object.entries(figures[name] ?? {}).map(([id, own]) => ({ id, figures: own })),
	);
	return sumById(entries, keys);
}

/** Largest sales first, each with its `share` in percent. A row that refunds took below 0 has none. */
export function ranked(rows) {
	const whole = sum(rows.map((row) => max(row.sales, 0)));
	return largestFirst(rows, "sales").map((row) => ({
		...row,
		share: shareOfSales(row.sales, whole),
	}));
}

const totalOf = (dayTotals, key) => sum(dayTotals.map(({ figures }) => figures[key] ?? 0));

/** Imported sales have no seller or method, so they get a row of their own. */
function withImported(rows, dayTotals) {
	const sales = totalOf(dayTotals, "imported");
	const imported = { id: "imported", name: t("reports.importedSales"), orders: null, sales };
	return ranked(isZero(sales) ? rows : [...rows, imported]);
}

/** Gives a row the `name` and `category` of the product whose `id` it has. */
export function withProduct(records, row) {
	const product = records.get("product", row.id);
	return Object.assign(row, { name: soldName(row.id, product), category: product?.category ?? "" });
}

/** Each product that sold, as `{ id, name, category }` with the figures that `keys` name. */
export const productTotals = (records, dayTotals, keys = ["qty", "sales"]) =>
	sumBranch(dayTotals, "products", keys).map((row) => withProduct(records, row));

/** `products` comes from `productTotals`. */
export function salesByCategory(products) {
	const entries = products.map((figures) => ({
		id: figures.category || t("common.noCategory"),
		figures,
	}));
	return ranked(sumById(entries, ["qty", "sales"]).map((row) => ({ ...row, name: row.id })));
}

const REMOVED_OPTION = Symbol();

/** `{ product, id, figures }` for each of the products' "variants" or "options" that sold. */
function choicesSold(records, dayTotals, branch) {
	const chosen = dayTotals.flatMap(({ figures }) =>
		Object.entries(figures.products ?? {}).filter(([, sold]) => sold[branch]),
	);
	return [...groupBy(chosen, ([productId]) => productId)].flatMap(([productId, days]) =>
		Object.entries(sumFigures(days.map(([, sold]) => sold[branch]))).map(([id, figures]) => ({
			product: records.get("product", productId),
			id,
			figures,
		})),
	);
}

/** The `sales` that a breakdown can't place, with their `share` of the period's, or null. */
const uncoveredPart = (sales, dayTotals) =>
	isZero(sales) ? null : { sales, share: shareOfSales(sales, totalOf(dayTotals, "sales")) };

/** `rows` for each size of each product. Sales that were recorded with no size are `uncovered`. */
export function salesBySize(records, dayTotals) {
	const rows = choicesSold(records, dayTotals, "variants").map(({ product, id, figures }) => ({
		id: `${product?.id}/${id}`,
		name: product?.name ?? t("reports.variants.removedProduct"),
		size:
			product?.variants.find((variant) => variant.id === id)?.name ?? t("reports.variants.removed"),
		qty: figures.qty ?? "0",
		sales: figures.sales ?? "0",
	}));
	const unsized = subtract(totalOf(dayTotals, "sales"), sum(rows.map(({ sales }) => sales)));
	return { rows: largestFirst(rows, "sales"), uncovered: uncoveredPart(unsized, dayTotals) };
}

/** An option's name under its group's, or null for a free answer to a choice that must be made. */
function addOnName(product, optionId) {
	const isIt = ({ id }) => id === optionId;
	const group = product?.modifierGroups.find(({ options }) => options.some(isIt));
	if (!group) return REMOVED_OPTION;
	const { name, price } = group.options.find(isIt);
	return group.min === 0 || isPositive(price) ? `${group.name} · ${name}` : null;
}

/**
 * `rows` of how often each add-on was taken, on any product. Totals keep no amount for an add-on, as
 * its price is part of its product's. Imported sales name none, so they are `uncovered`. Options that
 * have left the menu may not have been add-ons, and are only counted, as `removedQty`.
 */
export function addOnsSold(records, dayTotals) {
	const entries = choicesSold(records, dayTotals, "options")
		.map(({ product, id, figures }) => ({ id: addOnName(product, id), figures }))
		.filter(({ id }) => id);
	const rows = sumById(entries, ["qty"]).map((row) => ({ ...row, name: row.id }));
	const uncovered = uncoveredPart(totalOf(dayTotals, "imported"), dayTotals);
	const removed = rows.find(({ id }) => id === REMOVED_OPTION);
	const listed = rows.filter((row) => row !== removed);
	return { rows: largestFirst(listed, "qty"), uncovered, removedQty: removed?.qty ?? "0" };
}

const withMethod = (row) => ({ ...row, name: methodName(methodOfKey(row.id)) });
const withMember = (records) => (row) => ({
	...row,
	name: records.get("member", row.id)?.name ?? t("common.formerStaff"),
});

/** Here `sales` is what was paid towards orders and pre-orders, tax included. Each row has its `fees`. */
export function salesByMethod(dayTotals) {
	const rows = sumBranch(dayTotals, "methods", ["orders", "sales", "deposits", "fees"]);
	return withImported(
		rows.map((row) => withMethod({ ...row, sales: add(row.sales, row.deposits) })),
		dayTotals,
	);
}

/** Whether any money was paid, or is due, on another day than its sale's. */
export const hasDebtsOrDeposits = (dayTotals) =>
	dayTotals.some(({ figures }) =>
		["deposits", "depositsKept", "owed", "overpaid", "writtenOff"].some((key) => figures[key]),
	);

export const salesByStaff = (records, dayTotals) =>
	withImported(sumBranch(dayTotals, "staff").map(withMember(records)), dayTotals);

/** `{ id, name, tips }` rows, `byMethod` and `bySeller`. It takes day totals or till totals. */
export function tipsIn(records, totals) {
	const tipped = (branch) =>
		largestFirst(
			sumBranch(totals, branch, ["tips"]).filter(({ tips }) => !isZero(tips)),
			"tips",
		);
	return {
		byMethod: tipped("methods").map(withMethod),
		bySeller: tipped("staff").map(withMember(records)),
	};
}

/** `{ id, name, sales, tax }` for each rate, after refunds. It takes day totals or till totals. */
export const taxByRate = (totals) =>
	largestFirst(sumBranch(totals, "taxes", ["sales", "tax"]), "tax").map((row) => ({
		...row,
		name: taxLabel(row.id),
	}));

/** `{ id, name, isDeal, orders, amount }` for each deal and saved discount, as it was given. */
export const discountsByName = (dayTotals) =>
	largestFirst(sumBranch(dayTotals, "discountsByName", ["orders", "amount"]), "amount").map(
		(row) => {
			const { head, name } = readKey(row.id);
			return { ...row, name, isDeal: head === "deal" };
		},
	);

/** How far into the business day an hour of the clock comes: 01:00 is after 23:00. */
export const hoursIntoDay = (hour, { dayStart }) => (hour - dayStart.slice(0, 2) + 24) % 24;

/** `{ hour, orders, sales }` from the first hour with a sale to the last, quiet hours included. */
export function salesByHour(dayTotals, business) {
	const sold = new Map(sumBranch(dayTotals, "hours").map((row) => [Number(row.id), row]));
	const places = [...sold.keys()].map((hour) => hoursIntoDay(hour, business));
	return Array.from({ length: 24 }, (_, hour) => {
		const { orders = "0", sales = "0" } = sold.get(hour) ?? {};
		return { hour, orders, sales };
	})
		.sort((a, b) => hoursIntoDay(a.hour, business) - hoursIntoDay(b.hour, business))
		.slice(Math.min(...places), Math.max(...places) + 1);
}

/** `{ location, summary }` for each open stall, and for any closed one that has figures. */
export function summariesByStall(records, dayTotals) {
	const totalsAt = ({ id }) => dayTotals.filter((total) => total.locationId === id);
	const closed = records.all("location").filter((one) => !one.active && totalsAt(one).length > 0);
	return [...seatHolders(records, "locations"), ...closed].map((location) => ({
		location,
		summary: summarize(totalsAt(location), records.business.currency),
	}));
}

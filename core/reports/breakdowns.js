/** Sales split by product, category, hour, method, staff or stall. */
import { isZero, max, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { readKey } from "../sales/namedKeys.js";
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

/** Imported sales have no seller or method, so they get a row of their own. */
function withImported(rows, dayTotals) {
	const sales = sum(dayTotals.map(({ figures }) => figures.imported ?? 0));
	const imported = { id: "imported", name: "Imported sales", orders: null, sales };
	return ranked(isZero(sales) ? rows : [...rows, imported]);
}

/** Gives a row the `name` and `category` of the product whose `id` it has. */
export function withProduct(records, row) {
	const { name = "Not on the menu", category = "" } = records.get("product", row.id) ?? {};
	return Object.assign(row, { name, category });
}

/** Each product that sold, as `{ id, name, category }` with the figures that `keys` name. */
export const productTotals = (records, dayTotals, keys = ["qty", "sales"]) =>
	sumBranch(dayTotals, "products", keys).map((row) => withProduct(records, row));

/** `products` comes from `productTotals`. */
export function salesByCategory(products) {
	const entries = products.map((figures) => ({ id: figures.category || "No category", figures }));
	return ranked(sumById(entries, ["qty", "sales"]).map((row) => ({ ...row, name: row.id })));
}

const withMethod = (row) => ({ ...row, name: methodName(methodOfKey(row.id)) });
const withMember = (records) => (row) => ({
	...row,
	name: records.get("member", row.id)?.name ?? "Former staff",
});

/** Here `sales` is what was paid towards orders, tax included, and each row has its `fees`. */
export const salesByMethod = (dayTotals) =>
	withImported(
		sumBranch(dayTotals, "methods", ["orders", "sales", "fees"]).map(withMethod),
		dayTotals,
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

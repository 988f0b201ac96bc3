/** Sales split by product, category, hour, method, staff or stall. Each folds only its own branch. */
import { compare, isZero, percentOf, sum } from "../decimal.js";
import { PAY_METHODS } from "../pricing.js";
import { seatHolders } from "../team.js";
import { summarize } from "./summary.js";

/** Sorts rows by a figure, largest first, and then by name. */
export const largestFirst = (rows, key) =>
	[...rows].sort((a, b) => compare(b[key], a[key]) || (a.name < b.name ? -1 : 1));

/** Adds up `keys` across `[id, figures]` pairs, into one row for each id. */
function addUp(pairs, keys) {
	const groups = new Map();
	for (const [id, figures] of pairs) {
		if (groups.has(id)) groups.get(id).push(figures);
		else groups.set(id, [figures]);
	}
	return [...groups].map(([id, group]) => {
		const row = { id };
		for (const key of keys) row[key] = sum(group.map((figures) => figures[key]).filter(Boolean));
		return row;
	});
}

const foldBranch = (dayTotals, branch, keys = ["orders", "sales"]) =>
	addUp(
		dayTotals.flatMap(({ figures }) => Object.entries(figures[branch] ?? {})),
		keys,
	);

/** Largest sales first, each with its `share` in percent. */
export function ranked(rows) {
	const whole = sum(rows.map((row) => row.sales));
	return largestFirst(rows, "sales").map((row) => ({ ...row, share: percentOf(row.sales, whole) }));
}

/** Imported sales have no seller or method, so they get a row of their own. */
function withImported(rows, dayTotals) {
	const sales = sum(dayTotals.map(({ figures }) => figures.imported ?? 0));
	const imported = { id: "imported", name: "Imported sales", orders: null, sales };
	return ranked(isZero(sales) ? rows : [...rows, imported]);
}

/** Each product that sold, as `{ id, name, category }` with the figures that `keys` name. */
export const productTotals = (records, dayTotals, keys = ["qty", "sales"]) =>
	foldBranch(dayTotals, "products", keys).map((row) => {
		const { name = "Not on the menu", category = "" } = records.get("product", row.id) ?? {};
		return Object.assign(row, { name, category });
	});

/** `products` comes from `productTotals`. */
export function salesByCategory(products) {
	const pairs = products.map((product) => [product.category || "No category", product]);
	return ranked(addUp(pairs, ["qty", "sales"]).map((row) => ({ ...row, name: row.id })));
}

export const salesByMethod = (dayTotals) =>
	withImported(
		foldBranch(dayTotals, "methods").map((row) => ({ ...row, name: PAY_METHODS[row.id] })),
		dayTotals,
	);

export const salesByStaff = (records, dayTotals) =>
	withImported(
		foldBranch(dayTotals, "staff").map((row) => ({
			...row,
			name: records.get("member", row.id)?.name ?? "Former staff",
		})),
		dayTotals,
	);

/** How far into the business day an hour of the clock comes: 01:00 is after 23:00. */
export const hoursIntoDay = (hour, { dayStart }) => (hour - dayStart.slice(0, 2) + 24) % 24;

/** `{ hour, orders, sales }` from the first hour with a sale to the last, quiet hours included. */
export function salesByHour(dayTotals, business) {
	const sold = new Map(foldBranch(dayTotals, "hours").map((row) => [Number(row.id), row]));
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

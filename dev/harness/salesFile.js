/** Forecasts from a `date,product,qty` file, as if it were one location's history. */
import { readFile } from "node:fs/promises";
import { readImport } from "@awning/core/importing/csv/readImport.js";
import { finish } from "@awning/core/importing/csv/steps.js";
import { readTable } from "@awning/core/importing/csv/table.js";
import { add } from "@awning/core/base/decimal.js";
import { listDays } from "@awning/core/base/days.js";
import { weekdayOf } from "@awning/core/events/events.js";
import { averageUnits, chooseBasis, estimateSales } from "@awning/core/events/forecast.js";
import { suggestSales } from "@awning/core/events/suggestion.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { Refusal } from "@awning/core/base/refusal.js";

const locationId = "stall";

/** The file's day totals, with names for product ids. Rows that can't be read go to stderr. */
export async function readDayTotals(file) {
	const table = finish(readTable(await readFile(file)));
	const { question, rows, skipped } = finish(
		readImport(table, { kind: "sales", totalsOptional: true }),
	);
	if (question) {
		const advice = "Use the columns date,product,qty, with dates as YYYY-MM-DD and decimal points.";
		throw new Refusal("invalid", `${question.message} ${advice}`);
	}
	for (const { line, reason } of skipped) console.error(`Skipped line ${line}: ${reason}`);
	const days = new Map();
	for (const { date, product, qty } of rows) {
		if (!days.has(date)) days.set(date, new Map());
		const sold = days.get(date);
		sold.set(product, { qty: add(sold.get(product)?.qty ?? 0, qty) });
	}
	return [...days].map(([day, sold]) => ({
		locationId,
		day,
		figures: { products: Object.fromEntries(sold) },
	}));
}

/** A Map of each product's `{ expected, deviation }`, as suggested on the range's first morning. */
export const suggestRange = (dayTotals, range) =>
	suggestSales(dayTotals, { locationId, ...range }, { today: range.startDate })?.products ??
	new Map();

const asNumbers = (units) =>
	new Map(Object.entries(units).map(([product, qty]) => [product, Number(qty)]));

/** Ways to forecast a range from the days before it. Each gives a Map of each product's units. */
export const FORECASTS = {
	suggestion: (dayTotals, range) =>
		new Map([...suggestRange(dayTotals, range)].map(([product, row]) => [product, row.expected])),

	estimate: (dayTotals, range) =>
		asNumbers(estimateSales(dayTotals, { locationId, ...range }, { today: range.startDate }).units),

	"weekday mean"(dayTotals, { startDate, endDate }) {
		const totals = chooseBasis(dayTotals, locationId, startDate)?.totals ?? [];
		const days = listDays(startDate, endDate).map((day) => {
			const alike = totals.filter((total) => weekdayOf(total.day) === weekdayOf(day));
			return averageUnits(alike.length > 0 ? alike : totals, 1);
		});
		return asNumbers(sumFigures(days));
	},
};

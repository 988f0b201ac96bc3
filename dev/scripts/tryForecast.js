/**
 * Prints the suggestion's expected sales for each range of dates, from the days of a sales file
 * before it. With `--weekdays`, it prints the plain mean of the same weekdays instead.
 */
import { parseArgs } from "node:util";
import { day } from "@awning/core/base/fields.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { FORECASTS, readDayTotals } from "../harness/salesFile.js";

const USAGE = "Usage: npm run -s try:forecast -- FILE [--weekdays] START:END...";

function readRange(text) {
	const dates = text.split(":");
	if (dates.length !== 2 || !dates.every((date) => day.safeParse(date).success)) {
		throw new Refusal(
			"invalid",
			`“${text}” isn't a range of real dates, as in 2027-01-09:2027-01-10.`,
		);
	}
	const [startDate, endDate] = dates;
	if (startDate > endDate) throw new Refusal("invalid", `“${text}” ends before it starts.`);
	return { startDate, endDate };
}

try {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: { weekdays: { type: "boolean" } },
	});
	const [file, ...texts] = positionals;
	if (texts.length === 0) throw new Refusal("invalid", USAGE);
	const ranges = texts.map(readRange);
	const dayTotals = await readDayTotals(file);
	const forecast = FORECASTS[values.weekdays ? "weekday mean" : "suggestion"];
	for (const range of ranges) {
		const units = [...forecast(dayTotals, range)].map(([product, qty]) => [
			product,
			Number(qty.toFixed(6)),
		]);
		console.log(JSON.stringify(Object.fromEntries(units)));
	}
} catch (error) {
	// Refusals, unreadable files and unknown flags all carry a code; anything else is a bug.
	if (!error.code) throw error;
	console.error(error.message);
	process.exitCode = 1;
}

/** Works out where a table's header is. */
import { HEADER_SEARCH_ROWS, countKnownHeaders } from "./headers.js";
import { numberReadings } from "./numbers.js";
import { tidy } from "./text.js";

const countFilled = ({ cells }) => cells.filter((cell) => cell.trim()).length;

/** Parts a table into its titles, its column names (blank when it has none) and the rows below. */
export function splitHeader(rows) {
	const top = rows.slice(0, HEADER_SEARCH_ROWS);
	const titlesAbove = (index) => top.slice(0, index).map(({ cells }) => tidy(cells.join(" ")));
	const splitAt = (index) => ({
		titles: titlesAbove(index),
		headers: top[index].cells.map((cell) => tidy(cell)),
		body: rows.slice(index + 1),
	});

	const known = top.map((row) => countKnownHeaders(row.cells));
	if (Math.max(...known) > 1) return splitAt(known.indexOf(Math.max(...known)));

	// A title fills fewer cells than the table below it, and a header holds no numbers.
	const filled = top.map(countFilled);
	const usual = [...filled].sort((a, b) => a - b)[Math.floor(top.length / 2)];
	const isData = ({ cells }, index) =>
		filled[index] > Math.max(1, usual / 2) && cells.some((cell) => numberReadings(tidy(cell)));
	const start = top.findIndex((row, index) => filled[index] >= usual || isData(row, index));
	if (!isData(top[start], start)) return splitAt(start);
	const width = Math.max(usual, top[start].cells.length);
	return { titles: titlesAbove(start), headers: Array(width).fill(""), body: rows.slice(start) };
}

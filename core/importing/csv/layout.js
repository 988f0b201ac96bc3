/** Works out where a table's header is, what kind of file it is and which column holds what. */
import {
	FIELDS,
	HEADER_SEARCH_ROWS,
	columnsNamed,
	countKnownHeaders,
	guessColumn,
	headerKey,
} from "./headers.js";
import { numberReadings } from "./numbers.js";
import { tidy } from "./text.js";

const SAMPLES = 3;
const SAMPLE_ROWS = 50;

const countFilled = ({ cells }) => cells.filter((cell) => cell.trim()).length;

/** Parts a table into its column names, blank when it has none, and the rows below them. */
export function splitHeader(rows) {
	const top = rows.slice(0, HEADER_SEARCH_ROWS);
	const splitAt = (index) => ({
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
	return { headers: Array(width).fill(""), body: rows.slice(start) };
}

function mapColumns(kind, keys, { columns: chosen = {}, totalsOptional }) {
	const fields = FIELDS[kind].map((entry) =>
		entry.field === "total" && totalsOptional ? { ...entry, required: false } : entry,
	);
	const taken = fields.map(({ field }) => chosen[field]);
	const columns = {};
	const problems = [];
	for (const { field, label, required } of fields) {
		const found =
			chosen[field] === undefined
				? columnsNamed(field, keys).filter((index) => !taken.includes(index))
				: [chosen[field]].filter((index) => Number.isInteger(index) && index in keys);
		if (found.length > 1) problems.push(`More than one column could be ${label}.`);
		else if (required && !found.length) problems.push(`No column was found for ${label}.`);
		else if (Object.values(columns).includes(found[0])) {
			problems.push(`${label} needs a column of its own.`);
		}
		columns[field] = found[0] ?? null;
	}
	return { kind, fields, columns, problems };
}

function withGuesses({ columns }, keys) {
	const guesses = { ...columns };
	for (const field of Object.keys(guesses)) {
		guesses[field] ??= guessColumn(field, keys, Object.values(guesses));
	}
	return guesses;
}

function detectKind(keys, answers) {
	const items = mapColumns("items", keys, answers);
	const sales = mapColumns("sales", keys, answers);
	const mapped = [items, sales].find(({ fields }) =>
		fields.some(({ field }) => answers.columns?.[field] !== undefined),
	);
	if (mapped) return mapped;
	if (!sales.problems.length) return sales;
	const { date, qty, total } = withGuesses(sales, keys);
	const signsOfSales = [date, qty, total].filter((index) => index !== null).length;
	if (items.problems.length) return signsOfSales > 1 ? sales : items;
	// Sales with a unit price and no total must not pass for a menu.
	return sales.columns.date !== null && sales.columns.qty !== null ? sales : items;
}

function describeColumns(headers, body) {
	const top = body
		.slice(0, SAMPLE_ROWS)
		.filter(({ cells }) => !cells.slice(headers.length).join(""));
	return headers.map((header, index) => {
		const values = top.map(({ cells }) => tidy(cells[index])).filter(Boolean);
		return {
			index,
			header: header || `Column ${index + 1}`,
			samples: [...new Set(values)].slice(0, SAMPLES),
		};
	});
}

/** Returns `{ kind, columns }`, with a `question` when the owner has to match the columns. */
export function chooseColumns(headers, body, answers) {
	const keys = headers.map(headerKey);
	const mapping = answers.kind
		? mapColumns(answers.kind, keys, answers)
		: detectKind(keys, answers);
	const { kind, fields, columns, problems } = mapping;
	if (!problems.length) return { kind, columns };
	const question = {
		key: "columns",
		message: `${problems.join(" ")} Choose which column holds what.`,
		fields,
		columns: describeColumns(headers, body),
		guesses: withGuesses(mapping, keys),
	};
	return { kind, columns, question };
}

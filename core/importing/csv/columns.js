/** Works out what kind of file a table is, and which column holds what. */
import { t } from "../../language/messages.js";
import { dateReadings } from "./dates.js";
import { EXTRAS, FIELDS } from "./fields.js";
import { headerKey } from "./headerKey.js";
import { columnsAmong, columnsNamed, guessColumn } from "./headers.js";
import { splitMeasure, unitInHeader, unitNamed } from "./measures.js";
import { numberReadings } from "./numbers.js";
import { tidy } from "./text.js";

const SAMPLES = 3;
const SAMPLE_ROWS = 50;

function describeColumns(headers, body) {
	const top = body
		.slice(0, SAMPLE_ROWS)
		.filter(({ cells }) => !cells.slice(headers.length).join(""));
	return headers.map((header, index) => {
		const values = top.map(({ cells }) => tidy(cells[index])).filter(Boolean);
		return {
			index,
			header: header || t("importing.columns.numbered", { number: index + 1 }),
			samples: [...new Set(values)].slice(0, SAMPLES),
		};
	});
}

const holdsDates = ({ samples: [first] }) => first && dateReadings(first) && !numberReadings(first);

function mapColumns(kind, { keys, dateColumn }, { columns: chosen = {}, totalsOptional }) {
	const fields = FIELDS[kind];
	const taken = fields.map(({ field }) => chosen[field]);
	const mayBeAbsent = ({ field, required, ifAbsent, hint }) =>
		!required ||
		(ifAbsent && chosen[field] === null) ||
		(field === "total" && totalsOptional) ||
		(field === "date" && dateColumn === null && !keys.some((key) => hint.test(key)));
	const columns = {};
	const absent = [];
	const problems = [];
	for (const entry of fields) {
		const { field, label } = entry;
		const found =
			chosen[field] === undefined
				? columnsNamed(entry, keys).filter((index) => !taken.includes(index))
				: [chosen[field]].filter((index) => Number.isInteger(index) && index in keys);
		if (found.length > 1) problems.push(t("importing.columns.several", { field: label }));
		else if (!found.length && !mayBeAbsent(entry)) {
			problems.push(t("importing.columns.notFound", { field: label }));
		} else if (Object.values(columns).includes(found[0])) {
			problems.push(t("importing.columns.shared", { field: label }));
		}
		columns[field] = found[0] ?? null;
		if (entry.required && !found.length && mayBeAbsent(entry)) absent.push(field);
	}
	return { kind, fields, columns, absent, problems };
}

function withGuesses({ fields, columns }, { keys, dateColumn }) {
	const guesses = { ...columns };
	if ("date" in guesses) guesses.date ??= dateColumn;
	for (const entry of fields) {
		guesses[entry.field] ??= guessColumn(entry, keys, Object.values(guesses));
	}
	return guesses;
}

const hasCostColumn = (keys) => columnsAmong(EXTRAS.items.cost, keys).length > 0;

/** A cost sheet names its ingredients, or has what was paid or how much for, and no selling price. */
function isCostSheet({ items, ingredients }, keys) {
	const [ingredientNames] = FIELDS.ingredients[0].names;
	if (columnsAmong(ingredientNames, keys).includes(ingredients.columns.name)) {
		return items.problems.length > 0;
	}
	if (ingredients.problems.length > 0) return false;
	if (items.columns.price === null) return true;
	return (
		!hasCostColumn(keys) && ingredients.columns.qty !== null && ingredients.columns.unit !== null
	);
}

/** "Flour, 14, kg" could be on either a cost sheet or a menu, so the owner is asked. */
function mayBeCostSheet({ items, ingredients }, { keys, described }) {
	if (ingredients.problems.length > 0 || hasCostColumn(keys)) return false;
	const { price, qty, unit } = ingredients.columns;
	const isMassOrVolume = (text) => (unitNamed(splitMeasure(text).unit || text) ?? "pc") !== "pc";
	return [price, qty, unit]
		.filter((index) => index !== null && index !== items.columns.variant)
		.map((index) => described[index])
		.some(({ header, samples }) => [unitInHeader(header), ...samples].some(isMassOrVolume));
}

function detectKind(sheet, answers) {
	const mappings = Object.keys(FIELDS).map((kind) => mapColumns(kind, sheet, answers));
	const [items, sales, ingredients, recipes] = mappings;
	const { date, qty, total } = withGuesses(sales, sheet);
	const signsOfSales = [date, qty, total].filter((index) => index !== null).length;
	const isDated = sales.columns.date !== null;
	const answered = Object.keys(answers.columns ?? {});
	const doubt = answered.length === 0 && mayBeCostSheet({ items, ingredients }, sheet);
	const likeliestFirst = [
		recipes.problems.length === 0 && recipes,
		isDated && sales.problems.length === 0 && sales,
		isCostSheet({ items, ingredients }, sheet.keys) && ingredients,
		sales.problems.length === 0 && items.problems.length > 0 && sales,
		// Sales with a unit price and no total must not pass for a menu.
		isDated && (sales.columns.qty !== null || sheet.dateColumn === date) && sales,
		items.problems.length > 0 && signsOfSales > 1 && sales,
		doubt && { ...ingredients, problems: [t("importing.columns.menuOrIngredients")] },
		...mappings,
	].filter(Boolean);
	const fitsAnswers = ({ columns }) => answered.every((field) => field in columns);
	return likeliestFirst.find(fitsAnswers) ?? likeliestFirst[0];
}

/**
 * Returns `{ kind, columns, extras }`, or `{ kind, question }` when the owner has to match the
 * columns. `columns` has an index or null for each field, and `extras` a list of indexes.
 */
export function chooseColumns(headers, body, answers) {
	const keys = headers.map(headerKey);
	const described = describeColumns(headers, body);
	const sheet = { keys, described, dateColumn: described.find(holdsDates)?.index ?? null };
	const mapping = answers.kind
		? mapColumns(answers.kind, sheet, answers)
		: detectKind(sheet, answers);
	const { kind, fields, columns, absent, problems } = mapping;
	if (problems.length > 0 || answers.checkColumns) {
		const question = {
			key: "columns",
			message: [...problems, t("importing.columns.choose")].join(" "),
			fields,
			columns: described,
			absent,
			guesses: problems.length > 0 ? withGuesses(mapping, sheet) : columns,
		};
		return { kind, question };
	}
	const taken = Object.values(columns);
	const extras = Object.entries(EXTRAS[kind]).map(([field, names]) => [
		field,
		columnsAmong(names, keys).filter((index) => !taken.includes(index)),
	]);
	return { kind, columns, extras: Object.fromEntries(extras) };
}

/** Reads a recipes file, which has a row for each ingredient of each recipe. */
import { isZero } from "../../base/decimal.js";
import { nameKey } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { t } from "../../language/messages.js";
import { cellMeans } from "../words/index.js";
import { itemKindNamed } from "./ingredients.js";
import { MeasureColumn, splitMeasure, unitInHeader } from "./measures.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, nameFault, quoted, tidy } from "./text.js";

const meansProduct = cellMeans("product");

/** Returns a function to call on each row in order. A row with no product belongs to the one above. */
function createEntryReader({ headers, columns, extras }) {
	const headerUnit = unitInHeader(headers[columns.qty]);
	let target = { product: "", variant: "", category: "", kind: null };
	return ({ line, cells }) => {
		const cell = (index) => tidy(cells[index]);
		const variant = cell(columns.variant);
		if (cell(columns.product)) {
			const kind = cell(extras.kind[0]);
			target = {
				product: cell(columns.product),
				variant,
				category: cell(columns.category),
				kind: meansProduct(kind) ? "product" : itemKindNamed(kind),
			};
		} else if (variant) target = { ...target, variant };
		const { amount, unit } = splitMeasure(cell(columns.qty));
		return {
			line,
			target,
			ingredient: cell(columns.ingredient),
			kind: itemKindNamed(cell(extras.ingredientKind[0])),
			amount,
			unit: unit || cell(columns.unit) || headerUnit,
			batch: splitMeasure(cell(columns.yield)),
		};
	};
}

const targetFault = ({ product, variant, category }) =>
	nameFault(product, "product") ??
	(variant ? nameFault(variant, "variant") : null) ??
	(category ? nameFault(category, "category") : null);

function addYield(recipe, { amount, unit }, yields) {
	const { value, fault } = yields.read(amount);
	if (fault) return fault;
	if (isZero(value)) return t("importing.cell.zeroYield");
	if (recipe.yield && recipe.yield !== value)
		return t("importing.recipe.otherYield", { amount: recipe.yield });
	recipe.yield = value;
	recipe.yieldUnit ||= unit;
	return null;
}

function addLine(recipe, { ingredient, kind, amount, unit }, quantities) {
	const { value: qty, fault } = quantities.read(amount);
	const reason = nameFault(ingredient, "ingredient") ?? fault;
	if (reason) return reason;
	if (recipe.lines.length >= LIMITS.lines)
		return t("importing.recipe.tooManyLines", { most: LIMITS.lines });
	if (!isZero(qty)) recipe.lines.push({ ingredient, kind, qty, unit });
	return null;
}

/** Adds an entry to its recipe, or returns why it can't be. A row may be only a recipe's heading. */
const addEntry = (recipe, entry, { quantities, yields }) =>
	targetFault(entry.target) ??
	(entry.batch.amount ? addYield(recipe, entry.batch, yields) : null) ??
	(entry.ingredient || entry.amount ? addLine(recipe, entry, quantities) : null);

/** A recipe that lacks a line would give a wrong cost, so one bad row keeps all of it out. */
export function* readRecipes(sheet, answers) {
	const quantities = new MeasureColumn("quantity");
	const yields = new MeasureColumn("yield");
	const readEntry = createEntryReader(sheet);
	const entries = [];
	yield* eachInSteps(sheet.body, [0.1, 0.5], (row) => {
		const entry = readEntry(row);
		if (isTotalLabel(entry.ingredient || entry.target.product)) return;
		quantities.add(entry.amount, row.line);
		yields.add(entry.batch.amount, row.line);
		entries.push(entry);
	});
	const question =
		quantities.settle(answers.decimalMark, yields) ??
		yields.settle(answers.decimalMark, quantities);
	if (question) return { question };

	const unreadable = new Set(sheet.unreadable.map(({ line }) => line));
	const recipes = new Map();
	const spoiled = new Set();
	const skipped = [];
	yield* eachInSteps(entries, [0.5, 1], (entry) => {
		const { line, target } = entry;
		const key = Object.values(target)
			.map((part) => nameKey(part ?? ""))
			.join("\n");
		if (!recipes.has(key))
			recipes.set(key, { line, ...target, yield: null, yieldUnit: "", lines: [] });
		const recipe = recipes.get(key);
		const gap = [line - 1, line + 1].find((next) => unreadable.has(next));
		const fault =
			addEntry(recipe, entry, { quantities, yields }) ??
			(gap && !spoiled.has(recipe) ? t("importing.recipe.unreadableLine", { line: gap }) : null);
		if (!fault) return;
		spoiled.add(recipe);
		const name = quoted(target.product);
		const reason = target.product ? t("importing.recipe.spoiled", { fault, name }) : fault;
		skipped.push({ line, reason });
	});

	const rows = [];
	for (const recipe of recipes.values()) {
		if (spoiled.has(recipe)) continue;
		if (recipe.lines.length > 0) rows.push({ ...recipe, yield: recipe.yield ?? "1" });
		else
			skipped.push({
				line: recipe.line,
				reason: t("importing.recipe.empty", { name: quoted(recipe.product) }),
			});
	}
	return { rows, skipped };
}

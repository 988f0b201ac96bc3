/** Takes a file through an import as the app does: read, preview on the phone's records, and save. */
import { randomUUID } from "node:crypto";
import { businessDay } from "@awning/core/base/days.js";
import { readImport } from "@awning/core/importing/csv/readImport.js";
import { finish } from "@awning/core/importing/csv/steps.js";
import { readTable } from "@awning/core/importing/csv/table.js";
import { previewIngredients } from "@awning/core/importing/ingredients.js";
import { matchSales, previewItems, previewSales } from "@awning/core/importing/preview.js";
import { previewRecipes } from "@awning/core/importing/recipes.js";

const PREVIEWS = { items: previewItems, ingredients: previewIngredients, recipes: previewRecipes };

/** Resolves to the preview. That of sales also has the `unknown` names and the days' `changes`. */
export async function importFile(
	owner,
	lines,
	{ choices = {}, namesakes, taxIncluded, ...answers } = {},
) {
	const { locationId, http } = owner;
	const records = await owner.records();
	const day = businessDay(Date.now(), records.business);
	const table = finish(readTable(Buffer.from([lines].flat().join("\n"))));
	const read = finish(readImport(table, answers));
	if (read.question) throw new Error(read.question.message);
	if (read.kind === "sales") {
		const sales = finish(matchSales(records, read, day));
		const { rows } = finish(
			previewSales(records, sales, new Map(Object.entries(choices)), locationId),
		);
		const { days } = await http.post("/imports/sales/preview", { locationId, rows });
		await http.post("/imports/sales", { locationId, rows });
		return { ...sales, changes: days.map(({ before, after }) => `${before} to ${after}`) };
	}
	const context = { locationId, namesakes, taxIncluded, at: Date.now(), day, newId: randomUUID };
	const { question, rows, matches, skipped } = finish(
		PREVIEWS[read.kind](records, read.rows, context),
	);
	if (question) throw new Error(question.message);
	if (rows.length > 0)
		await http.post(`/imports/${read.kind}`, { locationId, namesakes, taxIncluded, rows });
	return {
		matches,
		outcomes: matches.map(({ outcome }) => outcome),
		reasons: [...read.skipped, ...skipped].map(({ reason }) => reason),
	};
}

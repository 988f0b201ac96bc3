/** Saves an import of menu items, ingredients or recipes, in one transaction. */
import { Refusal } from "@awning/core/base/refusal.js";
import { rollUpAllergens } from "@awning/core/catalogue/allergenRollUp.js";
import { keepRecipeHistory } from "@awning/core/catalogue/recipeHistory.js";
import {
	importIngredient,
	ingredientRowSchema,
	previewIngredients,
} from "@awning/core/importing/ingredients.js";
import {
	importProducts,
	matchProducts,
	productRowSchema,
} from "@awning/core/importing/products.js";
import { importRecipe, previewRecipes, recipeRowSchema } from "@awning/core/importing/recipes.js";
import { Records } from "@awning/core/records/records.js";
import { changeBusiness } from "../sync/changeBusiness.js";
import { importContext } from "./importContext.js";
import { inSlices, parseRows, withPauses } from "./slices.js";

/** Resolves to every record of these kinds, as they stand before the import. */
const load = ({ run }, kinds) =>
	run((draft) => {
		const tableOf = (kind) => new Map(draft.all(kind).map((record) => [record.id, record]));
		return new Records(Object.fromEntries(kinds.map((kind) => [kind, tableOf(kind)])));
	});

/** The phone has left out what it could see was wrong, so a row that is skipped now refuses them all. */
async function matchesOf(preview) {
	const { matches, skipped } = await withPauses(preview);
	if (skipped.length > 0) throw new Refusal("invalid", skipped[0].phrase);
	return matches;
}

/** A rule that, as a command does, keeps the recipes that it overwrites and rolls allergens up. */
const keepingRecipes = (context, rule) => (draft, matches) => {
	const written = draft.watch(() => rule(draft, matches));
	keepRecipeHistory(draft, written, context);
	rollUpAllergens(draft, written);
	return written.result;
};

export async function importItems(server, session, input) {
	const rows = await parseRows(productRowSchema, input.rows);
	await changeBusiness(server, session, async (change) => {
		const context = await importContext(change, server, session);
		const records = await load(change, ["product", "recipe", "item"]);
		await inSlices(
			change,
			await withPauses(matchProducts(records.all("product"), rows, input.namesakes)),
			({ row }) => 1 + row.variants.length,
			keepingRecipes(context, (draft, matches) =>
				importProducts(draft, matches, { ...context, taxIncluded: input.taxIncluded }),
			),
		);
	});
}

export async function importIngredients(server, session, input) {
	const rows = await parseRows(ingredientRowSchema, input.rows);
	await changeBusiness(server, session, async (change) => {
		const context = await importContext(change, server, session, input.locationId);
		const records = await load(change, ["item", "recipe", "level"]);
		await inSlices(
			change,
			await matchesOf(previewIngredients(records, rows, context)),
			() => 1,
			(draft, matches) => matches.map((match) => importIngredient(draft, match, context)),
		);
	});
}

export async function importRecipes(server, session, input) {
	const rows = await parseRows(recipeRowSchema, input.rows);
	await changeBusiness(server, session, async (change) => {
		const context = await importContext(change, server, session);
		const records = await load(change, ["business", "product", "recipe", "item"]);
		await inSlices(
			change,
			await matchesOf(previewRecipes(records, rows, context)),
			({ row }) => row.lines.length,
			keepingRecipes(context, (draft, matches) =>
				matches.map((match) => importRecipe(draft, match, context)),
			),
		);
	});
}

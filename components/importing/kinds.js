/** What each kind of import is called and looks like, in the order that an owner would bring them in. */
import { phrase, translated } from "@awning/core/language/messages.js";

export const IMPORT_KINDS = translated({
	items: {
		title: phrase("importing.kind.items"),
		icon: "restaurant-outline",
		columns: phrase("importing.kind.itemsColumns"),
		listName: phrase("importing.preview.products"),
		done: phrase("importing.done.items"),
	},
	ingredients: {
		title: phrase("importing.kind.ingredients"),
		icon: "nutrition-outline",
		columns: phrase("importing.kind.ingredientsColumns"),
		listName: phrase("importing.kind.ingredients"),
		done: phrase("importing.done.ingredients"),
	},
	recipes: {
		title: phrase("importing.kind.recipes"),
		icon: "reader-outline",
		columns: phrase("importing.kind.recipesColumns"),
		listName: phrase("importing.kind.recipes"),
		done: phrase("importing.done.recipes"),
	},
	sales: {
		title: phrase("importing.kind.sales"),
		icon: "stats-chart-outline",
		columns: phrase("importing.kind.salesColumns"),
		done: phrase("importing.done.sales"),
	},
});

/** How many of a preview's matches are new, changed and unchanged. */
export function countOutcomes(matches) {
	const count = (outcome) => matches.filter((match) => match.outcome === outcome).length;
	return {
		added: count("added"),
		updated: count("updated") + count("restored"),
		unchanged: count("unchanged"),
	};
}

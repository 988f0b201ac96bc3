/** What each kind of import is called and looks like, in the order that an owner would bring them in. */
export const IMPORT_KINDS = {
	items: {
		title: "Menu items",
		icon: "restaurant-outline",
		columns: "Name, price, category and cost, or your old till's export",
		noun: "product",
		listName: "Products",
		done: "Menu imported",
	},
	ingredients: {
		title: "Ingredients",
		icon: "nutrition-outline",
		columns: "Name, price paid, quantity, unit and stock",
		noun: "ingredient",
		listName: "Ingredients",
		done: "Ingredients imported",
	},
	recipes: {
		title: "Recipes",
		icon: "reader-outline",
		columns: "Product, ingredient, quantity, unit and yield",
		noun: "recipe",
		listName: "Recipes",
		done: "Recipes imported",
	},
	sales: {
		title: "Past sales",
		icon: "stats-chart-outline",
		columns: "From Loyverse, Square, Toast or your own log. Stock and cash stay as they are",
		done: "Sales imported",
	},
};

/** How many of a preview's matches are new, changed and unchanged. */
export function countOutcomes(matches) {
	const count = (outcome) => matches.filter((match) => match.outcome === outcome).length;
	return {
		added: count("added"),
		updated: count("updated") + count("restored"),
		unchanged: count("unchanged"),
	};
}

/** Renaming a category, which may also merge or remove it. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { isSameName } from "../../base/fold.js";
import { phrase } from "../../language/messages.js";
import { withCategoryRenamed } from "../menuLayout.js";
import { categoriesOf, requireFreeNames } from "../productNames.js";

export const renameCategorySchema = z.object({ from: field.shortText, to: field.shortText });

function requireNamesToMerge(draft, { from, to }) {
	const moving = draft
		.all("product")
		.filter(({ category, archived }) => category === from && !archived);
	requireFreeNames(draft, moving, to);
}

/** Another category's name merges the two, and a blank one leaves the products with none. */
function renameCategory(draft, { from, to }) {
	const products = draft.all("product");
	const category =
		categoriesOf(products).find((other) => other !== from && isSameName(other, to)) ?? to;
	for (const product of products) {
		if (product.category === from) draft.put("product", { ...product, category });
	}
	const { business } = draft;
	if (from === category || !business.categories.some(({ name }) => name === from)) return;
	const isMerged = products.some((product) => product.category === category);
	const categories = withCategoryRenamed(business.categories, from, category, isMerged);
	draft.put("business", { ...business, categories });
}

export default {
	"product.renameCategory": {
		label: phrase("menu.command.renameCategory"),
		right: "owner",
		schema: renameCategorySchema,
		checkNew: requireNamesToMerge,
		apply: renameCategory,
	},
};

/** Costing a product in one step: as bought, as made ahead, or like another. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { madeItemOf, unitOf } from "../../catalogue/finishedItems.js";
import {
	batchSchema,
	recipeSchema,
	saveRecipe,
	sizeRecipeSchema,
} from "../../catalogue/recipes.js";
import { UNCOSTED } from "../costHistory.js";
import { createItemSupply } from "../itemSupply.js";
import { endPlainCost, setPlainCost } from "../plainCost.js";

/** Ids for what a command makes, which are the same on the phone and the server. */
function idsFrom(commandId) {
	let count = 0;
	return () => `${commandId}.${++count}`;
}

function makeAhead(draft, { productId, batch }, newId) {
	endPlainCost(draft, productId);
	const product = draft.need("product", productId);
	let item = madeItemOf(draft, product);
	if (!item) {
		item = createItemSupply(draft, newId)(productId, product.name, unitOf(product));
		draft.put("item", { ...UNCOSTED, ...item, costOnly: false });
		draft.put("product", { ...product, itemId: item.id });
	}
	saveRecipe(draft, { id: item.id, targetType: "item", productId: null }, batch);
}

function saveCopy(draft, { productId, batch, recipe, sizes }, newId) {
	if (batch) makeAhead(draft, { productId, batch }, newId);
	else endPlainCost(draft, productId);
	saveRecipe(draft, { id: productId, targetType: "product", productId }, recipe);
	for (const { id } of draft.need("product", productId).variants) {
		const size = sizes.find((one) => one.id === id);
		if (size) saveRecipe(draft, { id, targetType: "variant", productId }, size.recipe);
	}
}

/** A copy carries its recipes, so that what the owner saw is what is saved. */
const copySchema = z.object({
	productId: field.id,
	batch: field.blankable(batchSchema),
	recipe: recipeSchema,
	sizes: field.listOf(z.object({ id: field.id, recipe: sizeRecipeSchema })).default([]),
});

export default {
	"product.cost": {
		label: "Product's cost",
		right: "owner",
		schema: z.object({ productId: field.id, unitCost: field.blankable(field.amount) }),
		apply: (draft, payload, { id, at, day }) =>
			setPlainCost(draft, payload, { at, day, newId: idsFrom(id) }),
	},
	"product.makeAhead": {
		label: "Recipe made ahead",
		right: "owner",
		schema: z.object({ productId: field.id, batch: batchSchema }),
		apply: (draft, payload, { id }) => makeAhead(draft, payload, idsFrom(id)),
	},
	"recipe.copy": {
		label: "Recipe copied",
		right: "owner",
		schema: z.object({ copies: field.someOf(copySchema, "Choose at least one product.") }),
		apply(draft, { copies }, { id }) {
			const newId = idsFrom(id);
			for (const copy of copies) saveCopy(draft, copy, newId);
		},
	},
};

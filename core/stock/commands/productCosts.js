/** Costing a product in one step: as bought, as made ahead, or like another. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { madeItemOf, unitOf } from "../../catalogue/finishedItems.js";
import {
	batchSchema,
	recipeSchema,
	saveRecipeIfLatest,
	sizeRecipeSchema,
} from "../../catalogue/recipes.js";
import { phrase } from "../../language/messages.js";
import { UNCOSTED } from "../costHistory.js";
import { convertRecipe, convertSizes } from "../../catalogue/enteredUnits.js";
import { createItemSupply } from "../itemSupply.js";
import { endPlainCost, setPlainCost } from "../plainCost.js";

/** Ids for what a command makes, which are the same on the phone and the server. */
function idsFrom(commandId) {
	let count = 0;
	return () => `${commandId}.${++count}`;
}

function makeAhead(draft, { productId, batch }, newId, at) {
	endPlainCost(draft, productId);
	const product = draft.need("product", productId);
	let item = madeItemOf(draft, product);
	if (!item) {
		item = createItemSupply(draft, newId)(productId, product.name, unitOf(product));
		draft.put("item", { ...UNCOSTED, ...item, costOnly: false });
		draft.put("product", { ...product, itemId: item.id });
	}
	saveRecipeIfLatest(draft, { id: item.id, targetType: "item", productId: null }, batch, at);
}

function saveCopy(draft, { productId, batch, recipe, sizes }, newId, at) {
	if (batch) makeAhead(draft, { productId, batch }, newId, at);
	else endPlainCost(draft, productId);
	saveRecipeIfLatest(draft, { id: productId, targetType: "product", productId }, recipe, at);
	for (const { id } of draft.need("product", productId).variants) {
		const size = sizes.find((one) => one.id === id);
		if (size) saveRecipeIfLatest(draft, { id, targetType: "variant", productId }, size.recipe, at);
	}
}

/** A copy carries its recipes, so that what the owner saw is what is saved. */
const copySchema = z.object({
	productId: field.id,
	batch: field.blankable(batchSchema),
	recipe: recipeSchema,
	sizes: field.listOf(z.object({ id: field.id, recipe: sizeRecipeSchema })).default([]),
});

const convertCopy = (copy, convert) => ({
	...copy,
	batch: convertRecipe(copy.batch, convert),
	recipe: convertRecipe(copy.recipe, convert),
	sizes: convertSizes(copy.sizes, convert),
});

export default {
	"product.cost": {
		label: phrase("stock.command.productCost"),
		right: "owner",
		schema: z.object({ productId: field.id, unitCost: field.blankable(field.amount) }),
		apply: (draft, payload, { id, at, day }) =>
			setPlainCost(draft, payload, { at, day, newId: idsFrom(id) }),
	},
	"product.makeAhead": {
		label: phrase("stock.command.makeAhead"),
		right: "owner",
		schema: z.object({ productId: field.id, batch: batchSchema }),
		quantities: ({ batch }, convert) => ({ batch: convertRecipe(batch, convert) }),
		apply: (draft, payload, { id, at }) => makeAhead(draft, payload, idsFrom(id), at),
	},
	"recipe.copy": {
		label: phrase("stock.command.copyRecipe"),
		right: "owner",
		schema: z.object({ copies: field.someOf(copySchema, fault("stock.chooseProducts")) }),
		quantities: ({ copies }, convert) => ({
			copies: copies.map((copy) => convertCopy(copy, convert)),
		}),
		apply(draft, { copies }, { id, at }) {
			const newId = idsFrom(id);
			for (const copy of copies) saveCopy(draft, copy, newId, at);
		},
	},
};

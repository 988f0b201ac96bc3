/** The order, colours and photos of the till's tiles. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { CATEGORY_COLOURS } from "../menuLayout.js";

/** Lays `changes`, each with a `name`, over the business's categories. Those that are gone drop out. */
function changeCategories(draft, changes) {
	const { business } = draft;
	const byName = new Map(business.categories.map((category) => [category.name, category]));
	for (const { name, ...change } of changes) {
		byName.set(name, { name, colour: null, position: null, ...byName.get(name), ...change });
	}
	const inUse = new Set(draft.all("product").map(({ category }) => category));
	const categories = [...byName.values()].filter(({ name }) => inUse.has(name));
	if (categories.length > LIMITS.lines) {
		throw new Refusal("limit", phrase("menu.category.limit", { most: LIMITS.lines }));
	}
	draft.put("business", { ...business, categories });
}

function arrangeProducts(draft, { productIds }) {
	const positions = new Map(productIds.map((id, position) => [id, position]));
	for (const product of draft.all("product")) {
		const position = positions.get(product.id) ?? product.position;
		if (position !== product.position) draft.put("product", { ...product, position });
	}
}

/** A photo is a record of its own, so that every phone has it with no signal and no sale reads it. */
function setPhoto(draft, { productId, picture }) {
	const { id } = draft.need("product", productId);
	if (picture) draft.put("productPhoto", { id, picture });
	else draft.remove("productPhoto", id);
}

/** A small JPEG in base 64. */
export const pictureSchema = field.blankable(
	z
		.string()
		.max(LIMITS.tileCharacters, fault("menu.photo.tooDetailed"))
		.pipe(z.base64(fault("menu.photo.invalid"))),
);

export default {
	"menu.arrangeProducts": {
		label: phrase("menu.command.arrangeProducts"),
		right: "owner",
		schema: z.object({ productIds: field.listOf(field.id, LIMITS.countLines) }),
		apply: arrangeProducts,
	},
	"menu.arrangeCategories": {
		label: phrase("menu.command.arrangeCategories"),
		right: "owner",
		schema: z.object({ names: field.listOf(field.shortText) }),
		apply: (draft, { names }) =>
			changeCategories(
				draft,
				names.map((name, position) => ({ name, position })),
			),
	},
	"menu.colourCategory": {
		label: phrase("menu.command.colourCategory"),
		right: "owner",
		schema: z.object({ name: field.shortText, colour: field.oneOf(CATEGORY_COLOURS) }),
		apply: (draft, category) => changeCategories(draft, [category]),
	},
	"product.photo": {
		label: phrase("menu.command.photo"),
		right: "owner",
		schema: z.object({ productId: field.id, picture: pictureSchema }),
		apply: setPhoto,
	},
};

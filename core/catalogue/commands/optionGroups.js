/** Sharing an option group between products. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { isSameName } from "../../base/fold.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { sharersSchema } from "../productSchema.js";
import { putProduct } from "./products.js";

const schema = z.object({
	productId: field.id,
	groupId: field.id,
	toProductIds: sharersSchema,
	offProductIds: sharersSchema.default([]),
});

/** Shares a group with some products, in place of any of the same name, and takes it off others. */
function copyGroup(draft, { productId, groupId, toProductIds, offProductIds }) {
	const product = draft.need("product", productId);
	const group = product.modifierGroups.find(({ id }) => id === groupId);
	if (!group) throw new Refusal("invalid", phrase("menu.group.gone", { product: product.name }));
	for (const target of toProductIds.map((id) => draft.need("product", id))) {
		const isReplaced = ({ id, name }) => id === group.id || isSameName(name, group.name);
		const place = target.modifierGroups.findIndex(isReplaced);
		const modifierGroups = target.modifierGroups.filter((other) => !isReplaced(other));
		if (modifierGroups.length >= LIMITS.lines) {
			throw new Refusal("limit", phrase("menu.group.limit", { most: LIMITS.lines }));
		}
		modifierGroups.splice(place < 0 ? modifierGroups.length : place, 0, group);
		putProduct(draft, { ...target, modifierGroups });
	}
	for (const target of offProductIds.map((id) => draft.need("product", id))) {
		const modifierGroups = target.modifierGroups.filter(({ id }) => id !== groupId);
		draft.put("product", { ...target, modifierGroups });
	}
}

export default {
	"product.copyGroup": {
		label: phrase("menu.command.copyGroup"),
		right: "owner",
		schema,
		apply: copyGroup,
	},
};

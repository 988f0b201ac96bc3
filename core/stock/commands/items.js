/** Items, and the recipes of items, products and variants. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import { phrase } from "../../language/messages.js";
import { changeCost, UNCOSTED } from "../costHistory.js";
import * as field from "../../base/fields.js";
import { isSameName } from "../../base/fold.js";
import { postEntry } from "../ledger.js";
import { itemInUseNamed } from "../../catalogue/itemNames.js";
import {
	recipeSchema,
	restoreItems,
	saveRecipeIfLatest,
	usersOf,
} from "../../catalogue/recipes.js";
import { allergenList } from "../../catalogue/allergens.js";
import { levelId } from "../../records/kinds.js";
import { Refusal } from "../../base/refusal.js";
import { convertRecipe } from "../../catalogue/enteredUnits.js";
import { ITEM_KINDS } from "../stock.js";
import { convertFigures, inAnotherUnit } from "../../catalogue/unitChange.js";
import { UNITS, unitPhrase } from "../../catalogue/units.js";
import { itemLine } from "./heldLines.js";

const pack = z.object({
	name: field.name.refine((name) => !(name in UNITS), fault("stock.item.packIsUnit")),
	qty: field.positiveQuantity,
});

function checkEdit(draft, before, { kind, unit }) {
	const hasMoved = () =>
		draft.all("location").some((location) => draft.get("level", levelId(before.id, location.id)));
	const hasRecipe = () => Boolean(draft.get("recipe", before.id));
	if (
		unit !== before.unit &&
		(hasMoved() || hasRecipe() || usersOf(draft, before.id, { withArchived: true }).length > 0)
	) {
		const reason = phrase("stock.item.unitStays", {
			name: before.name,
			unit: unitPhrase(before.unit),
		});
		throw new Refusal("conflict", reason, { field: "unit" });
	}
	if (!ITEM_KINDS[kind].isMade && hasRecipe()) {
		const reason = phrase("stock.item.kindStays", { name: before.name });
		throw new Refusal("conflict", reason, { field: "kind" });
	}
}

/** Names are unique within a kind. Twins from two offline phones can each still be saved. */
function requireUniqueItemName(draft, { id, name, kind }) {
	const namesakes = draft
		.all("item")
		.filter((item) => item.kind === kind && isSameName(item.name, name));
	const taken = namesakes.find((item) => !item.archived);
	if (taken && !namesakes.some((item) => item.id === id)) {
		throw new Refusal("conflict", phrase("stock.item.nameTaken", { name: taken.name }), {
			field: "name",
		});
	}
}

const saveItem = {
	label: phrase("common.item"),
	right: "inventory",
	schema: z.object({
		id: field.id,
		name: field.name,
		kind: field.oneOf(ITEM_KINDS),
		unit: field.oneOf(UNITS),
		packs: field
			.listOf(pack)
			.superRefine(field.distinct("name", fault("stock.item.packNameTwice")))
			.default([]),
		// Blank leaves the cost alone, so that a rename can't undo another phone's purchase.
		unitCost: field.blankable(field.amount),
		clearsCost: z.boolean().optional(),
		lowStockLevel: field.blankable(field.quantity),
		allergens: field.blankable(allergenList),
		cupGrams: field.blankable(field.positiveQuantity),
		opening: field.blankable(z.object({ locationId: field.id, qty: field.quantity })),
	}),
	// Two phones' edits merge in this one's unit, and then take the unit that stands.
	saves: {
		kind: "item",
		together: ["unitCost", "clearsCost"],
		asSaved: (item, input) => ({ ...convertFigures(item, item.unit, input?.unit), unitCost: null }),
		reconcile: (merged, given) => convertFigures(merged, given.unit, merged.unit),
	},
	locations: ({ opening }) => (opening ? [opening.locationId] : []),
	held: ({ name, unit, unitCost, opening }) => ({
		name: phrase("stock.command.saveItem"),
		lines: [{ name, unit, qty: opening?.qty ?? null, unitCost }],
	}),
	amends: ({ id }, draft) => (draft.get("item", id) ? [] : [id]),
	checkNew: requireUniqueItemName,
	apply(draft, { unitCost, clearsCost, opening, ...details }, { id, at, day, member }) {
		const before = draft.get("item", details.id);
		if (before) checkEdit(draft, before, details);
		else if (draft.get("recipe", details.id))
			throw new Refusal("conflict", phrase("stock.item.idTaken"));
		const stored = before ? inAnotherUnit(draft, before, details.unit) : UNCOSTED;
		const item = { archived: false, ...stored, ...details };
		if (unitCost === null && !clearsCost) draft.put("item", item);
		else changeCost(draft, item, { id, unitCost, at, day });
		if (before || !opening) return;
		postEntry(draft, {
			id,
			type: "adjust",
			reason: "opening",
			locationId: opening.locationId,
			memberId: member.id,
			at,
			day,
			lines: { [item.id]: opening.qty },
		});
	},
};

const archiveItem = {
	label: phrase("stock.command.archiveItem"),
	right: "inventory",
	schema: z.object({ itemId: field.id, archived: z.boolean() }),
	checkNew(draft, { itemId, archived }) {
		const item = draft.need("item", itemId);
		const taken = item.archived && !archived && itemInUseNamed(draft, item);
		if (taken)
			throw new Refusal("conflict", phrase("stock.item.renameFirst", { name: taken.name }));
	},
	apply(draft, { itemId, archived }) {
		const item = draft.need("item", itemId);
		const [user] = archived ? usersOf(draft, itemId) : [];
		if (user) {
			throw new Refusal(
				"conflict",
				phrase("stock.item.stillUsed", { name: item.name, user: user.name }),
			);
		}
		if (archived) draft.put("item", { ...item, archived });
		else restoreItems(draft, [itemId]);
	},
};

const markPerishable = {
	label: phrase("stock.command.perishable"),
	right: "owner",
	schema: z.object({ itemId: field.id, perishable: z.boolean() }),
	apply: (draft, { itemId, perishable }) =>
		draft.put("item", { ...draft.need("item", itemId), perishable }),
};

const setCost = {
	label: phrase("stock.command.itemCost"),
	right: "inventory",
	schema: z.object({ itemId: field.id, unitCost: field.blankable(field.amount) }),
	quantities: ({ itemId, unitCost }, convert) => ({ unitCost: convert.cost(itemId, unitCost) }),
	held: ({ itemId, unitCost }, draft) => ({
		lines: [{ ...itemLine(draft, { itemId, qty: null }), unitCost }],
	}),
	apply: (draft, { itemId, unitCost }, { id, at, day }) =>
		changeCost(draft, draft.need("item", itemId), { id, unitCost, at, day }),
};

function recipeTarget(draft, { targetType, targetId, productId }) {
	if (targetType === "item") {
		if (!ITEM_KINDS[draft.need("item", targetId).kind].isMade) {
			throw new Refusal("invalid", phrase("stock.item.takesNoRecipe"));
		}
		return { id: targetId, targetType, productId: null };
	}
	const product = draft.need("product", targetType === "product" ? targetId : (productId ?? ""));
	if (targetType === "variant" && !product.variants.some(({ id }) => id === targetId)) {
		throw new Refusal("invalid", phrase("stock.variantGone", { name: product.name }));
	}
	return { id: targetId, targetType, productId: product.id };
}

const saveTargetsRecipe = {
	label: phrase("common.recipe"),
	right: "owner",
	schema: recipeSchema.extend({
		targetType: z.enum(["product", "variant", "item"]),
		targetId: field.id,
		productId: field.blankable(field.id),
	}),
	quantities: (recipe, convert) =>
		convertRecipe(recipe, convert, recipe.targetType === "item" ? recipe.targetId : null),
	apply: (draft, recipe, { at }) =>
		saveRecipeIfLatest(draft, recipeTarget(draft, recipe), recipe, at),
};

export default {
	"item.save": saveItem,
	"item.cost": setCost,
	"item.archive": archiveItem,
	"item.perishable": markPerishable,
	"recipe.save": saveTargetsRecipe,
};

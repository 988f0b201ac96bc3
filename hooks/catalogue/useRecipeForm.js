/** The recipe editor's form, and what the recipe is for. */
import { useState } from "react";
import { soleProductOf } from "@awning/core/catalogue/finishedItems.js";
import { recipeDraftOf } from "@awning/core/catalogue/recipeDraft.js";
import { recipeSchema } from "@awning/core/catalogue/recipes.js";
import { marginFor } from "@awning/core/catalogue/margins.js";
import { t } from "@awning/core/language/messages.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

function subjectOf(records, { targetType, targetId, productId }) {
	if (targetType === "item") {
		const madeItem = records.get("item", targetId);
		if (!madeItem) return undefined;
		const sold = soleProductOf(records, madeItem);
		const price = sold && !sold.asksPrice ? sold.basePrice : null;
		return { name: madeItem.name, madeItem, price, taxRateId: sold?.taxRateId };
	}
	const variantId = targetType === "variant" ? targetId : null;
	const product = records.get("product", variantId ? productId : targetId);
	if (!product) return undefined;
	const { name, price } = marginFor(records, product, { variantId });
	const { taxRateId, itemId: soldItemId, weightUnit } = product;
	return { name, price, taxRateId, soldItemId, weightUnit };
}

export function useRecipeForm(target) {
	const records = useRecords("product", "recipe", "item");
	const [first] = useState(() => {
		const recipe = recipeDraftOf(records, target.targetId);
		// A yield of 1 left by mistake would put a whole batch's cost on one gram.
		const needsYield = target.targetType === "item" && recipe.lines.length === 0;
		return needsYield ? { ...recipe, yield: "" } : recipe;
	});
	const form = useSchemaForm(recipeSchema, first, save);
	const leave = useLeaveGuard(form.dirty);

	async function save(recipe) {
		await send("recipe.save", { ...target, ...recipe });
		leave();
		toast(recipe.lines.length > 0 ? t("recipes.saved") : t("recipes.savedEmpty"));
	}

	return { form, subject: subjectOf(records, target) };
}

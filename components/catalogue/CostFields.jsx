/** How a product is costed: bought in, made to order, made ahead, or sold from an item in stock. */
import { useWatch } from "react-hook-form";
import { NO_BATCH, takesTypedCost } from "@awning/core/catalogue/costForm.js";
import { isCostOnly, unitOf } from "@awning/core/catalogue/finishedItems.js";
import { productBase } from "@awning/core/catalogue/draftMargins.js";
import { NO_RECIPE } from "@awning/core/catalogue/recipeDraft.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import MoneyField from "../fields/MoneyField.jsx";
import { FormField, SectionLabel, Text } from "../ui/index.js";
import CopyRecipeButton from "./CopyRecipeButton.jsx";
import ItemField from "./ItemField.jsx";
import RecipeFields from "./RecipeFields.jsx";
import SwitchCard from "./SwitchCard.jsx";

const FINISHED = ["finished"];

function PlainCost({ control, itemId, weightUnit }) {
	const item = useRecord("item", itemId);
	return (
		<FormField
			control={control}
			name="cost"
			as={MoneyField}
			label={weightUnit ? t("menu.cost.perWeight", { unit: weightUnit }) : t("menu.cost.forOne")}
			hint={
				item && !isCostOnly(item)
					? t("menu.cost.takesItem", { item: item.name })
					: t("menu.cost.boughtHint")
			}
		/>
	);
}

export default function CostFields({ form: { control, setValue, getValues, dirty }, product }) {
	const format = useFormat();
	const { has, bought, madeItemId, takesCost, sale } = useWatch({
		control,
		compute(typed) {
			const { recipe: _recipe, plainCost: _plainCost, ...base } = productBase(typed);
			return {
				has: { ...typed.has },
				bought: typed.bought,
				madeItemId: typed.madeItemId,
				takesCost: takesTypedCost(typed),
				sale: base,
			};
		},
	});
	const batch = useWatch({ control, name: "batch" });
	const unit = unitOf(sale);
	const madeItem = useRecord("item", madeItemId) ?? { unit, packs: [] };
	const change = (name, value) => setValue(name, value, { shouldDirty: true });
	const setPrice = (needed) =>
		setValue("basePrice", format.typed(needed), { shouldDirty: true, shouldValidate: true });

	/** What was typed under Recipe is most likely the batch, so it moves over, and back. */
	function moveRecipe(isAhead) {
		const typed = getValues();
		if (madeItemId) return;
		if (isAhead && has.recipe && typed.batch.lines.length === 0) {
			change("batch", {
				...typed.recipe,
				yield: typed.recipe.yield === "1" ? "" : typed.recipe.yield,
			});
			change("has.recipe", false);
			change("recipe", NO_RECIPE);
		} else if (!isAhead && !has.recipe && typed.batch.lines.length > 0) {
			change("recipe", { ...typed.batch, yield: typed.batch.yield || "1" });
			change("has.recipe", true);
			change("batch", NO_BATCH);
		}
	}

	return (
		<>
			<SectionLabel>{t("menu.cost.title")}</SectionLabel>
			<SwitchCard
				control={control}
				name="has.ahead"
				icon="time-outline"
				label={t("menu.cost.ahead")}
				hint={t("menu.cost.aheadHint")}
				onChange={moveRecipe}
			>
				<Text variant="caption" tone="secondary">
					{t("menu.cost.aheadAbout")}
				</Text>
				<RecipeFields
					control={control}
					prefix="batch."
					addLabel={t("menu.cost.addToBatch")}
					yieldLabel={t("menu.cost.batchMakes")}
					madeItem={madeItem}
					price={sale.price}
					taxRateId={sale.taxRateId}
					hasTarget={!has.recipe && madeItem.unit === unit}
					onUsePrice={setPrice}
				/>
			</SwitchCard>
			<SwitchCard
				control={control}
				name="has.recipe"
				icon="restaurant-outline"
				label={t("common.recipe")}
				hint={has.ahead || has.item ? t("menu.cost.servingHint") : t("menu.cost.toOrderHint")}
			>
				<RecipeFields
					control={control}
					prefix="recipe."
					{...sale}
					batch={has.ahead ? batch : null}
					onUsePrice={setPrice}
				/>
			</SwitchCard>
			{has.ahead ? null : (
				<SwitchCard
					control={control}
					name="has.item"
					icon="cube-outline"
					label={t("menu.cost.sellFinished")}
					hint={t("menu.cost.sellFinishedHint")}
				>
					<FormField
						control={control}
						name="itemId"
						as={ItemField}
						kinds={FINISHED}
						label={t("menu.cost.finishedItem")}
						hint={t("menu.cost.takesOne")}
					/>
				</SwitchCard>
			)}
			{takesCost ? (
				<PlainCost control={control} itemId={bought?.id} weightUnit={sale.weightUnit} />
			) : null}
			{product ? <CopyRecipeButton product={product} dirty={dirty} /> : null}
		</>
	);
}

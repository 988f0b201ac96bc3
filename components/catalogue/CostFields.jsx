/** How a product is costed: bought in, made to order, made ahead, or sold from an item in stock. */
import { useWatch } from "react-hook-form";
import { NO_BATCH, takesTypedCost } from "@awning/core/catalogue/costForm.js";
import { isCostOnly, unitOf } from "@awning/core/catalogue/finishedItems.js";
import { productBase } from "@awning/core/catalogue/productForm.js";
import { NO_RECIPE } from "@awning/core/catalogue/recipeDraft.js";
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
			label={weightUnit ? `What you pay per ${weightUnit}` : "What you pay for one"}
			hint={
				item && !isCostOnly(item)
					? `Each sale takes ${item.name} from stock.`
					: "For something that you buy ready to sell, such as a can."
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
			<SectionLabel>Cost and stock</SectionLabel>
			<SwitchCard
				control={control}
				name="has.ahead"
				icon="time-outline"
				label="I make this ahead"
				hint="Baked or bottled in batches"
				onChange={moveRecipe}
			>
				<Text variant="caption" tone="secondary">
					Record what you make when you open the day, or under Production in Stock. Sales then come
					out of what you made.
				</Text>
				<RecipeFields
					control={control}
					prefix="batch."
					addLabel="Add to the batch"
					yieldLabel="One batch makes"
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
				label="Recipe"
				hint={
					has.ahead || has.item
						? "What you add when serving, such as a bag"
						: "Made to order: each sale uses its ingredients"
				}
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
					label="Sell a finished item"
					hint="Count it in Stock, with no recipe needed"
				>
					<FormField
						control={control}
						name="itemId"
						as={ItemField}
						kinds={FINISHED}
						label="Finished item"
						hint="Each sale takes one from stock."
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

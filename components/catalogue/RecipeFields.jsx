/** Edits the recipe of a product, variant or item. Its costs and margin follow the typing. */
import { get, useFieldArray, useFormState, useWatch } from "react-hook-form";
import { isPositive } from "@awning/core/base/decimal.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { toast } from "../../src/stores/useToastStore.js";
import ItemField from "./ItemField.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import { FigureStrip, FormField, Stack } from "../ui/index.js";
import { marginTone } from "./wording.js";
import RecipeLine from "./RecipeLine.jsx";
import TargetPrice from "./TargetPrice.jsx";

function Figures({
	draft: { batchCost, cost, netPrice, margin },
	price = null,
	madeItem,
	isWholeSale,
}) {
	const format = useFormat();
	const figure = (label, value, print) => ({ label, value: value ? print(value) : "–" });
	const costs = [
		figure("Batch cost", batchCost, format.money),
		madeItem
			? figure(`Cost per ${madeItem.unit}`, cost, format.unitCost)
			: figure("Per-item cost", cost, format.money),
	];
	const sale = [
		netPrice === price
			? figure("Selling price", price, format.money)
			: figure("Price without tax", netPrice, format.money),
		{ ...figure("Margin", margin, format.percent), tone: margin ? marginTone(margin) : "text" },
	];
	return <FigureStrip figures={isWholeSale ? [...costs, ...sale] : costs} />;
}

/**
 * `prefix` is the recipe's place in its form, such as "recipe.". It makes `madeItem`, or else
 * something that sells for `price` and may also take the finished item `soldItemId`, or one from `batch`.
 */
export default function RecipeFields({
	control,
	prefix = "",
	madeItem,
	price,
	taxRateId,
	soldItemId,
	batch,
	weightUnit,
	onUsePrice,
	addLabel = "Add an ingredient",
	yieldLabel = "Batch yield",
	hasTarget = madeItem?.kind !== "prepared",
}) {
	const records = useRecords("recipe", "item");
	const linesName = `${prefix}lines`;
	const yieldName = `${prefix}yield`;
	const { fields, append, remove } = useFieldArray({ control, name: linesName });
	const [lines, made] = useWatch({ control, name: [linesName, yieldName] });
	const { errors } = useFormState({ control, name: linesName });

	const draft = costDraft(
		records,
		{ yield: made, lines },
		{ price, taxRateId, soldItemId, batch, weightUnit, madeItemId: madeItem?.id },
	);
	const figures = new Map(lines.map(({ itemId }, index) => [itemId, draft.lines[index]]));
	const listError = get(errors, linesName);
	const isFull = fields.length >= LIMITS.lines;
	const soldItem = records.get("item", soldItemId);

	function add(itemId) {
		if (figures.has(itemId)) {
			toast("That is already in the recipe.", { tone: "info" });
			return;
		}
		append({ itemId, qty: "" }, { focusName: `${linesName}.${fields.length}.qty` });
	}

	const yieldInput = madeItem
		? { as: QuantityField, item: madeItem, hint: "What these quantities make." }
		: {
				numeric: true,
				suffix: weightUnit ?? undefined,
				hint: weightUnit
					? "What these quantities make, by weight."
					: `How many servings these quantities make.${soldItem ? ` Each also takes one ${soldItem.name}.` : ""}`,
			};

	return (
		<Stack gap="lg">
			{fields.map(({ id, itemId }, index) => (
				<RecipeLine
					key={id}
					control={control}
					name={`${linesName}.${index}.qty`}
					item={records.get("item", itemId)}
					{...figures.get(itemId)}
					error={get(errors, `${linesName}.${index}.itemId`)?.message}
					index={index}
					onRemove={remove}
				/>
			))}
			<ItemField
				label={addLabel}
				error={fields.length === 0 ? (listError?.root ?? listError)?.message : undefined}
				placeholder="Search, or create a new one"
				hint={
					isFull
						? `A recipe has ${LIMITS.lines} lines at most.`
						: "Packaging and prepared items count too."
				}
				disabled={isFull}
				onChange={add}
			/>
			<FormField control={control} name={yieldName} label={yieldLabel} {...yieldInput} />
			<Figures
				draft={draft}
				price={price}
				madeItem={madeItem}
				isWholeSale={!madeItem || (hasTarget && Boolean(price))}
			/>
			{draft.cost && isPositive(draft.cost) && hasTarget ? (
				<TargetPrice cost={draft.cost} price={price} taxRateId={taxRateId} onUse={onUsePrice} />
			) : null}
		</Stack>
	);
}

/** Edits the recipe of a product, variant or item. Its costs and margin follow the typing. */
import { get, useFieldArray, useFormState, useWatch } from "react-hook-form";
import { isPositive } from "@awning/core/base/decimal.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { toast } from "../../src/stores/useToastStore.js";
import ItemField from "./ItemField.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import { FigureStrip, FormField, Stack } from "../ui/index.js";
import { marginTone } from "./wording.js";
import RecipeLine from "./RecipeLine.jsx";
import TargetPrice from "./TargetPrice.jsx";

function servingsHint(weightUnit, soldItem) {
	if (weightUnit) return t("recipes.yield.byWeight");
	return soldItem
		? t("recipes.yield.servingsWithItem", { item: soldItem.name })
		: t("recipes.yield.servings");
}

function Figures({
	draft: { batchCost, cost, netPrice, margin },
	price = null,
	madeItem,
	isWholeSale,
}) {
	const format = useFormat();
	const figure = (label, value, print) => ({ label, value: value ? print(value) : "–" });
	const costs = [
		figure(t("recipes.figures.batchCost"), batchCost, format.money),
		madeItem
			? figure(
					t("recipes.figures.costPer", { unit: shownUnit(madeItem.unit) }),
					cost,
					format.unitCost,
				)
			: figure(t("recipes.figures.itemCost"), cost, format.money),
	];
	const sale = [
		netPrice === price
			? figure(t("recipes.figures.price"), price, format.money)
			: figure(t("recipes.figures.netPrice"), netPrice, format.money),
		{
			...figure(t("recipes.figures.margin"), margin, format.percent),
			tone: margin ? marginTone(margin) : "text",
		},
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
	addLabel = t("recipes.add"),
	yieldLabel = t("recipes.yield.label"),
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
			toast(t("recipes.alreadyIn"), { tone: "info" });
			return;
		}
		append({ itemId, qty: "" }, { focusName: `${linesName}.${fields.length}.qty` });
	}

	const yieldInput = madeItem
		? { as: QuantityField, item: madeItem, hint: t("recipes.yield.hint") }
		: {
				numeric: true,
				suffix: weightUnit ?? undefined,
				hint: servingsHint(weightUnit, soldItem),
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
				placeholder={t("recipes.addPlaceholder")}
				hint={isFull ? t("recipes.lineLimit", { most: LIMITS.lines }) : t("recipes.addHint")}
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

/** A size as a multiple of its product's recipe, with its own cup, and what that comes to. */
import { useController, useWatch } from "react-hook-form";
import { costDraft, recipeOfSize } from "@awning/core/catalogue/recipeDraft.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Card, FormField, LedgerRow } from "../ui/index.js";
import ItemField from "./ItemField.jsx";
import { marginWords } from "./wording.js";

/** `base` is the product as typed so far, and `price` this size's. */
export default function ScaleFields({ control, base, price }) {
	const records = useRecords("recipe", "item");
	const format = useFormat();
	const times = useWatch({ control, name: "scale.times" });
	const { value: swaps, onChange: setSwaps } = useController({
		control,
		name: "scale.swaps",
	}).field;
	const itemOf = ({ itemId }) => records.get("item", itemId);
	const swappable = base.recipe.lines.map(itemOf).filter(({ unit }) => unit === "pc");
	const recipe = recipeOfSize(records, base.recipe, { scale: { times, swaps } });
	const draft = costDraft(records, recipe, { ...base, price });

	function swap(from, to) {
		const others = swaps.filter((other) => other.from !== from);
		setSwaps(to ? [...others, { from, to }] : others);
	}

	return (
		<>
			<FormField
				control={control}
				name="scale.times"
				numeric
				prefix="×"
				label={t("recipes.scale.times")}
				placeholder={format.number("1.5")}
				hint={t("recipes.scale.hint")}
			/>
			{swappable.map((item) => (
				<ItemField
					key={item.id}
					label={t("recipes.inPlaceOf", { item: item.name })}
					placeholder={t("recipes.scale.same")}
					clearable
					standsInFor={item}
					value={swaps.find(({ from }) => from === item.id)?.to}
					onChange={(to) => swap(item.id, to)}
				/>
			))}
			{recipe.lines.length > 0 ? (
				<Card gap="xs">
					{recipe.lines.map((line) => (
						<LedgerRow
							key={line.itemId}
							label={itemOf(line).name}
							value={format.qty(line.qty, itemOf(line).unit)}
						/>
					))}
					<LedgerRow
						total
						label={t("recipes.figures.itemCost")}
						hint={marginWords([draft], format).margin}
						value={draft.cost ? format.money(draft.cost) : "–"}
					/>
				</Card>
			) : null}
		</>
	);
}

/** One ingredient of a recipe: how much of it, what that costs, and its share of the whole. */
import { memo, useCallback, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { dotted } from "../../utils/format.js";
import ItemLineHead from "../fields/ItemLineHead.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import { FieldFrame, FormField, ProgressBar, Stack } from "../ui/index.js";
import CupWeightSheet from "./CupWeightSheet.jsx";

// Typing one quantity moves every line's share, but needn't redraw every line's field.
const SteadyField = memo(FormField);

function RecipeLine({ control, name, index, item, error, onRemove, ...figures }) {
	const format = useFormat();
	const [question, setQuestion] = useState(null);
	const askCupWeight = useCallback((onWeighed) => setQuestion({ onWeighed }), []);
	const { cost, share, circular, isUncosted } = figures;
	const costWords = [
		cost && format.unitCost(cost),
		share && t("recipes.line.share", { percent: format.percent(share) }),
	];
	return (
		<FieldFrame error={circular ?? error}>
			<ItemLineHead
				item={item}
				caption={
					isUncosted ? t("recipes.line.uncosted") : dotted(costWords) || t("recipes.line.howMuch")
				}
				tone={isUncosted ? "accent" : "secondary"}
				onRemove={() => onRemove(index)}
			/>
			<Stack gap="sm">
				<SteadyField
					control={control}
					name={name}
					as={QuantityField}
					item={item}
					label={item.name}
					hideLabel
					offersFractions
					askCupWeight={askCupWeight}
				/>
				<ProgressBar
					label={t("recipes.line.shareLabel", { item: item.name })}
					value={share / 100}
					tone="info"
				/>
			</Stack>
			{question ? (
				<CupWeightSheet item={item} {...question} onClose={() => setQuestion(null)} />
			) : null}
		</FieldFrame>
	);
}

export default memo(RecipeLine);

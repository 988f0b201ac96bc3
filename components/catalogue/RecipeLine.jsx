/** One ingredient of a recipe: how much of it, what that costs, and its share of the whole. */
import { memo, useCallback, useState } from "react";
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
		share && `${format.percent(share)} of the cost`,
	];
	return (
		<FieldFrame error={circular ?? error}>
			<ItemLineHead
				item={item}
				caption={
					isUncosted ? "This item has no cost yet" : dotted(costWords) || "How much goes in?"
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
				<ProgressBar label={`${item.name}: share of the cost`} value={share / 100} tone="info" />
			</Stack>
			{question ? (
				<CupWeightSheet item={item} {...question} onClose={() => setQuestion(null)} />
			) : null}
		</FieldFrame>
	);
}

export default memo(RecipeLine);

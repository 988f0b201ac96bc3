/** One line of a new purchase: how much, what was paid, and the unit cost that this leads to. */
import { memo } from "react";
import { useFormat } from "../../../hooks/data/useFormat.js";
import ItemLineHead from "../../fields/ItemLineHead.jsx";
import QuantityField from "../../fields/QuantityField.jsx";
import MoneyField from "../../fields/MoneyField.jsx";
import { Card, FieldFrame, FormField } from "../../ui/index.js";
import { costChangeWords } from "./wording.js";

function PurchaseLineFields({ control, index, item, hasRecipe, newCost, onRemove }) {
	const format = useFormat();
	const change = { previous: item.unitCost, unitCost: newCost };
	return (
		<Card padding="md">
			<ItemLineHead
				item={item}
				caption={
					hasRecipe ? "Its cost comes from its recipe" : costChangeWords(format, item, change)
				}
				tone={newCost ? "accent" : "secondary"}
				onRemove={() => onRemove(index)}
			/>
			<FieldFrame label="Quantity">
				<FormField
					control={control}
					name={`lines.${index}.qty`}
					as={QuantityField}
					item={item}
					label={`Quantity of ${item.name}`}
					hideLabel
				/>
			</FieldFrame>
			<FieldFrame label="Total paid">
				<FormField
					control={control}
					name={`lines.${index}.total`}
					label={`Total paid for ${item.name}`}
					as={MoneyField}
					hideLabel
				/>
			</FieldFrame>
		</Card>
	);
}

export default memo(PurchaseLineFields);

/** One line of a new purchase: how much, what was paid, and the unit cost that this leads to. */
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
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
					hasRecipe ? t("supply.purchase.costFromRecipe") : costChangeWords(format, item, change)
				}
				tone={newCost ? "accent" : "secondary"}
				onRemove={() => onRemove(index)}
			/>
			<FieldFrame label={t("common.quantity")}>
				<FormField
					control={control}
					name={`lines.${index}.qty`}
					as={QuantityField}
					item={item}
					label={t("supply.purchase.quantityOf", { name: item.name })}
					hideLabel
				/>
			</FieldFrame>
			<FieldFrame label={t("supply.purchase.totalPaid")}>
				<FormField
					control={control}
					name={`lines.${index}.total`}
					label={t("supply.purchase.totalPaidFor", { name: item.name })}
					as={MoneyField}
					hideLabel
				/>
			</FieldFrame>
		</Card>
	);
}

export default memo(PurchaseLineFields);

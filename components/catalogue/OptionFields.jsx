/** One option of a group: its name, what it adds to the price, and the stock that it uses. */
import { useWatch } from "react-hook-form";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { useTracksAllergens } from "../../hooks/catalogue/useTracksAllergens.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import AllergenField from "./AllergenField.jsx";
import ItemField from "./ItemField.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import { Card, Checkbox, FormField, IconButton, Row } from "../ui/index.js";

export default function OptionFields({ control, index, onRemove }) {
	const records = useRecords("recipe", "item");
	const format = useFormat();
	const tracksAllergens = useTracksAllergens();
	const at = (key) => ({ control, name: `options.${index}.${key}` });
	const { usesStock, itemId, qty } = useWatch({ control, name: `options.${index}` }) ?? {};
	const item = usesStock && records.get("item", itemId);
	const cost = item && costDraft(records, { yield: "1", lines: [{ itemId, qty }] }).cost;
	return (
		<Card role="group" aria-label={`Option ${index + 1}`} padding="md">
			<FormField {...at("name")} label="Option" />
			<FormField
				{...at("price")}
				label="Extra price"
				as={MoneyField}
				placeholder={format.typed("0")}
			/>
			<FormField {...at("isDefault")} as={Checkbox} label="Chosen by default" />
			<Row justify="between">
				<FormField {...at("usesStock")} as={Checkbox} label="Uses stock" />
				{onRemove ? (
					<IconButton
						removesRow
						icon="trash-outline"
						label={`Remove option ${index + 1}`}
						onPress={onRemove}
					/>
				) : null}
			</Row>
			{usesStock ? <FormField {...at("itemId")} as={ItemField} label="Item" /> : null}
			{item ? (
				<FormField
					{...at("qty")}
					as={QuantityField}
					item={item}
					label="Quantity"
					hint={cost && `Costs you ${format.unitCost(cost)}.`}
				/>
			) : null}
			{tracksAllergens && !usesStock ? <FormField {...at("allergens")} as={AllergenField} /> : null}
		</Card>
	);
}

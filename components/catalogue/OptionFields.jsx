/** One option of a group: its name, what it adds to the price, and the stock that it uses. */
import { useWatch } from "react-hook-form";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { t } from "@awning/core/language/messages.js";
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
		<Card role="group" aria-label={t("menu.option.numbered", { number: index + 1 })} padding="md">
			<FormField {...at("name")} label={t("menu.option.name")} />
			<FormField
				{...at("price")}
				label={t("menu.option.price")}
				as={MoneyField}
				placeholder={format.typed("0")}
			/>
			<FormField {...at("isDefault")} as={Checkbox} label={t("menu.chosenByDefault")} />
			<Row justify="between">
				<FormField {...at("usesStock")} as={Checkbox} label={t("menu.option.usesStock")} />
				{onRemove ? (
					<IconButton
						removesRow
						icon="trash-outline"
						label={t("menu.option.remove", { number: index + 1 })}
						onPress={onRemove}
					/>
				) : null}
			</Row>
			{usesStock ? <FormField {...at("itemId")} as={ItemField} label={t("common.item")} /> : null}
			{item ? (
				<FormField
					{...at("qty")}
					as={QuantityField}
					item={item}
					label={t("common.quantity")}
					hint={cost && t("menu.option.cost", { cost: format.unitCost(cost) })}
				/>
			) : null}
			{tracksAllergens && !usesStock ? <FormField {...at("allergens")} as={AllergenField} /> : null}
		</Card>
	);
}

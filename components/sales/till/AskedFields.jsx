/** The weight and the price, for a product that asks for them. `editor` comes from `useLineDraft`. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { TextField } from "../../ui/index.js";

export default function AskedFields({ till, product, editor, isNew, onSubmit }) {
	const format = useFormat();
	const { weightUnit, asksPrice } = product;
	const { choice, setChoice } = editor;
	const { unitPrice } = till.lineOf(product, { variantId: choice.variantId });
	const inputFor = (key) => ({
		value: editor[key].text,
		error: editor[key].error,
		onChange: (text) => setChoice({ ...choice, [key]: text }),
		onSubmitEditing: onSubmit,
		selectTextOnFocus: true,
	});
	return (
		<>
			{weightUnit ? (
				<TextField
					numeric
					label={t("till.line.weight")}
					suffix={weightUnit}
					hint={
						asksPrice
							? undefined
							: t("till.line.unitCosts", { unit: weightUnit, price: format.money(unitPrice) })
					}
					autoFocus={isNew}
					{...inputFor("weight")}
				/>
			) : null}
			{asksPrice ? (
				<MoneyField
					label={weightUnit ? t("till.line.pricePer", { unit: weightUnit }) : t("common.price")}
					autoFocus={isNew && !weightUnit}
					{...inputFor("price")}
				/>
			) : null}
		</>
	);
}

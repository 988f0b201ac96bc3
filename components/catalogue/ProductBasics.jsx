/** All that a simple product needs: a name, a price and, if wanted, a category. */
import { useWatch } from "react-hook-form";
import { namesakeOf, whyNameIsTaken } from "@awning/core/catalogue/productNames.js";
import { say, t } from "@awning/core/language/messages.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import CategoryField from "../fields/CategoryField.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import { FormField, TextField } from "../ui/index.js";
import TaxField from "./TaxField.jsx";

function NameField({ productId, category, error, ...input }) {
	const records = useRecords("product");
	const namesake = namesakeOf(records, { id: productId, name: input.value, category });
	const clash = namesake && say(whyNameIsTaken(namesake));
	return <TextField {...input} hint={clash} error={namesake?.archived === false ? clash : error} />;
}

export default function ProductBasics({ form: { control, setFocus, clearErrors }, isNew }) {
	const [productId, category] = useWatch({ control, name: ["id", "category"] });
	const [asksPrice, isWeighed, weightUnit] = useWatch({
		control,
		name: ["asksPrice", "has.weight", "weightUnit"],
	});
	return (
		<>
			<FormField
				control={control}
				name="name"
				as={NameField}
				label={t("common.name")}
				productId={productId}
				category={category}
				autoFocus={isNew}
				enterKeyHint="next"
				onSubmitEditing={() => setFocus("basePrice")}
			/>
			<FormField
				control={control}
				name="basePrice"
				label={isWeighed ? t("menu.product.pricePer", { unit: weightUnit }) : t("common.price")}
				hint={asksPrice ? t("menu.product.askedPriceHint") : undefined}
				as={MoneyField}
				onChange={() => clearErrors("variants")}
			/>
			<FormField
				control={control}
				name="category"
				as={CategoryField}
				label={t("common.category")}
				onChange={() => clearErrors("name")}
			/>
			<FormField control={control} name="taxRateId" as={TaxField} label={t("common.tax")} />
		</>
	);
}

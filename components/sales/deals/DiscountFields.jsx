/** A form's `type` and `value` of a discount. Children go between the two. */
import { useWatch } from "react-hook-form";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { FormField, Segments } from "../../ui/index.js";

const TYPES = translated([
	{ value: "percent", label: phrase("deals.discount.percent") },
	{ value: "amount", label: phrase("common.amount") },
]);

export default function DiscountFields({ control, onSubmit, children }) {
	const isPercent = useWatch({ control, name: "type" }) === "percent";
	return (
		<>
			<FormField
				control={control}
				name="type"
				as={Segments}
				label={t("deals.discount.type")}
				options={TYPES}
			/>
			{children}
			<FormField
				control={control}
				name="value"
				numeric
				label={isPercent ? t("deals.discount.percentOff") : t("deals.discount.amountOff")}
				as={isPercent ? undefined : MoneyField}
				suffix={isPercent ? "%" : undefined}
				onSubmitEditing={onSubmit}
			/>
		</>
	);
}

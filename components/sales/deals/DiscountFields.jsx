/** A form's `type` and `value` of a discount. Children go between the two. */
import { useWatch } from "react-hook-form";
import MoneyField from "../../fields/MoneyField.jsx";
import { FormField, Segments } from "../../ui/index.js";

const TYPES = [
	{ value: "percent", label: "Percent" },
	{ value: "amount", label: "Amount" },
];

export default function DiscountFields({ control, onSubmit, children }) {
	const isPercent = useWatch({ control, name: "type" }) === "percent";
	return (
		<>
			<FormField control={control} name="type" as={Segments} label="Discount by" options={TYPES} />
			{children}
			<FormField
				control={control}
				name="value"
				numeric
				label={isPercent ? "Percent off" : "Amount off"}
				as={isPercent ? undefined : MoneyField}
				suffix={isPercent ? "%" : undefined}
				onSubmitEditing={onSubmit}
			/>
		</>
	);
}

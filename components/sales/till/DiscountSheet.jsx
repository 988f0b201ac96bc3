/** Sets a discount by percent or amount. `totalWith(discount)` says what would be left to pay. */
import { useWatch } from "react-hook-form";
import { discountSchema } from "@awning/core/sales/saleSchema.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Button, FormField, LedgerRow, Row, Segments, Sheet } from "../../ui/index.js";
import QuickKeys from "./QuickKeys.jsx";

const TYPES = [
	{ value: "percent", label: "Percent" },
	{ value: "amount", label: "Amount" },
];
const COMMON_PERCENTS = ["5", "10", "20", "50", "100"];
const BLANK = { type: "percent", value: "" };

export default function DiscountSheet({ label, value, totalWith, onChange, onClose }) {
	const format = useFormat();
	function apply(discount) {
		onClose();
		onChange(discount);
	}
	const { control, submit, dirty } = useSchemaForm(discountSchema, value ?? BLANK, apply);
	const typed = useWatch({ control });
	const isPercent = typed.type === "percent";
	const total = totalWith(discountSchema.safeParse(typed).data ?? null);

	const footer = (
		<Row>
			{value ? <Button large variant="danger" label="Remove" onPress={() => apply(null)} /> : null}
			<Button large grow label="Apply" onPress={submit} />
		</Row>
	);
	return (
		<Sheet title={label} footer={footer} dirty={dirty && typed.value !== ""} onClose={onClose}>
			<FormField control={control} name="type" as={Segments} label="Discount by" options={TYPES} />
			{isPercent ? (
				<QuickKeys
					keys={COMMON_PERCENTS.map((percent) => ({
						label: `${percent}%`,
						onPress: () => apply({ type: "percent", value: percent }),
					}))}
				/>
			) : null}
			<FormField
				control={control}
				name="value"
				numeric
				label={isPercent ? "Percent off" : "Amount off"}
				as={isPercent ? undefined : MoneyField}
				suffix={isPercent ? "%" : undefined}
				onSubmitEditing={submit}
			/>
			<LedgerRow total label="Left to pay" value={format.money(total)} />
		</Sheet>
	);
}

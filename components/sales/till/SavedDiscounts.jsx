/** The owner's saved discounts, to give in a tap. `onGive` gets the discount, and what it was made from. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { asGiven, customerIdSchema } from "@awning/core/sales/savedDiscounts.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { inNameOrder } from "../../../utils/format.js";
import { ChoiceRow, FormField, FormSheet, Stack } from "../../ui/index.js";
import { termsText } from "../deals/wording.js";

function CustomerIdSheet({ title, idNumber = "", onEnter, onClose }) {
	const form = useSchemaForm(customerIdSchema, { idNumber }, (typed) => onEnter(typed.idNumber));
	return (
		<FormSheet title={title} form={form} action={t("till.discount.apply")} onClose={onClose}>
			<FormField
				control={form.control}
				name="idNumber"
				label={t("till.discount.idNumber")}
				hint={t("till.discount.idHint")}
				autoFocus
				autoCorrect={false}
				autoCapitalize="characters"
				onSubmitEditing={form.submit}
			/>
		</FormSheet>
	);
}

export default function SavedDiscounts({ value, mayStayOn, onGive }) {
	const format = useFormat();
	const discounts = inNameOrder(useAll("savedDiscount"));
	const [asking, setAsking] = useState(null);
	if (discounts.length === 0) return null;
	const give = (saved, idNumber) => onGive(asGiven(saved, idNumber), saved);
	return (
		<Stack gap="sm" role="radiogroup" aria-label={t("deals.discount.title")}>
			{discounts.map((saved) => (
				<ChoiceRow
					key={saved.id}
					title={saved.name}
					subtitle={termsText({ ...saved, staysOn: saved.staysOn && mayStayOn }, format)}
					selected={saved.name === value?.name}
					onPress={() => (saved.asksId ? setAsking(saved) : give(saved))}
				/>
			))}
			{asking ? (
				<CustomerIdSheet
					title={asking.name}
					idNumber={value?.idNumber}
					onEnter={(idNumber) => give(asking, idNumber)}
					onClose={() => setAsking(null)}
				/>
			) : null}
		</Stack>
	);
}

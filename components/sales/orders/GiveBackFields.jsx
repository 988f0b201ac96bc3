/** What a void and a refund both ask: whether the food was made, and why it is given back. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { ChipGroup, FieldFrame, FormField, Stack, TextField } from "../../ui/index.js";

const MADE = translated([
	{ value: false, label: phrase("orders.made.no"), hint: phrase("orders.made.noHint") },
	{ value: true, label: phrase("orders.made.yes"), hint: phrase("orders.made.yesHint") },
]);

function MadeField({ label, ...field }) {
	const hint = MADE.find(({ value }) => value === field.value)?.hint;
	return (
		<FieldFrame label={label}>
			<ChipGroup
				wrap
				label={label}
				options={MADE}
				hint={hint ?? t("orders.made.hint")}
				{...field}
			/>
		</FieldFrame>
	);
}

function ReasonField({ reasons, ...field }) {
	return (
		<Stack gap="sm">
			<TextField placeholder={t("orders.reason.placeholder")} {...field} />
			<ChipGroup
				label={t("orders.reason.common")}
				options={reasons.map((reason) => ({ value: reason, label: reason }))}
				value={field.value}
				onChange={field.onChange}
			/>
		</Stack>
	);
}

export default function GiveBackFields({ control, reasons }) {
	return (
		<>
			<FormField control={control} name="made" as={MadeField} label={t("orders.made.question")} />
			<FormField
				control={control}
				name="reason"
				as={ReasonField}
				label={t("common.reason")}
				reasons={reasons}
			/>
		</>
	);
}

/** What a void and a refund both ask: whether the food was made, and why it is given back. */
import { ChipGroup, FieldFrame, FormField, Stack, TextField } from "../../ui/index.js";

const MADE = [
	{ value: false, label: "Not made", hint: "What it would have used goes back in stock." },
	{ value: true, label: "Already made", hint: "What it used counts as waste." },
];

function MadeField({ label, ...field }) {
	const hint = MADE.find(({ value }) => value === field.value)?.hint;
	return (
		<FieldFrame label={label}>
			<ChipGroup
				wrap
				label={label}
				options={MADE}
				hint={hint ?? "This decides between restocking and waste."}
				{...field}
			/>
		</FieldFrame>
	);
}

function ReasonField({ reasons, ...field }) {
	return (
		<Stack gap="sm">
			<TextField placeholder="Type one, or tap below" {...field} />
			<ChipGroup
				label="Common reasons"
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
			<FormField control={control} name="made" as={MadeField} label="Was the food made?" />
			<FormField
				control={control}
				name="reason"
				as={ReasonField}
				label="Reason"
				reasons={reasons}
			/>
		</>
	);
}

/** Adds or edits a tax rate. */
import { useState } from "react";
import { taxRateSchema } from "@awning/core/catalogue/taxRates.js";
import { asEdit } from "@awning/core/records/edits.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChipGroup, FieldFrame, FormField, Row, SwitchRow, toast } from "../../ui/index.js";
import DeletableSheet from "./DeletableSheet.jsx";

const WAYS = [
	{ value: true, label: "Included in prices" },
	{ value: false, label: "Added on top" },
];

/** A `rate` without an id is new. */
export default function TaxRateSheet({ rate, onClose }) {
	const { taxRates, defaultTaxRateId } = useBusiness();
	const [first] = useState(() => ({
		id: newId(),
		name: "",
		percent: "",
		included: taxRates[0]?.included ?? true,
		...rate,
		eatInPercent: rate.eatInPercent ?? "",
		isDefault: rate.id === defaultTaxRateId || taxRates.length === 0,
	}));
	const form = useSchemaForm(taxRateSchema, first, async (saved, opened) => {
		await send("taxRate.save", rate.id ? asEdit(rate, opened, saved) : saved);
		onClose();
		toast(`${saved.name} saved`);
	});
	const { control } = form;
	const deletion = rate.id && {
		title: `Delete ${rate.name}?`,
		message: first.isDefault
			? "Its products will have no tax. Past orders and reports keep theirs."
			: "Its products will take the default. Past orders and reports keep their tax.",
		run: () => send("taxRate.delete", { id: rate.id }),
	};
	return (
		<DeletableSheet
			title={rate.id ? "Edit tax rate" : "New tax rate"}
			subtitle={rate.id && "Past orders keep the tax that they were sold with."}
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="name"
				label="Name"
				placeholder="VAT"
				hint="As it should read on a receipt."
			/>
			<FieldFrame hint="Leave the eat-in rate blank unless it differs.">
				<Row align="start">
					<FormField control={control} name="percent" label="Rate" numeric grow suffix="%" />
					<FormField
						control={control}
						name="eatInPercent"
						label="Eat-in rate"
						numeric
						grow
						suffix="%"
						placeholder="The same"
					/>
				</Row>
			</FieldFrame>
			<FieldFrame label="This tax is">
				<FormField
					control={control}
					name="included"
					as={ChipGroup}
					wrap
					label="This tax is"
					options={WAYS}
				/>
			</FieldFrame>
			<FormField
				control={control}
				name="isDefault"
				as={SwitchRow}
				flush
				label="Default rate"
				hint="For every product that has no rate of its own"
			/>
		</DeletableSheet>
	);
}

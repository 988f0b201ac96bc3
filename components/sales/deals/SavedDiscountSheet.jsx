/** Adds or edits a saved discount. */
import { useState } from "react";
import { savedDiscountSchema } from "@awning/core/sales/savedDiscounts.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { FormField, SwitchRow, toast } from "../../ui/index.js";
import DeletableSheet from "../settings/DeletableSheet.jsx";
import DiscountFields from "./DiscountFields.jsx";

const BLANK = {
	name: "",
	type: "percent",
	value: "",
	asksId: false,
	taxExempt: false,
	staysOn: false,
};

/** A `discount` without an id is new. */
export default function SavedDiscountSheet({ discount, onClose }) {
	const { taxRates } = useBusiness();
	const [first] = useState(() => ({ id: newId(), ...BLANK, ...discount }));
	const form = useSchemaForm(savedDiscountSchema, first, async (saved) => {
		await send("discount.save", saved);
		onClose();
		toast(`${saved.name} saved`);
	});
	const toggle = { control: form.control, as: SwitchRow, flush: true };
	const deletion = discount.id && {
		title: `Delete ${discount.name}?`,
		message: "Past orders and reports keep it.",
		run: () => send("discount.delete", { id: discount.id }),
	};
	return (
		<DeletableSheet
			title={discount.id ? "Edit discount" : "New discount"}
			gap="md"
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField control={form.control} name="name" label="Name" placeholder="Student" />
			<DiscountFields control={form.control} />
			<FormField
				{...toggle}
				name="asksId"
				label="Ask for an ID"
				hint="Kept with the order, and off the kitchen's card"
			/>
			{taxRates.length > 0 || first.taxExempt ? (
				<FormField
					{...toggle}
					name="taxExempt"
					label="Tax-exempt"
					hint="The tax comes off first, then the discount"
				/>
			) : null}
			<FormField
				{...toggle}
				name="staysOn"
				label="Stay on until closing"
				hint="Once given to an order, every later one gets it that day"
			/>
		</DeletableSheet>
	);
}

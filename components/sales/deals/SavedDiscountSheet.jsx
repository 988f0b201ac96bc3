/** Adds or edits a saved discount. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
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
		toast(t("common.saved", { name: saved.name }));
	});
	const toggle = { control: form.control, as: SwitchRow, flush: true };
	const deletion = discount.id && {
		title: t("selling.deleteQuestion", { name: discount.name }),
		message: t("deals.discount.deleteMessage"),
		run: () => send("discount.delete", { id: discount.id }),
	};
	return (
		<DeletableSheet
			title={discount.id ? t("deals.discount.edit") : t("deals.discount.new")}
			gap="md"
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("common.name")}
				placeholder={t("deals.discount.nameExample")}
			/>
			<DiscountFields control={form.control} />
			<FormField
				{...toggle}
				name="asksId"
				label={t("deals.discount.askId")}
				hint={t("deals.discount.askIdHint")}
			/>
			{taxRates.length > 0 || first.taxExempt ? (
				<FormField
					{...toggle}
					name="taxExempt"
					label={t("deals.discount.taxExempt")}
					hint={t("deals.discount.taxExemptHint")}
				/>
			) : null}
			<FormField
				{...toggle}
				name="staysOn"
				label={t("deals.discount.stayOn")}
				hint={t("deals.discount.stayOnHint")}
			/>
		</DeletableSheet>
	);
}

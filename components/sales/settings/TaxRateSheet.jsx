/** Adds or edits a tax rate. */
import { useState } from "react";
import { taxRateSchema } from "@awning/core/catalogue/taxRates.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { asEdit } from "@awning/core/records/edits.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChipGroup, FieldFrame, FormField, Row, SwitchRow, toast } from "../../ui/index.js";
import DeletableSheet from "./DeletableSheet.jsx";

const WAYS = translated([
	{ value: true, label: phrase("selling.tax.included") },
	{ value: false, label: phrase("selling.tax.onTop") },
]);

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
		toast(t("common.saved", { name: saved.name }));
	});
	const { control } = form;
	const deletion = rate.id && {
		title: t("selling.deleteQuestion", { name: rate.name }),
		message: first.isDefault
			? t("selling.tax.deleteDefaultMessage")
			: t("selling.tax.deleteMessage"),
		run: () => send("taxRate.delete", { id: rate.id }),
	};
	return (
		<DeletableSheet
			title={rate.id ? t("selling.tax.edit") : t("selling.tax.new")}
			subtitle={rate.id && t("selling.tax.editHint")}
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="name"
				label={t("common.name")}
				placeholder={t("selling.tax.nameExample")}
				hint={t("selling.tax.nameHint")}
			/>
			<FieldFrame hint={t("selling.tax.eatInRateHint")}>
				<Row align="start">
					<FormField
						control={control}
						name="percent"
						label={t("selling.tax.rate")}
						numeric
						grow
						suffix="%"
					/>
					<FormField
						control={control}
						name="eatInPercent"
						label={t("selling.tax.eatInRate")}
						numeric
						grow
						suffix="%"
						placeholder={t("selling.tax.sameRate")}
					/>
				</Row>
			</FieldFrame>
			<FieldFrame label={t("selling.tax.way")}>
				<FormField
					control={control}
					name="included"
					as={ChipGroup}
					wrap
					label={t("selling.tax.way")}
					options={WAYS}
				/>
			</FieldFrame>
			<FormField
				control={control}
				name="isDefault"
				as={SwitchRow}
				flush
				label={t("selling.tax.isDefault")}
				hint={t("selling.tax.isDefaultHint")}
			/>
		</DeletableSheet>
	);
}

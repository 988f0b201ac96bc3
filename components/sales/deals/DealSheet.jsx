/** Adds or edits a deal. */
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { dealSchema } from "@awning/core/catalogue/deals.js";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import { send } from "../../../src/stores/useSyncStore.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { ChipGroup, FormField, SwitchRow, toast } from "../../ui/index.js";
import DeletableSheet from "../settings/DeletableSheet.jsx";
import DealParts from "./DealParts.jsx";
import { apartText } from "./wording.js";

const BLANK = {
	name: "",
	price: "",
	parts: [{ qty: "2", productIds: [] }],
	hasTile: false,
	availableAt: null,
};

/** A value of null is every location, later ones too. */
function LocationsField({ value, onChange, error }) {
	const { location, locations } = useLocation();
	if (locations.length === 1 && !value) return null;
	const options = locations.map(({ id, name }) => ({ value: id, label: name }));
	return (
		<>
			<SwitchRow
				flush
				label={t("deals.everywhere")}
				value={!value}
				onChange={(isEverywhere) => onChange(isEverywhere ? null : [location.id])}
			/>
			{value ? (
				<ChipGroup
					multiple
					wrap
					label={t("common.locations")}
					options={options}
					value={value}
					onChange={onChange}
					error={error}
				/>
			) : null}
		</>
	);
}

/** A `deal` without an id is new. */
export default function DealSheet({ deal, onClose }) {
	const [first] = useState(() => ({ id: newId(), ...BLANK, ...deal }));
	const form = useSchemaForm(dealSchema, first, async (saved) => {
		await send("deal.save", saved);
		onClose();
		toast(t("common.saved", { name: saved.name }));
	});
	const { control } = form;
	const apart = apartText(useRecords("product"), useWatch({ control, name: "parts" }), useFormat());
	const deletion = deal.id && {
		title: t("selling.deleteQuestion", { name: deal.name }),
		message: t("deals.deleteMessage"),
		run: () => send("deal.delete", { id: deal.id }),
	};
	return (
		<DeletableSheet
			title={deal.id ? t("deals.edit") : t("deals.new")}
			gap="md"
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="name"
				label={t("common.name")}
				placeholder={t("deals.nameExample")}
			/>
			<DealParts control={control} />
			<FormField
				control={control}
				name="price"
				as={MoneyField}
				label={t("deals.price")}
				hint={[apart, t("deals.priceHint")].filter(Boolean).join(" ")}
			/>
			<FormField
				control={control}
				name="hasTile"
				as={SwitchRow}
				flush
				label={t("deals.hasTile")}
				hint={t("deals.hasTileHint")}
			/>
			<FormField control={control} name="availableAt" as={LocationsField} />
		</DeletableSheet>
	);
}

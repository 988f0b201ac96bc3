/** Corrects a scanned dish, or adds one that the scan missed. */
import { useFieldArray } from "react-hook-form";
import { draftSchema } from "@awning/core/importing/scanDrafts.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import CategoryField from "../fields/CategoryField.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import { AddButton, Button, FormField, Notice, RemovableCard, Sheet } from "../ui/index.js";
import DraftStrip from "./DraftStrip.jsx";

export default function DraftSheet({ draft, page, drafts, fault, onDone, onClose }) {
	const format = useFormat();
	const typed = ({ name, price }) => ({ name, price: price && format.typed(price) });
	const form = useSchemaForm(
		draftSchema,
		{ ...typed(draft), category: draft.category, variants: draft.variants.map(typed) },
		onDone,
	);
	const { control, getValues } = form;
	const { fields, append, remove } = useFieldArray({ control, name: "variants" });
	const money = { control, label: t("common.price"), as: MoneyField };
	return (
		<Sheet
			title={draft.id ? t("scan.draft.edit") : t("scan.draft.new")}
			dirty={form.dirty}
			onClose={onClose}
			footer={<Button label={t("common.done")} onPress={form.submit} />}
		>
			{fault ? <Notice tone="error" message={fault} /> : null}
			{page && draft.area ? <DraftStrip page={page} draft={draft} /> : null}
			<FormField control={control} name="name" label={t("common.name")} autoFocus={!draft.id} />
			{fields.length === 0 ? <FormField {...money} name="price" /> : null}
			<FormField
				control={control}
				name="category"
				as={CategoryField}
				label={t("common.category")}
				unsaved={drafts}
			/>
			{fields.map(({ id }, index) => (
				<RemovableCard
					key={id}
					title={t("scan.sizeNumber", { number: index + 1 })}
					onRemove={() => remove(index)}
				>
					<FormField
						control={control}
						name={`variants.${index}.name`}
						label={t("scan.draft.size")}
					/>
					<FormField {...money} name={`variants.${index}.price`} />
				</RemovableCard>
			))}
			<AddButton
				label={t("scan.draft.addSize")}
				onPress={() => append({ name: "", price: fields.length === 0 ? getValues("price") : "" })}
			/>
		</Sheet>
	);
}

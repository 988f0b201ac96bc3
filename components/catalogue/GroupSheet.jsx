/** Edits a group of options: how many a customer picks, and which other products share it. */
import { useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { LIMITS } from "@awning/core/base/limits.js";
import { groupFormSchema, optionFormValues } from "@awning/core/catalogue/groupForm.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { newId } from "../../services/device/ids.js";
import { AddButton, Button, FieldFrame, FormField, Row, Stack, Stepper } from "../ui/index.js";
import ArrangeButton from "./ArrangeButton.jsx";
import SharedWithField from "./SharedWithField.jsx";
import EntrySheet from "./EntrySheet.jsx";
import OptionFields from "./OptionFields.jsx";

const BLANK = { name: "", min: 0, max: 1, sharedWith: [] };

function Count({ label, ...field }) {
	return (
		<FieldFrame label={label} grow>
			<FormField {...field} as={Stepper} label={label} whole edited={false} />
		</FieldFrame>
	);
}

function ArrangeOptions({ control, onChange }) {
	const options = useWatch({ control, name: "options" });
	return <ArrangeButton label={t("menu.arrange.options")} rows={options} onChange={onChange} />;
}

export default function GroupSheet({ entry, productId, onSave, ...sheet }) {
	const format = useFormat();
	const [first] = useState(() => {
		const { options = [{ id: newId() }] } = entry;
		return {
			...BLANK,
			...entry,
			options: options.map((option) => optionFormValues(option, format.typed)),
		};
	});
	const form = useSchemaForm(groupFormSchema, first, onSave);
	const { control } = form;
	const { isSubmitted } = form.formState;
	const { fields, append, remove, replace } = useFieldArray({ control, name: "options" });
	const recheckCounts = () => isSubmitted && form.trigger(["min", "max"]);

	const groupId = useWatch({ control, name: "id" });

	function splitOff() {
		form.setValue("id", newId(), { shouldDirty: true });
		form.setValue("sharedWith", []);
	}

	function addOption() {
		append(optionFormValues({ id: newId() }), { focusName: `options.${fields.length}.name` });
		recheckCounts();
	}

	return (
		<EntrySheet
			title={sheet.onRemove ? t("menu.group.edit") : t("menu.group.new")}
			form={form}
			{...sheet}
		>
			<FormField
				control={control}
				name="name"
				label={t("menu.group.name")}
				placeholder={t("menu.group.nameExample")}
			/>
			<FieldFrame hint={t("menu.group.minimumHint")}>
				<Row align="start">
					<Count
						control={control}
						name="min"
						label={t("menu.group.minimum")}
						onChange={recheckCounts}
					/>
					<Count
						control={control}
						name="max"
						label={t("menu.group.maximum")}
						min="1"
						onChange={recheckCounts}
					/>
				</Row>
			</FieldFrame>
			<Stack gap="sm">
				{fields.map(({ id }, index) => (
					<OptionFields
						key={id}
						control={control}
						index={index}
						onRemove={fields.length > 1 ? () => remove(index) : undefined}
					/>
				))}
				<AddButton
					label={t("menu.option.add")}
					disabled={fields.length >= LIMITS.lines}
					onPress={addOption}
				/>
				<ArrangeOptions control={control} onChange={replace} />
			</Stack>
			<FormField control={control} name="sharedWith" as={SharedWithField} productId={productId} />
			{entry.sharedWith?.length > 0 && groupId === entry.id ? (
				<Button
					variant="secondary"
					icon="unlink-outline"
					label={t("menu.group.splitOff")}
					onPress={splitOff}
				/>
			) : null}
		</EntrySheet>
	);
}

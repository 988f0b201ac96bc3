/** Edits a variant: its name, how its price differs, and its recipe. */
import { useWatch } from "react-hook-form";
import {
	differenceForPrice,
	typedVariantPrice,
	variantFormSchema,
	variantFormValues,
} from "@awning/core/catalogue/variantForm.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import MoneyField from "../fields/MoneyField.jsx";
import { ChipGroup, FormField, Stack, SwitchRow } from "../ui/index.js";
import EntrySheet from "./EntrySheet.jsx";
import RecipeFields from "./RecipeFields.jsx";
import ScaleFields from "./ScaleFields.jsx";

const DIRECTIONS = translated([
	{ value: false, label: phrase("menu.variant.higher"), icon: "add" },
	{ value: true, label: phrase("menu.variant.lower"), icon: "remove" },
]);

/** `base` is the product as typed so far, from `productBase`. */
export default function VariantSheet({ entry, base, onSave, ...sheet }) {
	const format = useFormat();
	const form = useSchemaForm(
		variantFormSchema(base.price),
		variantFormValues(entry, format.typed),
		onSave,
	);
	const { control, getValues, setValue } = form;
	const [cheaper, difference, hasRecipe, isMultiple] = useWatch({
		control,
		name: ["cheaper", "difference", "hasRecipe", "isMultiple"],
	});
	const price = typedVariantPrice(base.price, { cheaper, difference });

	function setPrice(wanted) {
		const next = differenceForPrice(base.price, wanted, format.typed);
		for (const [name, value] of Object.entries(next))
			setValue(name, value, { shouldDirty: true, shouldValidate: true });
	}

	function startFromProduct() {
		setValue("isMultiple", false);
		if (getValues("recipe.lines").length === 0) setValue("recipe", base.recipe);
	}

	return (
		<EntrySheet
			title={sheet.onRemove ? t("menu.variant.edit") : t("menu.variant.new")}
			form={form}
			{...sheet}
		>
			<FormField
				control={control}
				name="name"
				label={t("menu.variant.name")}
				placeholder={t("menu.variant.nameExample")}
			/>
			<Stack gap="sm">
				<FormField
					control={control}
					name="difference"
					label={t("menu.variant.difference")}
					as={MoneyField}
					sign={cheaper ? "−" : "+"}
					placeholder={format.typed("0")}
					hint={price && t("menu.variant.sellsFor", { price: format.money(price) })}
				/>
				<FormField
					control={control}
					name="cheaper"
					as={ChipGroup}
					label={t("menu.variant.direction")}
					options={DIRECTIONS}
					onChange={() => form.clearErrors("difference")}
					wrap
				/>
			</Stack>
			{isMultiple || base.recipe.lines.length > 0 ? (
				<FormField
					control={control}
					name="isMultiple"
					as={SwitchRow}
					flush
					label={t("menu.variant.multiple")}
					hint={t("menu.variant.multipleHint")}
					onChange={() => setValue("hasRecipe", false)}
				/>
			) : null}
			{isMultiple ? <ScaleFields control={control} base={base} price={price} /> : null}
			<FormField
				control={control}
				name="hasRecipe"
				as={SwitchRow}
				flush
				label={t("menu.variant.ownRecipe")}
				hint={t("menu.variant.ownRecipeHint")}
				onChange={startFromProduct}
			/>
			{hasRecipe ? (
				<RecipeFields
					control={control}
					prefix="recipe."
					price={price}
					taxRateId={base.taxRateId}
					soldItemId={base.soldItemId}
					batch={base.batch}
					weightUnit={base.weightUnit}
					onUsePrice={base.price && setPrice}
				/>
			) : null}
		</EntrySheet>
	);
}

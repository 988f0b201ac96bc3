/** A product's variants, each with its price, cost and margin. */
import { useFormState, useWatch } from "react-hook-form";
import { draftMargin, productBase } from "@awning/core/catalogue/draftMargins.js";
import { t } from "@awning/core/language/messages.js";
import { useListEditing } from "../../hooks/catalogue/useListEditing.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import {
	AddButton,
	ChipGroup,
	Divider,
	FieldFrame,
	FormField,
	Row,
	Stack,
	SwitchRow,
	Text,
} from "../ui/index.js";
import ArrangeButton from "./ArrangeButton.jsx";
import PricedRow from "./PricedRow.jsx";
import VariantSheet from "./VariantSheet.jsx";

function UsualVariant({ variants, value, onChange }) {
	const label = t("menu.chosenByDefault");
	const options = variants.map(({ id, name }) => ({ value: id, label: name }));
	const usual = variants.find(({ id }) => id === value) ?? variants[0];
	return (
		<FieldFrame label={label}>
			<ChipGroup wrap label={label} options={options} value={usual.id} onChange={onChange} />
		</FieldFrame>
	);
}

function howMade({ lines, scale }, format) {
	if (scale) return t("menu.variant.timesRecipe", { times: format.number(scale.times) });
	return lines.length > 0 ? t("menu.variant.ownRecipe") : t("menu.variant.sameRecipe");
}

export default function VariantList({ control }) {
	const format = useFormat();
	const records = useRecords("recipe", "item");
	const base = productBase(useWatch({ control }));
	const { entries, setEntries, errors, isFull, sheet, edit, add } = useListEditing(
		control,
		"variants",
	);
	const wasSoldPlain = useFormState({ control }).defaultValues.has.plain;
	return (
		<>
			{wasSoldPlain && entries.length === 1 ? (
				<>
					<FormField
						control={control}
						name="has.plain"
						as={SwitchRow}
						label={t("menu.variant.standard")}
						hint={t("menu.variant.standardHint")}
					/>
					<Divider />
				</>
			) : null}
			{entries.map((variant, index) => (
				<Stack key={variant.id} gap="none">
					<PricedRow
						name={variant.name}
						margins={[draftMargin(records, base, variant)]}
						onPress={() => edit(variant)}
					>
						<FieldFrame error={errors?.[index]?.priceDelta?.message}>
							<Row justify="between">
								<Text variant="caption" tone="muted">
									{howMade(variant.recipe, format)}
								</Text>
								<Text variant="label" tone="accent">
									{t("common.edit")}
								</Text>
							</Row>
						</FieldFrame>
					</PricedRow>
					<Divider />
				</Stack>
			))}
			<Stack padding="lg">
				<AddButton label={t("menu.variant.add")} disabled={isFull} onPress={add} />
				{entries.length > 1 ? (
					<FormField
						control={control}
						name="defaultVariantId"
						as={UsualVariant}
						variants={entries}
					/>
				) : null}
				<ArrangeButton label={t("menu.arrange.variants")} rows={entries} onChange={setEntries} />
			</Stack>
			{sheet ? <VariantSheet {...sheet} base={base} /> : null}
		</>
	);
}

/** Records a run: the item, its batches, the quantity really made, and the materials it takes. */
import { round } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { MADE_KINDS } from "@awning/core/stock/production.js";
import { useFeature } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useProductionForm } from "../../../hooks/stock/useProductionForm.js";
import ItemField from "../../catalogue/ItemField.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import QuantityField from "../../fields/QuantityField.jsx";
import { Button, FormField, FormSheet, Notice, Row, Stack, Stepper, Text } from "../../ui/index.js";
import MaterialNeeds from "./MaterialNeeds.jsx";
import WhenField from "./WhenField.jsx";

function yieldHint({ expectedQty, shortfall, waste }, { unit }, format) {
	const expected = format.qty(expectedQty, unit);
	return shortfall === "0"
		? t("supply.run.yieldHint", { expected })
		: t("supply.run.shortfallHint", {
				expected,
				short: format.qty(shortfall, unit),
				amount: format.money(waste),
			});
}

// Batches that a quantity set, such as two thirds, have more digits than fit.
const shownBatches = (batches) => batches && round(batches, 4);

function BatchStepper({ value, ...stepper }) {
	return <Stepper {...stepper} value={shownBatches(value)} />;
}

export default function ProductionSheet({ like, isEdit, onSaved, onClose }) {
	const format = useFormat();
	const here = useLocation().location;
	const location = useRecord("location", isEdit ? like.locationId : here.id);
	const deduction = useFeature("productionDeducts");
	const form = useProductionForm({
		locationId: location.id,
		like,
		isEdit,
		onSaved(id) {
			onClose();
			onSaved(id);
		},
	});
	const { control, item, recipe, preview } = form;

	return (
		<FormSheet
			title={isEdit ? t("supply.run.editTitle") : t("supply.run.newTitle")}
			subtitle={location.name}
			form={form}
			action={t("supply.run.save")}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="itemId"
				as={ItemField}
				label={t("supply.run.item")}
				placeholder={t("supply.run.itemPlaceholder")}
				kinds={MADE_KINDS}
				onChange={form.onItem}
			/>
			{recipe ? (
				<Row>
					<Stack gap="none" grow>
						<Text variant="strong">{t("supply.run.batches")}</Text>
						<Text variant="caption" tone="secondary">
							{t("supply.run.batchYield", { qty: format.qty(recipe.yield, item.unit) })}
						</Text>
					</Stack>
					<FormField
						control={control}
						name="batches"
						as={BatchStepper}
						label={t("supply.run.batches")}
						onChange={form.onBatches}
					/>
				</Row>
			) : null}
			{item ? (
				<FormField
					control={control}
					name="qtyMade"
					as={QuantityField}
					label={t("supply.run.qtyMade")}
					item={item}
					hint={preview ? yieldHint(preview, item, format) : undefined}
					selectTextOnFocus
					onChange={form.onQtyMade}
				/>
			) : null}
			{form.fittingBatches ? (
				<Button
					variant="secondary"
					icon="calculator-outline"
					label={t("supply.run.setBatches", {
						figure: format.number(shownBatches(form.fittingBatches)),
					})}
					onPress={form.fitBatches}
				/>
			) : null}
			{item && !recipe ? (
				<Notice title={t("supply.run.noRecipe")} message={t("supply.run.noRecipeHint")} />
			) : null}
			{recipe && !isEdit ? (
				<LockedFeature
					feature="productionDeducts"
					title={t("supply.materials.notDeducted")}
					message={t("supply.materials.notDeductedHint")}
				/>
			) : null}
			{preview && !isEdit ? <MaterialNeeds preview={preview} deducts={deduction.allowed} /> : null}
			<FormField
				control={control}
				name="backdatedTo"
				as={WhenField}
				edited={isEdit ? like : null}
			/>
		</FormSheet>
	);
}

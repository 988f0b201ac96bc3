/** Adds an item, or edits one. */
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { itemFormSchema, measurable, unitCostOf } from "@awning/core/stock/itemForm.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { UNITS, WEIGHT_UNITS, shownUnit } from "@awning/core/catalogue/units.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useItemForm } from "../../hooks/catalogue/useItemForm.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { tableOptions } from "../../utils/options.js";
import MeasureField from "../fields/MeasureField.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import { FormField, FormSheet, Notice, Row, SelectField } from "../ui/index.js";
import AllergenField from "./AllergenField.jsx";
import CupWeightField from "./CupWeightField.jsx";
import ItemPacks from "./ItemPacks.jsx";

function Amounts({ control, isNew }) {
	const format = useFormat();
	const { location, closedReason } = useLocation();
	const typed = useWatch({ control });
	const hasRecipe = Boolean(useRecord("recipe", typed.id));
	const measured = { control, as: MeasureField, item: measurable(typed) };
	const { data } = itemFormSchema.safeParse(typed);
	const costHint = data?.price
		? t("menu.item.unitCosts", {
				unit: shownUnit(data.unit),
				cost: format.unitCost(unitCostOf(data)),
			})
		: t("menu.item.perHint");
	return (
		<>
			{hasRecipe ? (
				<Notice icon="restaurant-outline" message={t("menu.item.costFromRecipe")} />
			) : (
				<>
					<FormField control={control} name="price" label={t("menu.item.cost")} as={MoneyField} />
					<FormField {...measured} name="per" label={t("menu.item.per")} hint={costHint} />
				</>
			)}
			<ItemPacks control={control} unit={typed.unit} />
			{isNew && !closedReason ? (
				<FormField
					{...measured}
					name="opening"
					label={t("menu.item.opening")}
					hint={t("menu.item.openingHint", { location: location.name })}
				/>
			) : null}
			<FormField
				{...measured}
				name="lowStockLevel"
				label={t("menu.item.lowLevel")}
				hint={t("menu.item.lowLevelHint")}
			/>
			{typed.unit in WEIGHT_UNITS ? <CupWeightField control={control} /> : null}
		</>
	);
}

/** Edits `item`, or starts a new one with `name`, `kind` and `unit`. `onSaved` gets its id, name and kind. */
export default function ItemSheet({
	item,
	name = "",
	kinds = Object.keys(ITEM_KINDS),
	kind = kinds[0],
	unit = "pc",
	onSaved,
	onClose,
}) {
	const form = useItemForm(item ?? { name, kind, unit }, (saved) => {
		onClose();
		onSaved(saved);
	});
	const { control } = form;
	return (
		<FormSheet
			title={item ? t("menu.item.edit") : t("menu.item.new")}
			form={form}
			action={t("menu.item.save")}
			onClose={onClose}
		>
			<FormField control={control} name="name" label={t("common.name")} />
			<Row align="start">
				<FormField
					grow
					control={control}
					name="kind"
					as={SelectField}
					label={t("menu.item.kind")}
					options={kinds.map((value) => ({ value, label: ITEM_KINDS[value].name }))}
				/>
				<FormField
					grow
					control={control}
					name="unit"
					as={SelectField}
					label={t("menu.item.unit")}
					options={tableOptions(UNITS)}
					onChange={form.onUnit}
				/>
			</Row>
			<Amounts control={control} isNew={!item} />
			<FormField control={control} name="allergens" as={AllergenField} />
		</FormSheet>
	);
}

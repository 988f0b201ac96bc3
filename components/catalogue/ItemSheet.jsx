/** Adds an item, or edits one. */
import { useWatch } from "react-hook-form";
import { itemFormSchema, measurable, unitCostOf } from "@awning/core/stock/itemForm.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { UNITS, WEIGHT_UNITS } from "@awning/core/catalogue/units.js";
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

const UNIT_OPTIONS = tableOptions(UNITS);

function Amounts({ control, isNew }) {
	const format = useFormat();
	const { location, closedReason } = useLocation();
	const typed = useWatch({ control });
	const hasRecipe = Boolean(useRecord("recipe", typed.id));
	const measured = { control, as: MeasureField, item: measurable(typed) };
	const { data } = itemFormSchema.safeParse(typed);
	const costHint = data?.price
		? `1 ${data.unit} costs ${format.unitCost(unitCostOf(data))}.`
		: "How much that cost buys.";
	return (
		<>
			{hasRecipe ? (
				<Notice icon="restaurant-outline" message="Its cost comes from its recipe." />
			) : (
				<>
					<FormField control={control} name="price" label="Cost" as={MoneyField} />
					<FormField {...measured} name="per" label="Per" hint={costHint} />
				</>
			)}
			<ItemPacks control={control} unit={typed.unit} />
			{isNew && !closedReason ? (
				<FormField
					{...measured}
					name="opening"
					label="Opening stock"
					hint={`What you have at ${location.name} now.`}
				/>
			) : null}
			<FormField
				{...measured}
				name="lowStockLevel"
				label="Low-stock level"
				hint="Flagged at this or less. Leave blank for no flag."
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
			title={item ? "Edit item" : "New item"}
			form={form}
			action="Save item"
			onClose={onClose}
		>
			<FormField control={control} name="name" label="Name" />
			<Row align="start">
				<FormField
					grow
					control={control}
					name="kind"
					as={SelectField}
					label="Kind"
					options={kinds.map((value) => ({ value, label: ITEM_KINDS[value].name }))}
				/>
				<FormField
					grow
					control={control}
					name="unit"
					as={SelectField}
					label="Unit"
					options={UNIT_OPTIONS}
					onChange={form.onUnit}
				/>
			</Row>
			<Amounts control={control} isNew={!item} />
			<FormField control={control} name="allergens" as={AllergenField} />
		</FormSheet>
	);
}

/** All that a simple product needs: a name, a price and, if wanted, a category. */
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { describeNamesake } from "@awning/core/productForm.js";
import { categoriesOf, namesakeOf } from "@awning/core/productNames.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useAll, useRecords } from "../../hooks/useRecords.js";
import { byName } from "../../utils/format.js";
import { FormField, PickField, TextField } from "../ui/index.js";

function NameField({ productId, category, error, ...input }) {
	const records = useRecords("product");
	const namesake = namesakeOf(records, { id: productId, name: input.value, category });
	const clash = namesake && describeNamesake(namesake);
	return <TextField {...input} hint={clash} error={namesake?.archived === false ? clash : error} />;
}

function CategoryField({ value, onChange, ...field }) {
	const products = useAll("product");
	const options = useMemo(
		() =>
			categoriesOf([...products, { category: value }])
				.map((name) => ({ name, value: name, label: name }))
				.sort(byName),
		[products, value],
	);
	return (
		<PickField
			{...field}
			options={options}
			value={value}
			placeholder="None"
			emptyTitle="No categories yet"
			clearable
			onChange={(name) => onChange(name ?? "")}
			onCreate={onChange}
		/>
	);
}

export default function ProductBasics({ form: { control, setFocus, clearErrors }, isNew }) {
	const format = useFormat();
	const [productId, category] = useWatch({ control, name: ["id", "category"] });
	return (
		<>
			<FormField
				control={control}
				name="name"
				as={NameField}
				label="Name"
				productId={productId}
				category={category}
				autoFocus={isNew}
				enterKeyHint="next"
				onSubmitEditing={() => setFocus("basePrice")}
			/>
			<FormField
				control={control}
				name="basePrice"
				label="Price"
				numeric
				prefix={format.symbol}
				onChange={() => clearErrors("variants")}
			/>
			<FormField
				control={control}
				name="category"
				as={CategoryField}
				label="Category"
				onChange={() => clearErrors("name")}
			/>
		</>
	);
}

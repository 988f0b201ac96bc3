/** What is in a deal: for each of its parts, how many, and from which products. */
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { LIMITS } from "@awning/core/base/limits.js";
import { canBeInDeal, productsOfPart } from "@awning/core/catalogue/deals.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import ProductsSheet from "../../catalogue/ProductsSheet.jsx";
import {
	AddButton,
	Card,
	FieldButton,
	FormField,
	IconButton,
	Row,
	Stepper,
	Text,
} from "../../ui/index.js";
import { productsText } from "./wording.js";

function ProductsField({ value, onChange, error }) {
	const [isChoosing, setChoosing] = useState(false);
	const products = productsOfPart(useRecords("product"), { productIds: value });
	return (
		<FieldButton
			label="From"
			hideLabel
			text={productsText(products)}
			placeholder="Choose products"
			error={error}
			onPress={() => setChoosing(true)}
		>
			{isChoosing ? (
				<ProductsSheet
					title="Choose products"
					isListed={(product) => !product.archived && canBeInDeal(product)}
					value={value}
					onChange={onChange}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</FieldButton>
	);
}

export default function DealParts({ control }) {
	const { fields, append, remove } = useFieldArray({ control, name: "parts" });
	return (
		<>
			{fields.map(({ id }, index) => (
				<Card key={id} role="group" aria-label={`Part ${index + 1}`} gap="sm" padding="md">
					<Row>
						<Text variant="strong" grow>
							{index === 0 ? "Any" : "And any"}
						</Text>
						<FormField
							control={control}
							name={`parts.${index}.qty`}
							as={Stepper}
							whole
							label="How many"
							min="1"
							max={LIMITS.dealPartUnits}
						/>
						{fields.length > 1 ? (
							<IconButton
								removesRow
								icon="trash-outline"
								label={`Remove part ${index + 1}`}
								onPress={() => remove(index)}
							/>
						) : null}
					</Row>
					<FormField control={control} name={`parts.${index}.productIds`} as={ProductsField} />
				</Card>
			))}
			{fields.length < LIMITS.dealParts ? (
				<AddButton
					label="Add something else"
					onPress={() => append({ qty: "1", productIds: [] }, { shouldFocus: false })}
				/>
			) : null}
		</>
	);
}

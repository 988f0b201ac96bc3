/** What is in a deal: for each of its parts, how many, and from which products. */
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { LIMITS } from "@awning/core/base/limits.js";
import { canBeInDeal, productsOfPart } from "@awning/core/catalogue/deals.js";
import { t } from "@awning/core/language/messages.js";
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
			label={t("deals.part.from")}
			hideLabel
			text={productsText(products)}
			placeholder={t("deals.part.chooseProducts")}
			error={error}
			onPress={() => setChoosing(true)}
		>
			{isChoosing ? (
				<ProductsSheet
					title={t("deals.part.chooseProducts")}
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
				<Card
					key={id}
					role="group"
					aria-label={t("deals.part.numbered", { number: index + 1 })}
					gap="sm"
					padding="md"
				>
					<Row>
						<Text variant="strong" grow>
							{index === 0 ? t("deals.part.first") : t("deals.part.next")}
						</Text>
						<FormField
							control={control}
							name={`parts.${index}.qty`}
							as={Stepper}
							whole
							label={t("deals.part.howMany")}
							min="1"
							max={LIMITS.dealPartUnits}
						/>
						{fields.length > 1 ? (
							<IconButton
								removesRow
								icon="trash-outline"
								label={t("deals.part.remove", { number: index + 1 })}
								onPress={() => remove(index)}
							/>
						) : null}
					</Row>
					<FormField control={control} name={`parts.${index}.productIds`} as={ProductsField} />
				</Card>
			))}
			{fields.length < LIMITS.dealParts ? (
				<AddButton
					label={t("deals.part.add")}
					onPress={() => append({ qty: "1", productIds: [] }, { shouldFocus: false })}
				/>
			) : null}
		</>
	);
}

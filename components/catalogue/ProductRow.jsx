/** A product in the menu's list. An archived one can be restored from here. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useProductActions } from "../../hooks/catalogue/useProductActions.js";
import { plural } from "../../utils/format.js";
import { Button, RowGroup, Text } from "../ui/index.js";
import PricedRow from "./PricedRow.jsx";

function RestoreButton({ product }) {
	const { restore } = useProductActions(product);
	return (
		<Button
			compact
			variant="ghost"
			icon="arrow-undo-outline"
			label="Restore"
			aria-label={`Restore ${product.name}`}
			onPress={restore}
		/>
	);
}

const withoutZeroPrice = (row) => (row.price === "0" ? { ...row, price: null } : row);

function ProductRow({ product, marginsOf }) {
	const navigation = useNavigation();
	const { variants, modifierGroups, availableAt } = product;
	const extras = [
		product.weightUnit && `Per ${product.weightUnit}`,
		product.asksPrice && "Price is asked",
		variants.length > 0 && plural(variants.length, "variant"),
		...modifierGroups.map((group) => group.name),
		availableAt && (availableAt.length > 0 ? "Some locations only" : "Not on sale anywhere"),
	].filter(Boolean);
	return (
		<RowGroup>
			<PricedRow
				name={product.name}
				margins={product.asksPrice ? marginsOf(product).map(withoutZeroPrice) : marginsOf(product)}
				onPress={() => navigation.navigate("Product", { productId: product.id })}
			>
				{extras.length > 0 ? (
					<Text variant="caption" tone="muted" lines={1}>
						{extras.join(" · ")}
					</Text>
				) : null}
			</PricedRow>
			{product.archived ? <RestoreButton product={product} /> : null}
		</RowGroup>
	);
}

export default memo(ProductRow);

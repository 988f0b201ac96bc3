/** A product in the menu's list. An archived one can be restored from here. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { useProductActions } from "../../hooks/catalogue/useProductActions.js";
import { Button, RowGroup, Text } from "../ui/index.js";
import PricedRow from "./PricedRow.jsx";

function RestoreButton({ product }) {
	const { restore } = useProductActions(product);
	return (
		<Button
			compact
			variant="ghost"
			icon="arrow-undo-outline"
			label={t("menu.product.restore")}
			aria-label={t("menu.product.restoreNamed", { name: product.name })}
			onPress={restore}
		/>
	);
}

const withoutZeroPrice = (row) => (row.price === "0" ? { ...row, price: null } : row);

function ProductRow({ product, marginsOf }) {
	const navigation = useNavigation();
	const { variants, modifierGroups, availableAt } = product;
	const extras = [
		product.weightUnit && t("menu.product.perUnit", { unit: product.weightUnit }),
		product.asksPrice && t("menu.product.priceIsAsked"),
		variants.length > 0 && t("menu.variant.count", { count: variants.length }),
		...modifierGroups.map((group) => group.name),
		availableAt &&
			(availableAt.length > 0 ? t("menu.locations.some") : t("menu.locations.nowhere")),
	].filter(Boolean);
	return (
		<RowGroup>
			<PricedRow
				name={product.name}
				margins={product.asksPrice ? marginsOf(product).map(withoutZeroPrice) : marginsOf(product)}
				onPress={() => navigation.navigate("Product", { productId: product.id })}
			>
				{extras.length > 0 ? (
					<Text variant="caption" tone="muted" lines={2}>
						{extras.join(" · ")}
					</Text>
				) : null}
			</PricedRow>
			{product.archived ? <RestoreButton product={product} /> : null}
		</RowGroup>
	);
}

export default memo(ProductRow);

/** A product in the grid. It watches only its own count, so a tap draws no other tile again. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { countInCart } from "@awning/core/sales/cart.js";
import { firstChoice, hasChoices } from "@awning/core/catalogue/choices.js";
import { isSoldOutAt } from "@awning/core/catalogue/soldOut.js";
import { useTillState } from "../../../hooks/sales/useTill.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Badge, Icon, Text, Touchable } from "../../ui/index.js";

// A price of up to this many characters fits any tile, so it needn't be measured.
const ALWAYS_FITS = 7;

function ProductTile({ product, till, format, width, disabled, onPress }) {
	const styles = useStyles(createStyles);
	const count = useTillState(till, ({ cart }) => countInCart(cart, product.id));
	const isSoldOut = isSoldOutAt(product, till);
	const price = isSoldOut
		? "Sold out"
		: format.money(till.lineOf(product, firstChoice(product)).unitPrice);
	const spoken = [product.name, price, count > 0 && `${count} in the cart`];

	return (
		<Touchable
			label={[...spoken, hasChoices(product) && "has options"].filter(Boolean).join(", ")}
			disabled={disabled}
			onPress={() => onPress(product)}
			style={[styles.tile, { width }, isSoldOut && styles.soldOut, count > 0 && styles.inCart]}
		>
			<Text variant="strong" tone={isSoldOut ? "muted" : "text"} lines={3}>
				{product.name}
			</Text>
			<View style={styles.foot}>
				<Text
					variant="subtitle"
					tone={isSoldOut ? "error" : "accent"}
					fit={price.length > ALWAYS_FITS}
					grow
				>
					{price}
				</Text>
				{count === 0 && hasChoices(product) ? <Icon name="options-outline" size={18} /> : null}
				<Badge count={count} />
			</View>
		</Touchable>
	);
}

export default memo(ProductTile);

const createStyles = ({ colors, radius, space, textScale }) =>
	StyleSheet.create({
		tile: {
			flexShrink: 1,
			minHeight: 80,
			justifyContent: "space-between",
			gap: 2,
			paddingHorizontal: space.md,
			paddingVertical: 10,
			borderRadius: radius.lg,
			borderWidth: 1.5,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		inCart: { backgroundColor: colors.accentTint, borderColor: colors.accentFill },
		soldOut: { backgroundColor: colors.page, borderStyle: "dashed", borderColor: colors.outline },
		// As tall as the badge, so that the grid doesn't move when one appears.
		foot: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 24 * textScale },
	});

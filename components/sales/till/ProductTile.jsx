/** A product in the grid. It watches only its own count and stock, so a tap draws no other tile again. */
import { memo } from "react";
import { View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { countInCart } from "@awning/core/sales/cart.js";
import { canBeSoldAt, firstChoice, hasChoices } from "@awning/core/catalogue/choices.js";
import { leftToSell } from "@awning/core/stock/leftToSell.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { useTillState } from "../../../hooks/sales/useTill.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { styleForEach } from "../../../src/styles/styleForEach.js";
import ProductPicture from "../../catalogue/ProductPicture.jsx";
import { Badge, Icon, Text, Touchable } from "../../ui/index.js";
import { createTileStyles } from "./tileStyles.js";

// A price of up to this many characters fits any tile, so it needn't be measured.
const ALWAYS_FITS = 7;

function priceText({ product, till, place, format }) {
	if (product.asksPrice) return t("till.tile.askPrice");
	const price = format.money(till.lineOf(product, firstChoice(product, place)).unitPrice);
	return product.weightUnit ? `${price}/${product.weightUnit}` : price;
}

const leftText = (left, { weightUnit }, format) =>
	t("till.tile.left", {
		quantity: weightUnit ? format.qty(left, weightUnit) : format.number(left),
	});

function ProductTile(props) {
	const { product, till, place, format, title, lines, colour, picture, category } = props;
	const styles = useStyles(createTileStyles);
	const tint = useStyles(createTints)[colour] ?? styles.untinted;
	const count = useTillState(till, ({ cart }) => countInCart(cart, product.id));
	const left = useSynced(({ records }) => leftToSell(records, product, place.locationId));
	const isSoldOut = !canBeSoldAt(product, place);
	const isDim = isSoldOut || left === "0";
	const price = isSoldOut ? t("common.soldOut") : priceText(props);
	const details = [left !== null && !isSoldOut && leftText(left, product, format), category].filter(
		Boolean,
	);
	const spoken = [product.name, ...details, price, count > 0 && t("till.tile.inCart", { count })];
	const ground = isDim ? styles.dimGround : tint;

	return (
		<Touchable
			label={[...spoken, hasChoices(product) && t("till.tile.hasOptions")]
				.filter(Boolean)
				.join(", ")}
			disabled={props.disabled}
			onPress={() => props.onPress(product)}
			style={[
				styles.tile,
				{ width: props.width },
				ground,
				isDim && styles.dim,
				count > 0 && styles.inCart,
			]}
		>
			{picture ? (
				<ProductPicture picture={picture} style={[styles.picture, isDim && styles.faded]} />
			) : null}
			<Text variant="label" tone={isDim ? "muted" : "text"} lines={lines}>
				{title}
			</Text>
			{details.length > 0 ? (
				<Text
					variant="tiny"
					tone={left === null || isDim ? "secondary" : "text"}
					lines={1}
					style={picture && [styles.onPicture, ground]}
				>
					{details.join(" · ")}
				</Text>
			) : null}
			<View style={styles.foot}>
				<Text
					variant="label"
					bold
					tone={isSoldOut ? "error" : "text"}
					fit={price.length > ALWAYS_FITS}
					grow
				>
					{price}
				</Text>
				{count === 0 && hasChoices(product) ? <Icon name="options-outline" size={16} /> : null}
				<Badge count={count} />
			</View>
		</Touchable>
	);
}

export default memo(ProductTile);

const createTints = ({ categoryTints }) => styleForEach(categoryTints, "backgroundColor");

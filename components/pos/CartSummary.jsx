/** The cart's total and contents in one line, which opens the cart. */
import { memo } from "react";
import { StyleSheet } from "react-native";
import { countOf, priceCart } from "@awning/core/cart.js";
import { SIZE, SPACE } from "../../constants/scales.js";
import { useCart } from "../../hooks/pos/useCounter.js";
import { useFormat } from "../../hooks/useFormat.js";
import { plural } from "../../utils/format.js";
import { Icon, Stack, Text, Touchable } from "../ui/index.js";
import { linesText } from "./wording.js";

function CartSummary({ counter, onOpen }) {
	const [format, cart] = [useFormat(), useCart(counter)];
	const lines = cart?.lines ?? [];
	const contents = linesText(lines) || "Empty";
	const total = format.money(cart ? priceCart(cart, counter.currency).total : "0");
	return (
		<Touchable
			label={`Cart: ${plural(countOf(lines), "item")}, ${total}. ${contents}`}
			onPress={onOpen}
			style={styles.summary}
		>
			<Icon name="chevron-up-circle-outline" size={28} tone="accent" />
			<Stack grow gap="none">
				<Text variant="heading" fit>
					{total}
				</Text>
				<Text variant="caption" tone="secondary" lines={1}>
					{contents}
				</Text>
			</Stack>
		</Touchable>
	);
}

export default memo(CartSummary);

const styles = StyleSheet.create({
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		minHeight: SIZE.selling,
	},
});

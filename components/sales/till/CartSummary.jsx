/** The cart's total and contents in one line, which opens the cart. */
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "../../../constants/scales.js";
import { useCart } from "../../../hooks/sales/useTill.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Blank, Blanks, Icon, Stack, Text, Touchable } from "../../ui/index.js";
import { cartWords, linesText } from "./wording.js";

const LAYOUT = (
	<>
		<Icon name="chevron-up-circle-outline" size={28} tone="accent" />
		<Stack grow gap="none">
			<Text variant="heading" fit>
				<Blank name="total" />
			</Text>
			<Text variant="caption" tone="secondary" lines={1}>
				<Blank name="contents" />
			</Text>
		</Stack>
	</>
);

function CartSummary({ counter, onOpen }) {
	const format = useFormat();
	const cart = useCart(counter);
	const contents = linesText(cart?.lines ?? []) || "Empty";
	const { total, spoken } = cartWords(cart, counter.currency, format);
	return (
		<Touchable label={`${spoken}. ${contents}`} onPress={onOpen} style={styles.summary}>
			<Blanks total={total} contents={contents}>
				{LAYOUT}
			</Blanks>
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

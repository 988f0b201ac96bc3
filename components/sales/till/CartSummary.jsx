/** The cart's total and contents in one line, which opens the cart. */
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "../../../constants/scales.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Icon, Stack, Text, Touchable } from "../../ui/index.js";
import { cartWords, linesText, savingText } from "./wording.js";

export default function CartSummary({ cart, currency, onOpen }) {
	const format = useFormat();
	const saving = savingText(cart, format);
	const contents = linesText(cart.lines);
	const { total, spoken } = cartWords(cart, currency, format);
	return (
		<Touchable
			label={[spoken, saving, contents].filter(Boolean).join(". ")}
			onPress={onOpen}
			style={styles.summary}
		>
			<Icon name="chevron-up-circle-outline" size={28} tone="accent" />
			<Stack grow gap="none">
				<Text variant="heading" fit>
					{total}
				</Text>
				<Text variant="caption" tone="secondary" lines={1}>
					{saving ? <Text variant="label" tone="success">{`${saving} · `}</Text> : null}
					{contents}
				</Text>
			</Stack>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		minHeight: SIZE.selling,
	},
});

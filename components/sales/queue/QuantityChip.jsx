/** How many of a dish. More than one stands out, as that is what gets missed. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Text } from "../../ui/index.js";

export default function QuantityChip({ qty }) {
	const styles = useStyles(createStyles);
	return (
		<View style={[styles.chip, qty > 1 && styles.several]}>
			<Text variant="subtitle" tone={qty > 1 ? "accent" : "text"}>
				{qty}
			</Text>
		</View>
	);
}

const createStyles = ({ colors, radius, textScale }) =>
	StyleSheet.create({
		chip: {
			minWidth: 28 * textScale,
			alignItems: "center",
			paddingHorizontal: 6,
			borderRadius: radius.sm,
			backgroundColor: colors.neutralTint,
		},
		several: { backgroundColor: colors.accentTint },
	});

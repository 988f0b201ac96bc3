/** One line that says how many items are low here, and opens the report. */
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useLowStock } from "../../hooks/stock/useLowStock.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Icon, Text, Touchable } from "../ui/index.js";

export default function LowStockLink() {
	const navigation = useNavigation();
	const styles = useStyles(createStyles);
	const { length } = useLowStock();
	if (length === 0) return null;
	const label = t("stock.low.itemCount", { count: length });
	return (
		<Touchable label={label} onPress={() => navigation.navigate("LowStock")} style={styles.link}>
			<Icon name="trending-down" tone="warning" size={18} />
			<Text variant="strong" grow>
				{label}
			</Text>
			<Icon name="chevron-forward" tone="warning" size={16} />
		</Touchable>
	);
}

const createStyles = ({ radius, size, space, tones }) =>
	StyleSheet.create({
		link: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			minHeight: size.target,
			paddingHorizontal: space.md,
			paddingVertical: space.sm,
			borderRadius: radius.lg,
			backgroundColor: tones.warning.tint,
		},
	});

/** The Stock tab's way to the count, production, purchases, the movement log and reports. */
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../constants/scales.js";
import { useCountSize } from "../../hooks/stock/useStockCount.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Badge, IconTile, Text, Touchable } from "../ui/index.js";

const SHORTCUTS = translated([
	{ route: "StockCount", label: phrase("stock.shortcut.count"), icon: "clipboard-outline" },
	{ route: "Production", label: phrase("common.production"), icon: "flame-outline" },
	{ route: "Purchases", label: phrase("common.purchases"), icon: "cart-outline" },
	{ route: "Movements", label: phrase("stock.shortcut.movements"), icon: "swap-vertical-outline" },
	{ route: "StockReports", label: phrase("stock.shortcut.reports"), icon: "document-text-outline" },
]);

export default function StockShortcuts() {
	const navigation = useNavigation();
	const counted = useCountSize();
	const styles = useStyles(createStyles);
	const unsavedAt = (route) => (route === "StockCount" ? counted : 0);
	return (
		<View style={styles.row}>
			{SHORTCUTS.map(({ route, label, icon }) => (
				<Touchable
					key={route}
					label={unsavedAt(route) ? t("stock.shortcut.unsaved", { label, count: counted }) : label}
					onPress={() => navigation.navigate(route)}
					style={styles.shortcut}
				>
					<IconTile icon={icon} size={SIZE.target} />
					<Text variant="tiny" tone="secondary" align="center" fit>
						{label}
					</Text>
					<Badge count={unsavedAt(route)} style={styles.badge} />
				</Touchable>
			))}
		</View>
	);
}

const createStyles = ({ textScale }) =>
	StyleSheet.create({
		row: { flexDirection: "row", justifyContent: "space-between", marginHorizontal: -SPACE.md },
		badge: { position: "absolute", top: 0, right: 0 },
		shortcut: {
			flexShrink: 1,
			alignItems: "center",
			gap: SPACE.xs,
			// Even columns, until larger labels need the room.
			minWidth: 68 / textScale,
			paddingHorizontal: SPACE.xs,
		},
	});
